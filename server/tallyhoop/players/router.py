from uuid import UUID

from fastapi import APIRouter
from limits import RateLimitItemPerHour

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import AppRateLimiter, DatabaseSession, Pagination
from tallyhoop.players import deletion, guardians, privacy, records, service
from tallyhoop.players.dependencies import GuardedPlayer, OwnedPlayer, RelatedPlayer
from tallyhoop.players.roster_merge import merge_roster
from tallyhoop.players.schemas import (
    ClaimedPlayer,
    PlayerClaim,
    PlayerCreate,
    PlayerDetails,
    PlayerFields,
    PlayerLink,
    PlayerRecord,
    PrivacyUpdate,
    RosterImport,
    RosterImportResult,
    RosterRecord,
)
from tallyhoop.schemas import Page
from tallyhoop.teams.dependencies import OwnedTeam

CLAIM_CODE_LIMIT = RateLimitItemPerHour(20)

router = APIRouter(tags=["players"])


@router.get("/manage/teams/{team_id}/players")
def get_roster_record(team: OwnedTeam, session: DatabaseSession) -> RosterRecord:
    return RosterRecord(players=records.list_player_records(session, team=team))


@router.post("/teams/{team_id}/players", status_code=201)
def create_player(team: OwnedTeam, fields: PlayerCreate, session: DatabaseSession) -> PlayerRecord:
    player = service.create_player(session, team=team, fields=fields)
    return records.build_player_record(session, player=player)


@router.post("/teams/{team_id}/roster-imports")
def import_roster(
    team: OwnedTeam, body: RosterImport, session: DatabaseSession
) -> RosterImportResult:
    return merge_roster(session, team=team, rows=body.players)


@router.put("/players/{player_id}")
def update_player(
    player: OwnedPlayer, fields: PlayerFields, session: DatabaseSession
) -> PlayerRecord:
    service.update_player(session, player=player, fields=fields)
    return records.build_player_record(session, player=player)


@router.delete("/players/{player_id}", status_code=204)
def delete_player(player: OwnedPlayer, session: DatabaseSession) -> None:
    deletion.delete_player(session, player=player)


@router.put("/players/{player_id}/privacy")
def set_privacy_mode(
    player: RelatedPlayer, body: PrivacyUpdate, user: CurrentUser, session: DatabaseSession
) -> PlayerDetails:
    privacy.set_privacy_mode(session, user=user, player=player, mode=body.privacy_mode)
    return records.build_player_details(player)


@router.post("/players/{player_id}/claim-code")
def regenerate_claim_code(player: OwnedPlayer, session: DatabaseSession) -> PlayerRecord:
    service.regenerate_claim_code(player)
    return records.build_player_record(session, player=player)


@router.delete("/players/{player_id}/guardians/{user_id}", status_code=204)
def remove_guardian(player: OwnedPlayer, user_id: UUID, session: DatabaseSession) -> None:
    guardians.remove_guardian(session, player=player, user_id=user_id)


@router.post("/players/{player_id}/links")
def link_players(
    player: GuardedPlayer, body: PlayerLink, user: CurrentUser, session: DatabaseSession
) -> ClaimedPlayer:
    guardians.link_players(session, user=user, player=player, other_player_id=body.other_player_id)
    return records.build_claimed_player(player)


@router.get("/me/players")
def list_claimed_players(
    page: Pagination, user: CurrentUser, session: DatabaseSession
) -> Page[ClaimedPlayer]:
    return records.list_claimed_players(session, user=user, page=page)


@router.post("/me/players", status_code=201)
def claim_player(
    body: PlayerClaim, user: CurrentUser, session: DatabaseSession, rate_limiter: AppRateLimiter
) -> ClaimedPlayer:
    rate_limiter.count_attempt(CLAIM_CODE_LIMIT, action="claim_code", subject=user.id)
    return records.build_claimed_player(guardians.claim_player(session, user=user, code=body.code))
