"""The jobs that build a stat sheet and mail it to each coach."""

from datetime import timedelta
from uuid import UUID

import structlog
from aiosmtplib import SMTPException
from sqlalchemy.orm import Session

from tallyhoop.jobs.models import JobKind
from tallyhoop.jobs.service import schedule_job
from tallyhoop.settings import WorkerSettings
from tallyhoop.sheets.access import select_current_sheets
from tallyhoop.sheets.content import load_sheet_content
from tallyhoop.sheets.mail import build_sheet_message, send_message
from tallyhoop.sheets.models import DeliveryStatus, SheetDelivery, StatSheet
from tallyhoop.sheets.pdf.document import render_sheet
from tallyhoop.sheets.storage import find_current_pdf, store_pdf

logger = structlog.get_logger()

MAX_MAIL_RETRIES = 3
MAIL_BACKOFF_FACTOR = 4


def build_stat_sheet(session: Session, sheet_id: UUID, *, settings: WorkerSettings) -> None:
    sheet = session.scalar(select_current_sheets().where(StatSheet.id == sheet_id))
    if sheet is None:
        return
    content = load_sheet_content(session, sheet=sheet, public_url=settings.public_url)
    store_pdf(session, sheet=sheet, content=content)
    for delivery in sheet.deliveries:
        schedule_job(session, kind=JobKind.MAIL_STAT_SHEET, subject_id=delivery.id)


def mail_stat_sheet(session: Session, delivery_id: UUID, *, settings: WorkerSettings) -> None:
    delivery = session.get(SheetDelivery, delivery_id, with_for_update=True)
    if delivery is None or delivery.status is not DeliveryStatus.PENDING:
        return
    sheet = session.scalar(select_current_sheets().where(StatSheet.id == delivery.sheet_id))
    if sheet is None or delivery.email not in sheet.team.coach_emails:
        session.delete(delivery)
        return

    content = load_sheet_content(session, sheet=sheet, public_url=settings.public_url)
    # A rebuilt PDF is not stored here, where its row would stay locked during the send.
    pdf = find_current_pdf(session, sheet=sheet, content=content) or render_sheet(content)
    message = build_sheet_message(settings, content=content, pdf=pdf, recipient=delivery.email)
    try:
        send_message(settings, message)
    except (SMTPException, OSError) as error:
        logger.warning("mail_failed", delivery_id=str(delivery.id), error_type=type(error).__name__)
        _retry_or_flag(session, delivery, settings)
    else:
        delivery.status = DeliveryStatus.SENT


def _retry_or_flag(session: Session, delivery: SheetDelivery, settings: WorkerSettings) -> None:
    if delivery.failure_count < MAX_MAIL_RETRIES:
        first_delay = timedelta(seconds=settings.mail_retry_delay_seconds)
        delay = first_delay * MAIL_BACKOFF_FACTOR**delivery.failure_count
        schedule_job(session, kind=JobKind.MAIL_STAT_SHEET, subject_id=delivery.id, delay=delay)
    else:
        delivery.status = DeliveryStatus.FAILED
    delivery.failure_count += 1
