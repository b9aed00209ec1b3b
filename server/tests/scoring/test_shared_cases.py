"""Runs the cases that the app's derivation also runs."""

import json
import re
from collections.abc import Sequence
from dataclasses import asdict, replace
from pathlib import Path
from typing import Any

import pytest

from tallyhoop.scoring.box_score import derive_team_box
from tallyhoop.scoring.game_state import count_team_fouls, count_timeouts_left
from tallyhoop.scoring.log import LogEntry, resolve_log
from tallyhoop.scoring.rules import ScoringRules
from tests.scoring.support import HIGH_SCHOOL_RULES, build_log

CASE_DIRECTORY = Path(__file__).parents[3] / "test" / "scoring-cases"
OPPONENT_IDS = {"home": "away", "away": "home"}


def convert_keys_to_snake_case(fields: dict[str, Any]) -> dict[str, Any]:
    return {re.sub("([A-Z])", r"_\1", key).lower(): value for key, value in fields.items()}


def load_cases() -> list[dict[str, Any]]:
    return [
        case
        for path in sorted(CASE_DIRECTORY.glob("*.json"))
        for case in json.loads(path.read_text(), object_hook=convert_keys_to_snake_case)
    ]


def derive_team_values(
    plays: Sequence[LogEntry], team_id: str, period: int, rules: ScoringRules
) -> dict[str, Any]:
    box = derive_team_box(plays, team_id=team_id, rules=rules)
    opponent_id = OPPONENT_IDS[team_id]
    opponent_fouls = count_team_fouls(plays, team_id=opponent_id, period=period, rules=rules)
    return {
        "totals": asdict(box.totals),
        "team_line": asdict(box.team_line),
        "players": {player_id: asdict(line) for player_id, line in box.player_lines.items()},
        "player_ids": sorted(box.player_lines),
        "period_scores": box.period_scores,
        "on_court": sorted(box.rotation.on_court_player_ids) if box.rotation else [],
        "team_fouls": count_team_fouls(plays, team_id=team_id, period=period, rules=rules),
        "bonus": rules.get_bonus(opponent_fouls),
        "timeouts_left": count_timeouts_left(plays, team_id=team_id, period=period, rules=rules),
    }


def select_expected_keys(actual: Any, expected: Any) -> Any:
    if not isinstance(expected, dict):
        return actual
    return {key: select_expected_keys(actual[key], value) for key, value in expected.items()}


@pytest.mark.parametrize("case", load_cases(), ids=lambda case: case["name"])
def test_derivation_matches_case(case: dict[str, Any]) -> None:
    entries = build_log(*case["plays"])
    rules = replace(HIGH_SCHOOL_RULES, **case.get("rules", {}))
    period = case.get("period", max(entry.period for entry in entries))

    plays = resolve_log(entries)
    actual = {
        "play_ids": [play.id for play in plays],
        "home": derive_team_values(plays, "home", period, rules),
        "away": derive_team_values(plays, "away", period, rules),
    }

    assert select_expected_keys(actual, case["expected"]) == case["expected"]
