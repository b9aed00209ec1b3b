from sqlalchemy import ColumnElement

from tallyhoop.follows.models import Follow
from tallyhoop.games.models import Game


def is_covered_by_follow() -> ColumnElement[bool]:
    """Join condition between `Game` and `Follow`. It holds for games added after the follow."""
    return (
        (Follow.game_id == Game.id)
        | (Follow.team_id == Game.home_team_id)
        | (Follow.team_id == Game.away_team_id)
        | (Follow.event_id == Game.event_id)
    )
