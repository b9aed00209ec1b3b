"""Scoring goes through `client`'s app. Viewers use a second app, which shares only the stores."""

import socket
from contextlib import ExitStack

import pytest
from sqlalchemy import delete

from tallyhoop.app import create_app
from tallyhoop.games.models import Game
from tallyhoop.live import hub, streaming
from tallyhoop.live.service import mark_games_changed
from tests.support.scoring import ScorerDevice
from tests.support.servers import open_stream, serve_app, wait_until


@pytest.fixture
def viewer_app(settings):
    return create_app(settings)


@pytest.fixture
def viewer(viewer_app, monkeypatch):
    """A client of a server that never checks versions, so its changes come only from Redis."""
    monkeypatch.setattr(hub, "VERSION_CHECK_INTERVAL_SECONDS", 3600)
    with serve_app(viewer_app) as client:
        yield client


@pytest.fixture
def stream(viewer, game):
    with open_stream(viewer, game) as stream:
        stream.read_document()
        yield stream


@pytest.fixture(params=["refusing", "frozen"])
def client_without_redis(request, settings, monkeypatch):
    monkeypatch.setattr(hub, "VERSION_CHECK_INTERVAL_SECONDS", 0.05)
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "frozen":
            redis_socket.listen()
        redis_url = f"redis://127.0.0.1:{redis_socket.getsockname()[1]}"
        with serve_app(create_app(settings.model_copy(update={"redis_url": redis_url}))) as client:
            yield client


def test_stream_starts_with_the_time_and_the_current_document(viewer, device, game, home_player):
    device.record("fg3_made", home_player)

    with open_stream(viewer, game) as stream:
        heartbeat, document = stream.read_event(), stream.read_event()

    assert (heartbeat[0], list(heartbeat[1])) == ("heartbeat", ["serverTime"])
    assert document == ("game", device.get_box())


def test_idle_stream_gets_heartbeats(viewer, game, monkeypatch):
    monkeypatch.setattr(streaming, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    with open_stream(viewer, game) as stream:
        stream.read_document()
        assert stream.read_event()[0] == "heartbeat"


def test_each_play_reaches_a_viewer_of_another_app(stream, device, home_player):
    for _ in range(3):
        device.record("fg3_made", home_player)

        assert stream.read_document() == device.get_box()


def test_name_change_reaches_a_viewer_of_another_app(app, client, stream, game):
    with app.state.database.begin() as session:
        session.merge(game.home_team).name = "Northside Eagles"
        mark_games_changed(session, game_ids=[game.id])

    assert stream.read_document()["homeTeam"]["name"] == "Northside Eagles"


def test_deleting_the_game_closes_its_streams(app, client, stream, game):
    with app.state.database.begin() as session:
        mark_games_changed(session, game_ids=[game.id])
        session.execute(delete(Game))

    assert stream.read_document() is None


def test_open_streams_hold_no_database_connection(viewer_app, viewer, settings, game):
    with ExitStack() as cleanup:
        streams = [
            cleanup.enter_context(open_stream(viewer, game))
            for _ in range(settings.database_pool_size + 1)
        ]
        assert all(stream.read_document() for stream in streams)

        wait_until(lambda: viewer_app.state.database.engine.pool.checkedout() == 0)


def test_last_viewer_leaving_ends_the_redis_subscription(viewer_app, viewer, settings, game):
    def list_channels():
        return viewer_app.state.redis.pubsub_channels(f"{settings.redis_key_prefix}:*")

    with open_stream(viewer, game):
        wait_until(list_channels)

    wait_until(lambda: not list_channels())


def test_plays_are_accepted_without_redis(client_without_redis, game, operator, home_player):
    device = ScorerDevice(client_without_redis, game, operator)

    device.record("fg3_made", home_player)

    assert device.get_box()["homeScore"] == 3


def test_stream_catches_up_without_redis(client_without_redis, game, operator, home_player):
    with open_stream(client_without_redis, game) as stream:
        stream.read_document()

        ScorerDevice(client_without_redis, game, operator).record("fg3_made", home_player)

        assert stream.read_document()["homeScore"] == 3
