"""Claiming a player, removing a guardian, and linking two roster entries as one child."""

from uuid import UUID

from sqlalchemy import literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from tallyhoop.accounts.models import User
from tallyhoop.errors import ConflictError, InvalidInputError, NotFoundError
from tallyhoop.players.access import get_claimed_player_or_raise
from tallyhoop.players.models import Guardian, Player, PlayerProfile, PrivacyMode
from tallyhoop.players.privacy import mark_profile_games_changed
from tallyhoop.players.service import regenerate_claim_code


def claim_player(session: Session, *, user: User, code: str) -> Player:
    """The code stays valid afterwards, so that both parents can use it."""
    player = session.scalar(
        select(Player)
        .where(Player.claim_code == code, Player.deleted_at.is_(None))
        .options(joinedload(Player.team))
    )
    if player is None:
        message = "No player has that code. Check it, or ask the team for a new one."
        raise InvalidInputError("unknown_code", message, field="code")
    guardian = insert(Guardian).values(profile_id=player.profile_id, user_id=user.id)
    session.execute(guardian.on_conflict_do_nothing())
    return player


def remove_guardian(session: Session, *, player: Player, user_id: UUID) -> None:
    """Keep the mode, and replace the child's claim codes so that the claim cannot be repeated."""
    guardian = session.get(Guardian, (player.profile_id, user_id))
    if guardian is None:
        raise NotFoundError("guardian")
    session.delete(guardian)
    for entry in session.scalars(select(Player).where(Player.profile_id == player.profile_id)):
        regenerate_claim_code(entry)


def link_players(session: Session, *, user: User, player: Player, other_player_id: UUID) -> None:
    """Merge two profiles that `user` is a guardian of. The stricter mode wins."""
    other_player = get_claimed_player_or_raise(session, user=user, player_id=other_player_id)
    profile, other_profile = player.profile, other_player.profile
    if profile is other_profile:
        return
    for locked_profile in sorted((profile, other_profile), key=lambda each: each.id):
        session.refresh(locked_profile, with_for_update=True)
    _require_different_teams(session, profile=profile, other_profile=other_profile)
    _merge_privacy(profile, other_profile, user=user)

    other_guardians = select(literal(profile.id), Guardian.user_id, Guardian.created_at).where(
        Guardian.profile_id == other_profile.id
    )
    session.execute(
        insert(Guardian)
        .from_select(["profile_id", "user_id", "created_at"], other_guardians)
        .on_conflict_do_nothing()
    )
    session.execute(
        update(Player).where(Player.profile_id == other_profile.id).values(profile_id=profile.id)
    )
    session.delete(other_profile)
    mark_profile_games_changed(session, profile=profile)


def _merge_privacy(profile: PlayerProfile, other_profile: PlayerProfile, *, user: User) -> None:
    """Record the result as a guardian's choice, so that neither team's operator can loosen it."""
    profiles = (profile, other_profile)
    mode = max((each.privacy_mode for each in profiles), key=lambda mode: mode.strictness)
    # Linking must not turn another guardian's restriction into one that `user` may lift.
    earlier_deciders = [
        each.deciding_guardian_id
        for each in profiles
        if each.guardian_privacy_mode not in (None, PrivacyMode.DEFAULT)
        and each.deciding_guardian_id != user.id
    ]
    profile.deciding_guardian_id = next(iter(earlier_deciders), user.id)
    profile.privacy_mode = profile.guardian_privacy_mode = mode


def _require_different_teams(
    session: Session, *, profile: PlayerProfile, other_profile: PlayerProfile
) -> None:
    team_ids = select(Player.team_id).where(Player.deleted_at.is_(None))
    shared_team_ids = team_ids.where(Player.profile_id == profile.id).intersect(
        team_ids.where(Player.profile_id == other_profile.id)
    )
    if session.scalar(select(shared_team_ids.exists())):
        message = "These two are on the same roster, so they can’t be linked as one child."
        raise ConflictError("same_team", message, field="otherPlayerId")
