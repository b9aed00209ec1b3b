from datetime import UTC, datetime, timedelta

import pytest
import time_machine


def build_lead(device, team, *, margin):
    return [device.build_play("ft_made", team=team) for _ in range(margin)]


def test_acceptance_check_8_tip_off_push_is_followed_by_final_push(device, team, deliver_pushes):
    device.record("fg2_made", team=team)
    device.finalize()

    assert deliver_pushes() == ["Tip-off", "Final"]


def test_only_the_first_play_sends_tip_off(device, team, deliver_pushes):
    first_play = device.record("fg2_made", team=team)
    device.upload(first_play)
    device.record("fg2_made", team=team)

    assert deliver_pushes() == ["Tip-off"]


@pytest.mark.parametrize(
    ("period", "clock_sec", "margin", "is_close"),
    [
        (4, 120, 5, True),
        (4, 1, 0, True),
        (5, 120, 5, True),
        (4, 121, 5, False),
        (4, 120, 6, False),
        (3, 60, 1, False),
    ],
)
def test_close_finish_needs_the_final_period_two_minutes_and_five_points(
    device, team, deliver_pushes, period, clock_sec, margin, is_close
):
    rebound = {"team": team, "period": period, "clock_sec": clock_sec}
    device.upload(*build_lead(device, team, margin=margin), device.build_play("dreb", **rebound))

    assert ("Close finish" in deliver_pushes()) is is_close


def test_close_finish_is_sent_once_per_game(device, team, deliver_pushes):
    device.record("fg2_made", team=team, period=4, clock_sec=100)
    device.record("fg2_miss", team=team, period=4, clock_sec=50)
    device.record("fg2_miss", team=team, period=5, clock_sec=50)

    assert deliver_pushes() == ["Tip-off", "Close finish"]


def test_clock_update_can_start_a_close_finish(device, team, worker, deliver_pushes):
    device.record("fg2_made", team=team, period=4, clock_sec=130)

    device.upload(clock=device.build_clock(period=4, clock_sec=102))

    assert deliver_pushes() == ["Tip-off", "Close finish"]
    assert worker.push_gateway.pushes[-1].body == (
        "River City Storm 0, Northside Hawks 2 with 1:42 left in the 4th quarter."
    )


@pytest.fixture
def running_clock(device, team, follower):
    """A 2-0 game whose clock runs from 2:30 in the last period."""
    basket = device.build_play("fg2_made", team=team, period=4, clock_sec=150)
    device.upload(basket, clock=device.build_clock(period=4, clock_sec=150, is_running=True))


def test_running_clock_starts_a_close_finish_at_two_minutes(running_clock, deliver_pushes):
    assert deliver_pushes() == ["Tip-off"]

    with time_machine.travel(datetime.now(UTC) + timedelta(seconds=31)):
        assert deliver_pushes() == ["Tip-off", "Close finish"]


def test_clock_that_stops_before_two_minutes_starts_no_close_finish(
    running_clock, device, deliver_pushes
):
    device.upload(clock=device.build_clock(period=4, clock_sec=140))

    with time_machine.travel(datetime.now(UTC) + timedelta(seconds=31)):
        assert deliver_pushes() == ["Tip-off"]


def test_backlog_with_the_end_of_the_game_sends_no_close_finish(device, team, deliver_pushes):
    device.upload(
        device.build_play("fg2_made", team=team, period=4, clock_sec=60),
        device.build_play("period_end", period=4, clock_sec=0),
        clock=device.build_clock(period=4, clock_sec=60),
    )

    assert deliver_pushes() == ["Tip-off"]


def test_backlog_that_is_split_before_its_end_sends_no_close_finish(device, team, deliver_pushes):
    recorded_at = datetime.now(UTC) - timedelta(minutes=10)

    device.record("fg2_made", team=team, period=4, clock_sec=60, device_ts=recorded_at)
    device.record("period_end", period=4, clock_sec=0, device_ts=recorded_at)

    assert deliver_pushes() == ["Tip-off"]


@pytest.mark.parametrize(
    ("play_type", "period", "clock_sec", "expected_title"),
    [
        ("fg3_made", 4, 0, "Buzzer final"),
        ("fg2_made", 4, 1, "Buzzer final"),
        ("fg2_made", 4, 2, "Final"),
        ("fg2_miss", 4, 0, "Final"),
        ("ft_made", 4, 0, "Final"),
        ("fg2_made", 3, 0, "Final"),
        ("fg2_made", 5, 0, "Final"),
    ],
)
def test_made_shot_in_the_last_second_of_regulation_labels_the_final(
    device, team, deliver_pushes, play_type, period, clock_sec, expected_title
):
    device.upload(*build_lead(device, team, margin=10))
    device.record(play_type, team=team, period=period, clock_sec=clock_sec)
    device.finalize()

    assert deliver_pushes() == ["Tip-off", expected_title]


def test_voided_buzzer_shot_gives_a_plain_final(device, team, deliver_pushes):
    shot = device.record("fg2_made", team=team, period=4, clock_sec=0)
    device.record("void", target_play_id=shot["id"], period=4, clock_sec=0)
    device.finalize()

    assert deliver_pushes() == ["Tip-off", "Final"]


def test_game_without_the_clock_has_no_close_or_buzzer_alert(
    device, factory, game, team, deliver_pushes
):
    game.tracks_clock = False
    factory.save(game)

    device.record("fg2_made", team=team, period=4, clock_sec=1)
    device.finalize()

    assert deliver_pushes() == ["Tip-off", "Final"]


def test_finalizing_again_after_a_reopen_repeats_no_alert(device, team, deliver_pushes):
    device.record("fg2_made", team=team)
    device.finalize()
    device.finalize()
    device.request("POST", "reopen", json={})
    device.record("fg2_made", team=team)
    device.finalize()

    assert deliver_pushes() == ["Tip-off", "Final"]


def test_final_alert_names_the_overtime(device, team, worker, deliver_pushes):
    device.record("fg2_made", team=team, period=6, clock_sec=200)
    device.finalize()

    deliver_pushes()

    assert worker.push_gateway.pushes[-1].body == "River City Storm 0, Northside Hawks 2 in 2OT."
