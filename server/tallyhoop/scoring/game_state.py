"""The scoreboard's state: team fouls, timeouts and breaks."""

from collections.abc import Iterable, Sequence

from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import FOUL_TYPES, SUBSTITUTION_TYPES, PlayType
from tallyhoop.scoring.rules import ScoringRules

_BREAK_TYPES = SUBSTITUTION_TYPES | {PlayType.TIMEOUT, PlayType.SCORE_ADJUSTMENT}


def count_team_fouls(
    plays: Iterable[LogEntry], *, team_id: str, period: int, rules: ScoringRules
) -> int:
    """Count the fouls that stand in `period`. Overtime continues the last regulation period."""
    first_period = min(period, rules.periods)
    return sum(
        play.type == PlayType.FOUL or play.player_id is not None
        for play in plays
        if play.type in FOUL_TYPES
        and play.team_id == team_id
        and first_period <= play.period <= period
    )


def count_timeouts_left(
    plays: Iterable[LogEntry], *, team_id: str, period: int, rules: ScoringRules
) -> int:
    used_count = [play.type for play in plays if play.team_id == team_id].count(PlayType.TIMEOUT)
    return max(0, rules.get_timeout_allowance(period) - used_count)


def find_ended_period(plays: Sequence[LogEntry]) -> int | None:
    """Return the period of the last `period_end`, unless play has resumed since."""
    last_play = next((play for play in reversed(plays) if play.type not in _BREAK_TYPES), None)
    return last_play.period if last_play and last_play.type == PlayType.PERIOD_END else None
