import time

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric import ec

from tallyhoop.accounts.identity_provider import IdentityProvider

NONCE = "nonce-1"


class FakeProvider:
    """An OpenID Connect provider's HTTP replies, which a test alters one at a time."""

    def __init__(self, settings):
        self.issuer = settings.oidc_issuer
        self.signing_key = ec.generate_private_key(ec.SECP256R1())
        self.public_key = jwt.algorithms.ECAlgorithm.to_jwk(
            self.signing_key.public_key(), as_dict=True
        )
        self.algorithm = "ES256"
        self.id_claims = {
            "iss": self.issuer,
            "aud": settings.oidc_client_id,
            "sub": "subject-1",
            "nonce": NONCE,
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
        }
        self.profile = {
            "sub": "subject-1",
            "name": "Carla Mendes",
            "email": "Carla@Example.com",
            "email_verified": True,
        }
        self.token_response = None
        self.is_reachable = True
        self.token_requests = []

    def handle_request(self, request):
        if not self.is_reachable:
            raise httpx2.ConnectTimeout("timed out")
        endpoint = str(request.url).removeprefix(self.issuer)
        if endpoint == "/token":
            self.token_requests.append(request)
            return self.token_response or httpx2.Response(200, json=self.issue_tokens())
        documents = {
            "/.well-known/openid-configuration": {
                "issuer": self.issuer,
                "authorization_endpoint": f"{self.issuer}/authorize",
                "token_endpoint": f"{self.issuer}/token",
                "userinfo_endpoint": f"{self.issuer}/userinfo",
                "jwks_uri": f"{self.issuer}/keys",
                "id_token_signing_alg_values_supported": ["ES256", "none"],
            },
            "/keys": {"keys": [self.public_key]},
            "/userinfo": self.profile,
        }
        return httpx2.Response(200, json=documents[endpoint])

    def issue_tokens(self):
        key = self.signing_key and jwt.Key.load(self.signing_key, self.algorithm)
        id_token = jwt.encode(self.id_claims, key, self.algorithm)
        return {"access_token": "access-1", "token_type": "Bearer", "id_token": id_token}


def install_fake_provider(app):
    provider = FakeProvider(app.state.settings)
    transport = httpx2.MockTransport(provider.handle_request)
    app.state.identity_provider = IdentityProvider(app.state.settings, transport)
    return provider
