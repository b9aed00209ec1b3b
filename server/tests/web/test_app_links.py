import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "apple_app_ids": ["ABCDE12345.com.tallyhoop.app"],
            "android_certificate_fingerprints": ["AA:BB"],
        }
    )


def test_apple_association_names_the_configured_apps(client):
    [details] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details["appIDs"] == ["ABCDE12345.com.tallyhoop.app"]


def test_android_association_names_the_configured_certificates(client):
    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
