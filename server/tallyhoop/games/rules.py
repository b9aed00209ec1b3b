"""The rules that a game is played under. `DEFAULT_RULES` are the high school (NFHS) rules."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field
from sqlalchemy.orm import Mapped

from tallyhoop.schemas import ApiModel


class ThreePointArc(StrEnum):
    HIGH_SCHOOL = "high_school"
    FIBA = "fiba"


PeriodCount = Annotated[int, Field(ge=1, le=8)]
PeriodMinutes = Annotated[int, Field(ge=1, le=30)]
OvertimeMinutes = Annotated[int, Field(ge=1, le=10)]
TeamFoulCount = Annotated[int, Field(ge=1, le=20)]
FoulOutCount = Annotated[int, Field(ge=1, le=10)]
TimeoutCount = Annotated[int, Field(ge=0, le=10)]
OvertimeTimeoutCount = Annotated[int, Field(ge=0, le=5)]


class GameRules(ApiModel):
    periods: PeriodCount
    period_minutes: PeriodMinutes
    overtime_minutes: OvertimeMinutes
    one_and_one_foul_count: TeamFoulCount | None = Field(
        description="The team foul of a period that starts the one-and-one."
    )
    bonus_foul_count: TeamFoulCount = Field(
        description="The team foul of a period that starts two shots."
    )
    foul_out_count: FoulOutCount
    timeout_count: TimeoutCount
    overtime_timeout_count: OvertimeTimeoutCount = Field(description="Added for each overtime.")
    three_point_arc: ThreePointArc


DEFAULT_RULES = GameRules(
    periods=4,
    period_minutes=8,
    overtime_minutes=4,
    one_and_one_foul_count=None,
    bonus_foul_count=5,
    foul_out_count=5,
    timeout_count=5,
    overtime_timeout_count=1,
    three_point_arc=ThreePointArc.HIGH_SCHOOL,
)


class RuleOverrides(ApiModel):
    """The rule fields of a game's request body. An omitted field is inherited."""

    periods: PeriodCount = DEFAULT_RULES.periods
    period_minutes: PeriodMinutes = DEFAULT_RULES.period_minutes
    overtime_minutes: OvertimeMinutes = DEFAULT_RULES.overtime_minutes
    one_and_one_foul_count: TeamFoulCount | None = DEFAULT_RULES.one_and_one_foul_count
    bonus_foul_count: TeamFoulCount = DEFAULT_RULES.bonus_foul_count
    foul_out_count: FoulOutCount = DEFAULT_RULES.foul_out_count
    timeout_count: TimeoutCount = DEFAULT_RULES.timeout_count
    overtime_timeout_count: OvertimeTimeoutCount = DEFAULT_RULES.overtime_timeout_count
    three_point_arc: ThreePointArc = DEFAULT_RULES.three_point_arc

    def override_rules(self, inherited_rules: GameRules) -> GameRules:
        field_names = self.model_fields_set & GameRules.model_fields.keys()
        return inherited_rules.model_copy(
            update={name: getattr(self, name) for name in field_names}
        )


class RuleColumns:
    """`GameRules` as columns, for events and games."""

    periods: Mapped[int]
    period_minutes: Mapped[int]
    overtime_minutes: Mapped[int]
    one_and_one_foul_count: Mapped[int | None]
    bonus_foul_count: Mapped[int]
    foul_out_count: Mapped[int]
    timeout_count: Mapped[int]
    overtime_timeout_count: Mapped[int]
    three_point_arc: Mapped[ThreePointArc]

    @property
    def rules(self) -> GameRules:
        return GameRules.model_validate(self)

    @rules.setter
    def rules(self, rules: GameRules) -> None:
        for field_name, value in rules:
            setattr(self, field_name, value)
