"""The name rules. Every output that shows a player gets the name from this module."""

from uuid import UUID

from pydantic import ConfigDict

from tallyhoop.players.models import Player, PrivacyMode
from tallyhoop.schemas import ApiModel

ANONYMOUS_NAME = "Player"


class PlayerIdentity(ApiModel):
    """What an audience may know of a player. `id` and `jersey` are null for a hidden one."""

    model_config = ConfigDict(frozen=True)

    id: UUID | None
    display_name: str
    jersey: str | None


HIDDEN_IDENTITY = PlayerIdentity(id=None, display_name=ANONYMOUS_NAME, jersey=None)


def is_hidden(player: Player) -> bool:
    return player.deleted_at is not None or player.profile.privacy_mode is PrivacyMode.HIDDEN


def get_public_identity(
    player: Player, *, jersey: str | None = None, show_full_name: bool = False
) -> PlayerIdentity:
    """Apply the player's privacy mode.

    `jersey` is the number worn in one game, and defaults to the roster's. `show_full_name` is
    true for an event that publishes full names and for a team's own sheets and exports.
    """
    if is_hidden(player):
        return HIDDEN_IDENTITY
    jersey = player.jersey if jersey is None else jersey
    display_name = _format_name(
        player, player.profile.privacy_mode, jersey, show_full_name=show_full_name
    )
    return PlayerIdentity(id=player.id, display_name=display_name, jersey=jersey)


def get_scorer_name(player: Player, *, jersey: str) -> str:
    """Name a player for a scorer, who must tell hidden players apart to record their plays."""
    return _format_name(player, player.profile.privacy_mode, jersey, show_full_name=False)


def preview_public_name(player: Player, mode: PrivacyMode) -> str:
    """Return the name that the public would see in `mode`, outside a full-names event."""
    if mode is PrivacyMode.HIDDEN:
        return ANONYMOUS_NAME
    return _format_name(player, mode, player.jersey, show_full_name=False)


def format_jersey_name(jersey: str) -> str:
    return f"#{jersey}" if jersey else ANONYMOUS_NAME


def _format_name(player: Player, mode: PrivacyMode, jersey: str, *, show_full_name: bool) -> str:
    if mode is not PrivacyMode.DEFAULT or not player.first_name:
        return format_jersey_name(jersey)
    if show_full_name:
        return f"{player.first_name} {player.last_name}".strip()
    initial = next((character for character in player.last_name if character.isalpha()), None)
    return f"{player.first_name} {initial.upper()}." if initial else player.first_name
