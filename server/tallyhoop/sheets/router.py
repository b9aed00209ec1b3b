from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from limits import RateLimitItemPerHour

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import AppRateLimiter, AppSettings, DatabaseSession, Pagination
from tallyhoop.downloads import build_download_response, describe_media_type
from tallyhoop.errors import NotFoundError
from tallyhoop.games.summary import TeamSummary, build_game_summary
from tallyhoop.schemas import Page
from tallyhoop.sheets import service, verified_copies
from tallyhoop.sheets.access import get_readable_sheet_or_raise
from tallyhoop.sheets.models import StatSheet
from tallyhoop.sheets.schemas import ExportRequest, SheetDetails, SheetFile, SheetListQuery
from tallyhoop.web.rendering import PAGE_RESPONSES, Renderer

router = APIRouter(tags=["sheets"])

PDF_MEDIA_TYPE = "application/pdf"
RESEND_RATE_LIMIT = RateLimitItemPerHour(20)


def get_readable_sheet(sheet_id: UUID, user: CurrentUser, session: DatabaseSession) -> StatSheet:
    return get_readable_sheet_or_raise(session, user=user, sheet_id=sheet_id)


ReadableSheet = Annotated[StatSheet, Depends(get_readable_sheet)]


@router.get("/sheets")
def list_sheets(
    user: CurrentUser, query: Annotated[SheetListQuery, Query()], session: DatabaseSession
) -> Page[SheetDetails]:
    return service.list_sheets(session, user=user, query=query)


@router.get("/me/staffed-teams")
def list_staffed_teams(
    user: CurrentUser, page: Pagination, session: DatabaseSession
) -> Page[TeamSummary]:
    """The teams that the caller coaches or operates, whose sheets and exports they may read."""
    return service.list_staffed_teams(session, user=user, page=page)


@router.get(
    "/sheets/{sheet_id}/pdf", response_class=Response, responses=describe_media_type(PDF_MEDIA_TYPE)
)
def download_sheet(
    sheet: ReadableSheet, session: DatabaseSession, settings: AppSettings
) -> Response:
    pdf = service.load_pdf(session, sheet=sheet, public_url=settings.public_url)
    title = f"{sheet.game.away_team.name} at {sheet.game.home_team.name} stat sheet"
    return build_download_response(pdf, media_type=PDF_MEDIA_TYPE, title=title, extension="pdf")


@router.post("/sheets/{sheet_id}/resend", status_code=204)
def resend_sheet(
    sheet: ReadableSheet, user: CurrentUser, session: DatabaseSession, limiter: AppRateLimiter
) -> None:
    limiter.count_attempt(RESEND_RATE_LIMIT, action="resend_sheet", subject=user.id)
    service.resend_sheet(session, sheet=sheet)


@router.post("/sheets/export")
def export_verified_copy(
    user: CurrentUser, body: ExportRequest, session: DatabaseSession, settings: AppSettings
) -> SheetFile:
    """Answers 402 once a user without a subscription has used the season's free exports."""
    sheet = get_readable_sheet_or_raise(session, user=user, sheet_id=body.sheet_id)
    copy = verified_copies.export_verified_copy(
        session, user=user, sheet=sheet, public_url=settings.public_url
    )
    return SheetFile.model_validate(copy)


@router.get("/v/{code}", response_class=Response, responses=PAGE_RESPONSES)
def get_verification_page(code: str, session: DatabaseSession, renderer: Renderer) -> Response:
    """The public page that a verified copy's QR code opens. It names no player."""
    try:
        sheet = verified_copies.get_verified_copy_or_raise(session, code=code)
    except NotFoundError as error:
        return renderer.render_not_found(error)
    game = build_game_summary(sheet.game)
    return renderer.render_page("verification.html", sheet=sheet, game=game)
