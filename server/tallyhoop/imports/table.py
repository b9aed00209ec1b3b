"""Rows of text cells, as every import sees a file whatever its format."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from tallyhoop.errors import InvalidInputError
from tallyhoop.schemas import MAX_NAME_LENGTH
from tallyhoop.text import fold_text

MAX_ROW_COUNT = 5_000
MAX_COLUMN_COUNT = 200
MAX_CELL_LENGTH = 500
MAX_CELL_COUNT = 100_000
# A workbook stores a repeated text once, so its size does not bound the text of its cells.
MAX_CHARACTER_COUNT = 1_000_000

_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u2060\ufeff]")


class UnreadableFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("unreadable_file", message, field="file")


class InvalidRowError(InvalidInputError):
    def __init__(self, row_number: int, cause: str) -> None:
        super().__init__("invalid_row", f"Row {row_number}: {cause}", field="file")
        self.row_number = row_number
        self.cause = cause


class InvalidNameError(InvalidRowError):
    def __init__(self, row_number: int) -> None:
        cause = f"a name is over {MAX_NAME_LENGTH} characters or has a hidden character."
        super().__init__(row_number, cause)


@dataclass(frozen=True)
class Row:
    # One-based and counting empty rows, as the user's spreadsheet shows it.
    number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    @property
    def filled_cells(self) -> list[str]:
        return [cell for cell in self.cells if cell]


def build_rows(records: Iterable[list[str]]) -> list[Row]:
    """Number `records`, clean their cells and drop the empty ones."""
    rows = []
    cell_count = character_count = 0
    for number, record in enumerate(records, start=1):
        if not any(record):
            continue
        row = Row(number, [_clean_cell(cell) for cell in record[:MAX_COLUMN_COUNT]])
        if not row.filled_cells:
            continue
        cell_count += len(row.cells)
        character_count += sum(map(len, row.cells))
        _require_within_limit(number, limit=MAX_ROW_COUNT, unit="rows")
        _require_within_limit(cell_count, limit=MAX_CELL_COUNT, unit="cells")
        _require_within_limit(character_count, limit=MAX_CHARACTER_COUNT, unit="characters")
        rows.append(row)
    return rows


def split_header_words(cell: str) -> list[str]:
    """Split "Player's FirstName*" into ["players", "first", "name"]. "#" is a word."""
    spaced = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", cell)
    return re.findall(r"[a-z0-9]+|#", fold_text(spaced).replace("'", ""))


def find_column(row: Row, headers: Sequence[str | None], names: Iterable[str]) -> int | None:
    """Return the index in `headers` of the first of `names` that it holds."""
    name = next((name for name in names if name in headers), None)
    if name is None:
        return None
    index = headers.index(name)
    if headers.count(name) > 1:
        raise InvalidRowError(row.number, f"two columns are called “{row.cells[index]}”.")
    return index


def _require_within_limit(count: int, *, limit: int, unit: str) -> None:
    if count > limit:
        raise UnreadableFileError(f"This file is over the limit of {limit:,} {unit}.")


def _clean_cell(cell: str) -> str:
    return " ".join(_INVISIBLE_CHARACTERS.sub("", cell[:MAX_CELL_LENGTH]).split())
