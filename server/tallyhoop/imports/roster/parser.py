"""Reads the players of a roster file."""

import re

from pydantic import ValidationError

from tallyhoop.imports.file_reader import read_rows
from tallyhoop.imports.roster.columns import (
    RosterColumns,
    find_header_index,
    infer_columns,
    is_roster_header,
    read_header,
)
from tallyhoop.imports.roster.lines import LINE_COLUMNS, split_lines
from tallyhoop.imports.roster.schemas import ImportedPlayer, RosterImportPreview
from tallyhoop.imports.roster.values import is_jersey, is_name, parse_jersey, split_full_name
from tallyhoop.imports.table import InvalidNameError, InvalidRowError, Row, UnreadableFileError
from tallyhoop.players.models import MAX_ROSTER_SIZE

_STAFF_ROLE = re.compile(r"\b(coach|staff|manager|trainer|admin|parent|guardian|volunteer)", re.I)
_SUMMARY_LABEL = re.compile(r"(grand |team |sub)?(totals?|averages?|opponents?|team|sum)\b", re.I)
_NOTE_WORD = re.compile(r"\b(roster|coach(es)?|players|names?|staff|exported|report)\b", re.I)
_AFFIRMATIVE_VALUES = frozenset({"y", "yes", "true", "1", "x"})


def parse_roster(content: bytes) -> RosterImportPreview:
    rows, columns = _locate_table(read_rows(content, is_header=is_roster_header))
    players: dict[int, ImportedPlayer] = {}
    for row in rows:
        if not _is_player_row(row, columns):
            continue
        player = _parse_player(row, columns)
        if player not in players.values():
            players[row.number] = player
        if len(players) > MAX_ROSTER_SIZE:
            raise InvalidRowError(row.number, f"a team has at most {MAX_ROSTER_SIZE} players.")
    if not players:
        raise UnreadableFileError("No players found. Put a name and a jersey on each row.")
    _check_zero_jerseys(players)
    return RosterImportPreview(
        players=list(players.values()), skipped_row_count=len(rows) - len(players)
    )


def _locate_table(rows: list[Row]) -> tuple[list[Row], RosterColumns]:
    """Return the rows below the header, if there is one, and the meaning of their columns."""
    header_index = find_header_index(rows)
    body_rows = rows if header_index is None else rows[header_index + 1 :]
    is_typed_list = all(len(row.filled_cells) == 1 for row in rows)
    if is_typed_list:
        return split_lines(_remove_title(body_rows)), LINE_COLUMNS
    if header_index is None:
        return _remove_title(rows), infer_columns(rows)
    return body_rows, read_header(rows[header_index])


def _remove_title(rows: list[Row]) -> list[Row]:
    """Drop a first line that has no number and is set apart from the list by an empty line."""
    if len(rows) < 3 or len(rows[0].filled_cells) > 1 or not is_name(rows[0].filled_cells[0]):
        return rows
    is_set_apart = rows[1].number - rows[0].number > rows[2].number - rows[1].number
    return rows[1:] if is_set_apart else rows


def _is_player_row(row: Row, columns: RosterColumns) -> bool:
    name_indexes = (columns.first_name, columns.last_name, columns.full_name)
    name_cells = Row(row.number, [row.get_cell(index) for index in name_indexes])
    if not name_cells.filled_cells or is_roster_header(name_cells) or _is_staff_row(row, columns):
        return False
    first_cell = row.filled_cells[0]
    if _SUMMARY_LABEL.match(first_cell) and not is_jersey(row.get_cell(columns.jersey)):
        return False
    if any(map(_SUMMARY_LABEL.fullmatch, name_cells.cells)):
        return False
    is_note = not is_name(first_cell) or _NOTE_WORD.search(first_cell) is not None
    return len(row.filled_cells) > 1 or not is_note


def _is_staff_row(row: Row, columns: RosterColumns) -> bool:
    flags = {row.get_cell(index).lower() for index in columns.staff_flags}
    role_cells = (row.get_cell(columns.role), row.get_cell(columns.jersey))
    return bool(flags & _AFFIRMATIVE_VALUES) or any(map(_STAFF_ROLE.search, role_cells))


def _parse_player(row: Row, columns: RosterColumns) -> ImportedPlayer:
    if columns.full_name is None:
        first_name, last_name = row.get_cell(columns.first_name), row.get_cell(columns.last_name)
    else:
        first_name, last_name = split_full_name(row, row.get_cell(columns.full_name))
    if not first_name or not last_name:
        raise InvalidRowError(
            row.number, f"“{first_name or last_name}” needs a first and last name."
        )
    for name in (first_name, last_name):
        if not is_name(name):
            raise InvalidRowError(row.number, f"“{name}” doesn't look like a name.")
    jersey = parse_jersey(row, row.get_cell(columns.jersey))
    try:
        return ImportedPlayer(first_name=first_name, last_name=last_name, jersey=jersey)
    except ValidationError:
        raise InvalidNameError(row.number) from None


def _check_zero_jerseys(players: dict[int, ImportedPlayer]) -> None:
    row_numbers = [number for number, player in players.items() if player.jersey == "0"]
    if len(row_numbers) > 1:
        raise InvalidRowError(
            row_numbers[1],
            f"jersey 0 is also on row {row_numbers[0]}. Spreadsheets turn 00 into 0,"
            " so write it as #00.",
        )
