"""Sends Schemathesis's valid and invalid requests to every operation in the OpenAPI file.

The examples are the same on every run. SCHEMATHESIS_EXAMPLE_COUNT raises their number.
"""

import os
import re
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
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def real_ids(factory, organization, team, game):
    """Values that take a request past the lookup and the access check, by parameter name."""
    event = factory.create_event(organization)
    player = factory.create_player(team)
    ids = {
        "organization_id": organization.id,
        "team_id": team.id,
        "home_team_id": team.id,
        "away_team_id": game.away_team_id,
        "target_id": game.id,
        "game_id": game.id,
        "slug_or_id": game.share_slug,
        "event_id": event.id,
        "slug": event.slug,
        "player_id": player.id,
    }
    return {name: str(value) for name, value in ids.items()}


def insert_real_ids(value, real_ids, name=""):
    """Replace each well-formed generated id, and leave malformed values as they are."""
    if isinstance(value, dict):
        return {key: insert_real_ids(item, real_ids, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_real_ids(item, real_ids) for item in value]
    if isinstance(value, str) and UUID_PATTERN.fullmatch(value):
        return real_ids.get(to_snake(name), value)
    return value


def target_real_records(case, real_ids):
    # A stream of a real game never ends.
    if not case.path.endswith("/stream"):
        path_parameters = case.path_parameters.items()
        case.path_parameters = {name: real_ids.get(name, value) for name, value in path_parameters}
    case.query = insert_real_ids(case.query, real_ids)
    case.body = insert_real_ids(case.body, real_ids)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_follow_the_schema(operation, app, settings, operator, real_ids):
    install_fake_provider(app)
    headers = {"Authorization": f"Bearer {create_session_token(settings, operator.id)}"}
    accepts_input = operation.body or operation.query

    with get_client(app) as client:
        for mode in GenerationMode if accepts_input else [GenerationMode.POSITIVE]:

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
                target_real_records(case, real_ids)
                response = case.call(app=app, session=client, headers=headers)
                case.validate_response(response, checks=CHECKS)

            check_case()
