from datetime import timedelta

import jwt
import pytest
import time_machine

from tallyhoop.accounts.tokens import create_session_token
from tallyhoop.orm import get_current_time


def get_account(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def travel_forward(days):
    return time_machine.travel(get_current_time() + timedelta(days=days))


def test_a_request_without_a_token_asks_for_sign_in(client):
    response = client.get("/me")

    assert (response.status_code, response.json()["errorCode"]) == (401, "sign_in_required")


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (31, 401)])
def test_a_token_lasts_30_days(client, settings, operator, age_days, expected_status):
    token = create_session_token(settings, operator.id)

    with travel_forward(age_days):
        assert get_account(client, token).status_code == expected_status


def test_a_renewed_token_outlasts_the_first(client, operator):
    with travel_forward(20):
        token = client.post("/auth/renew", user=operator).json()["token"]

    with travel_forward(40):
        assert get_account(client, token).status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [
        pytest.param(None, "none", id="unsigned"),
        pytest.param(
            jwt.Key.load("another-secret-of-at-least-32-bytes", "HS256"),
            "HS256",
            id="wrongly signed",
        ),
    ],
)
def test_a_forged_token_is_refused(client, operator, key, algorithm):
    claims = {"sub": str(operator.id), "exp": get_current_time() + timedelta(days=1)}

    response = get_account(client, jwt.encode(claims, key, algorithm))

    assert (response.status_code, response.json()["errorCode"]) == (401, "session_expired")
