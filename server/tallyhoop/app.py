from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from tallyhoop.accounts.identity_provider import IdentityProvider
from tallyhoop.billing.receipts import ReceiptVerifier, UnconfiguredReceiptVerifier
from tallyhoop.body_limit import MEGABYTE, BodyLimitedApi
from tallyhoop.database import Database
from tallyhoop.error_handlers import add_error_handlers
from tallyhoop.jobs.broker import BackgroundEnqueuer
from tallyhoop.jobs.service import DueJob
from tallyhoop.live.documents import create_feed_reader
from tallyhoop.live.hub import open_game_hub
from tallyhoop.logs import RequestLogMiddleware
from tallyhoop.rate_limits import RateLimiter
from tallyhoop.redis_client import create_redis_client
from tallyhoop.routes import ROUTERS
from tallyhoop.schemas import ErrorResponse
from tallyhoop.settings import Settings


def create_api() -> FastAPI:
    """Create the routes and their OpenAPI description, without any connection."""
    app = BodyLimitedApi(
        title="Tallyhoop",
        version="0.1.0",
        lifespan=open_resources,
        max_body_size=MEGABYTE,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load scripts from another host.
        docs=None,
        # Nothing collects OpenTelemetry data, and looking for a collector slows every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, *, receipt_verifier: ReceiptVerifier | None = None) -> FastAPI:
    """Without a `receipt_verifier`, no receipt grants a subscription."""
    app = create_api()
    app.state.settings = settings
    app.state.database = Database(settings)
    app.state.feed_reader = create_feed_reader(app.state.database)
    app.state.redis = create_redis_client(settings)
    app.state.rate_limiter = RateLimiter(settings, app.state.redis)
    app.state.identity_provider = IdentityProvider(settings)
    app.state.receipt_verifier = receipt_verifier or UnconfiguredReceiptVerifier()
    app.state.job_enqueuer = BackgroundEnqueuer(settings)
    app.state.database.add_commit_handler(DueJob, app.state.job_enqueuer.submit)
    return app


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[None]:
    app.state.job_enqueuer.start()
    async with open_game_hub(app.state.settings, app.state.database) as app.state.game_hub:
        yield
    app.state.job_enqueuer.stop()
    app.state.redis.close()
    app.state.database.engine.dispose()
