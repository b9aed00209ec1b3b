"""Delivers each new version of a game's document to this process's viewers."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import NoReturn
from uuid import UUID

import anyio
import structlog

from tallyhoop.database import Database
from tallyhoop.errors import NotFoundError
from tallyhoop.live.documents import DocumentReader
from tallyhoop.live.encoding import EncodedDocument, build_heartbeat_event
from tallyhoop.live.relay import RedisRelay
from tallyhoop.live.service import GameChanged
from tallyhoop.live.view import GameView
from tallyhoop.settings import Settings

VERSION_CHECK_INTERVAL_SECONDS = 2
# Long, because the check queues behind requests, and closing streams in a burst adds to it.
DATABASE_TIMEOUT_SECONDS = 30
DOCUMENT_CACHE_SIZE = 500

logger = structlog.get_logger()


@dataclass(eq=False)
class Channel:
    """Holds only the newest document, so a slow viewer skips versions and nothing queues up."""

    document: EncodedDocument
    changed: asyncio.Event = field(default_factory=asyncio.Event)
    viewer_count: int = 0
    is_open: bool = True

    def offer_document(self, document: EncodedDocument) -> None:
        if document.game_version > self.document.game_version:
            self.document = document
            self.wake_viewers()

    def wake_viewers(self) -> None:
        self.changed.set()
        self.changed = asyncio.Event()


class GameHub:
    """Redis makes delivery fast, and a periodic check of versions in PostgreSQL makes it certain.

    When neither works, the streams are closed, so that no viewer waits on a stale one.
    """

    def __init__(self, reader: DocumentReader, relay: RedisRelay) -> None:
        self.reader = reader
        self._relay = relay
        self._channels: dict[UUID, Channel] = {}
        self._refresh_tasks: set[asyncio.Task[None]] = set()

    async def stream_events(
        self, document: EncodedDocument, encode_event: Callable[[EncodedDocument], bytes]
    ) -> AsyncIterator[bytes]:
        """Yield the server's time, and then `document` and each later version of it."""
        channel = self._join_channel(document)
        del document  # The generator lives for hours, and would keep this version in memory.
        try:
            yield build_heartbeat_event().encode()
            sent_version = 0
            while channel.is_open:
                if channel.document.game_version > sent_version:
                    sent_version = channel.document.game_version
                    yield encode_event(channel.document)
                else:
                    await channel.changed.wait()
        finally:
            channel.viewer_count -= 1
            if channel.viewer_count == 0:
                self._close_channel(channel)

    def handle_change(self, change: GameChanged) -> None:
        channel = self._channels.get(change.game_id)
        if channel is None:
            return
        if change.document is not None:
            self.reader.cache_document(change.document)
            channel.offer_document(change.document)
            return
        task = asyncio.create_task(self._refresh_channel(channel))
        self._refresh_tasks.add(task)
        task.add_done_callback(self._refresh_tasks.discard)

    async def check_versions_periodically(self) -> NoReturn:
        while True:
            await asyncio.sleep(VERSION_CHECK_INTERVAL_SECONDS)
            if self._channels:
                await self._check_versions(dict(self._channels))

    async def _check_versions(self, channels: dict[UUID, Channel]) -> None:
        try:
            async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
                versions = await self.reader.read_versions(list(channels))
        except Exception:
            logger.exception("game_version_check_failed")
            for channel in channels.values():
                self._close_channel(channel)
            return
        for game_id, channel in channels.items():
            if game_id not in versions or versions[game_id] > channel.document.game_version:
                self.handle_change(GameChanged(game_id))

    async def _refresh_channel(self, channel: Channel) -> None:
        try:
            channel.offer_document(await self.reader.read_document(str(channel.document.game_id)))
        except NotFoundError:
            self._close_channel(channel)
        except Exception:
            logger.exception("game_refresh_failed")
            self._close_channel(channel)

    def _join_channel(self, document: EncodedDocument) -> Channel:
        channel = self._channels.get(document.game_id)
        if channel is None:
            channel = self._channels[document.game_id] = Channel(document)
            self._relay.subscribe(document.game_id)
        channel.offer_document(document)
        channel.viewer_count += 1
        return channel

    def _close_channel(self, channel: Channel) -> None:
        if channel.is_open:
            channel.is_open = False
            channel.wake_viewers()
            del self._channels[channel.document.game_id]
            self._relay.unsubscribe(channel.document.game_id)


@asynccontextmanager
async def open_game_hub(settings: Settings, database: Database) -> AsyncIterator[GameHub]:
    relay = RedisRelay(settings)
    reader = DocumentReader(
        database, build_model=GameView.build_document, cache_size=DOCUMENT_CACHE_SIZE
    )
    hub = GameHub(reader, relay)
    database.add_commit_handler(GameChanged, relay.publish)
    # The Redis client can swallow one asyncio cancellation. AnyIO repeats it until a task ends.
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(relay.send_changes)
        tasks.start_soon(relay.receive_changes, hub.handle_change)
        tasks.start_soon(hub.check_versions_periodically)
        yield hub
        tasks.cancel_scope.cancel()
    await relay.close()
