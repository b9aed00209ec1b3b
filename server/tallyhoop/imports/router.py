from fastapi import APIRouter, UploadFile

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.imports.roster.parser import parse_roster
from tallyhoop.imports.roster.schemas import RosterImportPreview

router = APIRouter(tags=["imports"])


@router.post("/roster-imports/preview")
def preview_roster_import(file: UploadFile, _: CurrentUser) -> RosterImportPreview:
    """Read the players of a CSV, TSV or XLSX file or of pasted text. Nothing is stored."""
    return parse_roster(file.file.read())
