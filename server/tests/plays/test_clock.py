from datetime import datetime, timedelta

import pytest

from tallyhoop.orm import get_current_time


def set_clock(device, **fields):
    device.upload(clock=device.build_clock(**fields))


def get_period_state(device):
    box = device.get_box()
    return box["currentPeriod"], box["isPeriodBreak"]


def test_clock_reaches_the_public_box(device):
    set_clock(device, period=2, clock_sec=95, is_running=True)

    clock = device.get_box()["clock"]
    assert (clock["period"], clock["clockSec"], clock["isRunning"]) == (2, 95, True)


def test_clock_does_not_make_the_game_live(device):
    assert device.upload(clock=device.build_clock())["status"] == "scheduled"


def test_older_write_loses(device):
    set_clock(device, clock_sec=100)

    set_clock(device, clock_sec=300, device_ts=get_current_time() - timedelta(minutes=1))

    assert device.get_box()["clock"]["clockSec"] == 100


def test_future_timestamp_is_capped_at_the_time_of_receipt(device):
    set_clock(device, device_ts=get_current_time() + timedelta(hours=1))

    assert datetime.fromisoformat(device.get_box()["clock"]["deviceTs"]) <= get_current_time()


def test_final_game_ignores_the_clock(device, home_player):
    device.record("fg2_made", home_player)
    device.finalize()

    set_clock(device)

    assert device.get_box()["clock"] is None


def test_period_end_starts_a_break(device):
    device.upload(
        device.build_play("period_end", clock_sec=0),
        clock=device.build_clock(period=2, clock_sec=480),
    )

    assert get_period_state(device) == (1, True)


@pytest.mark.parametrize("clock", [{"clock_sec": 480, "is_running": True}, {"clock_sec": 470}])
def test_clock_of_the_next_period_ends_the_break(device, clock):
    device.record("period_end", clock_sec=0)

    set_clock(device, period=2, **clock)

    assert get_period_state(device) == (2, False)


def test_substitution_does_not_end_the_break(device, home_player):
    device.record("period_end", clock_sec=0)

    device.record("sub_in", home_player, period=2, clock_sec=480)

    assert get_period_state(device) == (1, True)


def test_play_ends_the_break(device, home_player):
    device.record("period_end", clock_sec=0)

    device.record("fg2_made", home_player, period=2)

    assert get_period_state(device) == (2, False)


def test_game_without_the_clock_shows_no_minutes_or_times(device, home_player):
    device.record("sub_in", home_player)

    device.upload(tracking={"tracksClock": False, "tracksSubstitutions": True})

    box = device.get_box()
    assert box["home"]["players"][0]["stats"]["secondsPlayed"] is None
    assert box["latestPlays"][0]["clockSec"] is None


def test_tracking_in_a_batch_reaches_other_scorers(device):
    device.upload(tracking={"tracksClock": True, "tracksSubstitutions": False})

    assert device.get_log()["game"]["tracksSubstitutions"] is False
