import pytest

from tallyhoop.alerts.push import UnconfiguredPushGateway
from tallyhoop.alerts.service import MAX_DEVICE_COUNT
from tests.support.scoring import ScorerDevice


def list_alerts(client, user):
    return client.get("/me/alerts", user=user).json()["items"]


def test_push_carries_the_game_to_open(device, game, team, worker, deliver_pushes):
    device.record("fg2_made", team=team)

    deliver_pushes()

    [push] = worker.push_gateway.pushes
    assert (push.tokens, push.data["gameId"]) == (["phone"], str(game.id))


def test_user_with_three_matching_follows_gets_one_alert(client, device, game, follower, worker):
    for team_id in (game.home_team_id, game.away_team_id):
        client.put(f"/me/follows/team/{team_id}", user=follower)

    device.record("fg2_made", team=game.home_team)
    worker.run_due_jobs()

    assert [push.tokens for push in worker.push_gateway.pushes] == [["phone"]]
    assert len(list_alerts(client, follower)) == 1


def test_event_follow_covers_a_game_added_later(
    client, factory, operator, organization, game, follower, deliver_pushes
):
    event = factory.create_event(organization)
    client.put(f"/me/follows/event/{event.id}", user=follower)
    later_game = factory.create_game(game.home_team, game.away_team, event_id=event.id)

    ScorerDevice(client, later_game, operator).record("fg2_made", team=game.home_team)

    assert deliver_pushes() == ["Tip-off"]


def test_alerts_keep_their_order_when_jobs_run_in_reverse(device, team, follower, worker):
    device.record("fg2_made", team=team, period=4, clock_sec=60)
    device.finalize()

    for job in reversed(worker.list_due_jobs()):
        worker.run_job(job)

    titles = [push.title for push in worker.push_gateway.pushes]
    assert titles == ["Tip-off", "Close finish", "Final"]


@pytest.mark.parametrize(
    ("toggles", "expected_titles"),
    [
        ({"tipoff": False}, ["Close finish", "Buzzer final"]),
        ({"close": False}, ["Tip-off", "Buzzer final"]),
        ({"final": False}, ["Tip-off", "Close finish", "Buzzer final"]),
        ({"buzzer": False}, ["Tip-off", "Close finish", "Buzzer final"]),
        ({"final": False, "buzzer": False}, ["Tip-off", "Close finish"]),
    ],
)
def test_toggles_choose_the_alerts(
    client, device, game, team, follower, deliver_pushes, toggles, expected_titles
):
    client.patch(f"/me/follows/game/{game.id}", user=follower, json=toggles)

    device.record("fg2_made", team=team, period=4, clock_sec=1)
    device.finalize()

    assert deliver_pushes() == expected_titles


def test_buzzer_toggle_alone_gets_no_plain_final(client, device, team, follower, deliver_pushes):
    client.patch("/me/alert-settings", user=follower, json={"final": False})

    device.record("fg2_made", team=team)
    device.finalize()

    assert deliver_pushes() == ["Tip-off"]


def test_follow_made_after_tip_off_gets_no_late_alert(client, device, game, operator, worker):
    device.record("fg2_made", team=game.home_team)
    client.put(f"/me/follows/game/{game.id}", user=operator)

    worker.run_due_jobs()

    assert list_alerts(client, operator) == []


def test_alert_records_whether_it_was_pushed(client, device, game, follower, operator, worker):
    client.put(f"/me/follows/game/{game.id}", user=operator)

    device.record("fg2_made", team=game.home_team)
    worker.run_due_jobs()

    assert list_alerts(client, follower)[0]["pushStatus"] == "sent"
    assert list_alerts(client, operator)[0]["pushStatus"] == "no_device"


def test_alert_is_listed_when_its_push_fails(client, device, team, follower, worker):
    worker.push_gateway = UnconfiguredPushGateway()

    device.record("fg2_made", team=team)
    worker.run_due_jobs()

    [alert] = list_alerts(client, follower)
    assert (alert["title"], alert["pushStatus"]) == ("Tip-off", "failed")


def test_scoring_continues_while_a_push_is_being_sent(device, team, follower, worker):
    device.record("fg2_made", team=team, period=4, clock_sec=60)
    device.finalize()
    device.request("POST", "reopen", json={})
    worker.push_gateway.send = lambda *_: device.record("ft_made", team=team, period=4, clock_sec=9)

    worker.run_due_jobs()

    assert device.get_box()["homeScore"] == 2 + 3


def test_marking_alerts_read_leaves_newer_ones_unread(client, device, team, follower, worker):
    device.record("fg2_made", team=team)
    device.finalize()
    worker.run_due_jobs()
    tip_off_id = list_alerts(client, follower)[-1]["id"]

    client.post("/me/alerts/read", user=follower, json={"latestAlertId": tip_off_id})

    assert client.get("/me/alerts/unread", user=follower).json() == {"count": 1}


def test_removed_token_gets_no_push(client, device, team, follower, deliver_pushes):
    client.post("/me/push-tokens/remove", user=follower, json={"token": "phone"})

    device.record("fg2_made", team=team)

    assert deliver_pushes() == []


def test_token_moves_to_the_next_user_of_the_device(client, device, team, operator, deliver_pushes):
    client.post("/me/push-tokens", user=operator, json={"token": "phone"})

    device.record("fg2_made", team=team)

    assert deliver_pushes() == []


def test_oldest_token_is_dropped_past_the_device_limit(client, device, team, follower, worker):
    tokens = {f"tablet-{index}" for index in range(MAX_DEVICE_COUNT)}
    for token in tokens:
        client.post("/me/push-tokens", user=follower, json={"token": token})

    device.record("fg2_made", team=team)
    worker.run_due_jobs()

    assert set(worker.push_gateway.pushes[0].tokens) == tokens
