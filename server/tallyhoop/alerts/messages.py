"""Words an alert. An alert names teams and never a player, so no name rule applies."""

from typing import NamedTuple

from tallyhoop.alerts.models import AlertKind, GameAlert
from tallyhoop.formats import format_clock
from tallyhoop.plays.log import build_scoring_rules


class AlertMessage(NamedTuple):
    title: str
    body: str


def build_alert_message(alert: GameAlert) -> AlertMessage:
    """`alert.game` must be loaded with its teams."""
    game = alert.game
    away_name, home_name = game.away_team.name, game.home_team.name
    if alert.kind is AlertKind.TIPOFF:
        return AlertMessage("Tip-off", f"{away_name} at {home_name} has started.")

    score = f"{away_name} {alert.away_score}, {home_name} {alert.home_score}"
    period = alert.period or game.periods
    period_name = build_scoring_rules(game).format_period(period)
    is_overtime = period > game.periods
    if alert.kind is AlertKind.CLOSE:
        time_left = f"{format_clock(alert.clock_sec or 0)} left"
        period_phrase = period_name if is_overtime else f"the {period_name}"
        return AlertMessage("Close finish", f"{score} with {time_left} in {period_phrase}.")

    title = "Buzzer final" if alert.is_buzzer else "Final"
    return AlertMessage(title, f"{score} in {period_name}." if is_overtime else f"{score}.")
