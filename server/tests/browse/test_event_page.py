from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tallyhoop.browse.event_leaders import LEADER_COUNT
from tallyhoop.games.models import GameStatus
from tallyhoop.players.models import PrivacyMode

SATURDAY_NOON = datetime(2027, 1, 9, 18, tzinfo=UTC)
# 9 PM on Saturday in the event's time zone.
SATURDAY_NIGHT = datetime(2027, 1, 10, 3, tzinfo=UTC)
SUNDAY_NOON = datetime(2027, 1, 10, 18, tzinfo=UTC)


@pytest.fixture
def event(factory, organization):
    return factory.create_event(organization, slug="winter")


@pytest.fixture
def weekend_game_ids(factory, event, team, rival):
    return [
        str(factory.create_game(team, rival, event_id=event.id, start_at=start_at).id)
        for start_at in (SATURDAY_NOON, SATURDAY_NIGHT, SUNDAY_NOON)
    ]


def get_leaders(client, stat_name):
    leaders = client.get("/events/winter").json()["leaders"][stat_name]
    return [(leader["player"]["displayName"], leader["average"]) for leader in leaders]


def test_games_are_split_into_days_in_the_events_time_zone(client, weekend_game_ids):
    page = client.get("/events/winter?day=2027-01-09").json()

    assert page["days"] == ["2027-01-09", "2027-01-10"]
    assert [game["id"] for game in page["games"]] == weekend_game_ids[:2]


@pytest.mark.parametrize(
    ("now", "expected_day"),
    [
        (datetime(2026, 12, 1, tzinfo=UTC), "2027-01-09"),
        (SATURDAY_NIGHT, "2027-01-09"),
        (SUNDAY_NOON, "2027-01-10"),
        (datetime(2027, 6, 1, tzinfo=UTC), "2027-01-10"),
    ],
)
def test_the_default_day_is_today_or_the_nearest(client, weekend_game_ids, now, expected_day):
    with time_machine.travel(now):
        assert client.get("/events/winter").json()["day"] == expected_day


def test_a_game_that_runs_past_midnight_keeps_its_day_selected(
    client, factory, event, team, rival, weekend_game_ids
):
    after_midnight = SATURDAY_NIGHT + timedelta(hours=3, minutes=10)
    live_columns = {"status": GameStatus.LIVE, "last_activity_at": after_midnight}
    factory.create_game(team, rival, event_id=event.id, start_at=SATURDAY_NIGHT, **live_columns)

    with time_machine.travel(after_midnight):
        assert client.get("/events/winter").json()["day"] == "2027-01-09"


def test_an_event_without_games_has_a_page(client, event):
    page = client.get("/events/winter").json()

    assert (page["name"], page["games"], page["standings"]) == ("Winter Showcase", [], [])


def test_an_unknown_event_is_not_found(client):
    assert client.get("/events/winter").status_code == 404


def test_standings_count_only_the_events_final_games(client, factory, event, team, rival):
    score = {"home_score": 40, "away_score": 44}
    factory.create_game(team, rival, event_id=event.id, status=GameStatus.FINAL, **score)
    factory.create_game(rival, team, event_id=event.id, status=GameStatus.LIVE, **score)
    factory.create_game(rival, team, status=GameStatus.FINAL, **score)

    standings = client.get("/events/winter").json()["standings"]

    assert [(row["team"]["name"], row["record"]) for row in standings] == [
        (rival.name, {"wins": 1, "losses": 0, "ties": 0, "pointsFor": 44, "pointsAgainst": 40}),
        (team.name, {"wins": 0, "losses": 1, "ties": 0, "pointsFor": 40, "pointsAgainst": 44}),
    ]


def test_leaders_are_ranked_by_average(client, factory, event, team, maya, finish_game):
    zoe = factory.create_player(team, first_name="Zoë", last_name="Kim", jersey="3")
    finish_game(team, ("fg2_made", maya), ("fg3_made", zoe), event_id=event.id)
    finish_game(team, ("fg3_made", maya), event_id=event.id)

    assert get_leaders(client, "points") == [("Zoë K.", 3), ("Maya R.", 2.5)]


def test_games_outside_the_event_make_no_leaders(client, event, team, maya, finish_game):
    finish_game(team, ("fg2_made", maya))

    assert get_leaders(client, "points") == []


def test_leaders_follow_the_name_rules(client, factory, event, team, finish_game):
    hidden = factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN)
    jersey_only = factory.create_player(team, privacy_mode=PrivacyMode.JERSEY_ONLY, jersey="7")
    finish_game(team, ("fg3_made", hidden), ("fg2_made", jersey_only), event_id=event.id)

    assert get_leaders(client, "points") == [("#7", 2)]


def test_hidden_players_do_not_count_toward_the_leader_limit(
    client, factory, event, team, maya, finish_game
):
    hidden_players = [
        factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN) for _ in range(LEADER_COUNT)
    ]
    hidden_plays = [("fg3_made", player) for player in hidden_players]
    finish_game(team, *hidden_plays, ("fg2_made", maya), event_id=event.id)

    assert get_leaders(client, "points") == [("Maya R.", 2)]
