"""Turns a typed list, one player a line, into a name column and a jersey column."""

import re

from tallyhoop.imports.roster.columns import RosterColumns
from tallyhoop.imports.table import Row

LINE_COLUMNS = RosterColumns(full_name=0, jersey=1)

_BULLET = re.compile(r"^[-*•·–] +")
_LIST_NUMBER = re.compile(r"^([0-9]+)[.)] +")
_NUMBER = r"\(?(?:#|no\.?)? ?(?P<jersey>[0-9]+)\)?"
_SEPARATOR = r"[ .,:–—-]+"
_JERSEY_FIRST = re.compile(rf"{_NUMBER}{_SEPARATOR}(?P<name>.+)", re.IGNORECASE)
# The name cannot end in a separator, or a long run of them would take quadratic time.
_JERSEY_LAST = re.compile(rf"(?P<name>.*?[^ ,:–—-])[ ,:–—-]+{_NUMBER}", re.IGNORECASE)


def split_lines(rows: list[Row]) -> list[Row]:
    lines = [_BULLET.sub("", row.filled_cells[0]) for row in rows]
    if _is_numbered_list(lines):
        lines = [_LIST_NUMBER.sub("", line) for line in lines]
    return [Row(row.number, _split_line(line)) for row, line in zip(rows, lines, strict=True)]


def _is_numbered_list(lines: list[str]) -> bool:
    """Tell "1. … 2. … 3. …" from jerseys that are written with a full stop."""
    numbers = [int(match[1]) for match in map(_LIST_NUMBER.match, lines) if match]
    return numbers == list(range(1, len(numbers) + 1))


def _split_line(line: str) -> list[str]:
    match = _JERSEY_FIRST.fullmatch(line) or _JERSEY_LAST.fullmatch(line)
    if match is None or ":" in match["name"] or len(match["jersey"]) > 3:
        return [line]
    return [match["name"], match["jersey"]]
