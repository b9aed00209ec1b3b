from typing import Annotated, cast

from fastapi import Depends, Request

from tallyhoop.database import use_one_snapshot
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.games.access import get_public_game_or_raise
from tallyhoop.live.hub import GameHub
from tallyhoop.live.view import GameView, load_game_view


def get_game_hub(request: Request) -> GameHub:
    """Called directly: on the busiest routes, resolving a dependency is a measurable cost."""
    return cast(GameHub, request.app.state.game_hub)


def load_public_game_view(slug_or_id: str, session: DatabaseSession) -> GameView:
    use_one_snapshot(session)
    return load_game_view(session, game=get_public_game_or_raise(session, slug_or_id=slug_or_id))


PublicGameView = Annotated[GameView, Depends(load_public_game_view)]
