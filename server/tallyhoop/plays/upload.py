"""Applies what a scorer's device sends: roster changes, plays, the clock and tracking choices."""

from collections.abc import Callable, Sequence
from functools import partial

from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.alerts.triggers import record_clock_alerts, record_play_alerts
from tallyhoop.errors import ApiError, ConflictError
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.orm import get_current_time
from tallyhoop.plays.devices import load_retired_device_ids, record_device_sync
from tallyhoop.plays.log import append_plays
from tallyhoop.plays.play_schemas import NewPlay
from tallyhoop.plays.review import BatchReview, review_plays
from tallyhoop.plays.roster import apply_roster_change, save_game_jerseys
from tallyhoop.plays.schemas import (
    PlayBatch,
    PlayBatchResult,
    RosterChange,
    UploadResult,
    UploadStatus,
)
from tallyhoop.plays.scoreboard import (
    LockedGame,
    apply_clock,
    apply_tracking,
    load_locked_game,
    publish_change,
    require_not_final,
)
from tallyhoop.scoring.log import LogEntry, resolve_log


def upload_batch(session: Session, *, game: Game, user: User, batch: PlayBatch) -> PlayBatchResult:
    locked = load_locked_game(session, game=game)
    sender_id = _get_sender_id(batch)
    retired_ids = set() if batch.is_resend else load_retired_device_ids(session, game_id=game.id)
    require_writable = partial(_require_writable, game, retired_ids)
    was_scheduled = game.status == GameStatus.SCHEDULED
    roster_results = [
        _apply_roster_change(session, locked, change, partial(require_writable, sender_id))
        for change in batch.roster_changes
    ]
    review = review_plays(batch.plays, locked=locked, require_writable=require_writable)
    previous_plays = resolve_log(locked.log)
    if review.accepted_plays:
        _store_plays(session, locked, user, review)

    is_roster_changed = any(result.status == UploadStatus.ACCEPTED for result in roster_results)
    is_state_changed = sender_id not in retired_ids and _apply_state(game, batch)
    if review.accepted_plays or is_roster_changed or is_state_changed:
        plays = resolve_log(locked.log)
        if is_roster_changed or not _is_append(previous_plays, plays):
            game.feed_version += 1
        publish_change(session, game=game, plays=plays, roster=locked.roster)
        if review.accepted_plays:
            record_play_alerts(session, game=game, plays=plays, is_tip_off=was_scheduled)
        if is_state_changed:
            record_clock_alerts(session, game=game)
    if sender_id is not None:
        record_device_sync(session, game_id=game.id, device_id=sender_id, user=user)
    return PlayBatchResult(
        results=review.results,
        roster_results=roster_results,
        play_count=len(locked.log),
        status=game.status,
        server_time=get_current_time(),
    )


def _get_sender_id(batch: PlayBatch) -> str | None:
    device_ids = (play.device_id for play in batch.plays if isinstance(play, NewPlay))
    return batch.device_id or next(device_ids, None)


def _require_writable(game: Game, retired_device_ids: set[str], device_id: str | None) -> None:
    require_not_final(game)
    if device_id in retired_device_ids:
        message = "Another device took over from this one, and may have entered this already."
        raise ConflictError("device_retired", message)


def _apply_roster_change(
    session: Session, locked: LockedGame, change: RosterChange, require_writable: Callable[[], None]
) -> UploadResult:
    entry = locked.roster.get(str(change.player_id))
    if entry is not None and entry.game_jersey == change.jersey:
        return UploadResult(id=change.player_id, status=UploadStatus.DUPLICATE)
    try:
        require_writable()
        apply_roster_change(session, game=locked.game, roster=locked.roster, change=change)
    except ApiError as error:
        return UploadResult.build_rejection(change.player_id, error)
    return UploadResult(id=change.player_id, status=UploadStatus.ACCEPTED)


def _store_plays(session: Session, locked: LockedGame, user: User, review: BatchReview) -> None:
    game, entries = locked.game, review.accepted_entries
    append_plays(
        session,
        game_id=game.id,
        user_id=user.id,
        plays=review.accepted_plays,
        stored_play_count=len(locked.log),
    )
    roster_entries = (locked.roster[entry.player_id] for entry in entries if entry.player_id)
    save_game_jerseys(session, game=game, entries=roster_entries)
    locked.log.extend(entries)
    game.status = GameStatus.LIVE


def _apply_state(game: Game, batch: PlayBatch) -> bool:
    """Apply the batch's clock and tracking, which a final game ignores."""
    if game.status == GameStatus.FINAL:
        return False
    is_clock_changed = batch.clock is not None and apply_clock(game, batch.clock)
    is_tracking_changed = batch.tracking is not None and apply_tracking(game, batch.tracking)
    return is_clock_changed or is_tracking_changed


def _is_append(previous_plays: Sequence[LogEntry], plays: Sequence[LogEntry]) -> bool:
    return plays[: len(previous_plays)] == previous_plays
