import pytest

from tests.support.scoring import ScorerDevice, get_outcomes


@pytest.fixture
def phone(client, factory, game):
    return ScorerDevice(client, game, factory.create_scorer(game, display_name="Sam"), "phone")


def take_over(device, retired_device):
    body = {"deviceId": device.device_id, "retiredDeviceId": retired_device.device_id}
    return device.request("POST", "take-over", json=body)


def test_two_scorers_plays_merge_by_device_time(device, phone, home_player, away_player):
    earlier_play = phone.build_play("foul", away_player)
    later_play = device.record("ft_made", home_player)

    phone.upload(earlier_play)

    feed_ids = [row["id"] for row in device.get_feed()["plays"]]
    assert feed_ids == [earlier_play["id"], later_play["id"]]


def test_log_lists_a_device_that_has_only_read_it(device, phone):
    phone.get_log(deviceId="phone")

    [listed_device] = device.get_log()["devices"]
    assert (listed_device["deviceId"], listed_device["scorerName"]) == ("phone", "Sam")


def test_upload_advances_the_last_sync(device, phone):
    phone.upload()
    device.upload()

    phone.upload()

    assert [item["deviceId"] for item in device.get_log()["devices"]] == ["phone", "tablet"]


def test_retired_device_has_only_its_new_plays_rejected(device, phone, home_player):
    stored_play = phone.record("stl", home_player)
    take_over(device, phone)

    reply = phone.upload(stored_play, phone.build_play("fg2_made", home_player))

    assert get_outcomes(reply["results"]) == ["duplicate", "device_retired"]


def test_retired_device_changes_neither_clock_nor_tracking(device, phone):
    phone.upload()
    take_over(device, phone)

    tracking = {"tracksClock": False, "tracksSubstitutions": False}
    phone.upload(clock=phone.build_clock(period=2), tracking=tracking)

    box = device.get_box()
    assert (box["clock"], box["tracksClock"]) == (None, True)


def test_retired_device_can_resend_after_review(device, phone, home_player):
    phone.upload()
    take_over(device, phone)

    reply = phone.upload(phone.build_play("fg2_made", home_player), is_resend=True)

    assert get_outcomes(reply["results"]) == ["accepted"]


def test_retired_device_can_take_the_game_back(device, phone):
    phone.upload()
    take_over(device, phone)

    take_over(phone, device)

    devices = device.get_log()["devices"]
    assert [item["deviceId"] for item in devices if item["isRetired"]] == ["tablet"]


def test_device_cannot_take_over_from_itself(device):
    assert take_over(device, device).json()["errorCode"] == "same_device"


def test_unknown_device_cannot_be_taken_over(device, phone):
    assert take_over(device, phone).status_code == 404
