from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from tallyhoop.accounts.models import User
from tallyhoop.errors import ForbiddenError, NotFoundError
from tallyhoop.organizations.access import is_operator
from tallyhoop.players.identity import is_hidden
from tallyhoop.players.models import Guardian, Player


def is_guardian(session: Session, *, user: User, player: Player) -> bool:
    return session.get(Guardian, (player.profile_id, user.id)) is not None


def get_related_player_or_raise(session: Session, *, user: User, player_id: UUID) -> Player:
    """Load a player, with their team, for one of their operators or guardians."""
    player = session.scalar(
        select(Player)
        .where(Player.id == player_id, Player.deleted_at.is_(None))
        .options(joinedload(Player.team))
    )
    if player is None:
        raise NotFoundError("player")
    if is_guardian(session, user=user, player=player) or is_operator(
        session, user=user, organization_id=player.team.organization_id
    ):
        return player
    # A 403 would confirm that the id belongs to a hidden player.
    if is_hidden(player):
        raise NotFoundError("player")
    message = "Only this player’s guardians and the team’s owners can do that."
    raise ForbiddenError("not_guardian", message)


def get_claimed_player_or_raise(session: Session, *, user: User, player_id: UUID) -> Player:
    player = get_related_player_or_raise(session, user=user, player_id=player_id)
    if not is_guardian(session, user=user, player=player):
        raise ForbiddenError("not_guardian", "Only this player’s guardians can do that.")
    return player
