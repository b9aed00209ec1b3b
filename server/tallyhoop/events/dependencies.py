from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.errors import NotFoundError
from tallyhoop.events.models import Event
from tallyhoop.organizations.access import require_operator


def get_owned_event(event_id: UUID, user: CurrentUser, session: DatabaseSession) -> Event:
    event = session.get(Event, event_id)
    if event is None:
        raise NotFoundError("event")
    require_operator(session, user=user, organization_id=event.organization_id)
    return event


OwnedEvent = Annotated[Event, Depends(get_owned_event)]
