"""The public summary of a game, which every list and page embeds."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import QueryableAttribute, joinedload
from sqlalchemy.orm.interfaces import ORMOption

from tallyhoop.games.models import Game, GameStatus, ResultType
from tallyhoop.schemas import ApiModel
from tallyhoop.teams.colors import TeamColor, get_distinct_color
from tallyhoop.teams.models import AgeGroup


class TeamSummary(ApiModel):
    id: UUID
    name: str
    color: TeamColor
    logo_url: str | None
    age_group: AgeGroup | None
    season: str
    has_page: bool


class EventSummary(ApiModel):
    id: UUID
    name: str
    slug: str


class GameClock(ApiModel):
    """`clock_sec` seconds remained in `period` at `device_ts`."""

    period: int
    clock_sec: int
    is_running: bool
    device_ts: datetime


class GameSummary(ApiModel):
    id: UUID
    share_slug: str
    game_version: int
    status: GameStatus
    result_type: ResultType
    start_at: datetime
    time_zone: str
    court: str | None
    event: EventSummary | None
    home_team: TeamSummary
    away_team: TeamSummary
    home_score: int
    away_score: int
    periods: int
    period_minutes: int
    tracks_clock: bool
    clock: GameClock | None = None
    current_period: int
    is_period_break: bool
    last_activity_at: datetime | None
    finalized_at: datetime | None


def build_game_options() -> list[Any]:
    """Build the loader options for the relationships that `build_game_summary` reads."""
    return [
        joinedload(Game.home_team, innerjoin=True),
        joinedload(Game.away_team, innerjoin=True),
        joinedload(Game.event),
    ]


@cache
def select_games() -> Select[Game]:
    return select(Game).options(*build_game_options())


def load_game_relationships(relationship: QueryableAttribute[Any]) -> ORMOption:
    """Load another model's `relationship` to a game as `select_games` would."""
    return joinedload(relationship).options(*build_game_options())


def build_game_clock(game: Game) -> GameClock | None:
    if game.clock_device_ts is None:
        return None
    return GameClock(
        period=game.clock_period,
        clock_sec=game.clock_sec,
        is_running=game.clock_is_running,
        device_ts=game.clock_device_ts,
    )


def build_game_summary(game: Game) -> GameSummary:
    summary = GameSummary.model_validate(game, by_alias=False, by_name=True)
    summary.clock = build_game_clock(game)
    summary.away_team.color = get_distinct_color(
        game.away_team.color, opponent_color=game.home_team.color
    )
    return summary
