"""The rules that a game is played under. `DEFAULT_RULES` are the high school (NFHS) rules."""

from enum import StrEnum

from pydantic import Field
from sqlalchemy.orm import Mapped

from tallyhoop.schemas import ApiModel


class ThreePointArc(StrEnum):
    HIGH_SCHOOL = "high_school"
    FIBA = "fiba"


class GameRules(ApiModel):
    periods: int = Field(ge=1, le=8)
    period_minutes: int = Field(ge=1, le=30)
    overtime_minutes: int = Field(ge=1, le=10)
    one_and_one_foul_count: int | None = Field(
        ge=1, le=20, description="The team foul of a period that starts the one-and-one."
    )
    bonus_foul_count: int = Field(
        ge=1, le=20, description="The team foul of a period that starts two shots."
    )
    foul_out_count: int = Field(ge=1, le=10)
    timeout_count: int = Field(ge=0, le=10)
    overtime_timeout_count: int = Field(ge=0, le=5, description="Added for each overtime.")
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
