import pytest

from tallyhoop.games.models import GameStatus
from tests.support.management import (
    encode_image,
    get_box,
    get_box_names,
    get_refusal,
    record_basket,
)


@pytest.fixture
def delete_team(client, operator, team):
    return lambda **params: client.delete(f"/teams/{team.id}", user=operator, params=params)


@pytest.fixture
def final_game(factory, organization, team):
    return factory.create_game(team, factory.create_team(organization), status=GameStatus.FINAL)


def test_deleted_team_has_no_page(client, team, delete_team):
    delete_team()

    assert client.get(f"/teams/{team.id}").status_code == 404


def test_deleted_team_has_no_logo(client, operator, team, delete_team):
    client.post(f"/teams/{team.id}/logo", user=operator, files={"file": encode_image()})

    delete_team()

    assert client.get(f"/teams/{team.id}/logo").status_code == 404


@pytest.mark.usefixtures("final_game")
@pytest.mark.parametrize("params", [{}, {"confirmationName": "Northside"}])
def test_team_with_a_final_game_is_kept_without_its_typed_name(delete_team, params):
    assert get_refusal(delete_team(**params)) == (409, "confirmation_required")


@pytest.mark.usefixtures("final_game")
def test_typed_name_deletes_a_team_with_a_final_game(delete_team):
    assert delete_team(confirmationName=" northside hawks ").status_code == 204


def test_other_team_keeps_the_game_and_its_statistics(
    client, factory, operator, team, game, delete_team
):
    record_basket(client, operator, game, factory.create_player(team))
    record_basket(client, operator, game, factory.create_player(game.away_team, first_name="Ava"))

    delete_team()

    box = get_box(client, game)
    assert (box["homeScore"], box["awayScore"]) == (2, 2)
    assert (box["home"]["players"], get_box_names(client, game, "away")) == ([], ["Ava R."])


def test_game_against_a_name_only_opponent_is_deleted(
    client, factory, organization, team, delete_team
):
    game = factory.create_game(team, factory.create_team(organization, is_opponent=True))

    delete_team()

    assert client.get(f"/games/{game.id}/box").status_code == 404


def test_game_that_another_organization_scheduled_is_kept(client, factory, team, delete_team):
    host = factory.create_organization()
    game = factory.create_game(factory.create_team(host, is_opponent=True), team)

    delete_team()

    assert client.get(f"/games/{game.id}/box").status_code == 200


def test_child_keeps_their_guardian_on_another_team(
    client, factory, organization, team, delete_team
):
    player = factory.create_player(team)
    other_entry = factory.create_player(factory.create_team(organization), profile=player.profile)
    guardian = factory.create_guardian(player)

    delete_team()

    claimed_players = client.get("/me/players", user=guardian).json()["items"]
    assert [each["id"] for each in claimed_players] == [str(other_entry.id)]
