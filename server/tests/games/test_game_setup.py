import pytest

from tallyhoop.games import service
from tallyhoop.games.rules import DEFAULT_RULES
from tests.support.management import (
    START_AT,
    build_game_body,
    get_box,
    get_box_names,
    get_refusal,
    record_basket,
)


@pytest.fixture
def create_game(client, operator, organization, team):
    body = {
        "organizationId": str(organization.id),
        "homeTeamId": str(team.id),
        "awayOpponent": {"name": "Eagles"},
        "startAt": START_AT,
    }
    return lambda **fields: client.post("/games", user=operator, json=body | fields)


@pytest.fixture
def update_game(client, operator, game):
    path = f"/games/{game.id}"
    return lambda **fields: client.put(path, user=operator, json=build_game_body(game, **fields))


def test_game_defaults_to_high_school_rules(create_game):
    assert create_game().json()["rules"] == DEFAULT_RULES.model_dump()


def test_game_inherits_the_rules_that_it_does_not_set(factory, organization, create_game):
    event = factory.create_event(organization, periods=2, one_and_one_foul_count=7)

    record = create_game(eventId=str(event.id), periodMinutes=20, oneAndOneFoulCount=None).json()

    overrides = {"periods": 2, "periodMinutes": 20, "oneAndOneFoulCount": None}
    assert record["rules"] == DEFAULT_RULES.model_dump() | overrides


def test_game_inherits_its_events_time_zone(factory, organization, create_game):
    event = factory.create_event(organization, time_zone="America/Denver")

    assert create_game(eventId=str(event.id)).json()["timeZone"] == "America/Denver"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"awayOpponent": None}, "awayTeamId"),
        ({"homeOpponent": {"name": "Owls"}}, "homeTeamId"),
        ({"homeTeamId": None, "homeOpponent": {"name": "EAGLES"}}, "awayTeamId"),
        ({"awayOpponent": {"name": "Eagles", "jerseys": ["123"]}}, "awayOpponent.jerseys.0"),
        ({"startAt": "2027-01-09T16:00:00"}, "startAt"),
        ({"periods": 0}, "periods"),
        ({"scorerEmails": ["nobody"]}, "scorerEmails.0"),
    ],
)
def test_invalid_field_is_named(create_game, fields, expected_field):
    response = create_game(**fields)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


def test_game_can_be_created_with_a_scorer_code(create_game):
    assert create_game(hasScorerCode=True).json()["scorerCode"]["scorerNames"] == []


def test_team_cannot_play_itself(team, create_game):
    response = create_game(awayOpponent=None, awayTeamId=str(team.id))

    assert get_refusal(response) == (422, "same_team")


def test_game_cannot_join_another_organizations_event(factory, create_game):
    event = factory.create_event(factory.create_organization(), publish_full_names=True)

    assert get_refusal(create_game(eventId=str(event.id))) == (422, "unknown_event")


def test_court_must_be_one_of_the_events(factory, organization, create_game):
    response = create_game(eventId=str(factory.create_event(organization).id), court="Court 9")

    assert get_refusal(response) == (422, "unknown_court")


def test_full_event_refuses_another_game(monkeypatch, factory, organization, create_game):
    monkeypatch.setattr(service, "MAX_EVENT_GAME_COUNT", 1)
    event_id = str(factory.create_event(organization).id)
    create_game(eventId=event_id)

    assert get_refusal(create_game(eventId=event_id)) == (409, "event_full")


def test_opponent_keeps_its_jerseys(create_game):
    record = create_game(awayOpponent={"name": "Eagles", "jerseys": ["10", "00", "0", "10"]}).json()

    assert record["awayOpponent"] == {"name": "Eagles", "jerseys": ["0", "00", "10"]}


def test_one_opponent_name_is_one_team_within_an_event(factory, organization, create_game):
    event_id = str(factory.create_event(organization).id)

    first = create_game(eventId=event_id).json()
    second = create_game(eventId=event_id, awayOpponent={"name": "EAGLES"}).json()

    assert first["awayTeam"]["id"] == second["awayTeam"]["id"]


def test_opponents_jerseys_can_be_edited(update_game):
    update_game(awayTeamId=None, awayOpponent={"name": "Eagles", "jerseys": ["1", "2"]})

    response = update_game(awayTeamId=None, awayOpponent={"name": "Eagles", "jerseys": ["2", "3"]})

    assert response.json()["awayOpponent"]["jerseys"] == ["2", "3"]


def test_opponent_can_be_replaced_before_tip_off(game, update_game):
    update_game(awayTeamId=None, awayOpponent={"name": "Winner of game 3"})

    assert update_game().json()["awayTeam"]["id"] == str(game.away_team_id)


def test_teams_cannot_change_after_tip_off(client, factory, operator, team, game, update_game):
    record_basket(client, operator, game, factory.create_player(team))

    response = update_game(awayTeamId=None, awayOpponent={"name": "Eagles"})

    assert get_refusal(response) == (409, "game_started")


def test_game_cannot_be_edited_to_include_a_strangers_team(factory, update_game):
    other_team = factory.create_team(factory.create_organization())

    assert get_refusal(update_game(awayTeamId=str(other_team.id))) == (403, "team_not_granted")


def test_rescheduling_shows_in_the_public_game(client, game, update_game):
    get_box(client, game)

    update_game(startAt="2027-02-01T18:30:00-06:00", court="Main gym")

    box = get_box(client, game)
    assert (box["startAt"], box["court"]) == ("2027-02-02T00:30:00Z", "Main gym")


def test_moving_a_game_out_of_a_full_names_event_shortens_the_names(
    client, factory, operator, organization, team, game, update_game
):
    record_basket(client, operator, game, factory.create_player(team))
    update_game(eventId=str(factory.create_event(organization, publish_full_names=True).id))
    assert get_box_names(client, game) == ["Maya Rivera"]

    update_game(eventId=None)

    assert get_box_names(client, game) == ["Maya R."]


def test_final_game_cannot_be_edited(factory, game, update_game):
    game.status = "final"
    factory.save(game)

    assert get_refusal(update_game(court="Main gym")) == (409, "game_final")


def test_deleted_game_is_no_longer_available(client, factory, operator, team, game):
    record_basket(client, operator, game, factory.create_player(team))
    get_box(client, game)

    client.delete(f"/games/{game.id}", user=operator)

    assert get_box(client, game)["message"] == "This game is no longer available"
