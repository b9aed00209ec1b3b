"""Builds the full player records that operators and guardians see."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from tallyhoop.accounts.models import User
from tallyhoop.games.summary import TeamSummary
from tallyhoop.pagination import load_page
from tallyhoop.players.identity import preview_public_name
from tallyhoop.players.models import Guardian, Player, PrivacyMode
from tallyhoop.players.schemas import (
    ClaimedPlayer,
    GuardianRecord,
    PlayerDetails,
    PlayerRecord,
    PublicNamePreviews,
)
from tallyhoop.players.service import select_roster
from tallyhoop.plays.roster import get_jersey_sort_key
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.teams.models import Team


def build_player_details(player: Player) -> PlayerDetails:
    return PlayerDetails(
        id=player.id,
        team_id=player.team_id,
        profile_id=player.profile.id,
        first_name=player.first_name,
        last_name=player.last_name,
        jersey=player.jersey,
        privacy_mode=player.profile.privacy_mode,
        guardian_privacy_mode=player.profile.guardian_privacy_mode,
        public_names=PublicNamePreviews(
            default=preview_public_name(player, PrivacyMode.DEFAULT),
            jersey_only=preview_public_name(player, PrivacyMode.JERSEY_ONLY),
            hidden=preview_public_name(player, PrivacyMode.HIDDEN),
        ),
    )


def build_player_record(session: Session, *, player: Player) -> PlayerRecord:
    return _build_player_records(session, players=[player])[0]


def list_player_records(session: Session, *, team: Team) -> list[PlayerRecord]:
    players = session.scalars(select_roster(team))
    by_jersey = sorted(players, key=lambda player: get_jersey_sort_key(player.jersey))
    return _build_player_records(session, players=by_jersey)


def build_claimed_player(player: Player) -> ClaimedPlayer:
    return ClaimedPlayer(
        **dict(build_player_details(player)), team=TeamSummary.model_validate(player.team)
    )


def list_claimed_players(session: Session, *, user: User, page: PageQuery) -> Page[ClaimedPlayer]:
    statement = (
        select(Player)
        .join(Guardian, Guardian.profile_id == Player.profile_id)
        .where(Guardian.user_id == user.id, Player.deleted_at.is_(None))
        .options(joinedload(Player.team))
        .order_by(Guardian.created_at, Player.created_at.desc(), Player.id)
    )
    return load_page(session, statement, page=page, build_item=build_claimed_player)


def _build_player_records(session: Session, *, players: Sequence[Player]) -> list[PlayerRecord]:
    guardians = session.execute(
        select(Guardian.profile_id, Guardian.user_id, User.email, User.display_name)
        .join(User)
        .where(Guardian.profile_id.in_([player.profile_id for player in players]))
        .order_by(Guardian.created_at)
    ).all()
    return [
        PlayerRecord(
            **dict(build_player_details(player)),
            claim_code=player.claim_code,
            guardians=[
                GuardianRecord.model_validate(guardian)
                for guardian in guardians
                if guardian.profile_id == player.profile_id
            ],
        )
        for player in players
    ]
