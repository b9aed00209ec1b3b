"""Groups plays into the rows of the play-by-play feed."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import (
    FOUL_TYPES,
    MADE_FIELD_GOAL_TYPES,
    SUBSTITUTION_TYPES,
    PlayType,
)

_MISSED_FIELD_GOAL_TYPES = frozenset({PlayType.FG2_MISS, PlayType.FG3_MISS})
_MISS_TYPES = _MISSED_FIELD_GOAL_TYPES | {PlayType.FT_MISS}

# For each type that can be a detail: the types that it explains, and whether the same team
# makes both plays.
_DETAIL_RULES = {
    PlayType.ASSIST: (MADE_FIELD_GOAL_TYPES | {PlayType.FT_MADE}, True),
    PlayType.OFFENSIVE_REBOUND: (_MISS_TYPES, True),
    PlayType.DEFENSIVE_REBOUND: (_MISS_TYPES, False),
    PlayType.BLOCK: (_MISSED_FIELD_GOAL_TYPES, False),
    PlayType.STEAL: (frozenset({PlayType.TURNOVER}), False),
    PlayType.TURNOVER: (frozenset({PlayType.STEAL}), False),
    PlayType.CHARGE: (frozenset({PlayType.FOUL, PlayType.TURNOVER}), False),
}


@dataclass(slots=True)
class PlayGroup:
    play: LogEntry
    details: list[LogEntry]
    home_score: int
    away_score: int
    foul_count: int
    """On a player's foul, how many they have committed, this one included. Otherwise 0."""


def group_plays(plays: Iterable[LogEntry], *, home_team_id: str) -> list[PlayGroup]:
    """Return the feed's rows, oldest first. A further play changes at most the last two."""
    groups: list[PlayGroup] = []
    foul_counts: Counter[str] = Counter()
    home_score = away_score = 0
    for play in plays:
        if parent := _find_parent(groups, play):
            _attach_detail(parent, play)
            continue
        if play.team_id == home_team_id:
            home_score += play.points
        else:
            away_score += play.points
        foul_count = 0
        if play.type in FOUL_TYPES and play.player_id is not None:
            foul_counts[play.player_id] += 1
            foul_count = foul_counts[play.player_id]
        groups.append(PlayGroup(play, [], home_score, away_score, foul_count))
    return groups


def _find_parent(groups: Sequence[PlayGroup], play: LogEntry) -> PlayGroup | None:
    if not groups:
        return None
    last = groups[-1]
    if play.type in SUBSTITUTION_TYPES:
        is_same_change = (
            last.play.type in SUBSTITUTION_TYPES
            and last.play.team_id == play.team_id
            and (last.play.period, last.play.clock_sec) == (play.period, play.clock_sec)
        )
        return last if is_same_change else None
    if play.type not in _DETAIL_RULES:
        return None
    # The assist of an and-one can be logged after its foul.
    if play.type == PlayType.ASSIST and last.play.type == PlayType.FOUL and len(groups) > 1:
        last = groups[-2]
    return last if _is_detail_of(play, last) else None


def _is_detail_of(play: LogEntry, group: PlayGroup) -> bool:
    parent_types, is_same_team = _DETAIL_RULES[play.type]
    return (
        group.play.type in parent_types
        and (group.play.team_id == play.team_id) == is_same_team
        and all(detail.type != play.type for detail in group.details)
    )


def _attach_detail(group: PlayGroup, play: LogEntry) -> None:
    # A steal and its turnover read the same whichever was logged first.
    if play.type == PlayType.TURNOVER:
        group.play, play = play._replace(id=group.play.id), group.play
    group.details.append(play)
