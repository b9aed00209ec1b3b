"""Carries game changes between API processes through Redis, one channel for each game.

Delivery is best effort and happens outside requests. `GameHub` recovers whatever is lost.
"""

import asyncio
from collections import deque
from collections.abc import Callable
from typing import Any, NoReturn
from uuid import UUID

import anyio
import structlog
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from tallyhoop.live.encoding import EncodedDocument
from tallyhoop.live.service import GameChanged
from tallyhoop.settings import Settings

TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10
MAX_UNSENT_CHANGES = 1000

logger = structlog.get_logger()


class RedisRelay:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        self._channel_prefix = f"{settings.redis_key_prefix}:games:"
        self._loop = asyncio.get_running_loop()
        self._unsent_changes: deque[GameChanged] = deque(maxlen=MAX_UNSENT_CHANGES)
        self._has_unsent_changes = asyncio.Event()
        self._channels: set[str] = set()
        self._channels_changed = asyncio.Event()

    def publish(self, change: GameChanged) -> None:
        """Queue `change` and return at once. Any thread may call this."""
        self._unsent_changes.append(change)
        self._loop.call_soon_threadsafe(self._has_unsent_changes.set)

    def subscribe(self, game_id: UUID) -> None:
        self._channels.add(self._get_channel(game_id))
        self._channels_changed.set()

    def unsubscribe(self, game_id: UUID) -> None:
        self._channels.discard(self._get_channel(game_id))
        self._channels_changed.set()

    async def send_changes(self) -> NoReturn:
        while True:
            await self._has_unsent_changes.wait()
            self._has_unsent_changes.clear()
            pipeline = self._redis.pipeline(transaction=False)
            while self._unsent_changes:
                change = self._unsent_changes.popleft()
                pipeline.publish(self._get_channel(change.game_id), _encode_change(change))
            try:
                await pipeline.execute()
            except Exception as error:
                logger.warning("game_publish_failed", error_type=type(error).__name__)

    async def receive_changes(self, handle_change: Callable[[GameChanged], None]) -> NoReturn:
        """Call `handle_change` for each change to a subscribed game, reconnecting as needed."""
        while True:
            try:
                async with self._redis.pubsub() as pubsub, anyio.create_task_group() as tasks:
                    await pubsub.connect()  # type: ignore[no-untyped-call]
                    tasks.start_soon(self._update_subscriptions, pubsub)
                    await self._read_messages(pubsub, handle_change)
            except* Exception as errors:
                error_type = type(errors.exceptions[0]).__name__
                logger.warning("game_subscription_failed", error_type=error_type)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def close(self) -> None:
        await self._redis.aclose()

    async def _update_subscriptions(self, pubsub: PubSub) -> NoReturn:
        subscribed_channels: set[str] = set()
        while True:
            self._channels_changed.clear()
            channels = set(self._channels)
            if added_channels := channels - subscribed_channels:
                await pubsub.subscribe(*added_channels)
            if removed_channels := subscribed_channels - channels:
                await pubsub.unsubscribe(*removed_channels)
            subscribed_channels = channels
            with anyio.move_on_after(PING_INTERVAL_SECONDS) as idle_timeout:
                await self._channels_changed.wait()
            # The client's own health check would read the connection while `_read_messages` does.
            if idle_timeout.cancelled_caught:
                await pubsub.ping()

    async def _read_messages(
        self, pubsub: PubSub, handle_change: Callable[[GameChanged], None]
    ) -> NoReturn:
        while True:
            # A connection that has died without closing stops answering the pings.
            with anyio.fail_after(PING_INTERVAL_SECONDS + TIMEOUT_SECONDS):
                message = await pubsub.get_message(timeout=None)
            # A confirmed subscription counts as a change, because one may just have been missed.
            if message is not None and message["type"] in ("message", "subscribe"):
                handle_change(self._decode_change(message))

    def _get_channel(self, game_id: UUID) -> str:
        return f"{self._channel_prefix}{game_id}"

    def _decode_change(self, message: dict[str, Any]) -> GameChanged:
        game_id = UUID(message["channel"].decode().removeprefix(self._channel_prefix))
        if message["type"] == "subscribe" or not message["data"]:
            return GameChanged(game_id)
        game_version, _, json = message["data"].partition(b" ")
        return GameChanged(game_id, EncodedDocument(game_id, int(game_version), json))


def _encode_change(change: GameChanged) -> bytes:
    document = change.document
    return b"" if document is None else b"%d %b" % (document.game_version, document.json)
