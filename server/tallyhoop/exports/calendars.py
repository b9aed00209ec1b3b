"""iCalendar feeds of public schedules."""

from datetime import timedelta

import icalendar
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from tallyhoop.games.models import Game, GameStatus
from tallyhoop.games.summary import select_games
from tallyhoop.orm import get_current_time

_REFRESH_INTERVAL = timedelta(hours=1)
# Stoppages and breaks roughly double the playing time.
_DURATION_FACTOR = 2


def build_calendar(
    session: Session, *, name: str, game_filter: ColumnElement[bool], public_url: str
) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Tallyhoop//Schedule//EN")
    calendar.add("version", "2.0")
    calendar.calendar_name = name
    calendar.refresh_interval = _REFRESH_INTERVAL
    games = session.scalars(select_games().where(game_filter).order_by(Game.start_at, Game.id))
    for game in games:
        calendar.add_component(_build_entry(game, public_url))
    return bytes(calendar.to_ical())


def _build_entry(game: Game, public_url: str) -> icalendar.Event:
    playing_time = timedelta(minutes=game.periods * game.period_minutes)
    link = f"{public_url}/g/{game.share_slug}"
    entry = icalendar.Event()
    # A stable UID with a rising SEQUENCE makes calendars move an entry instead of adding one.
    entry.add("uid", str(game.id))
    entry.add("sequence", game.game_version)
    entry.add("dtstamp", get_current_time())
    entry.add("dtstart", game.start_at)
    entry.add("dtend", game.start_at + playing_time * _DURATION_FACTOR)
    entry.add("summary", _format_matchup(game))
    entry.add("url", link)
    entry.add("description", f"Live box score: {link}")
    event_name = game.event.name if game.event else None
    if location := " · ".join(filter(None, [event_name, game.court])):
        entry.add("location", location)
    return entry


def _format_matchup(game: Game) -> str:
    if game.status is GameStatus.FINAL:
        return f"{game.away_team.name} {game.away_score}, {game.home_team.name} {game.home_score}"
    return f"{game.away_team.name} at {game.home_team.name}"
