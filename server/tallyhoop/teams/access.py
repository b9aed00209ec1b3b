from uuid import UUID

from sqlalchemy import ColumnElement, false, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import ForbiddenError, NotFoundError
from tallyhoop.organizations.access import require_operator, select_owned_organization_ids
from tallyhoop.teams.models import Team, TeamGrant


def is_coached_by(user: User) -> ColumnElement[bool]:
    """Filter on `Team`."""
    return false() if user.email is None else Team.coach_emails.contains([user.email])


def is_staffed_by(user: User) -> ColumnElement[bool]:
    """Filter on `Team`: the user is one of its operators or coaches."""
    is_operated = Team.organization_id.in_(select_owned_organization_ids(user))
    return Team.deleted_at.is_(None) & (is_operated | is_coached_by(user))


def is_schedulable_by(organization_id: UUID) -> ColumnElement[bool]:
    """Filter on `Team`: the organization's own teams and opponents, and those granted to it."""
    granted_ids = select(TeamGrant.team_id).where(TeamGrant.organization_id == organization_id)
    is_permitted = (Team.organization_id == organization_id) | Team.id.in_(granted_ids)
    return Team.deleted_at.is_(None) & is_permitted


def get_team_or_raise(session: Session, *, team_id: UUID) -> Team:
    team = session.get(Team, team_id)
    if team is None or team.deleted_at is not None:
        raise NotFoundError("team")
    return team


def get_owned_team_or_raise(session: Session, *, user: User, team_id: UUID) -> Team:
    team = get_team_or_raise(session, team_id=team_id)
    require_operator(session, user=user, organization_id=team.organization_id)
    return team


def get_staffed_team_or_raise(session: Session, *, user: User, team_id: UUID) -> Team:
    team = get_team_or_raise(session, team_id=team_id)
    if not session.scalar(select(is_staffed_by(user)).where(Team.id == team_id)):
        raise ForbiddenError("not_team_staff", "Only this team's coaches and owners can do that.")
    return team
