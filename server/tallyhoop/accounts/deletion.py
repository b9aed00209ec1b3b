from sqlalchemy import delete
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.games.models import ScorerAssignment
from tallyhoop.organizations.deletion import delete_solely_owned_organizations
from tallyhoop.organizations.models import OrganizationOwner


def delete_user(session: Session, *, user: User) -> None:
    """Delete the account, its roles and the organizations that nobody else owns."""
    delete_solely_owned_organizations(session, user=user)
    # A role held by address has no foreign key to cascade through.
    session.execute(delete(OrganizationOwner).where(OrganizationOwner.is_held_by(user)))
    session.execute(delete(ScorerAssignment).where(ScorerAssignment.is_held_by(user)))
    session.delete(user)
