from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta

from tallyhoop.imports.table import InvalidRowError


@dataclass(frozen=True)
class Booking:
    start_at: datetime
    court: str | None
    # Folded, and unordered so that swapping home and away does not make a second game.
    team_names: frozenset[str]


class CourtBookings:
    """Two games on one court conflict when they start less than `playing_time` apart."""

    def __init__(self, playing_time: timedelta) -> None:
        self._playing_time = playing_time
        self._labels_by_court: defaultdict[str | None, dict[Booking, str]] = defaultdict(dict)

    def has_booking(self, booking: Booking) -> bool:
        return booking in self._labels_by_court[booking.court]

    def add_booking(self, booking: Booking, *, label: str) -> None:
        self._labels_by_court[booking.court][booking] = label

    def require_free_court(self, row_number: int, booking: Booking) -> None:
        if booking.court is None:
            return
        for other, label in self._labels_by_court[booking.court].items():
            if abs(other.start_at - booking.start_at) < self._playing_time:
                raise InvalidRowError(row_number, f"{booking.court} is double-booked with {label}.")
