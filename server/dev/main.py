"""The development entry: `uvicorn --factory dev.main:create_development_app`."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp
from structlog.dev import ConsoleRenderer

from dev.receipt_verifier import FakeReceiptVerifier
from tallyhoop.app import create_app
from tallyhoop.garbage_collection import tune_garbage_collector
from tallyhoop.logs import configure_logging
from tallyhoop.settings import load_settings


def create_development_app() -> ASGIApp:
    configure_logging(ConsoleRenderer(colors=False, pad_event_to=0))
    app = create_app(load_settings(), receipt_verifier=FakeReceiptVerifier())
    tune_garbage_collector()
    # Only the browser build needs CORS. Wrapping the whole app covers its 500 responses too.
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
