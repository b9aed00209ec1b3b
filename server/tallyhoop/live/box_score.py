"""Applies the name rules to a team's derived box score."""

from collections.abc import Mapping, Sequence

from tallyhoop.live.schemas import BoxScoreLeaders, BoxScoreLineup, BoxScorePlayer, StatLine
from tallyhoop.players.identity import PlayerIdentity
from tallyhoop.plays.roster import get_jersey_sort_key
from tallyhoop.scoring import stat_line
from tallyhoop.scoring.box_score import TeamBox
from tallyhoop.scoring.lineups import Lineup, Rotation


def convert_stat_line(line: stat_line.StatLine) -> StatLine:
    # Trying each camelCase alias first would double the time.
    return StatLine.model_validate(line, by_alias=False, by_name=True)


def build_player_rows(
    box: TeamBox, identities: Mapping[str, PlayerIdentity]
) -> list[BoxScorePlayer]:
    on_court_ids = box.rotation.on_court_player_ids if box.rotation else frozenset()
    rows = [
        BoxScorePlayer(
            id=identity.id,
            display_name=identity.display_name,
            jersey=identity.jersey,
            is_on_court=player_id in on_court_ids,
            stats=convert_stat_line(line),
        )
        for player_id, line in box.player_lines.items()
        if (identity := identities[player_id]).id is not None
    ]
    return sorted(rows, key=lambda row: (-row.stats.points, get_jersey_sort_key(row.jersey)))


def find_leaders(rows: Sequence[BoxScorePlayer]) -> BoxScoreLeaders:
    def find_leader_index(stat_name: str) -> int | None:
        values: list[int] = [getattr(row.stats, stat_name) for row in rows]
        return values.index(max(values)) if any(values) else None

    return BoxScoreLeaders(
        points=find_leader_index("points"),
        rebounds=find_leader_index("rebounds"),
        assists=find_leader_index("assists"),
    )


def build_lineup_rows(
    rotation: Rotation, rows: Sequence[BoxScorePlayer], *, tracks_clock: bool
) -> list[BoxScoreLineup]:
    indexes_by_jersey = sorted(range(len(rows)), key=lambda i: get_jersey_sort_key(rows[i].jersey))
    index_by_player_id = {str(rows[index].id): index for index in indexes_by_jersey}

    def build_lineup_row(lineup: Lineup) -> BoxScoreLineup:
        indexes = [
            index
            for player_id, index in index_by_player_id.items()
            if player_id in lineup.player_ids
        ]
        hidden_count = len(lineup.player_ids) - len(indexes)
        return BoxScoreLineup(
            player_indexes=[*indexes, *[None] * hidden_count],
            seconds_played=lineup.seconds_played if tracks_clock else None,
            points_for=lineup.points_for,
            points_against=lineup.points_against,
            plus_minus=lineup.plus_minus,
        )

    return sorted(
        map(build_lineup_row, rotation.lineups),
        key=lambda row: (row.seconds_played or 0, row.points_for + row.points_against),
        reverse=True,
    )


def sum_hidden_lines(box: TeamBox, identities: Mapping[str, PlayerIdentity]) -> StatLine | None:
    """Add up the team's hidden players, or return None if none of them played."""
    lines = [
        line for player_id, line in box.player_lines.items() if identities[player_id].id is None
    ]
    if not lines:
        return None
    sums = {}
    for stat_name in StatLine.model_fields:
        values = [getattr(line, stat_name) for line in lines]
        sums[stat_name] = None if None in values else sum(values)
    return StatLine.model_validate(sums)
