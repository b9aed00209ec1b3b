from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.events.models import Event
from tallyhoop.games.access import involves_teams
from tallyhoop.games.changes import delete_games
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.live.service import mark_games_changed
from tallyhoop.organizations.access import select_owned_organization_ids
from tallyhoop.organizations.models import Organization
from tallyhoop.organizations.service import has_account_owner
from tallyhoop.teams.deletion import erase_teams, require_typed_name, select_team_ids_with_page
from tallyhoop.teams.models import Team


def delete_confirmed_organization(
    session: Session, *, organization: Organization, typed_name: str
) -> None:
    team_ids = select(Team.id).where(Team.organization_id == organization.id)
    games = involves_teams(team_ids) | (Game.organization_id == organization.id)
    require_typed_name(session, games=games, name=organization.name, typed_name=typed_name)
    delete_organization(session, organization=organization)


def delete_organization(session: Session, *, organization: Organization) -> None:
    """Erase its teams and delete its events. Another club's team keeps the games it played."""
    team_ids = session.scalars(select(Team.id).where(Team.organization_id == organization.id)).all()
    erase_teams(session, team_ids=team_ids)
    is_orphaned_game = Game.organization_id.is_(None) & involves_teams(team_ids)
    is_own_game = (Game.organization_id == organization.id) | is_orphaned_game
    is_played_by_other_club = (Game.status != GameStatus.SCHEDULED) & involves_teams(
        select_team_ids_with_page()
    )
    delete_games(session, condition=is_own_game & ~is_played_by_other_club)
    # The remaining games lose their event, and with it any full names.
    event_ids = select(Event.id).where(Event.organization_id == organization.id)
    mark_games_changed(session, game_ids=select(Game.id).where(Game.event_id.in_(event_ids)))
    session.delete(organization)
    session.flush()


def delete_solely_owned_organizations(session: Session, *, user: User) -> None:
    """Delete the organizations that nobody could manage once `user` is gone."""
    organizations = session.scalars(
        select(Organization)
        .where(Organization.id.in_(select_owned_organization_ids(user)))
        .order_by(Organization.id)
        .with_for_update()
    ).all()
    for organization in organizations:
        if not has_account_owner(
            session, organization_id=organization.id, condition=User.id != user.id
        ):
            delete_organization(session, organization=organization)
