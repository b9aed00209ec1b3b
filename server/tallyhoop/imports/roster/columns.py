"""Finds which columns of a roster hold the names and the jersey."""

import re
from dataclasses import dataclass

from tallyhoop.imports.roster.values import is_jersey, is_name
from tallyhoop.imports.table import InvalidRowError, Row, find_column, split_header_words

# Ignored, so that "Athlete First Name" matches and "Guardian First Name" does not.
_PLAYER_WORD = re.compile(r"(athlete|child|legal|member|participant|player|student)s?")
_HEADER_SEARCH_DEPTH = 30

# Each tuple lists headers by preference: "#" is a row counter where "Jersey" is also present.
_FIRST_NAME_HEADERS = ("first name", "firstname", "first", "given name", "fname", "forename")
_LAST_NAME_HEADERS = ("last name", "lastname", "last", "surname", "family name", "lname")
_FULL_NAME_HEADERS = ("full name", "name", "names", "name last first", "last first", "")
_JERSEY_HEADERS = (
    *(
        f"{item} {label}".strip()
        for item in ("jersey", "uniform", "shirt", "uni")
        for label in ("number", "#", "no", "num", "")
    ),
    *("jerseynumber", "number", "no", "num", "nr", "#"),
)
_ROLE_HEADERS = ("team role", "role", "type", "position", "pos")
_STAFF_FLAG_HEADERS = ("non", "is coach", "is staff", "is manager")


@dataclass(frozen=True)
class RosterColumns:
    first_name: int | None = None
    last_name: int | None = None
    full_name: int | None = None
    jersey: int | None = None
    role: int | None = None
    staff_flags: tuple[int, ...] = ()


def is_roster_header(row: Row) -> bool:
    headers = set(_normalize_headers(row))
    if headers.isdisjoint((*_FIRST_NAME_HEADERS, *_LAST_NAME_HEADERS, *_FULL_NAME_HEADERS)):
        return False
    # A data row can hold the word "Player" as its role, beside a jersey.
    return not any(map(is_jersey, row.cells))


def find_header_index(rows: list[Row]) -> int | None:
    """Return the row that names the most known columns, so that a title is not taken for it."""
    candidates = [
        index for index, row in enumerate(rows[:_HEADER_SEARCH_DEPTH]) if is_roster_header(row)
    ]
    return max(candidates, key=lambda index: _count_known_headers(rows[index]), default=None)


def read_header(row: Row) -> RosterColumns:
    headers = _normalize_headers(row)
    first_name = find_column(row, headers, _FIRST_NAME_HEADERS)
    last_name = find_column(row, headers, _LAST_NAME_HEADERS)
    full_name = None
    if first_name is None or last_name is None:
        other_name = find_column(row, headers, _FULL_NAME_HEADERS)
        if other_name is None:
            missing = "first" if first_name is None else "last"
            raise InvalidRowError(row.number, f"there is no column for the {missing} name.")
        if last_name is None:
            first_name, full_name = None, other_name
        else:
            first_name = other_name
    return RosterColumns(
        first_name=first_name,
        last_name=last_name,
        full_name=full_name,
        jersey=find_column(row, headers, _JERSEY_HEADERS),
        role=find_column(row, headers, _ROLE_HEADERS),
        staff_flags=tuple(i for i, header in enumerate(headers) if header in _STAFF_FLAG_HEADERS),
    )


def infer_columns(rows: list[Row]) -> RosterColumns:
    """Recognize the columns of a table without a header by their values."""
    table_rows = [row for row in rows if len(row.filled_cells) > 1]
    width = max(len(row.cells) for row in table_rows)
    columns = [[row.get_cell(index) for row in table_rows] for index in range(width)]
    jerseys = [index for index, cells in enumerate(columns) if _holds_jerseys(cells)]
    names = [index for index, cells in enumerate(columns) if _holds_names(cells)]
    if len(jerseys) > 1:
        jerseys = [index for index in jerseys if not _is_row_counter(columns[index])]
    if len(jerseys) > 1 or len(names) not in (1, 2):
        raise InvalidRowError(
            table_rows[0].number,
            "it isn't clear which columns hold the names and the jersey."
            " Add a first row such as “First name, Last name, Jersey”.",
        )
    jersey = jerseys[0] if jerseys else None
    if len(names) == 1:
        return RosterColumns(full_name=names[0], jersey=jersey)
    if all(_holds_full_names(columns[index]) for index in names):
        raise InvalidRowError(
            table_rows[0].number,
            "two columns hold full names. Add a first row that calls the players' column “Player”.",
        )
    return RosterColumns(first_name=names[0], last_name=names[1], jersey=jersey)


def _normalize_headers(row: Row) -> list[str | None]:
    return [
        " ".join(word for word in words if not _PLAYER_WORD.fullmatch(word)) if words else None
        for words in map(split_header_words, row.cells)
    ]


def _count_known_headers(row: Row) -> int:
    known = {*_FIRST_NAME_HEADERS, *_LAST_NAME_HEADERS, *_FULL_NAME_HEADERS, *_JERSEY_HEADERS}
    return len(known.intersection(_normalize_headers(row)))


def _holds_jerseys(cells: list[str]) -> bool:
    return sum(map(is_jersey, cells)) * 2 > sum(map(bool, cells))


def _holds_names(cells: list[str]) -> bool:
    # Positions such as "G" or "PF" are letters too.
    return sum(is_name(cell) and len(cell) > 2 for cell in cells) * 2 > len(cells)


def _holds_full_names(cells: list[str]) -> bool:
    return all(" " in cell for cell in cells)


def _is_row_counter(cells: list[str]) -> bool:
    return cells == [str(number) for number in range(1, len(cells) + 1)]
