"""Season and career statistics, aggregated from the stored totals of final games."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Label, RowMapping, func, select
from sqlalchemy.orm import Session

from tallyhoop.browse.schemas import StatAverages, StatSummary
from tallyhoop.live.schemas import StatLine
from tallyhoop.plays.models import PlayerGameTotals, StatColumns, TeamGameTotals


def load_player_summaries(
    session: Session, *, player_ids: Collection[UUID]
) -> dict[UUID, StatSummary]:
    """Return a summary, by player id, for each of `player_ids` who has played."""
    rows = session.execute(
        select(PlayerGameTotals.player_id, *_PLAYER_AGGREGATES)
        .where(PlayerGameTotals.player_id.in_(player_ids))
        .group_by(PlayerGameTotals.player_id)
    ).mappings()
    return {row["player_id"]: _build_summary(row) for row in rows}


def load_career_summary(session: Session, *, player_ids: Collection[UUID]) -> StatSummary | None:
    """Return one summary over all of `player_ids`, or None if none has played."""
    statement = select(*_PLAYER_AGGREGATES).where(PlayerGameTotals.player_id.in_(player_ids))
    row = session.execute(statement).mappings().one()
    return _build_summary(row) if row["games_played"] else None


def load_team_summary(session: Session, *, team_id: UUID) -> StatSummary | None:
    statement = select(*_TEAM_AGGREGATES).where(TeamGameTotals.team_id == team_id)
    row = session.execute(statement).mappings().one()
    return _build_summary(row) if row["games_played"] else None


def _build_aggregates(model: type[StatColumns]) -> list[Label[Any]]:
    """SQL's SUM and AVG skip nulls, so a game that did not track a value does not lower it."""
    totals = [func.sum(getattr(model, name)).label(name) for name in StatLine.model_fields]
    averages = [
        func.avg(getattr(model, name)).label(f"average_{name}")
        for name in StatAverages.model_fields
    ]
    return [func.count().label("games_played"), *totals, *averages]


def _build_summary(row: RowMapping) -> StatSummary:
    return StatSummary(
        games_played=row["games_played"],
        totals=StatLine(**{name: row[name] for name in StatLine.model_fields}),
        averages=StatAverages(
            **{name: row[f"average_{name}"] for name in StatAverages.model_fields}
        ),
    )


_PLAYER_AGGREGATES = _build_aggregates(PlayerGameTotals)
_TEAM_AGGREGATES = _build_aggregates(TeamGameTotals)
