import pytest

from tallyhoop.games.rules import DEFAULT_RULES
from tests.support.management import (
    build_event_body,
    get_box,
    get_box_names,
    get_refusal,
    record_basket,
)

HALVES = DEFAULT_RULES.model_dump() | {"periods": 2, "periodMinutes": 16}


@pytest.fixture
def event(factory, organization):
    return factory.create_event(organization, slug="winter-showcase")


@pytest.fixture
def event_game(factory, event, game):
    game.event, game.court = event, "Court 1"
    return factory.save(game)


@pytest.fixture
def create_event(client, operator, organization):
    body = {
        "organizationId": str(organization.id),
        "name": "Winter Showcase",
        "startDate": "2027-01-09",
        "endDate": "2027-01-10",
        "timeZone": "America/Chicago",
    }
    return lambda **fields: client.post("/events", user=operator, json=body | fields)


@pytest.fixture
def update_event(client, operator, event):
    path = f"/events/{event.id}"
    return lambda **fields: client.put(path, user=operator, json=build_event_body(event, **fields))


def test_full_names_are_off_by_default(create_event):
    assert create_event().json()["publishFullNames"] is False


@pytest.mark.parametrize(
    ("name", "expected_slug"),
    [
        ("St. Mary’s Fête 2027!", "st-marys-fete-2027"),
        ("Winter Showcase", "winter-showcase-2"),
        ("3", "3-event"),
        ("冬季赛", "event"),
        ("a" * 80, "a" * 35),
    ],
)
@pytest.mark.usefixtures("event")
def test_suggested_slug_is_valid_and_unused(client, operator, name, expected_slug):
    response = client.get("/manage/event-slug", user=operator, params={"name": name})

    assert response.json() == {"slug": expected_slug}


@pytest.mark.usefixtures("event")
def test_used_slug_is_refused_with_an_alternative(create_event):
    response = create_event(slug="winter-showcase")

    assert get_refusal(response) == (409, "slug_taken")
    assert "winter-showcase-2" in response.json()["message"]


def test_event_can_be_saved_with_its_own_slug(update_event):
    assert update_event(slug="winter-showcase").status_code == 200


def test_slug_cannot_change_to_a_used_one(factory, organization, update_event):
    factory.create_event(organization, slug="spring-jam")

    assert get_refusal(update_event(slug="spring-jam")) == (409, "slug_taken")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"slug": "ab"}, "slug"),
        ({"slug": "a" * 41}, "slug"),
        ({"slug": "Winter"}, "slug"),
        ({"endDate": "2027-01-08"}, "endDate"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"courts": ["Main", "main"]}, "courts"),
        ({"courts": [f"Court {index}" for index in range(65)]}, "courts"),
    ],
)
def test_invalid_field_is_named(create_event, fields, expected_field):
    response = create_event(**fields)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


def test_full_names_toggle_applies_at_once(
    client, factory, operator, team, event_game, update_event
):
    record_basket(client, operator, event_game, factory.create_player(team))

    update_event(publishFullNames=True)
    assert get_box_names(client, event_game) == ["Maya Rivera"]

    update_event(publishFullNames=False)
    assert get_box_names(client, event_game) == ["Maya R."]


@pytest.mark.usefixtures("event_game")
def test_court_with_games_cannot_be_removed(update_event):
    assert get_refusal(update_event(courts=["Court 2"])) == (409, "court_in_use")


def test_removed_court_loses_its_scorer_code(client, operator, event, update_event):
    client.post(f"/events/{event.id}/scorer-code", user=operator, json={"court": "Court 1"})

    update_event(courts=["Court 2"])

    assert update_event().json()["courtScorers"][0]["scorerCode"] is None


def test_unplayed_game_follows_the_events_rules(client, event_game, update_event):
    update_event(rules=HALVES)

    assert get_box(client, event_game)["rules"] == HALVES


def test_game_with_its_own_rules_keeps_them(client, factory, event_game, update_event):
    event_game.period_minutes = 6
    factory.save(event_game)

    update_event(rules=HALVES)

    assert get_box(client, event_game)["periods"] == 4


def test_started_game_keeps_its_rules(client, factory, operator, team, event_game, update_event):
    record_basket(client, operator, event_game, factory.create_player(team))

    update_event(rules=HALVES)

    assert get_box(client, event_game)["periods"] == 4


def test_deleting_an_event_deletes_its_unplayed_games(client, operator, event, event_game):
    client.delete(f"/events/{event.id}", user=operator)

    assert client.get(f"/games/{event_game.id}/box").status_code == 404


def test_deleting_an_event_keeps_played_games_without_full_names(
    client, factory, operator, team, event, event_game, update_event
):
    update_event(publishFullNames=True)
    record_basket(client, operator, event_game, factory.create_player(team))

    client.delete(f"/events/{event.id}", user=operator)

    assert get_box_names(client, event_game) == ["Maya R."]
