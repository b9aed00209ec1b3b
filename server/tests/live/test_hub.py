import asyncio
from unittest.mock import create_autospec
from uuid import uuid4

import pytest

from tallyhoop.live import hub as hub_module
from tallyhoop.live.documents import DocumentReader
from tallyhoop.live.encoding import EncodedDocument
from tallyhoop.live.hub import GameHub
from tallyhoop.live.relay import RedisRelay
from tallyhoop.live.service import GameChanged

pytestmark = pytest.mark.anyio

GAME_ID = uuid4()


def build_document(game_version):
    return EncodedDocument(GAME_ID, game_version, b"{}")


@pytest.fixture
def hub():
    return GameHub(
        create_autospec(DocumentReader, instance=True), create_autospec(RedisRelay, instance=True)
    )


@pytest.fixture
async def events(hub):
    """A stream that has sent its heartbeat and version 1."""
    events = hub.stream_events(build_document(1), lambda document: document.stream_event)
    await anext(events)
    await anext(events)
    yield events
    await events.aclose()


@pytest.mark.parametrize("versions", [(2, 3, 4), (4, 3, 2)])
async def test_slow_viewer_skips_to_the_highest_version(hub, events, versions):
    for version in versions:
        hub.handle_change(GameChanged(GAME_ID, build_document(version)))

    assert await anext(events) == build_document(4).stream_event


async def test_stream_closes_when_versions_cannot_be_checked(hub, events, monkeypatch):
    monkeypatch.setattr(hub_module, "VERSION_CHECK_INTERVAL_SECONDS", 0)
    hub.reader.read_versions.side_effect = ConnectionError

    check_task = asyncio.create_task(hub.check_versions_periodically())
    remaining_events = [event async for event in events]
    check_task.cancel()

    assert remaining_events == []


async def test_stream_closes_when_its_document_cannot_be_built(hub, events):
    hub.reader.read_document.side_effect = ConnectionError

    hub.handle_change(GameChanged(GAME_ID))

    assert [event async for event in events] == []
