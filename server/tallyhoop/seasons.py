from datetime import date

_FIRST_MONTH = 8


def get_season_key(day: date) -> str:
    """Return the August-to-July season that contains `day`, such as "2026-27"."""
    start_year = day.year if day.month >= _FIRST_MONTH else day.year - 1
    return f"{start_year}-{(start_year + 1) % 100:02d}"
