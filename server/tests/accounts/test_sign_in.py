from urllib.parse import parse_qs

import httpx2
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import select

from tallyhoop.accounts.models import User


def assert_refused(response):
    assert (response.status_code, response.json()["errorCode"]) == (401, "sign_in_refused")


def test_the_app_learns_the_provider_without_signing_in(client, provider):
    assert client.get("/auth/provider").json() == {
        "authorizationEndpoint": f"{provider.issuer}/authorize",
        "clientId": "tallyhoop-test",
        "scopes": ["openid", "email", "profile"],
    }


def test_signing_in_returns_a_token_for_the_new_account(client, sign_in):
    token = sign_in().json()["token"]

    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["email"], account["displayName"]) == ("carla@example.com", "Carla Mendes")


def test_the_exchange_passes_the_pkce_verifier_to_the_provider(provider, sign_in):
    sign_in()

    form = parse_qs(provider.token_requests[0].content.decode())
    assert (form["code"], form["code_verifier"]) == (["code-1"], ["verifier-1"])


def test_signing_in_again_updates_the_same_account(provider, sign_in):
    first_account = sign_in().json()["user"]
    provider.profile["email"] = "new@example.com"

    assert sign_in().json()["user"] == first_account | {"email": "new@example.com"}


@pytest.mark.parametrize("email_verified", [False, None, "false"])
def test_an_unverified_address_grants_no_role(
    provider, sign_in, factory, organization, email_verified
):
    factory.create_team(organization, coach_emails=["carla@example.com"])
    provider.profile["email_verified"] = email_verified

    account = sign_in().json()["user"]

    assert (account["email"], account["roles"]) == (None, [])


def test_control_characters_are_removed_from_the_display_name(provider, sign_in):
    provider.profile["name"] = "Carla\x00 Mendes\n"

    assert sign_in().json()["user"]["displayName"] == "Carla Mendes"


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "another-app"}, id="other audience"),
        pytest.param({"aud": "another-app", "azp": "tallyhoop-test"}, id="other audience with azp"),
        pytest.param({"iss": "http://127.0.0.1/other"}, id="other issuer"),
        pytest.param({"nonce": "other"}, id="other nonce"),
        pytest.param({"exp": 1_000_000}, id="expired"),
    ],
)
def test_an_invalid_id_token_creates_no_account(provider, sign_in, session, claims):
    provider.id_claims |= claims

    assert_refused(sign_in())
    assert session.scalars(select(User)).all() == []


def test_an_unsigned_id_token_is_refused(provider, sign_in):
    provider.algorithm, provider.signing_key = "none", None

    assert_refused(sign_in())


def test_an_id_token_signed_with_another_key_is_refused(provider, sign_in):
    provider.signing_key = ec.generate_private_key(ec.SECP256R1())

    assert_refused(sign_in())


def test_a_reply_without_an_id_token_is_refused(provider, sign_in):
    tokens = {"access_token": "access-1", "token_type": "Bearer"}
    provider.token_response = httpx2.Response(200, json=tokens)

    assert_refused(sign_in())


def test_a_profile_of_another_subject_is_refused(provider, sign_in):
    provider.profile["sub"] = "subject-2"

    assert_refused(sign_in())


def test_a_code_that_the_provider_rejects_is_refused(provider, sign_in):
    provider.token_response = httpx2.Response(400, json={"error": "invalid_grant"})

    assert_refused(sign_in())


def test_an_unreachable_provider_is_reported_as_unavailable(provider, sign_in):
    provider.is_reachable = False

    response = sign_in()

    assert (response.status_code, response.json()["errorCode"]) == (503, "provider_unavailable")


@pytest.mark.parametrize("status_code", [200, 502])
def test_an_html_reply_from_the_provider_is_reported_as_unavailable(provider, sign_in, status_code):
    provider.token_response = httpx2.Response(status_code, text="<h1>Maintenance</h1>")

    assert sign_in().status_code == 503


def test_sign_in_is_rate_limited_per_address(app, settings, sign_in):
    app.state.settings = settings.model_copy(update={"sign_in_attempts_per_minute": 2})

    assert [sign_in().status_code for _ in range(3)] == [200, 200, 429]
