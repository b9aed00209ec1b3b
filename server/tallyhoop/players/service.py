from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tallyhoop.codes import generate_code
from tallyhoop.errors import ConflictError
from tallyhoop.games.changes import mark_team_games_changed
from tallyhoop.players.models import MAX_ROSTER_SIZE, Player, PlayerProfile
from tallyhoop.players.schemas import PlayerCreate, PlayerFields
from tallyhoop.teams.models import Team


def select_roster(team: Team) -> Select[Player]:
    return (
        select(Player)
        .where(Player.team_id == team.id, Player.deleted_at.is_(None))
        .order_by(Player.created_at, Player.id)
    )


def load_locked_roster(session: Session, *, team: Team) -> list[Player]:
    """Lock the team, so that concurrent requests neither overfill nor duplicate its roster."""
    session.execute(select(Team.id).where(Team.id == team.id).with_for_update(key_share=True))
    return list(session.scalars(select_roster(team)))


def require_roster_capacity(player_count: int) -> None:
    if player_count > MAX_ROSTER_SIZE:
        raise ConflictError("roster_full", f"A team can have at most {MAX_ROSTER_SIZE} players.")


def create_player(session: Session, *, team: Team, fields: PlayerCreate) -> Player:
    require_roster_capacity(len(load_locked_roster(session, team=team)) + 1)
    player = Player(team_id=team.id, profile=PlayerProfile(privacy_mode=fields.privacy_mode))
    assign_player_fields(player, fields)
    session.add(player)
    session.flush()
    return player


def update_player(session: Session, *, player: Player, fields: PlayerFields) -> None:
    assign_player_fields(player, fields)
    mark_team_games_changed(session, team_ids=[player.team_id])


def assign_player_fields(player: Player, fields: PlayerFields) -> None:
    player.first_name = fields.first_name
    player.last_name = fields.last_name
    player.jersey = fields.jersey


def regenerate_claim_code(player: Player) -> None:
    player.claim_code = generate_code()
