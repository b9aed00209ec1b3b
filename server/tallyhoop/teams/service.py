from uuid import uuid4

from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import InvalidInputError
from tallyhoop.games.changes import mark_team_games_changed
from tallyhoop.organizations.access import get_owned_organization_or_raise
from tallyhoop.organizations.models import Organization, ProgramType
from tallyhoop.orm import get_current_time
from tallyhoop.seasons import get_season_key
from tallyhoop.teams.colors import get_default_color
from tallyhoop.teams.models import Team
from tallyhoop.teams.schemas import TeamCreate, TeamFields


def build_default_team(organization: Organization, *, name: str) -> Team:
    team_id = uuid4()
    return Team(
        id=team_id,
        organization_id=organization.id,
        name=name,
        program_type=organization.type,
        season=get_season_key(get_current_time().date()),
        color=get_default_color(team_id),
    )


def create_team(session: Session, *, user: User, fields: TeamCreate) -> Team:
    organization = get_owned_organization_or_raise(
        session, user=user, organization_id=fields.organization_id
    )
    team = build_default_team(organization, name=fields.name)
    _assign_fields(team, fields)
    session.add(team)
    session.flush()
    return team


def update_team(session: Session, *, team: Team, fields: TeamFields) -> None:
    _assign_fields(team, fields)
    mark_team_games_changed(session, team_ids=[team.id])


def _assign_fields(team: Team, fields: TeamFields) -> None:
    team.name = fields.name
    team.program_type = fields.program_type or team.program_type
    if fields.age_group and team.program_type is not ProgramType.CLUB:
        message = "Only club teams have an age group."
        raise InvalidInputError("invalid_age_group", message, field="ageGroup")
    team.age_group = fields.age_group
    team.season = fields.season or team.season
    team.color = fields.color or team.color
    team.social_links = [link.model_dump(mode="json") for link in fields.social_links]
    team.coach_emails = list(dict.fromkeys(fields.coach_emails))
