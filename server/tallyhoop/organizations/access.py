from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import ForbiddenError, NotFoundError
from tallyhoop.organizations.models import Organization, OrganizationOwner


def select_owned_organization_ids(user: User) -> Select[UUID]:
    return select(OrganizationOwner.organization_id).where(OrganizationOwner.is_held_by(user))


def is_operator(session: Session, *, user: User, organization_id: UUID | None) -> bool:
    ownership = select_owned_organization_ids(user).where(
        OrganizationOwner.organization_id == organization_id
    )
    return bool(session.scalar(select(ownership.exists())))


def require_operator(session: Session, *, user: User, organization_id: UUID | None) -> None:
    if not is_operator(session, user=user, organization_id=organization_id):
        raise ForbiddenError("not_operator", "Only an owner of this club or school can do that.")


def get_owned_organization_or_raise(
    session: Session, *, user: User, organization_id: UUID
) -> Organization:
    organization = session.get(Organization, organization_id)
    if organization is None:
        raise NotFoundError("club or school")
    require_operator(session, user=user, organization_id=organization_id)
    return organization
