from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from limits import RateLimitItemPerHour

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import AppRateLimiter, DatabaseSession, Pagination
from tallyhoop.organizations.dependencies import OwnedOrganization
from tallyhoop.schemas import Page
from tallyhoop.teams import deletion, grants, logos, next_season, records, service
from tallyhoop.teams.dependencies import ConfirmationName, OwnedTeam
from tallyhoop.teams.records import build_team_record
from tallyhoop.teams.schemas import (
    InviteRedemption,
    SchedulableTeam,
    TeamCreate,
    TeamFields,
    TeamRecord,
    UploadedLogo,
)

# A director enters the codes of a whole tournament in one sitting.
INVITE_CODE_LIMIT = RateLimitItemPerHour(100)
MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(tags=["teams"])


@router.post("/teams", status_code=201)
def create_team(fields: TeamCreate, user: CurrentUser, session: DatabaseSession) -> TeamRecord:
    return build_team_record(session, team=service.create_team(session, user=user, fields=fields))


@router.get("/manage/teams/{team_id}")
def get_team_record(team: OwnedTeam, session: DatabaseSession) -> TeamRecord:
    return build_team_record(session, team=team)


@router.put("/teams/{team_id}")
def update_team(team: OwnedTeam, fields: TeamFields, session: DatabaseSession) -> TeamRecord:
    service.update_team(session, team=team, fields=fields)
    return build_team_record(session, team=team)


@router.delete("/teams/{team_id}", status_code=204)
def delete_team(
    team: OwnedTeam, session: DatabaseSession, typed_name: ConfirmationName = ""
) -> None:
    deletion.delete_team(session, team=team, typed_name=typed_name)


@router.post("/teams/{team_id}/next-season", status_code=201)
def start_next_season(team: OwnedTeam, session: DatabaseSession) -> TeamRecord:
    return build_team_record(session, team=next_season.start_next_season(session, team=team))


@router.post("/teams/{team_id}/logo", max_body_size=logos.MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_logo(team: OwnedTeam, file: UploadFile, session: DatabaseSession) -> UploadedLogo:
    logos.save_logo(session, team=team, content=file.file.read())
    return UploadedLogo.model_validate(team)


@router.get(
    "/teams/{team_id}/logo",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
def download_logo(team_id: UUID, session: DatabaseSession) -> Response:
    logo = logos.get_logo_or_raise(session, team_id=team_id)
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(logo.content, media_type=logo.media_type, headers=headers)


@router.delete("/teams/{team_id}/logo", status_code=204)
def delete_logo(team: OwnedTeam, session: DatabaseSession) -> None:
    logos.delete_logo(session, team=team)


@router.post("/teams/{team_id}/invite-code")
def regenerate_invite_code(team: OwnedTeam, session: DatabaseSession) -> TeamRecord:
    grants.regenerate_invite_code(team)
    return build_team_record(session, team=team)


@router.delete("/teams/{team_id}/grants/{organization_id}", status_code=204)
def revoke_grant(team: OwnedTeam, organization_id: UUID, session: DatabaseSession) -> None:
    grants.revoke_grant(session, team=team, organization_id=organization_id)


@router.post("/organizations/{organization_id}/invited-teams", status_code=201)
def redeem_invite_code(
    organization: OwnedOrganization,
    body: InviteRedemption,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
) -> SchedulableTeam:
    rate_limiter.count_attempt(INVITE_CODE_LIMIT, action="invite_code", subject=user.id)
    team = grants.redeem_invite_code(session, organization=organization, code=body.code)
    return records.build_schedulable_team(team, organization_id=organization.id)


@router.get("/manage/organizations/{organization_id}/schedulable-teams")
def list_schedulable_teams(
    organization: OwnedOrganization, page: Pagination, session: DatabaseSession
) -> Page[SchedulableTeam]:
    return records.list_schedulable_teams(session, organization_id=organization.id, page=page)
