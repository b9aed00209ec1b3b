"""Reads XLSX workbooks."""

import io
from collections.abc import Sequence
from datetime import datetime, time

from openpyxl import load_workbook
from openpyxl.cell import Cell, MergedCell

from tallyhoop.imports.table import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    Row,
    UnreadableFileError,
    build_rows,
)
from tallyhoop.imports.workbook_limits import check_workbook_limits

MAX_SHEET_COUNT = 10


def read_workbook_sheets(content: bytes) -> list[list[Row]]:
    """Return the rows of each visible sheet, beginning with the one that was open when saved."""
    try:
        check_workbook_limits(content)
        return _read_sheets(content)
    except UnreadableFileError:
        raise
    except Exception as error:
        # openpyxl has no common base class: a damaged part raises whatever its parser does.
        message = "This spreadsheet can't be opened. Save it as XLSX or CSV and try again."
        raise UnreadableFileError(message) from error


def _read_sheets(content: bytes) -> list[list[Row]]:
    workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    visible_sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    visible_sheets.sort(key=lambda sheet: sheet is not workbook.active)
    return [
        build_rows(
            _format_row(cells)
            for cells in sheet.iter_rows(max_row=MAX_ROW_COUNT + 1, max_col=MAX_COLUMN_COUNT)
        )
        for sheet in visible_sheets[:MAX_SHEET_COUNT]
    ]


def _format_row(cells: Sequence[Cell | MergedCell]) -> list[str]:
    """Format `cells` up to the last filled one; openpyxl pads every row to `max_col`."""
    filled_indexes = [index for index, cell in enumerate(cells) if cell.value is not None]
    width = max(filled_indexes, default=-1) + 1
    return [_format_cell(cell.value, cell.number_format) for cell in cells[:width]]


def _format_cell(value: object, number_format: str | None) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.strftime("%Y-%m-%d" if value.time() == time.min else "%Y-%m-%d %H:%M")
        case time():
            return value.strftime("%H:%M")
        case int() | float() if number_format == "00":
            return f"{value:02.0f}"
        case _:
            return str(value)
