"""Calls every route as every role, and compares the outcomes with the table in `rules`."""

import pytest

from tests.access.rules import ANYONE, RULES
from tests.access.scenario import OPERATIONS, Role
from tests.access.snapshot import snapshot_database

PERMITTED = "permitted"


@pytest.fixture
def values(scenario):
    """Play the scenario's games, and return the values of the rules' placeholders."""
    scenario.create_device(scenario.live_game).record("fg2_made", scenario.player)
    final_device = scenario.create_device(scenario.final_game)
    final_device.record("fg2_made", scenario.player)
    final_device.finalize()
    scenario.upload_logo()
    for role in scenario.users:
        scenario.follow_team(role)
    verified_copy = scenario.export_verified_copy()
    return {
        "organization_id": scenario.organization.id,
        "opponent_organization_id": scenario.opponent_organization.id,
        "owner_id": scenario.second_owner.id,
        "team_id": scenario.team.id,
        "invite_code": scenario.away_team.invite_code,
        "player_id": scenario.player.id,
        "second_entry_id": scenario.second_entry.id,
        "claim_code": scenario.player.claim_code,
        "user_id": scenario.users[Role.GUARDIAN].id,
        "event_id": scenario.event.id,
        "slug": scenario.event.slug,
        "scorer_code": scenario.scorer_code.code,
        "game_id": scenario.live_game.id,
        "slug_or_id": scenario.live_game.share_slug,
        "scheduled_game_id": scenario.scheduled_game.id,
        "final_game_id": scenario.final_game.id,
        "sheet_id": scenario.get_sheet()["id"],
        "verification_code": verified_copy["verificationCode"],
        "target_type": "team",
        "target_id": scenario.team.id,
    }


def fill_placeholders(template, values):
    if isinstance(template, dict):
        return {key: fill_placeholders(item, values) for key, item in template.items()}
    return template.format_map(values) if isinstance(template, str) else template


def get_outcome(client, *, route, user, values):
    """Return `PERMITTED`, or the status of the refusal."""
    rule = RULES[route]
    method, path = route.split()
    with client.stream(
        method,
        path.format_map(values | fill_placeholders(rule.path_values, values)),
        user=user,
        json=fill_placeholders(rule.json, values),
        params=rule.params,
        files=rule.file and {"file": rule.file},
    ) as response:
        if response.is_success:
            return PERMITTED
        response.read()
        return (
            PERMITTED if response.json()["errorCode"] == rule.error_code else response.status_code
        )


def get_expected_outcome(route, role):
    if role in RULES[route].roles:
        return PERMITTED
    return 401 if role is Role.ANONYMOUS else 403


def test_table_lists_every_route():
    assert RULES.keys() == OPERATIONS.keys()


def test_each_route_admits_exactly_its_roles(client, scenario, values, engine):
    mismatches = []
    with snapshot_database(engine) as restore_database:
        for route, rule in RULES.items():
            # Refused roles go first, because a permitted request may delete the record.
            for role in sorted(ANYONE - rule.roles) + sorted(rule.roles):
                user = scenario.users.get(role)
                outcome = get_outcome(client, route=route, user=user, values=values)
                expected = get_expected_outcome(route, role)
                if outcome != expected:
                    mismatches.append(f"{route} as {role}: {outcome}, expected {expected}")
            restore_database()

    assert mismatches == []
