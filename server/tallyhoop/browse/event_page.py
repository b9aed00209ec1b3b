from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, union
from sqlalchemy.orm import Session

from tallyhoop.browse.event_leaders import load_event_leaders
from tallyhoop.browse.game_lists import is_live_now, select_game_summaries
from tallyhoop.browse.records import load_team_records
from tallyhoop.browse.schemas import EMPTY_RECORD, EventListing, EventPage, EventStanding
from tallyhoop.errors import NotFoundError
from tallyhoop.events.models import Event
from tallyhoop.games.models import Game
from tallyhoop.games.summary import GameSummary, TeamSummary, build_game_summary
from tallyhoop.orm import get_current_time
from tallyhoop.teams.models import Team


def get_public_event_or_raise(session: Session, *, slug: str) -> Event:
    event = session.scalar(select(Event).where(Event.slug == slug.lower()))
    if event is None:
        raise NotFoundError("event")
    return event


def load_event_page(session: Session, *, slug: str, day: date | None = None) -> EventPage:
    """Load the games of `day`. Without games that day, load the next day, or else the last."""
    event = get_public_event_or_raise(session, slug=slug)
    days = _list_game_days(session, event)
    earliest_day = day or _get_current_day(session, event)
    last_day = max(days, default=event.start_date)
    selected_day = next((game_day for game_day in days if game_day >= earliest_day), last_day)
    return EventPage(
        **dict(EventListing.model_validate(event)),
        time_zone=event.time_zone,
        courts=event.courts,
        days=days,
        day=selected_day,
        games=_list_games_of_day(session, event, selected_day),
        standings=_list_standings(session, event),
        leaders=load_event_leaders(session, event_id=event.id),
    )


def _get_current_day(session: Session, event: Event) -> date:
    """Return today, or the start day of a game that is still being played after midnight."""
    now = get_current_time()
    live_start_time = session.scalar(
        select(func.max(Game.start_at)).where(Game.event_id == event.id, is_live_now())
    )
    return min(live_start_time or now, now).astimezone(ZoneInfo(event.time_zone)).date()


def _list_game_days(session: Session, event: Event) -> list[date]:
    start_times = session.scalars(select(Game.start_at).where(Game.event_id == event.id).distinct())
    time_zone = ZoneInfo(event.time_zone)
    return sorted({start_time.astimezone(time_zone).date() for start_time in start_times})


def _list_games_of_day(session: Session, event: Event, day: date) -> list[GameSummary]:
    day_start = datetime.combine(day, time.min, ZoneInfo(event.time_zone))
    games = session.scalars(
        select_game_summaries()
        .where(Game.event_id == event.id)
        .where(Game.start_at >= day_start, Game.start_at < day_start + timedelta(days=1))
        .order_by(Game.start_at, Game.court, Game.id)
    )
    return [build_game_summary(game) for game in games]


def _list_standings(session: Session, event: Event) -> list[EventStanding]:
    is_event_game = Game.event_id == event.id
    team_ids = union(
        select(Game.home_team_id).where(is_event_game),
        select(Game.away_team_id).where(is_event_game),
    )
    teams = session.scalars(select(Team).where(Team.id.in_(team_ids)).order_by(Team.search_name))
    records = load_team_records(session, game_filter=is_event_game)
    standings = [
        EventStanding(
            team=TeamSummary.model_validate(team), record=records.get(team.id, EMPTY_RECORD)
        )
        for team in teams
    ]
    return sorted(standings, key=_get_standing_key)


def _get_standing_key(standing: EventStanding) -> tuple[int, int, int]:
    """Order by most wins, then fewest losses, then the best point differential."""
    record = standing.record
    return -record.wins, record.losses, record.points_against - record.points_for
