import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import anyio
import pytest

from tallyhoop.live import relay as relay_module
from tallyhoop.live.encoding import EncodedDocument
from tallyhoop.live.relay import RedisRelay
from tallyhoop.live.service import GameChanged
from tests.support.servers import TIMEOUT_SECONDS

pytestmark = pytest.mark.anyio

GAME_ID = uuid4()
CHANGE = GameChanged(GAME_ID, EncodedDocument(GAME_ID, 7, b'{"name": "Zo\xc3\xab K."}'))


@asynccontextmanager
async def run_relay(settings, handle_change):
    relay = RedisRelay(settings)
    async with asyncio.timeout(TIMEOUT_SECONDS), anyio.create_task_group() as tasks:
        tasks.start_soon(relay.send_changes)
        tasks.start_soon(relay.receive_changes, handle_change)
        yield relay
        tasks.cancel_scope.cancel()
    await relay.close()


async def test_published_document_reaches_a_subscriber(settings):
    changes = asyncio.Queue()
    async with run_relay(settings, changes.put_nowait) as relay:
        relay.subscribe(GAME_ID)
        await changes.get()

        relay.publish(CHANGE)

        assert await changes.get() == CHANGE


async def test_subscription_after_an_idle_time_is_confirmed(settings, monkeypatch):
    monkeypatch.setattr(relay_module, "PING_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(relay_module, "RECONNECT_DELAY_SECONDS", 3600)
    changes = asyncio.Queue()
    async with run_relay(settings, changes.put_nowait) as relay:
        await asyncio.sleep(0.1)

        relay.subscribe(GAME_ID)

        assert await changes.get() == GameChanged(GAME_ID)


async def test_relay_subscribes_again_after_a_failure(settings, monkeypatch):
    monkeypatch.setattr(relay_module, "RECONNECT_DELAY_SECONDS", 0)
    changes = asyncio.Queue()

    def fail_on_change(change):
        changes.put_nowait(change)
        raise ConnectionError

    async with run_relay(settings, fail_on_change) as relay:
        relay.subscribe(GAME_ID)

        assert [await changes.get(), await changes.get()] == [GameChanged(GAME_ID)] * 2
