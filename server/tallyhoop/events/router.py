from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tallyhoop.accounts.dependencies import CurrentUser, get_current_user
from tallyhoop.dependencies import DatabaseSession, Pagination
from tallyhoop.events import records, service, slugs
from tallyhoop.events.dependencies import OwnedEvent
from tallyhoop.events.records import build_event_record
from tallyhoop.events.schemas import (
    CourtReference,
    CourtScorersUpdate,
    EventCreate,
    EventFields,
    EventRecord,
    ManagedEvent,
    SlugQuery,
    SlugSuggestion,
)
from tallyhoop.games import scorers
from tallyhoop.organizations.access import require_operator
from tallyhoop.organizations.dependencies import OwnedOrganization
from tallyhoop.schemas import Page

router = APIRouter(tags=["events"])


@router.post("/events", status_code=201)
def create_event(fields: EventCreate, user: CurrentUser, session: DatabaseSession) -> EventRecord:
    require_operator(session, user=user, organization_id=fields.organization_id)
    return build_event_record(session, event=service.create_event(session, fields=fields))


@router.get("/manage/organizations/{organization_id}/events")
def list_managed_events(
    organization: OwnedOrganization, page: Pagination, session: DatabaseSession
) -> Page[ManagedEvent]:
    return records.list_managed_events(session, organization_id=organization.id, page=page)


@router.get("/manage/event-slug", dependencies=[Depends(get_current_user)])
def suggest_event_slug(
    query: Annotated[SlugQuery, Query()], session: DatabaseSession
) -> SlugSuggestion:
    return SlugSuggestion(slug=slugs.suggest_slug(session, name=query.name))


@router.get("/manage/events/{event_id}")
def get_event_record(event: OwnedEvent, session: DatabaseSession) -> EventRecord:
    return build_event_record(session, event=event)


@router.put("/events/{event_id}")
def update_event(event: OwnedEvent, fields: EventFields, session: DatabaseSession) -> EventRecord:
    service.update_event(session, event=event, fields=fields)
    return build_event_record(session, event=event)


@router.delete("/events/{event_id}", status_code=204)
def delete_event(event: OwnedEvent, session: DatabaseSession) -> None:
    service.delete_event(session, event=event)


@router.put("/events/{event_id}/scorers")
def set_court_scorers(
    event: OwnedEvent, body: CourtScorersUpdate, session: DatabaseSession
) -> EventRecord:
    scope = service.get_court_scope_or_raise(event, court=body.court)
    scorers.replace_scorer_emails(session, scope=scope, emails=body.scorer_emails)
    return build_event_record(session, event=event)


@router.post("/events/{event_id}/scorer-code")
def create_court_scorer_code(
    event: OwnedEvent, body: CourtReference, session: DatabaseSession
) -> EventRecord:
    """Create the court's scorer code, unless it already has one."""
    scope = service.get_court_scope_or_raise(event, court=body.court)
    scorers.ensure_scorer_code(session, scope=scope)
    return build_event_record(session, event=event)


@router.delete("/events/{event_id}/scorer-code", status_code=204)
def revoke_court_scorer_code(
    event: OwnedEvent, query: Annotated[CourtReference, Query()], session: DatabaseSession
) -> None:
    scope = service.get_court_scope_or_raise(event, court=query.court)
    scorers.revoke_scorer_code(session, scope=scope)
