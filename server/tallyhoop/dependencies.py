"""FastAPI dependencies for the resources that `create_app` opens.

The getters are async so that FastAPI does not dispatch them to a thread.
"""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated, cast

from fastapi import Depends, Query, Request
from sqlalchemy.orm import Session

from tallyhoop.database import Database
from tallyhoop.rate_limits import RateLimiter
from tallyhoop.schemas import PageQuery
from tallyhoop.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_database(request: Request) -> Database:
    return cast(Database, request.app.state.database)


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
Pagination = Annotated[PageQuery, Query()]


async def acquire_database(database: AppDatabase) -> AsyncIterator[Database]:
    async with database.semaphore:
        yield database


def open_session(
    database: Annotated[Database, Depends(acquire_database, scope="function")],
) -> Iterator[Session]:
    with database.begin() as session:
        yield session


# The "function" scope commits before the response starts, so a failed commit is never
# acknowledged and a streaming response holds no connection.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
