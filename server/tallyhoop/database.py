"""The connection pool, transactions, and messages that are delivered after a commit."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any, TypeVar

from sqlalchemy import create_engine
from sqlalchemy.orm import Session, sessionmaker
from starlette.concurrency import run_in_threadpool

from tallyhoop.settings import Settings

Message = TypeVar("Message")
Result = TypeVar("Result")

_MESSAGES_KEY = "messages_after_commit"


def emit_after_commit(session: Session, message: object) -> None:
    """Deliver `message` to the handlers of its type if the session's transaction commits."""
    session.info[_MESSAGES_KEY].append(message)


def use_one_snapshot(session: Session) -> None:
    """Make all reads of `session` see the same data. It must not have run a query yet."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


class Database:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_engine(
            settings.database_url,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_pre_ping=True,
            # Parameters hold children's names, and exceptions are logged.
            hide_parameters=True,
            # Reusing the latest connection keeps its prepared statements and caches warm.
            pool_use_lifo=True,
            connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
        )
        # Without this bound, a burst deadlocks: requests that hold a connection wait for a
        # thread while every thread waits for a connection.
        self.semaphore = asyncio.Semaphore(settings.database_pool_size)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self._commit_handlers: defaultdict[type, list[Callable[[Any], None]]] = defaultdict(list)

    def add_commit_handler(
        self, message_type: type[Message], handler: Callable[[Message], None]
    ) -> None:
        """Register `handler`, which runs in the committing thread and must not raise."""
        self._commit_handlers[message_type].append(handler)

    @contextmanager
    def begin(self) -> Iterator[Session]:
        """Open a transaction that commits on exit. An API process must hold `semaphore`."""
        messages: list[object] = []
        with self._session_factory(info={_MESSAGES_KEY: messages}) as session, session.begin():
            yield session
        for message in messages:
            for handler in self._commit_handlers[type(message)]:
                handler(message)

    async def run_transaction(self, operation: Callable[[Session], Result]) -> Result:
        """Run `operation` in one transaction on a worker thread, for async callers."""

        def run_operation() -> Result:
            with self.begin() as session:
                return operation(session)

        async with self.semaphore:
            return await run_in_threadpool(run_operation)
