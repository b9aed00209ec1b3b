from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyhoop.players.models import MAX_ROSTER_SIZE, PrivacyMode
from tests.support.management import get_box, get_box_names, get_refusal, record_basket

MAYA = {"firstName": "Maya", "lastName": "Rivera", "jersey": "12"}


@pytest.fixture
def import_roster(client, operator, team):
    path = f"/teams/{team.id}/roster-imports"
    return lambda *players: client.post(path, user=operator, json={"players": players})


@pytest.fixture
def list_players(client, operator, team):
    path = f"/manage/teams/{team.id}/players"
    return lambda: client.get(path, user=operator).json()["players"]


@pytest.fixture
def create_player(client, operator, team):
    return lambda **fields: client.post(f"/teams/{team.id}/players", user=operator, json=fields)


def build_rows(count):
    return [{"firstName": f"Player {index}"} for index in range(count)]


def test_roster_is_ordered_by_jersey_and_keeps_0_and_00_apart(create_player, list_players):
    for jersey in ["", "10", "00", "2", "0"]:
        create_player(firstName="Ava", jersey=jersey)

    assert [player["jersey"] for player in list_players()] == ["0", "00", "2", "10", ""]


def test_record_previews_the_public_name_of_each_mode(create_player):
    previews = create_player(**MAYA, privacyMode="hidden").json()["publicNames"]

    assert previews == {"default": "Maya R.", "jerseyOnly": "#12", "hidden": "Player"}


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"firstName": " "}, "firstName"),
        (MAYA | {"firstName": ""}, "firstName"),
        (MAYA | {"jersey": "100"}, "jersey"),
        (MAYA | {"lastName": "Rivera\nBcc: a@example.com"}, "lastName"),
    ],
)
def test_invalid_field_is_named(create_player, fields, expected_field):
    assert create_player(**fields).json()["field"] == expected_field


def test_full_roster_refuses_another_player(import_roster, create_player):
    import_roster(*build_rows(MAX_ROSTER_SIZE))

    assert get_refusal(create_player(**MAYA)) == (409, "roster_full")


def test_edit_changes_the_name_in_a_game_and_keeps_its_jersey(
    client, factory, operator, team, game
):
    player = factory.create_player(team)
    record_basket(client, operator, game, player)
    get_box(client, game)

    body = {"firstName": "Mia", "lastName": "Lopez", "jersey": "3"}
    client.put(f"/players/{player.id}", user=operator, json=body)

    [row] = get_box(client, game)["home"]["players"]
    assert (row["displayName"], row["jersey"]) == ("Mia L.", "12")


def test_removed_player_stays_in_the_team_total_without_a_name(
    client, factory, session, operator, team, game
):
    player = factory.create_player(team)
    record_basket(client, operator, game, player)

    client.delete(f"/players/{player.id}", user=operator)

    session.refresh(player)
    assert (player.first_name, player.last_name) == ("", "")
    assert (get_box_names(client, game), get_box(client, game)["homeScore"]) == ([], 2)


def test_importing_twice_adds_no_duplicates(import_roster):
    import_roster(MAYA, {"firstName": "José", "lastName": "Núñez", "jersey": "0"})

    result = import_roster(MAYA, {"firstName": "JOSE", "lastName": "nunez", "jersey": "0"}).json()

    assert (len(result["players"]), result["addedCount"], result["unchangedCount"]) == (2, 0, 2)


def test_concurrent_imports_add_no_duplicates(import_roster, list_players):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(import_roster, [MAYA] * 4))

    assert len(list_players()) == 1


def test_repeated_row_is_added_once(import_roster):
    assert import_roster(MAYA, MAYA).json()["addedCount"] == 1


def test_import_changes_a_jersey_and_keeps_the_privacy_mode(factory, team, import_roster):
    factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN)

    [player] = import_roster(MAYA | {"jersey": "3"}).json()["players"]

    assert (player["jersey"], player["privacyMode"]) == ("3", "hidden")


@pytest.mark.parametrize(
    ("row", "expected_mode"),
    [
        ({"firstName": "Maia", "lastName": "Riviera", "jersey": "12"}, "hidden"),
        ({"firstName": "Rivera", "lastName": "Maya", "jersey": "3"}, "hidden"),
        ({"firstName": "Ava", "lastName": "Diaz", "jersey": "3"}, "default"),
    ],
)
def test_imported_row_that_may_be_a_hidden_player_starts_hidden(
    factory, team, import_roster, row, expected_mode
):
    factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN)

    players = import_roster(row).json()["players"]

    modes = {player["firstName"]: player["privacyMode"] for player in players}
    assert modes[row["firstName"]] == expected_mode


def test_import_without_a_jersey_keeps_the_current_one(factory, team, import_roster):
    factory.create_player(team)

    [player] = import_roster(MAYA | {"jersey": ""}).json()["players"]

    assert player["jersey"] == "12"


def test_import_keeps_two_players_with_one_name_apart(factory, team, import_roster):
    existing_player = factory.create_player(team)

    players = import_roster(MAYA | {"jersey": "3"}, MAYA).json()["players"]

    assert [(each["jersey"], each["id"] == str(existing_player.id)) for each in players] == [
        ("3", False),
        ("12", True),
    ]


def test_import_names_a_player_who_was_added_at_the_table(factory, team, import_roster):
    table_player = factory.create_player(team, first_name="", last_name="")

    [player] = import_roster(MAYA).json()["players"]

    assert (player["id"], player["firstName"]) == (str(table_player.id), "Maya")


def test_import_past_the_roster_limit_stores_nothing(import_roster, list_players):
    import_roster(MAYA)

    response = import_roster(*build_rows(MAX_ROSTER_SIZE))

    assert get_refusal(response) == (409, "roster_full")
    assert len(list_players()) == 1
