from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import ConflictError, NotFoundError
from tallyhoop.organizations.models import Organization, OrganizationOwner
from tallyhoop.organizations.schemas import OrganizationFields

MAX_OWNER_COUNT = 20


def create_organization(
    session: Session, *, user: User, fields: OrganizationFields
) -> Organization:
    organization = Organization(name=fields.name, type=fields.type)
    session.add(organization)
    session.flush()
    session.add(OrganizationOwner(organization_id=organization.id, user_id=user.id))
    return organization


def update_organization(organization: Organization, *, fields: OrganizationFields) -> None:
    organization.name = fields.name
    organization.type = fields.type


def add_owner(session: Session, *, organization: Organization, email: str) -> None:
    """Make the holder of `email` an owner, whether or not they have signed in yet."""
    owner_emails = session.execute(
        select(OrganizationOwner.email, User.email)
        .outerjoin(User, User.id == OrganizationOwner.user_id)
        .where(OrganizationOwner.organization_id == organization.id)
    ).all()
    if any(email in emails for emails in owner_emails):
        raise ConflictError("already_owner", "That person is already an owner.", field="email")
    if len(owner_emails) >= MAX_OWNER_COUNT:
        message = f"A club or school can have at most {MAX_OWNER_COUNT} owners."
        raise ConflictError("too_many_owners", message, field="email")
    session.add(OrganizationOwner(organization_id=organization.id, email=email))


def remove_owner(session: Session, *, organization: Organization, owner_id: UUID) -> None:
    # The lock keeps two owners from removing each other at the same moment.
    session.refresh(organization, with_for_update=True)
    owner = session.get(OrganizationOwner, owner_id)
    if owner is None or owner.organization_id != organization.id:
        raise NotFoundError("owner")
    if not has_account_owner(
        session, organization_id=organization.id, condition=OrganizationOwner.id != owner_id
    ):
        message = "A club or school needs at least one owner who has signed in."
        raise ConflictError("last_owner", message)
    session.delete(owner)


def has_account_owner(
    session: Session, *, organization_id: UUID, condition: ColumnElement[bool]
) -> bool:
    """Whether an owner that meets `condition` has an account. An address may be mistyped."""
    holds_role = (User.id == OrganizationOwner.user_id) | (User.email == OrganizationOwner.email)
    owners = (
        select(OrganizationOwner.id)
        .join(User, holds_role)
        .where(OrganizationOwner.organization_id == organization_id, condition)
    )
    return bool(session.scalar(select(owners.exists())))
