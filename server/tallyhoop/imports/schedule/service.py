"""Plans and saves the games of a schedule file."""

from datetime import UTC, timedelta
from zoneinfo import ZoneInfo

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.events.models import MAX_EVENT_GAME_COUNT, Event
from tallyhoop.games.models import Game
from tallyhoop.games.schemas import GameFields, OpponentFields
from tallyhoop.games.service import create_game
from tallyhoop.games.summary import select_games
from tallyhoop.imports.schedule.bookings import Booking, CourtBookings
from tallyhoop.imports.schedule.matching import CourtMatcher, TeamMatcher
from tallyhoop.imports.schedule.parser import ScheduleRow, parse_schedule
from tallyhoop.imports.schedule.schemas import (
    ImportedGame,
    ImportedTeam,
    RowProblem,
    ScheduleImport,
)
from tallyhoop.imports.table import InvalidNameError, InvalidRowError, UnreadableFileError
from tallyhoop.seasons import get_season_key
from tallyhoop.teams.access import is_schedulable_by
from tallyhoop.teams.models import Team
from tallyhoop.text import fold_text


def plan_schedule_import(session: Session, *, event: Event, content: bytes) -> ScheduleImport:
    schedule = parse_schedule(content, first_day=event.start_date, last_day=event.end_date)
    scheduled_games = session.scalars(select_games().where(Game.event_id == event.id)).all()
    bookings = CourtBookings(timedelta(minutes=event.periods * event.period_minutes))
    for scheduled_game in scheduled_games:
        _book_scheduled_game(bookings, scheduled_game)
    courts = CourtMatcher(event.courts)
    teams = _load_team_matcher(session, event)

    games, errors, existing_game_count = [], list(schedule.errors), 0
    for row in schedule.rows:
        try:
            game = _match_row(row, courts=courts, teams=teams, time_zone=event.time_zone)
            booking = Booking(
                game.start_at, game.court, _fold_names(game.home.name, game.away.name)
            )
            if bookings.has_booking(booking):
                existing_game_count += 1
                continue
            bookings.require_free_court(row.row_number, booking)
            bookings.add_booking(booking, label=f"row {row.row_number}")
            games.append(game)
        except InvalidRowError as error:
            errors.append(error)

    if len(scheduled_games) + len(games) > MAX_EVENT_GAME_COUNT:
        raise UnreadableFileError(f"An event can have at most {MAX_EVENT_GAME_COUNT:,} games.")
    errors.sort(key=lambda error: error.row_number)
    return ScheduleImport(
        time_zone=event.time_zone,
        games=games,
        new_courts=courts.new_courts,
        problems=[RowProblem.model_validate(error) for error in errors],
        existing_game_count=existing_game_count,
        skipped_row_count=schedule.skipped_row_count,
    )


def save_schedule_import(session: Session, *, event: Event, content: bytes) -> ScheduleImport:
    """Create every new game of the file, or none if any row has a problem."""
    # With the lock, a repeated request finds the first one's games and adds nothing.
    session.refresh(event, with_for_update={"key_share": True})
    plan = plan_schedule_import(session, event=event, content=content)
    if plan.problems:
        raise InvalidRowError(plan.problems[0].row_number, plan.problems[0].cause)
    event.courts = [*event.courts, *plan.new_courts]
    session.flush()
    for game in plan.games:
        fields = GameFields(
            event_id=event.id,
            court=game.court,
            start_at=game.start_at,
            home_team_id=game.home.team_id,
            home_opponent=_build_opponent(game.home),
            away_team_id=game.away.team_id,
            away_opponent=_build_opponent(game.away),
        )
        create_game(session, organization_id=event.organization_id, fields=fields)
    return plan


def _load_team_matcher(session: Session, event: Event) -> TeamMatcher:
    statement = select(Team).where(is_schedulable_by(event.organization_id), ~Team.is_opponent)
    return TeamMatcher(session.scalars(statement), season=get_season_key(event.start_date))


def _book_scheduled_game(bookings: CourtBookings, game: Game) -> None:
    home_name, away_name = game.home_team.name, game.away_team.name
    bookings.add_booking(
        Booking(game.start_at, game.court, _fold_names(home_name, away_name)),
        label=f"{away_name} at {home_name}, which is already scheduled",
    )


def _match_row(
    row: ScheduleRow, *, courts: CourtMatcher, teams: TeamMatcher, time_zone: str
) -> ImportedGame:
    try:
        game = ImportedGame(
            row_number=row.row_number,
            start_at=row.local_start.replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC),
            court=courts.match_court(row.row_number, row.court),
            home=teams.match_team(row.row_number, row.home_name),
            away=teams.match_team(row.row_number, row.away_name),
        )
    except ValidationError:
        raise InvalidNameError(row.row_number) from None
    has_one_name = len(_fold_names(game.home.name, game.away.name)) == 1
    if has_one_name and game.home.team_id == game.away.team_id:
        cause = f"“{game.home.name}” is on both sides. Give each side its own name."
        raise InvalidRowError(row.row_number, cause)
    return game


def _fold_names(*names: str) -> frozenset[str]:
    return frozenset(map(fold_text, names))


def _build_opponent(team: ImportedTeam) -> OpponentFields | None:
    return None if team.team_id else OpponentFields(name=team.name)
