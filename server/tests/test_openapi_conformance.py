"""Sends Schemathesis's valid and invalid requests to every operation in the OpenAPI file.

The examples are the same on every run. SCHEMATHESIS_EXAMPLE_COUNT raises their number.
"""

import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.python.asgi import get_client
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tallyhoop.accounts.tokens import create_session_token
from tests.support.identity_provider import install_fake_provider

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "6"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def real_values(factory, organization, team, game):
    """Values that take a request past the lookups and the rules that no schema can state."""
    event = factory.create_event(organization)
    player = factory.create_player(team)
    values = {
        "organization_id": organization.id,
        "team_id": team.id,
        "home_team_id": team.id,
        "away_team_id": game.away_team_id,
        "target_id": game.id,
        "game_id": game.id,
        "slug_or_id": game.share_slug,
        "event_id": event.id,
        "slug": event.slug,
        "court": event.courts[0],
        "start_date": event.start_date,
        "end_date": event.end_date,
        "time_zone": event.time_zone,
        "start_at": game.start_at.isoformat(),
        "device_ts": game.start_at.isoformat(),
        "player_id": player.id,
        "other_player_id": factory.create_player(game.away_team).id,
    }
    return {name: str(value) for name, value in values.items()}


def insert_real_values(value, real_values, name=""):
    if isinstance(value, dict):
        return {key: insert_real_values(item, real_values, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_real_values(item, real_values) for item in value]
    return real_values.get(to_snake(name), value) if isinstance(value, str) else value


def target_real_records(case, real_values, mode):
    # A stream of a real game never ends.
    if not case.path.endswith("/stream"):
        case.path_parameters = insert_real_values(dict(case.path_parameters), real_values)
    if mode is GenerationMode.POSITIVE:
        case.query = insert_real_values(case.query, real_values)
        case.body = insert_real_values(case.body, real_values)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_follow_the_schema(operation, app, settings, operator, real_values):
    install_fake_provider(app)
    headers = {"Authorization": f"Bearer {create_session_token(settings, operator.id)}"}
    accepts_input = operation.body or operation.query

    def check_cases(client, mode):
        @given(operation.as_strategy(mode))
        @hypothesis_settings(
            max_examples=EXAMPLE_COUNT if accepts_input else 2,
            derandomize=True,
            deadline=None,
            # Requests change the database, so a failing example cannot be shrunk.
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        def check_case(case):
            target_real_records(case, real_values, mode)
            response = case.call(app=app, session=client, headers=headers)
            case.validate_response(response, checks=CHECKS)

        check_case()

    with get_client(app) as client:
        check_cases(client, GenerationMode.POSITIVE)
        if accepts_input:
            check_cases(client, GenerationMode.NEGATIVE)
