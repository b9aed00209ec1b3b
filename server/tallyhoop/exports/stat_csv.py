"""Writes statistics as CSV that a spreadsheet opens without changing a value."""

import csv
import io
from collections.abc import Callable, Iterable, Sequence

from tallyhoop.live.schemas import StatLine

Cell = str | int | float | None

_FORMULA_PREFIXES = ("=", "+", "-", "@")

STAT_COLUMNS: dict[str, Callable[[StatLine], Cell]] = {
    "PTS": lambda line: line.points,
    "FGM": lambda line: line.fg2_made + line.fg3_made,
    "FGA": lambda line: line.fg2_attempted + line.fg3_attempted,
    "3PM": lambda line: line.fg3_made,
    "3PA": lambda line: line.fg3_attempted,
    "FTM": lambda line: line.ft_made,
    "FTA": lambda line: line.ft_attempted,
    "OREB": lambda line: line.offensive_rebounds,
    "DREB": lambda line: line.defensive_rebounds,
    "REB": lambda line: line.rebounds,
    "AST": lambda line: line.assists,
    "STL": lambda line: line.steals,
    "BLK": lambda line: line.blocks,
    "TO": lambda line: line.turnovers,
    "PF": lambda line: line.fouls,
    "TF": lambda line: line.technical_fouls,
    "MIN": lambda line: None if line.seconds_played is None else round(line.seconds_played / 60, 1),
    "Plus/minus": lambda line: line.plus_minus,
    "Charges": lambda line: line.charges,
    "Deflections": lambda line: line.deflections,
}


def build_stat_cells(line: StatLine) -> list[Cell]:
    return [get_value(line) for get_value in STAT_COLUMNS.values()]


def format_jersey(jersey: str) -> str:
    """Prefix the number, because a spreadsheet reads a bare 00 as 0."""
    return jersey and f"#{jersey}"


def encode_csv(rows: Iterable[Sequence[Cell]]) -> bytes:
    buffer = io.StringIO()
    # Quoted text stays one cell where a spreadsheet also splits at semicolons.
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([_escape_formula(cell) for cell in row] for row in rows)
    # Excel reads UTF-8 only after a byte order mark.
    return buffer.getvalue().encode("utf-8-sig")


def _escape_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(_FORMULA_PREFIXES) else cell
