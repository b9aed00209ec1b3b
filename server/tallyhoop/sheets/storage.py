"""Stores each sheet's PDF, and rebuilds it when a name, a privacy mode or a logo has changed."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyhoop.sheets.content import SheetContent
from tallyhoop.sheets.models import SheetPdf, StatSheet
from tallyhoop.sheets.pdf.document import render_sheet


def find_current_pdf(session: Session, *, sheet: StatSheet, content: SheetContent) -> bytes | None:
    return session.scalar(
        select(SheetPdf.content).where(
            SheetPdf.sheet_id == sheet.id, SheetPdf.fingerprint == content.compute_fingerprint()
        )
    )


def store_pdf(session: Session, *, sheet: StatSheet, content: SheetContent) -> bytes:
    pdf = render_sheet(content)
    columns = {"fingerprint": content.compute_fingerprint(), "content": pdf}
    session.execute(
        insert(SheetPdf)
        .values(sheet_id=sheet.id, **columns)
        .on_conflict_do_update(index_elements=[SheetPdf.sheet_id], set_=columns)
    )
    return pdf
