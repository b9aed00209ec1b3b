"""Reads the games of a schedule file."""

from dataclasses import dataclass, field
from datetime import date, datetime

from tallyhoop.imports.file_reader import read_rows
from tallyhoop.imports.schedule.start_times import (
    is_24_hour_time,
    parse_day,
    parse_time,
    split_date_time,
)
from tallyhoop.imports.table import (
    InvalidRowError,
    Row,
    UnreadableFileError,
    find_column,
    split_header_words,
)

_FILLER_WORDS = frozenset({"game", "name", "team", "#", "number", "no"})
# In the order that a file without a header row must have.
_HEADERS_BY_COLUMN = {
    "date": ("date", "start date", "date time", "datetime", "day"),
    "time": ("time", "start time", "tip off", "tipoff", "tip", "start"),
    "court": ("court", "gym", "location", "venue"),
    "home": ("home",),
    "away": ("away", "visitor", "visitors", "visiting", "guest"),
}

Columns = dict[str, int | None]


@dataclass(frozen=True)
class ScheduleRow:
    row_number: int
    # Wall-clock time in the event's time zone.
    local_start: datetime
    court: str
    home_name: str
    away_name: str


@dataclass
class ParsedSchedule:
    rows: list[ScheduleRow] = field(default_factory=list)
    errors: list[InvalidRowError] = field(default_factory=list)
    skipped_row_count: int = 0


def parse_schedule(content: bytes, *, first_day: date, last_day: date) -> ParsedSchedule:
    """Collect every row's error, so that one round of edits can fix a file."""
    rows, columns = _locate_table(read_rows(content, is_header=_is_header))
    is_24_hour_schedule = any(is_24_hour_time(_get_start_texts(row, columns)[1]) for row in rows)
    schedule = ParsedSchedule()
    # A date is often written once, above or beside the first of its games.
    date_text = first_day.isoformat() if first_day == last_day else ""
    for row in rows:
        if _is_header(row):
            schedule.skipped_row_count += 1
            continue
        row_date_text, time_text = _get_start_texts(row, columns)
        date_text = row_date_text or date_text
        home_name, away_name = row.get_cell(columns["home"]), row.get_cell(columns["away"])
        if len(row.filled_cells) == 1 or not (home_name or away_name):
            schedule.skipped_row_count += 1
            continue
        try:
            _require_values(row, date=date_text, time=time_text, home=home_name, away=away_name)
            local_start = datetime.combine(
                parse_day(row, date_text, first_day=first_day, last_day=last_day),
                parse_time(row, time_text, is_24_hour_schedule=is_24_hour_schedule),
            )
        except InvalidRowError as error:
            schedule.errors.append(error)
            continue
        court = row.get_cell(columns["court"])
        schedule.rows.append(ScheduleRow(row.number, local_start, court, home_name, away_name))
    if not schedule.rows and not schedule.errors:
        raise UnreadableFileError("No games found. Put one game on each row.")
    return schedule


def _normalize_headers(row: Row) -> list[str]:
    return [
        " ".join(word for word in words if word not in _FILLER_WORDS)
        for words in map(split_header_words, row.cells)
    ]


def _is_header(row: Row) -> bool:
    headers = set(_normalize_headers(row))
    return all(headers.intersection(_HEADERS_BY_COLUMN[column]) for column in ("home", "away"))


def _locate_table(rows: list[Row]) -> tuple[list[Row], Columns]:
    for index, row in enumerate(rows):
        if _is_header(row):
            headers = _normalize_headers(row)
            columns = {
                column: find_column(row, headers, names)
                for column, names in _HEADERS_BY_COLUMN.items()
            }
            return rows[index + 1 :], columns
    if max(len(row.filled_cells) for row in rows) != len(_HEADERS_BY_COLUMN):
        raise InvalidRowError(
            rows[0].number, "add a first row that names the columns: Date, Time, Court, Home, Away."
        )
    return rows, {column: index for index, column in enumerate(_HEADERS_BY_COLUMN)}


def _get_start_texts(row: Row, columns: Columns) -> tuple[str, str]:
    """Return the date and the time, which may share either column."""
    date_text, time_beside_date = split_date_time(row.get_cell(columns["date"]))
    time_cell = row.get_cell(columns["time"])
    date_beside_time, time_text = split_date_time(time_cell)
    if not time_text:
        return date_text, time_cell or time_beside_date
    return date_text or date_beside_time, time_text


def _require_values(row: Row, **values: str) -> None:
    for column, value in values.items():
        if not value:
            raise InvalidRowError(row.number, f"the {column.capitalize()} column is empty.")
