from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from tallyhoop.scoring.lineups import Rotation, derive_rotation
from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import PlayType
from tallyhoop.scoring.rules import ScoringRules
from tallyhoop.scoring.stat_line import StatLine, build_stat_line


@dataclass(frozen=True, kw_only=True)
class TeamBox:
    player_lines: dict[str, StatLine]
    """By player id. Only players with an active play have a line."""
    team_line: StatLine
    """Plays without a player, and score adjustments."""
    totals: StatLine
    period_scores: list[int]
    rotation: Rotation | None
    """None when the team's substitutions were not tracked."""


def derive_team_box(plays: Sequence[LogEntry], *, team_id: str, rules: ScoringRules) -> TeamBox:
    """Derive one team's statistics from the resolved plays of both teams."""
    last_period, end_seconds = _find_game_end(plays, rules)
    counts_by_player_id: dict[str | None, Counter[PlayType]] = defaultdict(Counter)
    total_counts: Counter[PlayType] = Counter()
    period_scores = [0] * last_period
    adjusted_points = 0
    for play in plays:
        if play.team_id == team_id:
            counts_by_player_id[play.player_id][play.type] += 1
            total_counts[play.type] += 1
            period_scores[play.period - 1] += play.points
            adjusted_points += play.point_delta or 0

    player_lines = {
        player_id: build_stat_line(counts)
        for player_id, counts in counts_by_player_id.items()
        if player_id is not None
    }
    rotation = derive_rotation(plays, team_id=team_id, rules=rules, end_seconds=end_seconds)
    if rotation is not None:
        _add_court_statistics(player_lines, rotation, rules)

    team_counts = counts_by_player_id[None]
    team_line, totals = (
        build_stat_line(
            counts,
            bench_technical_count=team_counts[PlayType.TECHNICAL_FOUL],
            adjusted_points=adjusted_points,
        )
        for counts in (team_counts, total_counts)
    )
    return TeamBox(
        player_lines=player_lines,
        team_line=team_line,
        totals=totals,
        period_scores=period_scores,
        rotation=rotation,
    )


def _find_game_end(plays: Sequence[LogEntry], rules: ScoringRules) -> tuple[int, int]:
    """Return the last period and the greatest elapsed seconds in `plays`."""
    if not plays:
        return 0, 0
    last_period = max(play.period for play in plays)
    clock_sec = min(play.clock_sec for play in plays if play.period == last_period)
    return last_period, rules.get_elapsed_seconds(last_period, clock_sec)


def _add_court_statistics(
    player_lines: dict[str, StatLine], rotation: Rotation, rules: ScoringRules
) -> None:
    for player_id, line in player_lines.items():
        lineups = [lineup for lineup in rotation.lineups if player_id in lineup.player_ids]
        line.plus_minus = sum(lineup.plus_minus for lineup in lineups)
        if rules.is_clock_tracked:
            line.seconds_played = sum(lineup.seconds_played for lineup in lineups)
