"""What a team's coaches and operators do with its stat sheets."""

from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.games.summary import TeamSummary, build_game_summary
from tallyhoop.jobs.models import JobKind
from tallyhoop.jobs.service import schedule_job
from tallyhoop.pagination import load_page
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.sheets.access import select_current_sheets
from tallyhoop.sheets.content import load_sheet_content
from tallyhoop.sheets.models import DeliveryStatus, SheetDelivery, StatSheet
from tallyhoop.sheets.schemas import SheetDetails, SheetFile, SheetListQuery
from tallyhoop.sheets.storage import find_current_pdf, store_pdf
from tallyhoop.teams.access import is_staffed_by
from tallyhoop.teams.models import Team


def list_staffed_teams(session: Session, *, user: User, page: PageQuery) -> Page[TeamSummary]:
    """List the team with the newest sheet first."""
    latest_sheet_time = (
        select(func.max(StatSheet.finalized_at))
        .where(StatSheet.team_id == Team.id)
        .scalar_subquery()
    )
    statement = (
        select(Team)
        .where(is_staffed_by(user), ~Team.is_opponent)
        .order_by(latest_sheet_time.desc().nulls_last(), Team.search_name, Team.id)
    )
    return load_page(session, statement, page=page, build_item=TeamSummary.model_validate)


def list_sheets(session: Session, *, user: User, query: SheetListQuery) -> Page[SheetDetails]:
    """List the newest sheet of each game, for the teams that `user` coaches or operates."""
    team_ids = select(Team.id).where(is_staffed_by(user))
    if query.team_id:
        team_ids = team_ids.where(Team.id == query.team_id)
    statement = (
        select_current_sheets()
        .where(StatSheet.team_id.in_(team_ids), StatSheet.verification_code.is_(None))
        .order_by(StatSheet.finalized_at.desc(), StatSheet.id)
    )
    page = load_page(session, statement, page=query, build_item=_build_sheet_details)

    copies = session.scalars(
        select(StatSheet).where(
            StatSheet.is_exported_by(user),
            ~StatSheet.is_superseded,
            StatSheet.game_id.in_([sheet.game_id for sheet in page.items]),
        )
    )
    copy_by_key = {(copy.game_id, copy.team_id): SheetFile.model_validate(copy) for copy in copies}
    for sheet in page.items:
        sheet.verified_copy = copy_by_key.get((sheet.game_id, sheet.team_id))
    return page


def load_pdf(session: Session, *, sheet: StatSheet, public_url: str) -> bytes:
    content = load_sheet_content(session, sheet=sheet, public_url=public_url)
    stored_pdf = find_current_pdf(session, sheet=sheet, content=content)
    return stored_pdf or store_pdf(session, sheet=sheet, content=content)


def resend_sheet(session: Session, *, sheet: StatSheet) -> None:
    """Mail `sheet` to each present coach who lacks it, so that a corrected address gets it."""
    if sheet.verified:
        return
    for delivery in sheet.deliveries:
        if delivery.status is DeliveryStatus.FAILED:
            session.delete(delivery)
    session.flush()
    served_addresses = {*sheet.sent_to, *sheet.get_addresses(DeliveryStatus.PENDING)}
    for email in set(sheet.team.coach_emails) - served_addresses:
        delivery = SheetDelivery(id=uuid4(), sheet_id=sheet.id, email=email)
        session.add(delivery)
        schedule_job(session, kind=JobKind.MAIL_STAT_SHEET, subject_id=delivery.id)


def _build_sheet_details(sheet: StatSheet) -> SheetDetails:
    return SheetDetails(
        **dict(SheetFile.model_validate(sheet)),
        game=build_game_summary(sheet.game),
        is_correction=sheet.is_correction,
        sent_to=sheet.sent_to,
        pending_to=sheet.get_addresses(DeliveryStatus.PENDING),
        failed_to=sheet.get_addresses(DeliveryStatus.FAILED),
        verified_copy=None,
    )
