from collections import Counter
from collections.abc import Iterable, Iterator, Sequence

from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.rules import ScoringRules


def derive_lead_history(
    plays: Iterable[LogEntry], *, home_team_id: str, rules: ScoringRules
) -> list[tuple[int, int]]:
    """Return (elapsed seconds, home lead) after each score. The seconds never decrease."""
    scores = [play for play in plays if play.points]
    times = (
        (rules.get_elapsed_seconds(play.period, play.clock_sec) for play in scores)
        if rules.is_clock_tracked
        else _spread_over_periods(scores, rules)
    )
    lead_by_seconds = {}
    latest_seconds = home_lead = 0
    for play, seconds in zip(scores, times, strict=True):
        latest_seconds = max(latest_seconds, seconds)
        home_lead += play.points if play.team_id == home_team_id else -play.points
        lead_by_seconds[latest_seconds] = home_lead
    return list(lead_by_seconds.items())


def _spread_over_periods(scores: Sequence[LogEntry], rules: ScoringRules) -> Iterator[int]:
    """Space each period's scores evenly, for a game whose plays carry no real clock."""
    score_counts = Counter(play.period for play in scores)
    remaining_counts = score_counts.copy()
    for play in scores:
        remaining_share = remaining_counts[play.period] / (score_counts[play.period] + 1)
        remaining_counts[play.period] -= 1
        clock_sec = round(rules.get_period_seconds(play.period) * remaining_share)
        yield rules.get_elapsed_seconds(play.period, clock_sec)
