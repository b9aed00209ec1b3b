"""Outages, with the production worker in a process of its own."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from tallyhoop.app import create_app
from tests.support.clients import ApiClient
from tests.support.scoring import ScorerDevice
from tests.support.servers import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
WORKER_START_TIMEOUT_SECONDS = 90


@contextmanager
def run_production_worker(settings, *, smtp_port):
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "PUBLIC_URL": settings.public_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "OIDC_ISSUER": settings.oidc_issuer,
        "OIDC_CLIENT_ID": settings.oidc_client_id,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "sheets@example.com",
        "JOB_SWEEP_INTERVAL_SECONDS": "1",
    }
    command = [sys.executable, "-m", "celery", "--app", "tallyhoop.worker_main", "worker", "--beat"]
    options = ["--concurrency", "2", "--without-mingle", "--without-gossip"]
    with subprocess.Popen([*command, *options], cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.mark.parametrize("is_redis_down", [True, False], ids=["redis_down", "worker_down"])
def test_alerts_and_mail_go_out_after_an_outage(
    is_redis_down, settings, closed_port, mail_server, factory, operator, organization, team
):
    opponent = factory.create_team(organization, coach_emails=["coach@example.com"])
    game = factory.create_game(team, opponent)
    redis_url = f"redis://127.0.0.1:{closed_port}" if is_redis_down else settings.redis_url
    app = create_app(settings.model_copy(update={"redis_url": redis_url}))

    with TestClient(app) as http_client:
        client = ApiClient(http_client, settings)
        client.put(f"/me/follows/game/{game.id}", user=operator)
        device = ScorerDevice(client, game, operator)
        device.record("fg2_made", team=team)
        assert device.finalize().is_success

        def list_alert_titles():
            return [
                item["title"] for item in client.get("/me/alerts", user=operator).json()["items"]
            ]

        with run_production_worker(settings, smtp_port=mail_server.port):
            wait_until(
                lambda: mail_server.messages and len(list_alert_titles()) == 2,
                timeout_seconds=WORKER_START_TIMEOUT_SECONDS,
            )

        assert list_alert_titles() == ["Final", "Tip-off"]
        assert mail_server.get_recipients() == ["coach@example.com"]
