"""Builds what an operator sees of a team."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyhoop.games.access import involves_teams
from tallyhoop.games.models import Game, GameStatus, ScorerAssignment
from tallyhoop.games.summary import TeamSummary
from tallyhoop.organizations.models import Organization
from tallyhoop.pagination import load_page
from tallyhoop.players.models import Player
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.teams.access import is_schedulable_by
from tallyhoop.teams.models import Team, TeamGrant
from tallyhoop.teams.schemas import (
    GrantRecord,
    SchedulableTeam,
    TeamChecklist,
    TeamRecord,
    TeamSource,
)


def build_team_record(session: Session, *, team: Team) -> TeamRecord:
    players = select(func.count()).where(Player.team_id == team.id, Player.deleted_at.is_(None))
    games = select(Game.id).where(involves_teams([team.id]))
    final_games = games.with_only_columns(func.count()).where(Game.status == GameStatus.FINAL)
    player_count, final_game_count, has_game, has_scorer = session.execute(
        select(
            players.scalar_subquery(),
            final_games.scalar_subquery(),
            games.exists(),
            games.join(ScorerAssignment, ScorerAssignment.covers_game()).exists(),
        )
    ).one()
    return TeamRecord(
        **dict(TeamSummary.model_validate(team)),
        organization_id=team.organization_id,
        program_type=team.program_type,
        social_links=team.social_links,
        coach_emails=team.coach_emails,
        invite_code=team.invite_code,
        grants=_list_grants(session, team_id=team.id),
        checklist=TeamChecklist(
            logo=team.logo_version is not None,
            social=bool(team.social_links),
            roster=player_count > 0,
            game=has_game,
            scorer=has_scorer,
        ),
        player_count=player_count,
        final_game_count=final_game_count,
    )


def build_schedulable_team(team: Team, *, organization_id: UUID | None) -> SchedulableTeam:
    if not team.has_page:
        source = TeamSource.OPPONENT
    elif team.organization_id == organization_id:
        source = TeamSource.OWN
    else:
        source = TeamSource.INVITED
    return SchedulableTeam(**dict(TeamSummary.model_validate(team)), source=source)


def list_schedulable_teams(
    session: Session, *, organization_id: UUID, page: PageQuery
) -> Page[SchedulableTeam]:
    """List own and invited teams. Opponents are typed by name, so they are left out."""
    statement = (
        select(Team)
        .where(is_schedulable_by(organization_id), ~Team.is_opponent)
        .order_by(Team.organization_id != organization_id, Team.season.desc())
        .order_by(Team.search_name, Team.id)
    )
    return load_page(
        session,
        statement,
        page=page,
        build_item=lambda team: build_schedulable_team(team, organization_id=organization_id),
    )


def _list_grants(session: Session, *, team_id: UUID) -> list[GrantRecord]:
    rows = session.execute(
        select(
            TeamGrant.organization_id,
            Organization.name.label("organization_name"),
            TeamGrant.created_at,
        )
        .join(Organization)
        .where(TeamGrant.team_id == team_id)
        .order_by(TeamGrant.created_at)
    )
    return [GrantRecord.model_validate(row) for row in rows]
