from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.games.access import get_owned_game_or_raise, get_scorable_game_or_raise
from tallyhoop.games.models import Game


def get_owned_game(game_id: UUID, user: CurrentUser, session: DatabaseSession) -> Game:
    return get_owned_game_or_raise(session, user=user, game_id=game_id)


def get_scorable_game(game_id: UUID, user: CurrentUser, session: DatabaseSession) -> Game:
    return get_scorable_game_or_raise(session, user=user, game_id=game_id)


OwnedGame = Annotated[Game, Depends(get_owned_game)]
ScorableGame = Annotated[Game, Depends(get_scorable_game)]
