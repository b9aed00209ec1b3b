"""The team palette. White text has a contrast of at least 5.4 on each colour."""

from enum import StrEnum
from uuid import UUID


class TeamColor(StrEnum):
    BLUE = "#1D4ED8"
    ORANGE = "#B4410C"
    TEAL = "#0F766E"
    PURPLE = "#6D28D9"
    MAROON = "#9D174D"
    NAVY = "#1E3A5F"
    GREEN = "#3F6212"
    BROWN = "#854D0E"


_PALETTE = list(TeamColor)


def get_default_color(team_id: UUID) -> TeamColor:
    return _PALETTE[team_id.int % len(_PALETTE)]


def get_distinct_color(color: TeamColor, *, opponent_color: TeamColor) -> TeamColor:
    """Return `color`, or the next palette entry when the opponent has the same one."""
    if color != opponent_color:
        return color
    return _PALETTE[(_PALETTE.index(color) + 1) % len(_PALETTE)]
