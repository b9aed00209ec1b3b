"""Decides which plays of a batch are stored. It reads and writes no database."""

from collections import ChainMap, defaultdict
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field

from tallyhoop.errors import ApiError, ConflictError, InvalidInputError
from tallyhoop.plays.log import build_log_entry
from tallyhoop.plays.play_schemas import MalformedPlay, NewPlay
from tallyhoop.plays.roster import build_unknown_player_error, require_team_in_game
from tallyhoop.plays.schemas import MAX_PLAYS_PER_GAME, UploadResult, UploadStatus
from tallyhoop.plays.scoreboard import LockedGame
from tallyhoop.scoring.log import LogEntry


@dataclass
class BatchReview:
    results: list[UploadResult]
    accepted_plays: list[NewPlay] = field(default_factory=list)
    accepted_entries: list[LogEntry] = field(default_factory=list)


def review_plays(
    plays: Sequence[NewPlay | MalformedPlay],
    *,
    locked: LockedGame,
    require_writable: Callable[[str], None],
) -> BatchReview:
    """Accept or reject each action whole. `require_writable` raises for a refused device id."""
    review = BatchReview(
        [UploadResult(id=play.id, status=UploadStatus.DUPLICATE) for play in plays]
    )
    entries_by_id = {entry.id: entry for entry in locked.log}
    for indexes in _group_indexes_by_action(plays):
        new_index_by_id: dict[object, int] = {}
        for index in indexes:
            if str(plays[index].id) not in entries_by_id:
                new_index_by_id.setdefault(plays[index].id, index)
        action = [plays[index] for index in new_index_by_id.values()]
        try:
            accepted = _check_action(action, locked, entries_by_id, require_writable)
        except ApiError as error:
            for index in indexes:
                if plays[index].id in new_index_by_id:
                    review.results[index] = UploadResult.build_rejection(plays[index].id, error)
            continue
        for index, (play, entry) in zip(new_index_by_id.values(), accepted, strict=True):
            entries_by_id[entry.id] = entry
            review.results[index].status = UploadStatus.ACCEPTED
            review.accepted_plays.append(play)
            review.accepted_entries.append(entry)
    return review


def _group_indexes_by_action(plays: Sequence[NewPlay | MalformedPlay]) -> list[list[int]]:
    indexes_by_action = defaultdict(list)
    for index, play in enumerate(plays):
        indexes_by_action[play.action_id or str(index)].append(index)
    return list(indexes_by_action.values())


def _check_action(
    action: Sequence[NewPlay | MalformedPlay],
    locked: LockedGame,
    entries_by_id: dict[str, LogEntry],
    require_writable: Callable[[str], None],
) -> list[tuple[NewPlay, LogEntry]]:
    known_entries = ChainMap({}, entries_by_id)
    accepted = []
    for play in action:
        if isinstance(play, MalformedPlay):
            message = "This play is incomplete or has a value out of range."
            raise InvalidInputError("invalid_play", message, field=play.field)
        require_writable(play.device_id)
        entry = build_log_entry(play)
        _check_participants(play, locked)
        _check_references(entry, known_entries)
        known_entries[entry.id] = entry
        accepted.append((play, entry))
    if len(entries_by_id) + len(accepted) > MAX_PLAYS_PER_GAME:
        message = f"A game can have at most {MAX_PLAYS_PER_GAME:,} plays."
        raise ConflictError("play_limit_reached", message)
    return accepted


def _check_participants(play: NewPlay, locked: LockedGame) -> None:
    if play.team_id is not None:
        require_team_in_game(locked.game, play.team_id)
    if play.player_id is not None:
        roster_entry = locked.roster.get(str(play.player_id))
        if roster_entry is None or roster_entry.player.team_id != play.team_id:
            raise build_unknown_player_error()


def _check_references(entry: LogEntry, entries_by_id: Mapping[str, LogEntry]) -> None:
    """References lead only to earlier entries, so they cannot form a cycle."""

    def get_entry(entry_id: str, field_name: str) -> LogEntry:
        if entry_id not in entries_by_id:
            message = "The play that this one refers to has not reached the server."
            raise InvalidInputError("unknown_reference", message, field=field_name)
        return entries_by_id[entry_id]

    if entry.insert_after_play_id:
        get_entry(entry.insert_after_play_id, "insertAfterPlayId")
    if entry.replaces_play_id:
        original = get_entry(entry.replaces_play_id, "replacesPlayId")
        if original.replaces_play_id or original.target_play_id:
            message = "Only an original play can be corrected."
            raise InvalidInputError("invalid_reference", message, field="replacesPlayId")
    if entry.target_play_id:
        target = get_entry(entry.target_play_id, "targetPlayId")
        if target.target_play_id and entries_by_id[target.target_play_id].target_play_id:
            message = "A restore cannot be voided. Void the play again instead."
            raise InvalidInputError("invalid_reference", message, field="targetPlayId")
