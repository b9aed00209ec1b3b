import asyncio

import pytest

from tallyhoop.live.coalescing import ReadCoalescer

pytestmark = pytest.mark.anyio


class SlowStore:
    """Reads its value when a load starts, and returns it once `can_finish` is set."""

    def __init__(self):
        self.value = "old"
        self.load_count = 0
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()

    async def load(self, _key):
        value = self.value
        self.load_count += 1
        self.has_started.set()
        await self.can_finish.wait()
        return value


@pytest.fixture
def store():
    return SlowStore()


@pytest.fixture
def coalescer(store):
    return ReadCoalescer(store.load)


async def test_concurrent_reads_share_one_load(store, coalescer):
    store.can_finish.set()

    await asyncio.gather(*(coalescer.read("game") for _ in range(50)))

    assert store.load_count == 1


async def test_read_never_joins_a_load_that_has_started(store, coalescer):
    first_read = asyncio.create_task(coalescer.read("game"))
    await store.has_started.wait()
    store.value = "new"
    second_read = asyncio.create_task(coalescer.read("game"))
    await asyncio.sleep(0)

    store.can_finish.set()

    assert (await first_read, await second_read) == ("old", "new")


async def test_cancelled_read_leaves_the_others_running(store, coalescer):
    cancelled_read, other_read = (asyncio.create_task(coalescer.read("game")) for _ in range(2))
    await store.has_started.wait()

    cancelled_read.cancel()
    store.can_finish.set()

    assert await other_read == "old"
