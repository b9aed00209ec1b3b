"""Structured logs on standard output, with request ids and without personal data."""

import logging
import secrets
import sys
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

# Only its failures are logged: every viewer may poll it, and a line is a fifth of a read's cost.
POLLED_ROUTE = "/games/{slug_or_id}/box"

logger = structlog.get_logger()


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Give the stack and the type. A message may quote a name, a code or an address."""
    exception_type, _, stack = exc_info
    return f"{''.join(traceback.format_tb(stack))}{exception_type.__name__}"


def remove_log_arguments(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keep only the template of a library's exception record, whose arguments quote the error."""
    record: logging.LogRecord = event["_record"]
    if record.exc_info:
        event["event"] = str(record.msg)
    return event


def configure_logging(renderer: Processor | None = None) -> None:
    """Write the application's and the libraries' logs through `renderer`, by default as JSON."""
    renderer = renderer or structlog.processors.JSONRenderer()
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=[remove_log_arguments, *processors]
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # Uvicorn's access log has whole URLs, which hold claim codes and searched names.
    logging.getLogger("uvicorn.access").handlers = []


class RequestLogMiddleware:
    """Gives each request an id, returns it as `X-Request-ID` and logs the route's template."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            route = getattr(scope.get("route"), "path", None)
            if route != POLLED_ROUTE or status_code != 200:
                logger.info(
                    "request",
                    method=scope["method"],
                    route=route,
                    status_code=status_code,
                    duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
                )
