"""The production entry: `uvicorn --factory tallyhoop.main:create_production_app`."""

from fastapi import FastAPI

from tallyhoop.app import create_app
from tallyhoop.garbage_collection import tune_garbage_collector
from tallyhoop.logs import configure_logging
from tallyhoop.settings import load_settings


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(load_settings())
    tune_garbage_collector()
    return app
