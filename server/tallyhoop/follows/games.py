from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.browse.game_lists import select_listed_games
from tallyhoop.follows.access import is_covered_by_follow
from tallyhoop.follows.models import Follow
from tallyhoop.follows.schemas import FollowedGames
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.games.summary import GameSummary, build_game_summary

MAX_LIVE_GAME_COUNT = 30
MAX_OTHER_GAME_COUNT = 10


def list_followed_games(session: Session, *, user: User) -> FollowedGames:
    followed_game_ids = (
        select(Game.id).join(Follow, is_covered_by_follow()).where(Follow.user_id == user.id)
    )

    def list_games(status: GameStatus, limit: int) -> list[GameSummary]:
        statement = select_listed_games(status).where(Game.id.in_(followed_game_ids)).limit(limit)
        return [build_game_summary(game) for game in session.scalars(statement)]

    return FollowedGames(
        live=list_games(GameStatus.LIVE, MAX_LIVE_GAME_COUNT),
        upcoming=list_games(GameStatus.SCHEDULED, MAX_OTHER_GAME_COUNT),
        finals=list_games(GameStatus.FINAL, MAX_OTHER_GAME_COUNT),
    )
