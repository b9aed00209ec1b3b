from fastapi import APIRouter, UploadFile

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.events.dependencies import OwnedEvent
from tallyhoop.imports.roster.parser import parse_roster
from tallyhoop.imports.roster.schemas import RosterImportPreview
from tallyhoop.imports.schedule.schemas import ScheduleImport
from tallyhoop.imports.schedule.service import plan_schedule_import, save_schedule_import

router = APIRouter(tags=["imports"])


@router.post("/roster-imports/preview")
def preview_roster_import(file: UploadFile, _: CurrentUser) -> RosterImportPreview:
    """Read the players of a CSV, TSV or XLSX file or of pasted text. Nothing is stored."""
    return parse_roster(file.file.read())


@router.post("/events/{event_id}/schedule-imports/preview")
def preview_schedule_import(
    file: UploadFile, event: OwnedEvent, session: DatabaseSession
) -> ScheduleImport:
    """Read a schedule in the event's time zone and list its games and problems."""
    return plan_schedule_import(session, event=event, content=file.file.read())


@router.post("/events/{event_id}/schedule-imports", status_code=201)
def import_schedule(
    file: UploadFile, event: OwnedEvent, session: DatabaseSession
) -> ScheduleImport:
    """Save the file that was previewed. Saving it again adds nothing."""
    return save_schedule_import(session, event=event, content=file.file.read())
