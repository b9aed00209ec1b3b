from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tallyhoop.follows import service
from tests.support.queries import count_queries

ALL_ON = {"tipoff": True, "close": True, "final": True, "buzzer": True}


@pytest.fixture
def follower(factory):
    return factory.create_user()


@pytest.fixture
def targets(factory, organization, game, team):
    return {"game": game, "team": team, "event": factory.create_event(organization)}


def list_follows(client, user):
    return client.get("/me/follows", user=user).json()["items"]


@pytest.mark.parametrize("target_type", ["game", "team", "event"])
def test_follow_is_listed_with_its_target(client, follower, targets, target_type):
    target_id = str(targets[target_type].id)

    client.put(f"/me/follows/{target_type}/{target_id}", user=follower)

    [follow] = list_follows(client, follower)
    assert (follow["targetType"], follow["targetId"]) == (target_type, target_id)
    assert follow[target_type]["id"] == target_id
    assert follow["alerts"] == ALL_ON


def test_following_again_keeps_the_toggles(client, follower, team):
    path = f"/me/follows/team/{team.id}"
    client.put(path, user=follower)
    client.patch(path, user=follower, json={"tipoff": False})

    client.put(path, user=follower)

    [follow] = list_follows(client, follower)
    assert follow["alerts"] == ALL_ON | {"tipoff": False}


def test_unfollowing_leaves_other_users_follows(client, follower, operator, team):
    path = f"/me/follows/team/{team.id}"
    client.put(path, user=follower)
    client.put(path, user=operator)

    client.delete(path, user=follower)

    assert list_follows(client, follower) == []
    assert len(list_follows(client, operator)) == 1


@pytest.mark.parametrize("target_type", ["game", "team", "event"])
def test_unknown_target_cannot_be_followed(client, follower, target_type):
    assert client.put(f"/me/follows/{target_type}/{uuid4()}", user=follower).status_code == 404


def test_deleted_team_is_not_listed(client, factory, follower, team):
    client.put(f"/me/follows/team/{team.id}", user=follower)

    team.deleted_at = datetime.now(UTC)
    factory.save(team)

    assert list_follows(client, follower) == []


def test_follow_past_the_limit_is_refused(client, follower, game, team, monkeypatch):
    monkeypatch.setattr(service, "MAX_FOLLOW_COUNT", 1)
    client.put(f"/me/follows/team/{team.id}", user=follower)

    response = client.put(f"/me/follows/game/{game.id}", user=follower)

    assert response.json()["errorCode"] == "too_many_follows"
    assert len(list_follows(client, follower)) == 1


def test_alert_settings_apply_to_present_and_future_follows(client, follower, game, team):
    client.put(f"/me/follows/team/{team.id}", user=follower)

    client.patch("/me/alert-settings", user=follower, json={"close": False})
    client.put(f"/me/follows/game/{game.id}", user=follower)

    alerts = [follow["alerts"] for follow in list_follows(client, follower)]
    assert alerts == [ALL_ON | {"close": False}] * 2


def test_game_that_matches_two_follows_is_listed_once(client, factory, follower, game, team):
    game.start_at = datetime.now(UTC)
    factory.save(game)
    client.put(f"/me/follows/team/{team.id}", user=follower)
    client.put(f"/me/follows/game/{game.id}", user=follower)

    games = client.get("/me/followed-games", user=follower).json()

    assert [item["id"] for item in games["upcoming"]] == [str(game.id)]


def test_query_count_does_not_grow_with_follows(app, client, follower, targets):
    empty_count = count_queries(app, lambda: list_follows(client, follower))
    for target_type, target in targets.items():
        client.put(f"/me/follows/{target_type}/{target.id}", user=follower)

    assert count_queries(app, lambda: list_follows(client, follower)) == empty_count
