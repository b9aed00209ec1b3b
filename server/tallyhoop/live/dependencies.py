"""Routes call these directly: on the busiest ones, `Depends` is a measurable cost."""

from typing import cast

from fastapi import Request

from tallyhoop.live.documents import DocumentReader
from tallyhoop.live.hub import GameHub


def get_game_hub(request: Request) -> GameHub:
    return cast(GameHub, request.app.state.game_hub)


def get_feed_reader(request: Request) -> DocumentReader:
    return cast(DocumentReader, request.app.state.feed_reader)
