from collections import Counter
from datetime import UTC, datetime
from random import Random
from uuid import uuid4

import pytest

from tallyhoop.players.models import PrivacyMode
from tests.support.scoring import ScorerDevice

STAT_PLAY_TYPES = [
    *("fg2_made", "fg2_miss", "fg3_made", "fg3_miss", "ft_made", "ft_miss", "oreb", "dreb"),
    *("ast", "stl", "blk", "to", "foul", "technical_foul", "charge", "deflection"),
]


@pytest.fixture
def next_team(factory, organization):
    return factory.create_team(organization, season="2027-28")


@pytest.fixture
def next_maya(factory, next_team, maya):
    return factory.create_player(next_team, profile=maya.profile, jersey="5")


def get_page(client, player):
    return client.get(f"/players/{player.id}").json()


def sum_box_scores(devices):
    """Add up the only home player's line in each game, skipping untracked values."""
    totals = Counter()
    for device in devices:
        [player] = device.get_box()["home"]["players"]
        totals.update(drop_untracked(player["stats"]))
    return dict(totals)


def drop_untracked(stats):
    return {name: value for name, value in stats.items() if value is not None}


def test_career_totals_equal_the_sum_of_the_box_scores(
    client, team, maya, next_team, next_maya, finish_game
):
    random = Random(1)
    devices = [
        finish_game(
            player_team,
            ("sub_in", player),
            *((play_type, player) for play_type in random.choices(STAT_PLAY_TYPES, k=40)),
        )
        for player_team, player in [(team, maya), (team, maya), (next_team, next_maya)]
    ]

    assert get_page(client, maya)["career"]["totals"] == sum_box_scores(devices)


def test_a_reopened_and_corrected_game_updates_the_career(client, team, maya, finish_game):
    devices = [finish_game(team, ("fg2_made", maya)) for _ in range(2)]
    device = devices[0]
    [original_play] = device.get_log()["plays"]

    device.request("POST", "reopen", json={})
    device.record("fg3_made", maya, replaces_play_id=original_play["id"])
    device.finalize()

    totals = get_page(client, maya)["career"]["totals"]
    assert totals["points"] == 5
    assert drop_untracked(totals) == sum_box_scores(devices)


def test_a_reopened_game_is_left_out_until_it_is_final_again(client, team, maya, finish_game):
    finish_game(team, ("fg2_made", maya)).request("POST", "reopen", json={})

    page = get_page(client, maya)

    assert (page["career"], page["gameLog"]) == (None, [])


def test_seasons_are_listed_latest_first(client, team, maya, next_team, next_maya, finish_game):
    finish_game(team, ("fg2_made", maya))
    finish_game(next_team, ("fg3_made", next_maya))

    seasons = get_page(client, maya)["seasons"]

    assert [(row["team"]["season"], row["stats"]["totals"]["points"]) for row in seasons] == [
        ("2027-28", 3),
        ("2026-27", 2),
    ]


def test_a_game_without_a_play_does_not_lower_the_averages(
    client, factory, team, maya, finish_game
):
    finish_game(team, ("fg3_made", maya))
    finish_game(team, ("fg2_made", factory.create_player(team, jersey="3")))

    career = get_page(client, maya)["career"]

    assert (career["gamesPlayed"], career["averages"]["points"]) == (1, 3)


def test_averages_skip_a_game_that_did_not_track_the_value(client, team, maya, finish_game):
    finish_game(team, ("sub_in", maya), ("fg2_made", maya))
    finish_game(team, ("fg2_made", maya))

    assert get_page(client, maya)["career"]["averages"]["plusMinus"] == 2


def test_the_game_log_is_latest_first(client, team, maya, finish_game):
    finish_game(team, ("fg2_made", maya), start_at=datetime(2026, 12, 1, tzinfo=UTC))
    finish_game(team, ("fg3_made", maya), start_at=datetime(2026, 12, 8, tzinfo=UTC))

    game_log = get_page(client, maya)["gameLog"]

    assert [(row["side"], row["stats"]["points"]) for row in game_log] == [("home", 3), ("home", 2)]


def test_the_shot_chart_has_the_seasons_field_goal_attempts(client, game, operator, maya):
    device = ScorerDevice(client, game, operator)
    device.record("fg2_made", maya, x=0.5, y=0.1)
    device.record("fg2_miss", maya)
    device.record("ft_made", maya)
    device.finalize()

    assert get_page(client, maya)["shots"] == [
        {"x": 0.5, "y": 0.1, "zone": "paint", "isMade": True},
        {"x": None, "y": None, "zone": None, "isMade": False},
    ]


def test_a_jersey_only_player_is_named_by_jersey(client, factory, team):
    player = factory.create_player(team, privacy_mode=PrivacyMode.JERSEY_ONLY, jersey="7")

    assert get_page(client, player)["displayName"] == "#7"


def test_a_hidden_player_is_indistinguishable_from_an_unknown_one(client, factory, team):
    player = factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN)

    response = client.get(f"/players/{player.id}")

    assert response.status_code == 404
    assert response.json() == client.get(f"/players/{uuid4()}").json()
