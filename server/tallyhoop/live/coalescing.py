import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

Value = TypeVar("Value")


class ReadCoalescer(Generic[Value]):
    """Lets concurrent callers share a load, without ever returning an out-of-date value.

    A caller only gets the result of a load that started after the call. While one load of a key
    runs, all later callers wait together for the next.
    """

    def __init__(self, load: Callable[[str], Awaitable[Value]]) -> None:
        self._load = load
        self._running: dict[str, asyncio.Task[Value]] = {}
        self._queued: dict[str, asyncio.Task[Value]] = {}

    async def read(self, key: str) -> Value:
        if key not in self._queued:
            self._queued[key] = asyncio.create_task(self._load_after_running(key))
        # A caller that is cancelled must not cancel the load for the others.
        return await asyncio.shield(self._queued[key])

    async def _load_after_running(self, key: str) -> Value:
        if key in self._running:
            await asyncio.wait([self._running[key]])
        self._running[key] = self._queued.pop(key)
        try:
            return await self._load(key)
        finally:
            del self._running[key]
