"""Formats numbers and times for alerts, mail, PDFs and web pages."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

NO_VALUE = "–"


def format_initials(name: str) -> str:
    """Return the first characters of the first two words, or the first two of a single word."""
    words = name.split()
    return (words[0][0] + words[1][0] if len(words) > 1 else name[:2]).upper()


def format_clock(seconds: int | None) -> str:
    return NO_VALUE if seconds is None else f"{seconds // 60}:{seconds % 60:02d}"


def format_plus_minus(value: int | None) -> str:
    if value is None:
        return NO_VALUE
    return f"{value:+}" if value else "0"


def format_percentage(made: int, attempted: int) -> str:
    return f"{made / attempted:.0%}" if attempted else NO_VALUE


def format_day(day: date) -> str:
    """Return a day such as "Sat, Jan 9"."""
    return f"{day:%a, %b} {day.day}"


def format_time_of_day(local_time: datetime) -> str:
    """Return a time such as "4:05 PM CST"."""
    return f"{local_time.hour % 12 or 12}:{local_time:%M %p %Z}"


def format_local_date(timestamp: datetime, time_zone: str) -> str:
    """Return a date such as "Sat, Jan 9, 2027"."""
    local = timestamp.astimezone(ZoneInfo(time_zone))
    return f"{format_day(local)}, {local.year}"


def format_local_time(timestamp: datetime, time_zone: str) -> str:
    """Return a time such as "Sat, Jan 9, 2027 at 4:05 PM CST"."""
    local = timestamp.astimezone(ZoneInfo(time_zone))
    return f"{format_local_date(timestamp, time_zone)} at {format_time_of_day(local)}"
