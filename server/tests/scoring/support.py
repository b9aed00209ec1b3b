from dataclasses import replace
from datetime import UTC, datetime, timedelta
from typing import Any

from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import PlayType
from tallyhoop.scoring.rules import ScoringRules

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
HIGH_SCHOOL_RULES = ScoringRules(
    periods=4,
    period_minutes=8,
    overtime_minutes=4,
    one_and_one_foul_count=None,
    bonus_foul_count=5,
    timeout_count=5,
    overtime_timeout_count=1,
    is_clock_tracked=True,
)
RULES_WITHOUT_CLOCK = replace(HIGH_SCHOOL_RULES, is_clock_tracked=False)


def build_log(*plays: dict[str, Any]) -> list[LogEntry]:
    """Complete each play with the defaults that test/scoring-cases/README.md lists."""
    entries = []
    for position, play in enumerate(plays, start=1):
        fields = {
            "id": f"p{position}",
            "device_id": "a",
            "seq": position,
            "period": 1,
            "clock_sec": 480,
            **{name: value for name, value in play.items() if name in LogEntry._fields},
            "type": PlayType(play["type"]),
            "device_ts": EPOCH + timedelta(milliseconds=play.get("device_ts", position)),
        }
        entries.append(LogEntry(**fields))
    return entries


def describe_play(play_type: str, player_id: str, **fields: Any) -> dict[str, Any]:
    """Describe a player's play. Ids that start with "h" are on the home team."""
    team_id = "home" if player_id.startswith("h") else "away"
    return {"type": play_type, "team_id": team_id, "player_id": player_id, **fields}
