from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tallyhoop.orm import get_current_time
from tallyhoop.plays import review
from tests.support.queries import count_queries
from tests.support.scoring import get_outcomes


def test_first_play_makes_the_game_live(device, home_player):
    reply = device.upload(device.build_play("fg3_made", home_player))

    assert (reply["status"], reply["playCount"]) == ("live", 1)


def test_rejected_play_leaves_the_game_scheduled(device):
    assert device.upload(device.build_play("foul"))["status"] == "scheduled"


def test_batch_repeated_after_a_lost_reply_is_stored_once(device, home_player):
    plays = [device.build_play("fg2_made", home_player) for _ in range(3)]
    device.upload(*plays[:2])

    reply = device.upload(*plays)

    assert get_outcomes(reply["results"]) == ["duplicate", "duplicate", "accepted"]
    assert [play["id"] for play in device.get_log()["plays"]] == [play["id"] for play in plays]


def test_play_repeated_within_a_batch_is_stored_once(device, home_player):
    play = device.build_play("fg2_made", home_player)

    assert get_outcomes(device.upload(play, play)["results"]) == ["accepted", "duplicate"]


def test_batch_of_duplicates_keeps_the_game_version(device, home_player):
    play = device.record("fg2_made", home_player)
    game_version = device.get_box()["gameVersion"]

    device.upload(play)

    assert device.get_box()["gameVersion"] == game_version


def test_action_is_rejected_whole_and_blocks_no_other(device, home_player):
    action_id = uuid4()

    reply = device.upload(
        device.build_play("sub_out", home_player, action_id=action_id),
        device.build_play("sub_in", home_player, action_id=action_id, player_id=uuid4()),
        device.build_play("fg2_made", home_player),
    )

    assert get_outcomes(reply["results"]) == ["unknown_player", "unknown_player", "accepted"]
    assert reply["playCount"] == 1


@pytest.mark.parametrize(
    ("play_type", "fields", "expected_field"),
    [
        ("dunk", {}, "type"),
        ("foul", {"id": "not-a-uuid"}, "id"),
        ("foul", {"period": 0}, "period"),
        ("foul", {"clock_sec": -1}, "clockSec"),
        ("foul", {"seq": 2**40}, "seq"),
        ("foul", {"device_id": "a\x00"}, "deviceId"),
        ("foul", {"device_ts": "9999-12-31T23:59:59-10:00"}, "deviceTs"),
        ("foul", {"team_id": None}, "teamId"),
        ("foul", {"point_delta": 2}, "pointDelta"),
        ("fg2_made", {"point_delta": 0}, "pointDelta"),
        ("foul", {"target_play_id": uuid4()}, "targetPlayId"),
        ("fg2_made", {"x": 1.5, "y": 0.5}, "x"),
        ("fg2_made", {"x": 0.5}, "y"),
        ("sub_in", {"player_id": None}, "playerId"),
        ("score_adjustment", {"point_delta": 0}, "pointDelta"),
        ("void", {}, "targetPlayId"),
    ],
)
def test_malformed_play_is_rejected_alone_with_its_field(
    device, home_player, play_type, fields, expected_field
):
    malformed_play = device.build_play(play_type, home_player, **fields)

    results = device.upload(malformed_play, device.build_play("stl", home_player))["results"]

    assert get_outcomes(results) == ["invalid_play", "accepted"]
    assert results[0]["field"] == expected_field


@pytest.mark.parametrize("value", [None, 7, "play", [], {"id": 7}])
def test_value_that_is_no_play_is_rejected_alone(device, home_player, value):
    results = device.upload(value, device.build_play("stl", home_player))["results"]

    assert get_outcomes(results) == ["invalid_play", "accepted"]


def test_team_of_another_game_is_rejected(device, factory, organization):
    play = device.build_play("foul", team=factory.create_team(organization))

    assert get_outcomes(device.upload(play)["results"]) == ["unknown_team"]


def test_player_of_the_other_team_is_rejected(device, game, home_player):
    play = device.build_play("foul", home_player, team_id=game.away_team_id)

    assert get_outcomes(device.upload(play)["results"]) == ["unknown_player"]


def test_queued_play_of_a_deleted_player_is_accepted(device, factory, game):
    player = factory.create_player(game.home_team, deleted_at=get_current_time())

    device.record("fg2_made", player)

    assert device.get_feed()["plays"][0]["text"] == "Player makes a two"


def test_batch_over_500_plays_is_refused_with_the_limit(device, home_player):
    plays = [device.build_play("stl", home_player) for _ in range(501)]

    response = device.request("POST", "plays", json={"plays": plays})

    assert (response.status_code, response.json()["field"]) == (422, "plays")
    assert "500" in response.json()["message"]


def test_play_past_the_game_limit_is_rejected(device, home_player, monkeypatch):
    monkeypatch.setattr(review, "MAX_PLAYS_PER_GAME", 2)

    results = device.upload(*(device.build_play("stl", home_player) for _ in range(3)))["results"]

    assert get_outcomes(results) == ["accepted", "accepted", "play_limit_reached"]


def test_failed_commit_is_never_acknowledged(app, device, home_player):
    def fail_commit(_connection):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(app.state.database.engine, "commit", fail_commit, once=True)

    body = {"plays": [device.build_play("fg2_made", home_player)]}
    response = device.request("POST", "plays", json=body)

    assert response.status_code == 503
    assert device.get_log()["plays"] == []


def test_query_count_does_not_grow_with_the_batch(app, device, home_player):
    device.record("stl", home_player)

    def count_upload_queries(play_count):
        plays = [device.build_play("stl", home_player) for _ in range(play_count)]
        return count_queries(app, lambda: device.upload(*plays))

    assert count_upload_queries(100) == count_upload_queries(1)
