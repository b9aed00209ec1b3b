from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyhoop.errors import ConflictError, InvalidInputError, NotFoundError
from tallyhoop.events.models import MAX_EVENT_GAME_COUNT, Event
from tallyhoop.games.changes import delete_games
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.games.rules import DEFAULT_RULES
from tallyhoop.games.schemas import GameFields
from tallyhoop.games.scorers import ScoringScope, replace_scorer_emails
from tallyhoop.games.sides import SideResolver
from tallyhoop.games.summary import select_games
from tallyhoop.live.service import mark_games_changed

DEFAULT_TIME_ZONE = "UTC"


def create_game(session: Session, *, organization_id: UUID, fields: GameFields) -> Game:
    """Schedule a game for an organization that the caller has already authorized."""
    event = _load_event(session, organization_id=organization_id, fields=fields)
    if event is not None:
        _require_event_capacity(session, event=event)
    home_team, away_team = SideResolver(session, organization_id).resolve_teams(fields)
    game = Game(
        organization_id=organization_id,
        event=event,
        home_team=home_team,
        away_team=away_team,
        court=fields.court,
        start_at=fields.start_at,
        time_zone=fields.time_zone or (event.time_zone if event else DEFAULT_TIME_ZONE),
    )
    game.rules = fields.override_rules(event.rules if event else DEFAULT_RULES)
    session.add(game)
    session.flush()
    if fields.scorer_emails:
        scope = ScoringScope(game_id=game.id)
        replace_scorer_emails(session, scope=scope, emails=fields.scorer_emails)
    return game


def update_game(session: Session, *, game: Game, fields: GameFields) -> None:
    """Replace the game's setup. An omitted rule or time zone keeps its value."""
    assert game.organization_id is not None, "Only an organization's operator can edit a game."
    event = _load_event(session, organization_id=game.organization_id, fields=fields)
    if event is not None and event.id != game.event_id:
        _require_event_capacity(session, event=event)
    lock_game_for_change(session, game=game)
    if game.status is GameStatus.FINAL:
        raise ConflictError("game_final", "This game is final. Reopen it to change it.")

    current_teams = (game.home_team, game.away_team)
    teams = SideResolver(session, game.organization_id, current_teams).resolve_teams(fields)
    if teams != current_teams and game.status is GameStatus.LIVE:
        field = "homeTeamId" if teams[0] is not game.home_team else "awayTeamId"
        raise ConflictError("game_started", "Teams can’t change after tip-off.", field=field)
    game.home_team, game.away_team = teams
    game.event = event
    game.court = fields.court
    game.start_at = fields.start_at
    game.time_zone = fields.time_zone or game.time_zone
    game.rules = fields.override_rules(game.rules)
    replace_scorer_emails(session, scope=ScoringScope(game_id=game.id), emails=fields.scorer_emails)


def delete_game(session: Session, *, game: Game) -> None:
    delete_games(session, condition=Game.id == game.id)


def lock_game_for_change(session: Session, *, game: Game) -> None:
    """Lock the row, record the change, and reload what a concurrent request may have written."""
    mark_games_changed(session, game_ids=[game.id])
    reload_game = select_games().where(Game.id == game.id).execution_options(populate_existing=True)
    if session.scalar(reload_game) is None:
        raise NotFoundError("game")


def _load_event(session: Session, *, organization_id: UUID, fields: GameFields) -> Event | None:
    if fields.event_id is None:
        return None
    # The lock orders this against other new games and against the removal of a court.
    event = session.get(
        Event, fields.event_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if event is None or event.organization_id != organization_id:
        message = "Choose one of this club or school’s own events."
        raise InvalidInputError("unknown_event", message, field="eventId")
    if fields.court is not None:
        require_event_court(event, court=fields.court)
    return event


def require_event_court(event: Event, *, court: str) -> None:
    if court not in event.courts:
        message = f"{event.name} has no court named {court}."
        raise InvalidInputError("unknown_court", message, field="court")


def _require_event_capacity(session: Session, *, event: Event) -> None:
    game_count = session.execute(select(func.count()).where(Game.event_id == event.id)).scalar_one()
    if game_count >= MAX_EVENT_GAME_COUNT:
        message = f"An event can have at most {MAX_EVENT_GAME_COUNT:,} games."
        raise ConflictError("event_full", message, field="eventId")
