from collections.abc import Callable

from tallyhoop.imports.table import Row, UnreadableFileError
from tallyhoop.imports.text_reader import read_text_rows
from tallyhoop.imports.workbook_reader import read_workbook_sheets

_ZIP_SIGNATURE = b"PK\x03\x04"
_UNSUPPORTED_FORMATS = {
    b"\xd0\xcf\x11\xe0": "an old or password-protected Excel file",
    b"%PDF": "a PDF",
    b"{\\rtf": "a rich text document",
    b"\x89PNG": "a picture",
    b"\xff\xd8\xff": "a picture",
}


def read_rows(content: bytes, *, is_header: Callable[[Row], bool]) -> list[Row]:
    """Read an uploaded table. Of a workbook's sheets, the first with a header row is preferred."""
    for signature, description in _UNSUPPORTED_FORMATS.items():
        if content.startswith(signature):
            raise UnreadableFileError(f"This is {description}. Use CSV or XLSX, or paste the text.")

    is_workbook = content.startswith(_ZIP_SIGNATURE)
    sheets = read_workbook_sheets(content) if is_workbook else [read_text_rows(content)]
    filled_sheets = [rows for rows in sheets if rows]
    if not filled_sheets:
        raise UnreadableFileError("This file is empty.")
    return next((rows for rows in filled_sheets if any(map(is_header, rows))), filled_sheets[0])
