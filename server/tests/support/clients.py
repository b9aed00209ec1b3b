from functools import partialmethod

from tallyhoop.accounts.tokens import create_session_token


class ApiClient:
    """An HTTP client whose requests take `user=` to sign in, and are anonymous without it."""

    def __init__(self, http_client, settings):
        self.http_client = http_client
        self.settings = settings

    def request(self, method, path, *, user=None, headers=None, **options):
        headers = dict(headers or {})
        if user is not None:
            headers["Authorization"] = f"Bearer {create_session_token(self.settings, user.id)}"
        return self.http_client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")
