import pytest

from tallyhoop import main

FAKE_STORE_RECEIPT = '{"subscriptionId": "1", "expiresAt": "2099-01-01T00:00:00Z"}'


@pytest.fixture
def app(settings, monkeypatch):
    monkeypatch.setattr(main, "load_settings", lambda: settings)
    monkeypatch.setattr(main, "configure_logging", lambda: None)
    return main.create_production_app()


@pytest.mark.parametrize("receipt", [FAKE_STORE_RECEIPT, "anything"])
def test_production_grants_no_entitlement(client, operator, receipt):
    response = client.post("/me/subscription", user=operator, json={"receipt": receipt})

    assert response.json()["errorCode"] == "receipt_refused"
    assert not client.get("/me/subscription", user=operator).json()["entitlement"]["coachActive"]
