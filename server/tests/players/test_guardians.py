import pytest

from tallyhoop.players.models import Guardian, PrivacyMode
from tallyhoop.players.router import CLAIM_CODE_LIMIT
from tests.support.management import get_box_names, get_refusal, record_basket


@pytest.fixture
def player(factory, team):
    return factory.create_player(team)


@pytest.fixture
def parent(factory, player):
    return factory.create_guardian(player)


@pytest.fixture
def other_entry(factory, parent):
    """The same child as `player`, claimed separately on another club's team."""
    other_team = factory.create_team(factory.create_organization())
    entry = factory.create_player(other_team, privacy_mode=PrivacyMode.HIDDEN)
    factory.save(Guardian(profile_id=entry.profile_id, user_id=parent.id))
    return entry


def claim_player(client, user, code):
    return client.post("/me/players", user=user, json={"code": code})


def set_mode(client, user, player, mode):
    return client.put(f"/players/{player.id}/privacy", user=user, json={"privacyMode": mode})


def link_players(client, user, player, other_player):
    body = {"otherPlayerId": str(other_player.id)}
    return client.post(f"/players/{player.id}/links", user=user, json=body)


def list_claimed_players(client, user):
    return client.get("/me/players", user=user).json()["items"]


def test_code_is_accepted_in_any_case_and_spacing(client, factory, player):
    typed_code = f" {player.claim_code[:5].lower()} - {player.claim_code[5:]} "

    assert claim_player(client, factory.create_user(), typed_code).json()["id"] == str(player.id)


def test_both_parents_can_claim(client, factory, player):
    parents = [factory.create_user(), factory.create_user()]

    for parent in parents:
        claim_player(client, parent, player.claim_code)

    assert [len(list_claimed_players(client, parent)) for parent in parents] == [1, 1]


def test_claiming_again_changes_nothing(client, player, parent):
    assert claim_player(client, parent, player.claim_code).status_code == 201
    assert len(list_claimed_players(client, parent)) == 1


def test_regenerated_code_replaces_the_old_one(client, factory, operator, player):
    client.post(f"/players/{player.id}/claim-code", user=operator)

    response = claim_player(client, factory.create_user(), player.claim_code)

    assert get_refusal(response) == (422, "unknown_code")


def test_removed_player_cannot_be_claimed(client, factory, operator, player):
    client.delete(f"/players/{player.id}", user=operator)

    assert claim_player(client, factory.create_user(), player.claim_code).status_code == 422


def test_guessing_claim_codes_is_rate_limited(client, factory, player):
    stranger = factory.create_user()
    for _ in range(CLAIM_CODE_LIMIT.amount):
        claim_player(client, stranger, "WRONG")

    assert claim_player(client, stranger, player.claim_code).status_code == 429


def test_removed_guardian_cannot_claim_again_with_the_same_code(client, operator, player, parent):
    client.delete(f"/players/{player.id}/guardians/{parent.id}", user=operator)

    assert claim_player(client, parent, player.claim_code).status_code == 422
    assert list_claimed_players(client, parent) == []


def test_removing_a_guardian_does_not_let_the_operator_loosen_the_mode(
    client, operator, player, parent
):
    set_mode(client, parent, player, "hidden")

    client.delete(f"/players/{player.id}/guardians/{parent.id}", user=operator)

    assert get_refusal(set_mode(client, operator, player, "default")) == (403, "guardian_choice")


def test_linked_entries_share_one_profile_and_the_stricter_mode(
    client, player, parent, other_entry
):
    link_players(client, parent, player, other_entry)

    entries = list_claimed_players(client, parent)
    assert [(each["profileId"], each["privacyMode"]) for each in entries] == [
        (str(player.profile_id), "hidden")
    ] * 2


def test_linking_applies_the_stricter_mode_to_existing_games(
    client, operator, game, player, parent, other_entry
):
    record_basket(client, operator, game, player)
    assert get_box_names(client, game) == ["Maya R."]

    link_players(client, parent, player, other_entry)

    assert get_box_names(client, game) == []


def test_linking_keeps_the_guardians_of_both_entries(client, factory, player, parent, other_entry):
    other_parent = factory.create_guardian(other_entry)

    link_players(client, parent, player, other_entry)

    assert len(list_claimed_players(client, other_parent)) == 2


def test_operator_cannot_loosen_a_mode_that_came_from_a_link(
    client, operator, player, parent, other_entry
):
    link_players(client, parent, player, other_entry)

    assert set_mode(client, operator, player, "default").status_code == 403


def test_operator_cannot_lift_a_guardians_choice_by_linking(
    client, factory, operator, organization, player, parent
):
    set_mode(client, parent, player, "hidden")
    decoy = factory.create_player(factory.create_team(organization))
    for entry in (player, decoy):
        claim_player(client, operator, entry.claim_code)

    link_players(client, operator, decoy, player)

    assert set_mode(client, operator, player, "default").status_code == 403


def test_unclaimed_player_cannot_be_linked(client, factory, organization, player, parent):
    unclaimed_player = factory.create_player(factory.create_team(organization))

    assert link_players(client, parent, player, unclaimed_player).status_code == 403


def test_siblings_on_one_roster_cannot_be_linked(client, factory, team, player, parent):
    sibling = factory.create_player(team, first_name="Mia")
    claim_player(client, parent, sibling.claim_code)

    assert get_refusal(link_players(client, parent, player, sibling)) == (409, "same_team")
