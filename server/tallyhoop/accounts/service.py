from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyhoop.accounts.identity_provider import Identity
from tallyhoop.accounts.models import User
from tallyhoop.accounts.schemas import Account, Role, UserSession
from tallyhoop.accounts.tokens import SESSION_LIFETIME, create_session_token
from tallyhoop.games.models import ScorerAssignment
from tallyhoop.organizations.models import OrganizationOwner
from tallyhoop.orm import get_current_time
from tallyhoop.players.models import Guardian
from tallyhoop.settings import Settings
from tallyhoop.teams.access import is_coached_by
from tallyhoop.teams.models import Team


def upsert_user(session: Session, *, identity: Identity) -> User:
    """Create the account on first sign-in, and afterwards follow the provider's profile."""
    profile = {"email": identity.verified_email, "display_name": identity.display_name}
    statement = (
        insert(User)
        .values(auth_subject=identity.subject, **profile)
        .on_conflict_do_update(index_elements=[User.auth_subject], set_=profile)
        .returning(User)
    )
    return session.scalars(statement).one()


def list_roles(session: Session, *, user: User) -> list[Role]:
    conditions = {
        Role.OPERATOR: exists().where(OrganizationOwner.is_held_by(user)),
        Role.SCORER: exists().where(ScorerAssignment.is_held_by(user)),
        Role.COACH: exists().where(Team.deleted_at.is_(None), is_coached_by(user)),
        Role.GUARDIAN: exists().where(Guardian.user_id == user.id),
    }
    results = session.execute(select(*conditions.values())).one()
    return [role for role, is_held in zip(conditions, results, strict=True) if is_held]


def build_account(session: Session, *, user: User) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        roles=list_roles(session, user=user),
        created_at=user.created_at,
    )


def create_user_session(session: Session, *, settings: Settings, user: User) -> UserSession:
    return UserSession(
        token=create_session_token(settings, user.id),
        expires_at=get_current_time() + SESSION_LIFETIME,
        user=build_account(session, user=user),
    )
