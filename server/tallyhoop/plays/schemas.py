"""The bodies of the scorer's routes."""

from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field

from tallyhoop.errors import ApiError
from tallyhoop.games.models import GameStatus
from tallyhoop.games.rules import GameRules
from tallyhoop.games.summary import GameSummary
from tallyhoop.players.models import MAX_ROSTER_SIZE
from tallyhoop.plays.play_schemas import (
    ClockSeconds,
    DeviceId,
    Period,
    StoredPlay,
    SubmittedPlay,
)
from tallyhoop.schemas import ApiModel, Jersey, NameOrEmpty, Timestamp

MAX_BATCH_SIZE = 500
MAX_PLAYS_PER_GAME = 10_000


class ClockUpdate(ApiModel):
    """`clockSec` seconds remained in `period` at `deviceTs`. The latest `deviceTs` wins."""

    period: Period
    clock_sec: ClockSeconds
    is_running: bool
    device_ts: Timestamp


class Tracking(ApiModel):
    tracks_clock: bool
    tracks_substitutions: bool


class RosterChange(ApiModel):
    """Sets a player's jersey for this game. An unknown `playerId` adds a nameless player."""

    player_id: UUID
    team_id: UUID
    jersey: Jersey


class PlayBatch(ApiModel):
    """The parts are applied in one transaction, `rosterChanges` before `plays`."""

    device_id: DeviceId | None = Field(
        default=None, description="The sender. Defaults to the device of the first play."
    )
    plays: list[SubmittedPlay] = Field(default=[], max_length=MAX_BATCH_SIZE)
    roster_changes: list[RosterChange] = Field(default=[], max_length=2 * MAX_ROSTER_SIZE)
    clock: ClockUpdate | None = None
    tracking: Tracking | None = None
    is_resend: bool = Field(
        default=False,
        description="The scorer reviewed these, so accept them from a retired device.",
    )


class UploadStatus(StrEnum):
    ACCEPTED = "accepted"
    DUPLICATE = "duplicate"
    REJECTED = "rejected"


class UploadResult(ApiModel):
    id: UUID | None = Field(description="Null only when the play's own id is not a UUID.")
    status: UploadStatus
    error_code: str | None = None
    message: str | None = None
    field: str | None = None

    @classmethod
    def build_rejection(cls, rejected_id: UUID | None, error: ApiError) -> Self:
        return cls(
            id=rejected_id,
            status=UploadStatus.REJECTED,
            error_code=error.error_code,
            message=error.message,
            field=error.field,
        )


class PlayBatchResult(ApiModel):
    results: list[UploadResult] = Field(description="One for each of `plays`, in order.")
    roster_results: list[UploadResult] = Field(
        description="One for each of `rosterChanges`, in order, with the player's id."
    )
    play_count: int
    status: GameStatus
    server_time: datetime


class ScorerPlayer(ApiModel):
    id: UUID
    team_id: UUID
    jersey: str
    display_name: str
    is_removed: bool = Field(description="Deleted from the roster, but has plays in this game.")


class ScorerGame(GameSummary):
    """What the console needs to score a game offline."""

    rules: GameRules
    tracks_substitutions: bool
    players: list[ScorerPlayer] = Field(description="Both rosters, by jersey.")
    is_operator: bool = Field(description="The user may reopen and edit the game.")


class ScorerDevice(ApiModel):
    device_id: str
    scorer_name: str | None
    last_sync_at: datetime
    is_retired: bool


class GameLogQuery(ApiModel):
    after: int = Field(
        default=0, ge=0, le=MAX_PLAYS_PER_GAME, description="How many stored plays to skip."
    )
    device_id: DeviceId | None = Field(
        default=None, description="The caller's device, which is recorded as having synced."
    )


class GameLog(ApiModel):
    game: ScorerGame
    plays: list[StoredPlay] = Field(description="In order of arrival.")
    play_count: int = Field(description="All stored plays, and the `after` of the next request.")
    devices: list[ScorerDevice]
    server_time: datetime


class TakeOver(ApiModel):
    device_id: DeviceId
    retired_device_id: DeviceId


class SheetRecipients(ApiModel):
    team_id: UUID
    team_name: str
    emails: list[str]


class FinalizePreview(ApiModel):
    recipients: list[SheetRecipients]


class FinalizeRequest(ApiModel):
    play_count: int = Field(ge=0, description="The stored play count that the scorer reviewed.")


class ReopenRequest(ApiModel):
    reason: NameOrEmpty = ""


class Reopening(ApiModel):
    id: UUID
    operator_name: str | None
    reason: str
    home_score: int
    away_score: int
    created_at: datetime
