from collections import Counter
from dataclasses import dataclass

from tallyhoop.scoring.play_types import POINTS_BY_TYPE, PlayType


@dataclass(slots=True, kw_only=True)
class StatLine:
    points: int
    fg2_made: int
    fg2_attempted: int
    fg3_made: int
    fg3_attempted: int
    ft_made: int
    ft_attempted: int
    offensive_rebounds: int
    defensive_rebounds: int
    rebounds: int
    assists: int
    steals: int
    blocks: int
    turnovers: int
    fouls: int
    technical_fouls: int
    charges: int
    deflections: int
    seconds_played: int | None = None
    plus_minus: int | None = None


def build_stat_line(
    counts: Counter[PlayType], *, bench_technical_count: int = 0, adjusted_points: int = 0
) -> StatLine:
    """Build a line from play counts, of which `bench_technical_count` are not personal fouls."""
    return StatLine(
        points=adjusted_points
        + sum(points * counts[play_type] for play_type, points in POINTS_BY_TYPE.items()),
        fg2_made=counts[PlayType.FG2_MADE],
        fg2_attempted=counts[PlayType.FG2_MADE] + counts[PlayType.FG2_MISS],
        fg3_made=counts[PlayType.FG3_MADE],
        fg3_attempted=counts[PlayType.FG3_MADE] + counts[PlayType.FG3_MISS],
        ft_made=counts[PlayType.FT_MADE],
        ft_attempted=counts[PlayType.FT_MADE] + counts[PlayType.FT_MISS],
        offensive_rebounds=counts[PlayType.OFFENSIVE_REBOUND],
        defensive_rebounds=counts[PlayType.DEFENSIVE_REBOUND],
        rebounds=counts[PlayType.OFFENSIVE_REBOUND] + counts[PlayType.DEFENSIVE_REBOUND],
        assists=counts[PlayType.ASSIST],
        steals=counts[PlayType.STEAL],
        blocks=counts[PlayType.BLOCK],
        turnovers=counts[PlayType.TURNOVER],
        fouls=counts[PlayType.FOUL] + counts[PlayType.TECHNICAL_FOUL] - bench_technical_count,
        technical_fouls=counts[PlayType.TECHNICAL_FOUL],
        charges=counts[PlayType.CHARGE],
        deflections=counts[PlayType.DEFLECTION],
    )
