from functools import cache

from sqlalchemy import Select, literal, select
from sqlalchemy.orm import contains_eager

from tallyhoop.browse.schemas import VisiblePlayer
from tallyhoop.players.identity import get_public_identity
from tallyhoop.players.models import Player, PlayerProfile, PrivacyMode
from tallyhoop.teams.models import Team


@cache
def select_visible_players() -> Select[Player, Team]:
    """Select the players who may have a public row or page, each with their team."""
    # As a parameter, it makes the prepared statement's generic plan expect almost no rows to pass,
    # and that plan visits every profile.
    hidden_mode = literal(PrivacyMode.HIDDEN, PlayerProfile.privacy_mode.type, literal_execute=True)
    return (
        select(Player, Team)
        .join(Player.profile)
        .join(Team, Team.id == Player.team_id)
        .options(contains_eager(Player.profile))
        .where(
            Player.deleted_at.is_(None),
            Team.deleted_at.is_(None),
            PlayerProfile.privacy_mode != hidden_mode,
        )
    )


def build_visible_player(player: Player) -> VisiblePlayer:
    """Apply the name rules. A hidden `player` has no id, and so fails validation."""
    return VisiblePlayer.model_validate(get_public_identity(player))
