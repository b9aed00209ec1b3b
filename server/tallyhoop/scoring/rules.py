from dataclasses import dataclass
from enum import StrEnum


class Bonus(StrEnum):
    NONE = "none"
    ONE_AND_ONE = "one_and_one"
    TWO_SHOTS = "two_shots"


@dataclass(frozen=True, kw_only=True)
class ScoringRules:
    periods: int
    period_minutes: int
    overtime_minutes: int
    one_and_one_foul_count: int | None
    bonus_foul_count: int
    timeout_count: int
    overtime_timeout_count: int
    is_clock_tracked: bool

    def get_period_seconds(self, period: int) -> int:
        return 60 * (self.period_minutes if period <= self.periods else self.overtime_minutes)

    def get_elapsed_seconds(self, period: int, clock_sec: int) -> int:
        """Return the game seconds played at `clock_sec`, capped at the length of `period`."""
        regulation_minutes = min(period, self.periods) * self.period_minutes
        overtime_minutes = self.count_overtimes(period) * self.overtime_minutes
        period_end = 60 * (regulation_minutes + overtime_minutes)
        return period_end - min(clock_sec, self.get_period_seconds(period))

    def count_overtimes(self, period: int) -> int:
        return max(0, period - self.periods)

    def get_bonus(self, opponent_foul_count: int) -> Bonus:
        if opponent_foul_count >= self.bonus_foul_count:
            return Bonus.TWO_SHOTS
        one_and_one_count = self.one_and_one_foul_count
        if one_and_one_count is not None and opponent_foul_count >= one_and_one_count:
            return Bonus.ONE_AND_ONE
        return Bonus.NONE

    def get_timeout_allowance(self, period: int) -> int:
        return self.timeout_count + self.count_overtimes(period) * self.overtime_timeout_count

    def format_period(self, period: int) -> str:
        """Return a label such as "2nd quarter", "1st half", "OT" or "2OT"."""
        label = format_period_label(period, self.periods)
        if period > self.periods:
            return label
        period_name = {2: "half", 4: "quarter"}.get(self.periods, "period")
        return f"{label} {period_name}"


def format_period_label(period: int, period_count: int) -> str:
    """Return "2nd", "OT" or "2OT". `period_count` is the number of regulation periods."""
    overtime_count = period - period_count
    if overtime_count <= 0:
        return format_ordinal(period)
    return "OT" if overtime_count == 1 else f"{overtime_count}OT"


def format_ordinal(number: int) -> str:
    if number % 100 in (11, 12, 13):
        return f"{number}th"
    suffix = {1: "st", 2: "nd", 3: "rd"}.get(number % 10, "th")
    return f"{number}{suffix}"
