"""Reads and appends to the stored play log."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, insert, select
from sqlalchemy.orm import Session

from tallyhoop.games.models import Game
from tallyhoop.plays.models import Play
from tallyhoop.plays.play_schemas import NewPlay
from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.rules import ScoringRules

# Every upload reads the whole log, so it is read as plain rows and with ids as text.
_SELECT_LOG = (
    select(
        cast(Play.id, Text),
        Play.device_id,
        Play.seq,
        Play.device_ts,
        Play.period,
        Play.clock_sec,
        Play.type,
        cast(Play.team_id, Text),
        cast(Play.player_id, Text),
        Play.x,
        Play.y,
        Play.point_delta,
        cast(Play.target_play_id, Text),
        cast(Play.replaces_play_id, Text),
        cast(Play.insert_after_play_id, Text),
    )
    .where(Play.game_id == bindparam("game_id"))
    .order_by(Play.position)
)


def load_log(session: Session, *, game_id: UUID) -> list[LogEntry]:
    rows = session.connection().execute(_SELECT_LOG, {"game_id": game_id}).all()
    return list(map(LogEntry._make, rows))


def count_plays(session: Session, *, game_id: UUID) -> int:
    return session.scalar(select(func.max(Play.position)).where(Play.game_id == game_id)) or 0


def append_plays(
    session: Session,
    *,
    game_id: UUID,
    user_id: UUID,
    plays: Sequence[NewPlay],
    stored_play_count: int,
) -> None:
    """The caller holds the game's lock, which keeps `position` free of gaps and repeats."""
    rows = [
        {**dict(play), "game_id": game_id, "scorer_user_id": user_id, "position": position}
        for position, play in enumerate(plays, start=stored_play_count + 1)
    ]
    session.connection().execute(insert(Play), rows)


def build_log_entry(play: NewPlay) -> LogEntry:
    values = (getattr(play, field_name) for field_name in LogEntry._fields)
    return LogEntry._make(str(value) if isinstance(value, UUID) else value for value in values)


def build_scoring_rules(game: Game) -> ScoringRules:
    return ScoringRules(
        periods=game.periods,
        period_minutes=game.period_minutes,
        overtime_minutes=game.overtime_minutes,
        one_and_one_foul_count=game.one_and_one_foul_count,
        bonus_foul_count=game.bonus_foul_count,
        timeout_count=game.timeout_count,
        overtime_timeout_count=game.overtime_timeout_count,
        is_clock_tracked=game.tracks_clock,
    )
