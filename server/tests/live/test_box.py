from datetime import datetime, timedelta

import pytest

from tallyhoop.orm import get_current_time
from tests.support.queries import count_queries


def test_slug_and_id_give_the_same_document(client, device, game, home_player):
    device.record("fg3_made", home_player)

    assert client.get(f"/games/{game.share_slug}/box").json() == device.get_box()


@pytest.mark.parametrize("route", ["box", "feed", "stream"])
def test_unknown_game_is_no_longer_available(client, route):
    response = client.get(f"/games/missing/{route}")

    assert response.status_code == 404
    assert response.json()["message"] == "This game is no longer available"


def test_scheduled_game_has_an_empty_box_score(device, home_player):
    home = device.get_box()["home"]

    assert (home["players"], home["periodScores"], home["lineups"]) == ([], [], None)


def test_response_carries_the_server_time(client, game):
    header = client.get(f"/games/{game.id}/box").headers["X-Server-Time"]

    assert abs(datetime.fromisoformat(header) - get_current_time()) < timedelta(minutes=1)


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_document_is_compressed_for_clients_that_accept_it(client, game, accepted, expected):
    response = client.get(f"/games/{game.id}/box", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["id"] == str(game.id)


@pytest.mark.parametrize("route", ["box", "feed"])
def test_unchanged_game_is_read_with_one_query(app, device, home_player, route):
    device.record("fg3_made", home_player)
    device.request("GET", route)

    assert count_queries(app, lambda: device.request("GET", route)) == 1


def test_jerseys_0_and_00_are_distinct_rows(device, factory, game):
    for jersey in ("00", "0"):
        device.record("stl", factory.create_player(game.home_team, jersey=jersey))

    assert [row["jersey"] for row in device.get_box()["home"]["players"]] == ["0", "00"]


def test_team_row_holds_plays_without_a_player(device, game):
    device.record("dreb", team=game.home_team)

    box = device.get_box()

    assert (box["home"]["teamStats"]["rebounds"], box["away"]["teamStats"]) == (1, None)


def test_line_score_includes_a_period_without_plays_so_far(device, home_player):
    device.upload(device.build_play("fg2_made", home_player), clock=device.build_clock(period=2))

    assert device.get_box()["home"]["periodScores"] == [2, 0]


def test_leaders_index_the_player_rows(device, factory, game, home_player):
    device.record("dreb", home_player)
    device.record("fg2_made", factory.create_player(game.home_team, jersey="30"))

    leaders = device.get_box()["home"]["leaders"]

    assert leaders == {"points": 0, "rebounds": 1, "assists": None}


def test_opponents_fifth_foul_gives_the_bonus(device, game):
    device.upload(*(device.build_play("foul", team=game.away_team) for _ in range(5)))

    box = device.get_box()

    assert (box["home"]["bonus"], box["away"]["bonus"]) == ("two_shots", "none")


def test_lineup_has_its_players_time_and_points(device, home_player, away_player):
    device.record("sub_in", home_player, clock_sec=480)
    device.record("fg3_made", home_player, clock_sec=450)
    device.record("fg2_made", away_player, clock_sec=420)

    assert device.get_box()["home"]["lineups"] == [
        {
            "playerIndexes": [0],
            "secondsPlayed": 60,
            "pointsFor": 3,
            "pointsAgainst": 2,
            "plusMinus": 1,
        }
    ]
