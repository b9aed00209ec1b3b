from uuid import uuid4

import pytest

from tests.support.management import get_box, get_box_names, get_refusal, record_basket


@pytest.fixture
def player(factory, team):
    return factory.create_player(team)


@pytest.fixture
def parent(factory, player):
    return factory.create_guardian(player)


@pytest.fixture
def set_mode(client, player):
    path = f"/players/{player.id}/privacy"
    return lambda user, mode: client.put(path, user=user, json={"privacyMode": mode})


@pytest.mark.parametrize(("mode", "expected_names"), [("jersey_only", ["#12"]), ("hidden", [])])
def test_change_applies_at_once_to_a_game_that_was_already_read(
    client, operator, game, player, parent, set_mode, mode, expected_names
):
    record_basket(client, operator, game, player)
    get_box(client, game)

    set_mode(parent, mode)

    assert get_box_names(client, game) == expected_names


def test_change_applies_to_the_childs_other_teams(
    client, factory, operator, game, player, parent, organization, set_mode
):
    other_team = factory.create_team(organization)
    other_game = factory.create_game(other_team, game.away_team)
    other_entry = factory.create_player(other_team, profile=player.profile)
    record_basket(client, operator, other_game, other_entry)
    get_box(client, other_game)

    set_mode(parent, "hidden")

    assert get_box_names(client, other_game) == []


def test_operator_can_loosen_their_own_choice(operator, set_mode):
    set_mode(operator, "hidden")

    assert set_mode(operator, "default").json()["privacyMode"] == "default"


def test_operator_cannot_loosen_a_guardians_choice(operator, parent, set_mode):
    set_mode(parent, "jersey_only")

    assert get_refusal(set_mode(operator, "default")) == (403, "guardian_choice")


def test_operator_can_tighten_a_guardians_choice(operator, parent, set_mode):
    set_mode(parent, "jersey_only")

    assert set_mode(operator, "hidden").json()["privacyMode"] == "hidden"


def test_operator_can_return_to_the_guardians_choice(operator, parent, set_mode):
    set_mode(parent, "jersey_only")
    set_mode(operator, "hidden")

    assert set_mode(operator, "jersey_only").status_code == 200


def test_either_parent_can_loosen_the_mode(factory, player, parent, set_mode):
    set_mode(parent, "hidden")

    assert set_mode(factory.create_guardian(player), "default").status_code == 200


def test_operator_cannot_loosen_a_guardians_choice_by_claiming_the_player(
    client, operator, player, parent, set_mode
):
    set_mode(parent, "hidden")
    client.post("/me/players", user=operator, json={"code": player.claim_code})
    set_mode(operator, "hidden")

    assert get_refusal(set_mode(operator, "default")) == (403, "guardian_choice")


def test_operator_who_is_the_parent_can_loosen_their_own_choice(client, operator, player, set_mode):
    client.post("/me/players", user=operator, json={"code": player.claim_code})
    set_mode(operator, "hidden")

    assert set_mode(operator, "default").status_code == 200


def test_stranger_cannot_tell_a_hidden_player_from_an_unknown_id(client, factory, parent, set_mode):
    stranger = factory.create_user()
    set_mode(parent, "hidden")

    unknown_response = client.put(
        f"/players/{uuid4()}/privacy", user=stranger, json={"privacyMode": "default"}
    )

    assert set_mode(stranger, "default").json() == unknown_response.json()


def test_operator_cannot_loosen_a_guardians_choice_through_the_childs_other_club(
    client, factory, player, parent, set_mode
):
    other_operator = factory.create_user()
    other_team = factory.create_team(factory.create_organization(other_operator))
    other_entry = factory.create_player(other_team, profile=player.profile)
    set_mode(parent, "hidden")
    client.post("/me/players", user=other_operator, json={"code": other_entry.claim_code})

    assert get_refusal(set_mode(other_operator, "default")) == (403, "guardian_choice")
