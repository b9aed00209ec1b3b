from fastapi.testclient import TestClient

from tallyhoop.app import create_app


def request_with_settings(path, settings, **overrides):
    with TestClient(create_app(settings.model_copy(update=overrides))) as client:
        return client.get(path)


def test_a_process_with_both_servers_is_ready(client):
    response = client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"isRedisAvailable": True})


def test_a_process_without_redis_stays_ready(settings, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}"

    response = request_with_settings("/ready", settings, redis_url=redis_url)

    assert (response.status_code, response.json()) == (200, {"isRedisAvailable": False})


def test_a_process_without_postgresql_is_not_ready(settings, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/tallyhoop"

    assert request_with_settings("/ready", settings, database_url=database_url).status_code == 503


def test_a_process_without_postgresql_is_still_alive(settings, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/tallyhoop"

    assert request_with_settings("/health", settings, database_url=database_url).status_code == 204
