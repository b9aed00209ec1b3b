from fastapi import FastAPI
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tallyhoop.error_handlers import build_error_response
from tallyhoop.schemas import ErrorResponse

MEGABYTE = 1024 * 1024


class BodyLimitErrorMiddleware:
    """Replaces the body limiter's plain-text 413 with an `ErrorResponse` that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") in (None, "GET"):
            await self.app(scope, receive, send)
            return
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413:
                is_replaced = True
                limit_megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
                body = ErrorResponse(
                    error_code="body_too_large",
                    message=f"That is too large to upload. The limit is {limit_megabytes} MB.",
                )
                await build_error_response(413, body)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


class BodyLimitedApi(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # `add_middleware` would install it inside the limiter, which sends the 413.
        return BodyLimitErrorMiddleware(super().build_middleware_stack())
