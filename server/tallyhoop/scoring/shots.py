from enum import StrEnum

from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import FIELD_GOAL_TYPES, THREE_POINT_TYPES

COURT_WIDTH_FEET = 50
HALF_COURT_LENGTH_FEET = 42
LANE_WIDTH_FEET = 12
LANE_LENGTH_FEET = 19


class ShotZone(StrEnum):
    PAINT = "paint"
    MID_RANGE = "mid_range"
    THREE = "three"


def get_shot_zone(play: LogEntry) -> ShotZone | None:
    """Return None for a two without a location, and for a play that is not a field goal.

    The play's type decides a three, because the scorer can override the tapped location.
    """
    if play.type in THREE_POINT_TYPES:
        return ShotZone.THREE
    if play.type not in FIELD_GOAL_TYPES or play.x is None or play.y is None:
        return None
    is_in_lane = (
        abs(play.x - 0.5) * COURT_WIDTH_FEET <= LANE_WIDTH_FEET / 2
        and play.y * HALF_COURT_LENGTH_FEET <= LANE_LENGTH_FEET
    )
    return ShotZone.PAINT if is_in_lane else ShotZone.MID_RANGE
