import pytest

from tests.support.identity_provider import NONCE, install_fake_provider


@pytest.fixture
def provider(app):
    return install_fake_provider(app)


@pytest.fixture
def sign_in(client, provider):
    body = {
        "code": "code-1",
        "codeVerifier": "verifier-1",
        "redirectUri": "com.tallyhoop.app:/auth",
        "nonce": NONCE,
    }
    return lambda: client.post("/auth/signin", json=body)
