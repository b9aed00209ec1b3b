"""Decides who may change a child's privacy mode, and applies the change everywhere."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import ForbiddenError
from tallyhoop.games.changes import mark_team_games_changed
from tallyhoop.organizations.access import select_owned_organization_ids
from tallyhoop.players.access import is_guardian
from tallyhoop.players.models import Player, PlayerProfile, PrivacyMode
from tallyhoop.teams.models import Team


def set_privacy_mode(session: Session, *, user: User, player: Player, mode: PrivacyMode) -> None:
    """`user` must be an operator or a guardian of `player`."""
    profile = player.profile
    session.refresh(profile, with_for_update={"key_share": True})
    acts_as_guardian = is_guardian(session, user=user, player=player)

    # An operator knows the claim code, so being a guardian lets them undo only their own choice.
    is_own_choice = acts_as_guardian and profile.deciding_guardian_id == user.id
    is_bound_by_choice = not is_own_choice and _operates_any_team(
        session, user=user, profile=profile
    )
    chosen_mode = profile.guardian_privacy_mode or PrivacyMode.DEFAULT
    if is_bound_by_choice and mode.strictness < chosen_mode.strictness:
        message = "A parent or guardian chose a stricter setting. Only they can loosen it."
        raise ForbiddenError("guardian_choice", message, field="privacyMode")

    profile.privacy_mode = mode
    protects_other_guardian = is_bound_by_choice and chosen_mode is not PrivacyMode.DEFAULT
    if acts_as_guardian and not protects_other_guardian:
        profile.guardian_privacy_mode = mode
        profile.deciding_guardian_id = user.id
    mark_profile_games_changed(session, profile=profile)


def mark_profile_games_changed(session: Session, *, profile: PlayerProfile) -> None:
    team_ids = select(Player.team_id).where(Player.profile_id == profile.id)
    mark_team_games_changed(session, team_ids=team_ids)


def _operates_any_team(session: Session, *, user: User, profile: PlayerProfile) -> bool:
    """A claim code from one of the child's teams makes its holder a guardian on all of them."""
    operated_entries = (
        select(Player.id)
        .join(Team, Team.id == Player.team_id)
        .where(Player.profile_id == profile.id)
        .where(Team.organization_id.in_(select_owned_organization_ids(user)))
    )
    return bool(session.scalar(select(operated_entries.exists())))
