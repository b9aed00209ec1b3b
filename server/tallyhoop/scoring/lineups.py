"""Who was on court, for how long, and what was scored meanwhile."""

from collections.abc import Sequence
from dataclasses import dataclass

from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import POINTS_BY_TYPE, SUBSTITUTION_TYPES, PlayType
from tallyhoop.scoring.rules import ScoringRules


@dataclass(slots=True)
class Lineup:
    """The totals of every stint that one set of players shared."""

    player_ids: frozenset[str]
    seconds_played: int = 0
    points_for: int = 0
    points_against: int = 0

    @property
    def plus_minus(self) -> int:
        return self.points_for - self.points_against


@dataclass(frozen=True)
class Rotation:
    on_court_player_ids: frozenset[str]
    lineups: list[Lineup]


def derive_rotation(
    plays: Sequence[LogEntry], *, team_id: str, rules: ScoringRules, end_seconds: int
) -> Rotation | None:
    """Follow the substitutions of `team_id`, or return None if it has no `sub_in`."""
    lineup = Lineup(frozenset())
    lineups = {lineup.player_ids: lineup}
    stint_start = 0
    for play in plays:
        if points := POINTS_BY_TYPE.get(play.type):
            if play.team_id == team_id:
                lineup.points_for += points
            else:
                lineup.points_against += points
        elif play.type in SUBSTITUTION_TYPES and play.team_id == team_id:
            player_ids = _apply_substitution(lineup.player_ids, play)
            if player_ids == lineup.player_ids:
                continue
            stint_end = max(stint_start, rules.get_elapsed_seconds(play.period, play.clock_sec))
            lineup.seconds_played += stint_end - stint_start
            stint_start = stint_end
            lineup = lineups.setdefault(player_ids, Lineup(player_ids))
    lineup.seconds_played += end_seconds - stint_start

    del lineups[frozenset()]
    if not lineups:
        return None
    # A substitution is several plays, and passes through sets that never played together.
    played_lineups = [
        candidate
        for candidate in lineups.values()
        if candidate.points_for
        or candidate.points_against
        or (rules.is_clock_tracked and candidate.seconds_played)
    ]
    return Rotation(lineup.player_ids, played_lineups)


def _apply_substitution(player_ids: frozenset[str], play: LogEntry) -> frozenset[str]:
    assert play.player_id is not None
    if play.type == PlayType.SUB_IN:
        return player_ids | {play.player_id}
    return player_ids - {play.player_id}
