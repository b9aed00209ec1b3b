"""Parses a schedule's dates and times. The event's own days settle what a date leaves open."""

import re
from datetime import date, datetime, time, timedelta

from dateutil import parser

from tallyhoop.imports.table import InvalidRowError, Row

_TIME = re.compile(
    r"(?P<hour>[0-9]{1,2})(?:[:.h](?P<minute>[0-9]{2}))?(?::[0-9]{2})?"
    r" ?(?:(?P<half>[ap])\.?m?\.?)?",
    re.IGNORECASE,
)
_TRAILING_TIME = re.compile(
    r"(?:^|,? (?:at |@ )?|(?<=[0-9])T)([0-9]{1,2}(?::[0-9]{2}|(?= ?[ap]\.?m\b)).*)$", re.IGNORECASE
)
# Spreadsheets count days from this date, and export the bare count when a cell has no format.
_SPREADSHEET_EPOCH = date(1899, 12, 30)
# An unmarked hour up to this one is an afternoon game in a 12-hour schedule.
_LAST_AMBIGUOUS_HOUR = 7
# "Wednesday, September 30th, 2027" fits. dateutil is slow on long text.
_MAX_DATE_LENGTH = 40


def split_date_time(cell: str) -> tuple[str, str]:
    """Split "1/9/2027 9:00 AM" into its date and time. Either may be empty."""
    match = _TRAILING_TIME.search(cell)
    return (cell[: match.start()], match[1]) if match else (cell, "")


def parse_day(row: Row, text: str, *, first_day: date, last_day: date) -> date:
    readings = _list_readings(text, first_day, last_day)
    if not readings:
        raise InvalidRowError(row.number, f"“{text}” isn't a date. Write it as {first_day}.")
    days = sorted(day for day in readings if first_day <= day <= last_day)
    if not days:
        cause = f"“{text}” is outside the event, which runs from {first_day} to {last_day}."
        raise InvalidRowError(row.number, cause)
    if len(days) > 1:
        cause = f"“{text}” could be {days[0]} or {days[1]}. Write it in one of those forms."
        raise InvalidRowError(row.number, cause)
    return days[0]


def is_24_hour_time(text: str) -> bool:
    match = _TIME.fullmatch(text)
    return match is not None and not match["half"] and int(match["hour"]) > 12


def parse_time(row: Row, text: str, *, is_24_hour_schedule: bool) -> time:
    match = _TIME.fullmatch("12pm" if text.lower() == "noon" else text)
    if match is None or int(match["hour"]) > (12 if match["half"] else 23):
        raise InvalidRowError(row.number, f"“{text}” isn't a time. Write it as 2:30 PM or 14:30.")
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if minute > 59:
        raise InvalidRowError(row.number, f"“{text}” has more than 59 minutes.")
    if match["half"]:
        return time(hour % 12 + (12 if match["half"].lower() == "p" else 0), minute)
    if hour <= _LAST_AMBIGUOUS_HOUR and len(match["hour"]) == 1 and not is_24_hour_schedule:
        raise InvalidRowError(row.number, f"“{text}” could be morning or evening. Add AM or PM.")
    return time(hour, minute)


def _list_readings(text: str, first_day: date, last_day: date) -> set[date]:
    if len(text) > _MAX_DATE_LENGTH:
        return set()
    if re.fullmatch(r"[0-9]{5}", text):
        return {_SPREADSHEET_EPOCH + timedelta(days=int(text))}
    # dateutil would also swap the month and day of a date that starts with its year.
    day_first_options = [False] if re.match(r"[0-9]{4}", text) else [False, True]
    # Omitted parts come from the default, so a year or weekday is tried from both ends.
    defaults = {first_day, max(first_day, last_day - timedelta(days=6)), last_day}
    try:
        return {
            parser.parse(
                text,
                default=datetime.combine(default, time.min),
                dayfirst=is_day_first,
                ignoretz=True,
            ).date()
            for default in defaults
            for is_day_first in day_first_options
        }
    # dateutil lets the overflow of a huge number through.
    except (parser.ParserError, ArithmeticError):
        return set()
