from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, update
from sqlalchemy.orm import Session

from tallyhoop.errors import ConflictError
from tallyhoop.games.access import involves_teams
from tallyhoop.games.changes import delete_games, mark_team_games_changed
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.orm import get_current_time
from tallyhoop.players.deletion import erase_players
from tallyhoop.players.models import Player
from tallyhoop.teams.models import Team, TeamGrant, TeamLogo
from tallyhoop.text import fold_text


def delete_team(session: Session, *, team: Team, typed_name: str) -> None:
    """Erase the team, and delete those of its games that no other team or event lists."""
    is_team_game = involves_teams([team.id])
    require_typed_name(session, games=is_team_game, name=team.name, typed_name=typed_name)
    erase_teams(session, team_ids=[team.id])
    is_listed = involves_teams(select_team_ids_with_page()) | Game.event_id.is_not(None)
    is_own_game = Game.organization_id.is_(None) | (Game.organization_id == team.organization_id)
    delete_games(session, condition=is_team_game & is_own_game & ~is_listed)


def erase_teams(session: Session, *, team_ids: Sequence[UUID]) -> None:
    """Remove everything but the rows and names that the teams' opponents' games show."""
    erase_players(session, condition=Player.team_id.in_(team_ids))
    session.execute(delete(TeamLogo).where(TeamLogo.team_id.in_(team_ids)))
    session.execute(delete(TeamGrant).where(TeamGrant.team_id.in_(team_ids)))
    session.execute(
        update(Team)
        .where(Team.id.in_(team_ids))
        .values(deleted_at=get_current_time(), logo_version=None, social_links=[], coach_emails=[])
    )
    mark_team_games_changed(session, team_ids=team_ids)


def select_team_ids_with_page() -> Select[UUID]:
    return select(Team.id).where(Team.deleted_at.is_(None), ~Team.is_opponent)


def require_typed_name(
    session: Session, *, games: ColumnElement[bool], name: str, typed_name: str
) -> None:
    """Refuse a deletion that affects a final one of `games`, unless `typed_name` is `name`."""
    if fold_text(typed_name) == fold_text(name):
        return
    final_games = select(Game.id).where(games, Game.status == GameStatus.FINAL)
    if session.scalar(select(final_games.exists())):
        message = f"{name} has final games. Type its name to delete it."
        raise ConflictError("confirmation_required", message, field="confirmationName")
