"""Jinja filters that word games and statistics as the app does."""

from datetime import datetime
from zoneinfo import ZoneInfo

from tallyhoop.codes import format_code
from tallyhoop.formats import (
    format_clock,
    format_day,
    format_initials,
    format_local_time,
    format_plus_minus,
    format_time_of_day,
)
from tallyhoop.games.models import GameStatus, ResultType
from tallyhoop.games.summary import GameSummary
from tallyhoop.scoring.rules import format_period_label


def format_start_time(game: GameSummary) -> str:
    return format_time_of_day(_get_local_start(game))


def format_start_day(game: GameSummary) -> str:
    return format_day(_get_local_start(game))


def format_status(game: GameSummary) -> str:
    """Return "Final/OT", "Halftime", "3rd" or the start time."""
    if game.status is GameStatus.SCHEDULED:
        return format_start_time(game)
    period_label = format_period_label(game.current_period, game.periods)
    if game.status is GameStatus.FINAL:
        if game.result_type is ResultType.FORFEIT:
            return "Forfeit"
        return f"Final/{period_label}" if game.current_period > game.periods else "Final"
    if game.is_period_break:
        return "Halftime" if game.current_period * 2 == game.periods else f"End {period_label}"
    return period_label


def _get_local_start(game: GameSummary) -> datetime:
    return game.start_at.astimezone(ZoneInfo(game.time_zone))


FILTERS = {
    "format_initials": format_initials,
    "format_clock": format_clock,
    "format_plus_minus": format_plus_minus,
    "format_code": format_code,
    "format_local_time": format_local_time,
    "format_day": format_day,
    "format_start_time": format_start_time,
    "format_start_day": format_start_day,
    "format_status": format_status,
    "format_period_label": format_period_label,
}
