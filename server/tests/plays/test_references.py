from uuid import uuid4

import pytest

from tests.support.scoring import get_outcomes


@pytest.mark.parametrize(
    ("play_type", "field_name"),
    [("void", "target_play_id"), ("stl", "replaces_play_id"), ("stl", "insert_after_play_id")],
)
def test_reference_to_an_unknown_play_is_rejected(device, home_player, play_type, field_name):
    play = device.build_play(play_type, home_player, **{field_name: uuid4()})

    assert get_outcomes(device.upload(play)["results"]) == ["unknown_reference"]


def test_reference_to_an_earlier_play_of_the_batch_is_accepted(device, home_player):
    foul = device.build_play("foul", home_player)

    reply = device.upload(foul, device.build_play("void", target_play_id=foul["id"]))

    assert get_outcomes(reply["results"]) == ["accepted", "accepted"]


def test_plays_that_refer_to_each_other_are_rejected(device, home_player):
    first_id, second_id = uuid4(), uuid4()

    reply = device.upload(
        device.build_play("stl", home_player, id=first_id, insert_after_play_id=second_id),
        device.build_play("stl", home_player, id=second_id, insert_after_play_id=first_id),
    )

    assert get_outcomes(reply["results"]) == ["unknown_reference", "unknown_reference"]


def test_void_of_a_restore_is_rejected(device, home_player):
    foul = device.record("foul", home_player)
    void = device.record("void", target_play_id=foul["id"])
    restore = device.record("void", target_play_id=void["id"])

    reply = device.upload(device.build_play("void", target_play_id=restore["id"]))

    assert get_outcomes(reply["results"]) == ["invalid_reference"]


def test_correction_of_a_correction_is_rejected(device, home_player):
    original = device.record("fg2_made", home_player)
    correction = device.record("fg3_made", home_player, replaces_play_id=original["id"])

    play = device.build_play("fg3_miss", home_player, replaces_play_id=correction["id"])

    assert get_outcomes(device.upload(play)["results"]) == ["invalid_reference"]


def test_void_takes_points_off_the_stored_score(device, home_player):
    shot = device.record("fg3_made", home_player)

    device.record("void", target_play_id=shot["id"])

    assert device.get_box()["homeScore"] == 0
