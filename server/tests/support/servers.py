"""The app on a real socket, for streams and concurrency, which `TestClient` cannot exercise."""

import json
import socket
import threading
import time
from contextlib import contextmanager

import httpx2
import uvicorn

from tests.support.clients import ApiClient

TIMEOUT_SECONDS = 30


def wait_until(condition, *, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {timeout_seconds} s"
        time.sleep(0.01)


@contextmanager
def serve_app(app):
    """Run `app` with its own event loop, as one API process does, and yield a client for it."""
    with socket.create_server(("127.0.0.1", 0), backlog=512) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=5))
        thread = threading.Thread(target=server.run, args=([listener],))
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread.start()
        try:
            wait_until(lambda: server.started)
            with httpx2.Client(
                base_url=base_url,
                timeout=TIMEOUT_SECONDS,
                limits=httpx2.Limits(max_keepalive_connections=0),
                trust_env=False,
            ) as http_client:
                yield ApiClient(http_client, app.state.settings)
        finally:
            server.should_exit = True
            thread.join()


class GameStream:
    def __init__(self, response):
        self._lines = response.iter_lines()

    def read_event(self):
        """Return the next event's name and data, or None once the server has closed the stream."""
        fields = {}
        for line in self._lines:
            if not line:
                return fields["event"], json.loads(fields["data"])
            name, _, value = line.partition(": ")
            fields[name] = value
        return None

    def read_document(self):
        """Return the next game document, or None once the server has closed the stream."""
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while (event := self.read_event()) and event[0] != "game":
            assert time.monotonic() < deadline, f"no document within {TIMEOUT_SECONDS} s"
        return event and event[1]


@contextmanager
def open_stream(client, game):
    with client.http_client.stream("GET", f"/games/{game.id}/stream") as response:
        assert response.status_code == 200
        yield GameStream(response)
