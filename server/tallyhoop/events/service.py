from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tallyhoop.errors import ConflictError
from tallyhoop.events.models import Event
from tallyhoop.events.schemas import EventCreate, EventFields
from tallyhoop.events.slugs import require_unused_slug, suggest_slug
from tallyhoop.games.changes import delete_games
from tallyhoop.games.models import Game, GameStatus, ScorerAssignment, ScorerCode
from tallyhoop.games.rules import GameRules
from tallyhoop.games.scorers import ScoringScope
from tallyhoop.games.service import require_event_court
from tallyhoop.live.service import mark_games_changed


def create_event(session: Session, *, fields: EventCreate) -> Event:
    slug = fields.slug or suggest_slug(session, name=fields.name)
    require_unused_slug(session, slug=slug)
    event = Event(organization_id=fields.organization_id, slug=slug)
    _assign_fields(event, fields)
    session.add(event)
    session.flush()
    return event


def update_event(session: Session, *, event: Event, fields: EventFields) -> None:
    session.refresh(event, with_for_update={"key_share": True})
    if fields.slug is not None and fields.slug != event.slug:
        require_unused_slug(session, slug=fields.slug)
        event.slug = fields.slug
    _mark_event_games_changed(session, event=event)
    _remove_courts(session, event=event, courts=set(event.courts) - set(fields.courts))
    _update_inherited_rules(session, event=event, rules=fields.rules)
    _assign_fields(event, fields)


def delete_event(session: Session, *, event: Event) -> None:
    """Games that have started remain on their teams' pages, without the event's full names."""
    _mark_event_games_changed(session, event=event)
    is_unplayed = (Game.event_id == event.id) & (Game.status == GameStatus.SCHEDULED)
    delete_games(session, condition=is_unplayed)
    session.delete(event)


def get_court_scope_or_raise(event: Event, *, court: str) -> ScoringScope:
    require_event_court(event, court=court)
    return ScoringScope(event_id=event.id, court=court)


def _assign_fields(event: Event, fields: EventFields) -> None:
    event.name = fields.name
    event.start_date = fields.start_date
    event.end_date = fields.end_date
    event.time_zone = fields.time_zone
    event.courts = fields.courts
    event.publish_full_names = fields.publish_full_names
    event.rules = fields.rules


def _mark_event_games_changed(session: Session, *, event: Event) -> None:
    mark_games_changed(session, game_ids=select(Game.id).where(Game.event_id == event.id))


def _remove_courts(session: Session, *, event: Event, courts: set[str]) -> None:
    used_court = session.scalar(
        select(Game.court).where(Game.event_id == event.id, Game.court.in_(courts)).limit(1)
    )
    if used_court is not None:
        message = f"{used_court} has games. Move or delete them before you remove it."
        raise ConflictError("court_in_use", message, field="courts")
    for model in (ScorerAssignment, ScorerCode):
        session.execute(delete(model).where(model.event_id == event.id, model.court.in_(courts)))


def _update_inherited_rules(session: Session, *, event: Event, rules: GameRules) -> None:
    """Apply `rules` to the unplayed games that have no rules of their own."""
    session.execute(
        update(Game)
        .where(Game.event_id == event.id, Game.status == GameStatus.SCHEDULED)
        .filter_by(**dict(event.rules))
        .values(**dict(rules))
    )
