"""Builds what an operator sees of events."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyhoop.events.models import Event
from tallyhoop.events.schemas import CourtScorerAccess, EventRecord, ManagedEvent
from tallyhoop.games.models import Game
from tallyhoop.games.scorer_records import load_scorer_access
from tallyhoop.pagination import load_page
from tallyhoop.schemas import Page, PageQuery


def build_event_record(session: Session, *, event: Event) -> EventRecord:
    access_by_court = load_scorer_access(session, event_id=event.id)
    return EventRecord(
        **dict(ManagedEvent.model_validate(event)),
        game_count=session.scalar(select(func.count()).where(Game.event_id == event.id)),
        court_scorers=[
            CourtScorerAccess(court=court, **dict(access_by_court[court])) for court in event.courts
        ],
    )


def list_managed_events(
    session: Session, *, organization_id: UUID, page: PageQuery
) -> Page[ManagedEvent]:
    statement = (
        select(Event)
        .where(Event.organization_id == organization_id)
        .order_by(Event.start_date.desc(), Event.id)
    )
    return load_page(session, statement, page=page, build_item=ManagedEvent.model_validate)
