from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union_all
from sqlalchemy.orm import Session

from tallyhoop.browse.schemas import WinLossRecord
from tallyhoop.games.models import Game, GameStatus


def load_team_records(
    session: Session, *, game_filter: ColumnElement[bool]
) -> dict[UUID, WinLossRecord]:
    """Return, by team id, the record over the final games that match `game_filter`."""
    is_counted = game_filter & (Game.status == GameStatus.FINAL)
    results = union_all(
        select(Game.home_team_id, Game.home_score, Game.away_score).where(is_counted),
        select(Game.away_team_id, Game.away_score, Game.home_score).where(is_counted),
    ).subquery()
    team_id, score, opponent_score = results.c
    rows = session.execute(
        select(
            team_id.label("team_id"),
            func.count().filter(score > opponent_score).label("wins"),
            func.count().filter(score < opponent_score).label("losses"),
            func.count().filter(score == opponent_score).label("ties"),
            func.sum(score).label("points_for"),
            func.sum(opponent_score).label("points_against"),
        ).group_by(team_id)
    )
    return {row.team_id: WinLossRecord.model_validate(row) for row in rows}
