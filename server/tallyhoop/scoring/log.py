"""Turns the append-only log into the ordered list of plays that count."""

import heapq
from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from operator import attrgetter
from typing import NamedTuple

from tallyhoop.scoring.play_types import POINTS_BY_TYPE, PlayType


class LogEntry(NamedTuple):
    """One play. Ids are strings, which hash and compare several times faster than `UUID`."""

    id: str
    device_id: str
    seq: int
    device_ts: datetime
    period: int
    clock_sec: int
    type: PlayType
    team_id: str | None = None
    player_id: str | None = None
    x: float | None = None
    y: float | None = None
    point_delta: int | None = None
    target_play_id: str | None = None
    replaces_play_id: str | None = None
    insert_after_play_id: str | None = None

    @property
    def points(self) -> int:
        """The change in the team's score, which is negative for some adjustments."""
        return self.point_delta or POINTS_BY_TYPE.get(self.type, 0)


def resolve_log(entries: Iterable[LogEntry]) -> list[LogEntry]:
    """Return the active plays in game order, each with its newest active correction applied."""
    ordered = _move_inserted_entries(_merge_devices(entries))
    voided_ids = _find_voided_ids(ordered)
    active = [
        entry for entry in ordered if entry.target_play_id is None and entry.id not in voided_ids
    ]
    corrections = {entry.replaces_play_id: entry for entry in active if entry.replaces_play_id}
    return [
        _apply_correction(play, corrections[play.id]) if play.id in corrections else play
        for play in active
        if play.replaces_play_id is None
    ]


def _merge_devices(entries: Iterable[LogEntry]) -> list[LogEntry]:
    """Interleave the devices by time. A device's own order survives a jump of its clock."""
    entries_by_device = defaultdict(list)
    for entry in sorted(entries, key=attrgetter("seq", "device_ts", "id")):
        entries_by_device[entry.device_id].append(entry)
    return list(heapq.merge(*entries_by_device.values(), key=attrgetter("device_ts", "device_id")))


def _move_inserted_entries(entries: Sequence[LogEntry]) -> list[LogEntry]:
    inserts_by_anchor_id = defaultdict(list)
    stack = []
    for entry in reversed(entries):
        if entry.insert_after_play_id is None:
            stack.append(entry)
        else:
            inserts_by_anchor_id[entry.insert_after_play_id].append(entry)

    # Depth-first, with an explicit stack: a chain of inserts can exceed the recursion limit.
    ordered = []
    while stack:
        entry = stack.pop()
        ordered.append(entry)
        if entry.id in inserts_by_anchor_id:
            stack.extend(inserts_by_anchor_id[entry.id])
    return ordered


def _find_voided_ids(entries: Iterable[LogEntry]) -> set[str]:
    """A void that another void targets is inactive. Nothing targets that second void."""
    target_id_by_void_id = {
        entry.id: entry.target_play_id for entry in entries if entry.target_play_id
    }
    target_ids = set(target_id_by_void_id.values())
    return {
        target_id
        for void_id, target_id in target_id_by_void_id.items()
        if void_id not in target_ids
    }


def _apply_correction(original: LogEntry, correction: LogEntry) -> LogEntry:
    return original._replace(
        type=correction.type,
        team_id=correction.team_id,
        player_id=correction.player_id,
        x=correction.x,
        y=correction.y,
        point_delta=correction.point_delta,
    )
