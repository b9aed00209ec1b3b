from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import ForbiddenError
from tallyhoop.organizations.models import OrganizationOwner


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
