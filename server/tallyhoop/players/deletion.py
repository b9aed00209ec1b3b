from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from tallyhoop.games.changes import mark_team_games_changed
from tallyhoop.orm import get_current_time
from tallyhoop.players.models import Guardian, Player


def delete_player(session: Session, *, player: Player) -> None:
    erase_players(session, condition=Player.id == player.id)
    mark_team_games_changed(session, team_ids=[player.team_id])


def erase_players(session: Session, *, condition: ColumnElement[bool]) -> None:
    """Erase the names and keep the rows, so that their plays still count in team totals."""
    profile_ids = session.scalars(
        update(Player)
        .where(condition, Player.deleted_at.is_(None))
        .values(first_name="", last_name="", deleted_at=get_current_time())
        .returning(Player.profile_id)
    ).all()
    remaining_entries = select(Player.id).where(
        Player.profile_id == Guardian.profile_id, Player.deleted_at.is_(None)
    )
    session.execute(
        delete(Guardian).where(Guardian.profile_id.in_(profile_ids), ~remaining_entries.exists())
    )
