"""Reads the output of a real Uvicorn process, because logging is configured per process."""

import json
import socket
import subprocess
import sys

import httpx2
import pytest
from fastapi import FastAPI

from tallyhoop.logs import RequestLogMiddleware, configure_logging


def create_logged_app():
    configure_logging()
    app = FastAPI()
    app.add_middleware(RequestLogMiddleware)

    @app.get("/claim/{code}")
    def claim_player(code: str, name: str):
        raise ValueError(f"No player {name} has the code {code}")

    @app.get("/teams")
    def list_teams():
        return []

    return app


@pytest.fixture(scope="module")
def logged_run():
    """The response to /teams, and all the output of a server that also failed on /claim."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "--factory", f"{__name__}:create_logged_app"]
        server = subprocess.Popen(
            [*command, "--fd", str(listener.fileno())],
            pass_fds=[listener.fileno()],
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            response = httpx2.get(f"{base_url}/teams", timeout=60)
            httpx2.get(
                f"{base_url}/claim/K7QX2M?name=Rivera",
                headers={"Authorization": "Bearer secret-token"},
            )
        finally:
            server.terminate()
            output, _ = server.communicate()
    return response, output


@pytest.fixture
def records(logged_run):
    return [json.loads(line) for line in logged_run[1].splitlines()]


def find_request_record(records, route):
    return next(record for record in records if record.get("route") == route)


def test_the_response_carries_the_logged_request_id(logged_run, records):
    request_id = logged_run[0].headers["X-Request-ID"]

    assert find_request_record(records, "/teams")["request_id"] == request_id


def test_an_exception_is_logged_with_the_id_of_its_request(records):
    exception_record = next(record for record in records if "exception" in record)

    assert exception_record["exception"].endswith("ValueError")
    assert (
        exception_record["request_id"]
        == find_request_record(records, "/claim/{code}")["request_id"]
    )


@pytest.mark.parametrize("private_value", ["K7QX2M", "Rivera", "secret-token"])
def test_codes_names_and_tokens_are_not_logged(logged_run, private_value):
    assert private_value not in logged_run[1]
