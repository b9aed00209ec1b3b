from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tallyhoop.dependencies import DatabaseSession
from tallyhoop.errors import ConflictError, NotFoundError
from tallyhoop.games.access import get_game_or_raise
from tallyhoop.games.models import Game, GameStatus, ResultType
from tallyhoop.teams.dependencies import StaffedTeam


def get_exportable_game(game_id: UUID, team: StaffedTeam, session: DatabaseSession) -> Game:
    game = get_game_or_raise(session, game_id=game_id)
    if team.id not in (game.home_team_id, game.away_team_id):
        raise NotFoundError("game")
    if game.status is GameStatus.SCHEDULED or game.result_type is not ResultType.PLAYS:
        raise ConflictError("no_statistics", "This game has no player statistics to export.")
    return game


ExportableGame = Annotated[Game, Depends(get_exportable_game)]
