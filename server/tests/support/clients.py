from functools import partialmethod

from tallyhoop.accounts.tokens import create_session_token


class ApiClient:
    """An HTTP client whose requests take `user=` to sign in, and are anonymous without it."""

    def __init__(self, http_client, settings):
        self.http_client = http_client
        self.settings = settings

    def request(self, method, path, *, user=None, headers=None, **options):
        headers = dict(headers or {}) | self._build_authorization(user)
        return self.http_client.request(method, path, headers=headers, **options)

    def stream(self, method, path, *, user=None, **options):
        """Like `request`, as a context manager that does not wait for the body."""
        headers = self._build_authorization(user)
        return self.http_client.stream(method, path, headers=headers, **options)

    def _build_authorization(self, user):
        if user is None:
            return {}
        return {"Authorization": f"Bearer {create_session_token(self.settings, user.id)}"}

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")
