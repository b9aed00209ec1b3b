from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.games.access import get_owned_game_or_raise, get_scorable_game_or_raise
from tallyhoop.games.models import Game
from tallyhoop.live.service import lock_game


def lock_scorable_game(game_id: UUID, user: CurrentUser, session: DatabaseSession) -> Game:
    lock_game(session, game_id=game_id)
    return get_scorable_game_or_raise(session, user=user, game_id=game_id)


def lock_owned_game(game_id: UUID, user: CurrentUser, session: DatabaseSession) -> Game:
    lock_game(session, game_id=game_id)
    return get_owned_game_or_raise(session, user=user, game_id=game_id)


LockedScorableGame = Annotated[Game, Depends(lock_scorable_game)]
LockedOwnedGame = Annotated[Game, Depends(lock_owned_game)]
