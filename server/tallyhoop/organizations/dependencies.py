from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.organizations.access import get_owned_organization_or_raise
from tallyhoop.organizations.models import Organization


def get_owned_organization(
    organization_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Organization:
    return get_owned_organization_or_raise(session, user=user, organization_id=organization_id)


OwnedOrganization = Annotated[Organization, Depends(get_owned_organization)]
