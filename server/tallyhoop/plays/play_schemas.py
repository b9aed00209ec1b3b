"""A play, as a scorer's device sends it and reads it back."""

from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import (
    Field,
    PlainValidator,
    StringConstraints,
    ValidationError,
    model_validator,
)

from tallyhoop.schemas import ApiModel, Timestamp
from tallyhoop.scoring.play_types import FIELD_GOAL_TYPES, SUBSTITUTION_TYPES, PlayType

MAX_PERIOD = 30
MAX_CLOCK_SECONDS = 30 * 60
MAX_POINT_DELTA = 200
TEAMLESS_TYPES = frozenset({PlayType.PERIOD_END, PlayType.VOID})
PLAYERLESS_TYPES = TEAMLESS_TYPES | {PlayType.TIMEOUT, PlayType.SCORE_ADJUSTMENT}

DeviceId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Period = Annotated[int, Field(ge=1, le=MAX_PERIOD)]
ClockSeconds = Annotated[int, Field(ge=0, le=MAX_CLOCK_SECONDS)]
CourtCoordinate = Annotated[float, Field(ge=0, le=1)]


class PlayFields(ApiModel):
    id: UUID
    action_id: UUID
    device_id: DeviceId
    seq: int = Field(ge=0, lt=2**31)
    device_ts: Timestamp
    period: Period
    clock_sec: ClockSeconds
    type: PlayType
    team_id: UUID | None = None
    player_id: UUID | None = None
    x: CourtCoordinate | None = None
    y: CourtCoordinate | None = None
    point_delta: int | None = Field(default=None, ge=-MAX_POINT_DELTA, le=MAX_POINT_DELTA)
    target_play_id: UUID | None = None
    replaces_play_id: UUID | None = None
    insert_after_play_id: UUID | None = None


class StoredPlay(PlayFields):
    scorer_user_id: UUID | None
    scorer_name: str | None


class NewPlay(PlayFields):
    @model_validator(mode="after")
    def clear_unused_fields(self) -> Self:
        """Drop values that mean nothing for the type, because a refusal would cost a statistic."""
        if self.type in TEAMLESS_TYPES:
            self.team_id = None
        if self.type in PLAYERLESS_TYPES:
            self.player_id = None
        if self.type not in FIELD_GOAL_TYPES:
            self.x = self.y = None
        return self

    def find_invalid_field(self) -> str | None:
        """Name the first field that is missing or forbidden for the play's type."""
        is_void = self.type == PlayType.VOID
        is_adjustment = self.type == PlayType.SCORE_ADJUSTMENT
        validity_by_field = {
            "teamId": self.team_id is not None or self.type in TEAMLESS_TYPES,
            "playerId": self.player_id is not None or self.type not in SUBSTITUTION_TYPES,
            "x": self.x is not None or self.y is None,
            "y": self.y is not None or self.x is None,
            "pointDelta": bool(self.point_delta) if is_adjustment else self.point_delta is None,
            "targetPlayId": (self.target_play_id is not None) == is_void,
            "replacesPlayId": not (self.replaces_play_id and is_void),
            "insertAfterPlayId": not (
                self.insert_after_play_id and (is_void or self.replaces_play_id)
            ),
        }
        return next((field for field, is_valid in validity_by_field.items() if not is_valid), None)


class MalformedPlay:
    """Stands in for a play that failed validation, so that only its own action is rejected."""

    def __init__(self, play_id: UUID | None, action_id: UUID | None, field: str | None) -> None:
        self.id = play_id
        self.action_id = action_id
        self.field = field


def _parse_play(value: Any) -> NewPlay | MalformedPlay:
    try:
        play = NewPlay.model_validate(value)
    except ValidationError as error:
        field = ".".join(map(str, error.errors()[0]["loc"])) or None
        return MalformedPlay(_read_uuid(value, "id"), _read_uuid(value, "actionId"), field)
    field = play.find_invalid_field()
    return play if field is None else MalformedPlay(play.id, play.action_id, field)


def _read_uuid(value: Any, key: str) -> UUID | None:
    try:
        return UUID(value[key])
    except (AttributeError, KeyError, TypeError, ValueError):
        return None


SubmittedPlay = Annotated[
    NewPlay | MalformedPlay,
    PlainValidator(_parse_play, json_schema_input_type=NewPlay),
]
