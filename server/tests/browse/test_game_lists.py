from datetime import timedelta

import pytest

from tallyhoop.games.models import GameStatus
from tallyhoop.orm import get_current_time
from tests.support.scoring import ScorerDevice


@pytest.fixture
def create_game(factory, team, rival):
    def create(status, *, start_hours=0, idle_hours=0, **columns):
        now = get_current_time()
        game = factory.create_game(
            team,
            rival,
            status=status,
            start_at=now + timedelta(hours=start_hours),
            last_activity_at=now - timedelta(hours=idle_hours),
            **columns,
        )
        return str(game.id)

    return create


def list_game_ids(client, **params):
    return [game["id"] for game in client.get("/games", params=params).json()["items"]]


def list_featured_ids(client):
    return [game["id"] for game in client.get("/home").json()["featured"]]


def test_the_first_play_puts_a_game_on_the_live_list(client, game, operator, team):
    ScorerDevice(client, game, operator).record("fg2_made", team=team)

    [live_game] = client.get("/home").json()["live"]["items"]

    assert (live_game["id"], live_game["homeScore"]) == (str(game.id), 2)


def test_live_games_are_listed_by_start_time(client, create_game):
    later_id = create_game(GameStatus.LIVE, start_hours=-1)
    earlier_id = create_game(GameStatus.LIVE, start_hours=-2)

    assert list_game_ids(client, status="live") == [earlier_id, later_id]


def test_a_game_leaves_the_live_list_after_six_hours_without_activity(client, create_game):
    active_id = create_game(GameStatus.LIVE, idle_hours=5.9)
    create_game(GameStatus.LIVE, idle_hours=6.1)

    assert list_game_ids(client, status="live") == [active_id]


def test_a_game_that_never_started_leaves_the_upcoming_list(client, create_game):
    delayed_id = create_game(GameStatus.SCHEDULED, start_hours=-1)
    create_game(GameStatus.SCHEDULED, start_hours=-7)

    assert list_game_ids(client, status="scheduled") == [delayed_id]


def test_final_games_are_listed_latest_first(client, create_game):
    earlier_id = create_game(GameStatus.FINAL, start_hours=-48)
    later_id = create_game(GameStatus.FINAL, start_hours=-24)

    assert list_game_ids(client, status="final") == [later_id, earlier_id]


def test_a_teams_list_keeps_its_inactive_games(client, create_game, team):
    inactive_id = create_game(GameStatus.LIVE, idle_hours=24)

    assert list_game_ids(client, status="live", teamId=team.id) == [inactive_id]


def test_a_teams_list_leaves_out_other_teams(client, create_game, factory, organization):
    create_game(GameStatus.FINAL)
    other_team = factory.create_team(organization)

    assert list_game_ids(client, status="final", teamId=other_team.id) == []


def test_the_next_offset_continues_a_list(client, create_game):
    game_ids = [create_game(GameStatus.SCHEDULED, start_hours=hours) for hours in (1, 2, 3)]

    offset = client.get("/games?status=scheduled&limit=2").json()["nextOffset"]

    assert list_game_ids(client, status="scheduled", offset=offset) == game_ids[2:]


@pytest.mark.parametrize(
    ("query", "field"), [("status=paused", "status"), ("status=live&limit=101", "limit")]
)
def test_an_invalid_list_query_names_its_field(client, query, field):
    response = client.get(f"/games?{query}")

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_close_live_games_are_featured_before_upcoming_event_games(
    client, create_game, factory, organization
):
    event = factory.create_event(organization)
    upcoming_id = create_game(GameStatus.SCHEDULED, start_hours=1, event_id=event.id)
    early_id = create_game(GameStatus.LIVE, clock_period=1)
    late_id = create_game(GameStatus.LIVE, clock_period=4, home_score=52, away_score=54)

    assert list_featured_ids(client) == [late_id, early_id, upcoming_id]


def test_a_game_with_a_large_margin_is_not_featured(client, create_game):
    create_game(GameStatus.LIVE, home_score=40, away_score=20)

    assert list_featured_ids(client) == []


def test_an_upcoming_game_outside_an_event_is_not_featured(client, create_game):
    create_game(GameStatus.SCHEDULED, start_hours=1)

    assert list_featured_ids(client) == []
