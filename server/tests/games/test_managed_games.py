from datetime import UTC, datetime

import pytest

from tallyhoop.games.models import GameStatus
from tests.support.queries import count_queries


@pytest.fixture
def list_games(client, operator, organization):
    path = f"/manage/organizations/{organization.id}/games"
    return lambda **params: client.get(path, user=operator, params=params).json()["items"]


def test_agenda_lists_live_then_upcoming_then_newest_final(factory, organization, team, list_games):
    away_team = factory.create_team(organization)
    expected = [("live", 9), ("scheduled", 3), ("scheduled", 8), ("final", 7), ("final", 1)]
    for status, day in reversed(expected):
        start_at = datetime(2027, 1, day, tzinfo=UTC)
        factory.create_game(team, away_team, status=GameStatus(status), start_at=start_at)

    assert [(game["status"], int(game["startAt"][8:10])) for game in list_games()] == expected


def test_game_that_another_organization_scheduled_is_read_only(factory, team, list_games):
    factory.create_game(factory.create_team(factory.create_organization()), team)

    [game] = list_games()

    assert (game["canEdit"], game["canScore"]) == (False, False)


def test_list_can_be_narrowed_to_an_event(factory, organization, game, list_games):
    event = factory.create_event(organization)
    event_game = factory.create_game(game.home_team, game.away_team, event=event)

    assert [each["id"] for each in list_games(eventId=str(event.id))] == [str(event_game.id)]


def test_team_name_filter_ignores_case_and_accents(factory, organization, game, list_games):
    away_team = factory.create_team(organization, name="Eastside Águilas")
    expected_game = factory.create_game(game.home_team, away_team)

    assert [each["id"] for each in list_games(teamName="aguila")] == [str(expected_game.id)]


def test_query_count_does_not_grow_with_games(app, factory, organization, game, list_games):
    expected_count = count_queries(app, list_games)
    for _ in range(3):
        factory.create_game(game.home_team, factory.create_team(organization))

    assert count_queries(app, list_games) == expected_count
