"""Invite codes, and the grants that let another organization schedule a team."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyhoop.codes import generate_code
from tallyhoop.errors import InvalidInputError, NotFoundError
from tallyhoop.games.access import involves_teams
from tallyhoop.games.models import Game
from tallyhoop.live.service import mark_games_changed
from tallyhoop.organizations.models import Organization
from tallyhoop.teams.models import Team, TeamGrant
from tallyhoop.teams.opponents import get_or_create_opponent


def redeem_invite_code(session: Session, *, organization: Organization, code: str) -> Team:
    team = session.scalar(select(Team).where(Team.invite_code == code))
    if team is None or not team.has_page:
        message = "No team has that invite code. Check it with the team’s owner."
        raise InvalidInputError("unknown_code", message, field="code")
    if team.organization_id != organization.id:
        grant = insert(TeamGrant).values(team_id=team.id, organization_id=organization.id)
        session.execute(grant.on_conflict_do_nothing())
    return team


def regenerate_invite_code(team: Team) -> None:
    team.invite_code = generate_code()


def revoke_grant(session: Session, *, team: Team, organization_id: UUID) -> None:
    """Withdraw the team from the organization's games, and replace the code that it knows.

    A game without plays keeps only the team's name. One with plays keeps its statistics and
    stops publishing the team's full names.
    """
    grant = session.get(TeamGrant, (team.id, organization_id), with_for_update=True)
    if grant is None:
        raise NotFoundError("invitation")
    session.delete(grant)

    is_affected = involves_teams([team.id]) & (Game.organization_id == organization_id)
    mark_games_changed(session, game_ids=select(Game.id).where(is_affected))
    for game in session.scalars(select(Game).where(is_affected)).all():
        if not game.has_plays:
            _replace_with_opponent(session, game=game, team=team)
        else:
            game.revoked_team_ids = [*game.revoked_team_ids, team.id]
    # Changing a unique column locks the team against new plays, so the games are locked first.
    regenerate_invite_code(team)


def _replace_with_opponent(session: Session, *, game: Game, team: Team) -> None:
    opponent = get_or_create_opponent(
        session, organization_id=game.organization_id, event_id=game.event_id, name=team.name
    )
    if game.home_team_id == team.id:
        game.home_team_id = opponent.id
    else:
        game.away_team_id = opponent.id
