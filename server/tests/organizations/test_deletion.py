import pytest
from sqlalchemy import select

from tallyhoop.games.models import GameStatus
from tallyhoop.organizations.models import Organization, OrganizationOwner
from tallyhoop.players.models import Player
from tests.support.management import get_box, get_box_names, get_refusal, record_basket


@pytest.fixture
def invited_team(factory):
    return factory.create_team(factory.create_organization())


def delete_organization(client, user, organization, **params):
    return client.delete(f"/organizations/{organization.id}", user=user, params=params)


def test_deletion_erases_every_player_name(client, factory, session, operator, organization, team):
    factory.create_player(team)

    delete_organization(client, operator, organization)

    assert session.execute(select(Player.first_name, Player.last_name)).all() == [("", "")]


def test_deletion_removes_games_between_its_own_teams(client, operator, organization, game):
    delete_organization(client, operator, organization)

    assert client.get(f"/games/{game.id}/box").status_code == 404


def test_deletion_removes_its_events(client, factory, operator, organization):
    event = factory.create_event(organization)

    delete_organization(client, operator, organization)

    assert client.get(f"/events/{event.slug}").status_code == 404


def test_invited_team_keeps_a_played_game_without_full_names(
    client, factory, operator, organization, team, invited_team
):
    event = factory.create_event(organization, publish_full_names=True)
    game = factory.create_game(team, invited_team, event_id=event.id)
    record_basket(client, operator, game, factory.create_player(invited_team))

    delete_organization(client, operator, organization)

    assert get_box_names(client, game, "away") == ["Maya R."]
    assert get_box(client, game)["awayScore"] == 2


def test_unplayed_game_of_an_invited_team_is_deleted(
    client, factory, operator, organization, team, invited_team
):
    game = factory.create_game(team, invited_team)

    delete_organization(client, operator, organization)

    assert client.get(f"/games/{game.id}/box").status_code == 404


def test_game_is_deleted_with_the_last_club_that_played_it(
    client, factory, operator, organization, team
):
    other_operator = factory.create_user()
    other_organization = factory.create_organization(other_operator)
    game = factory.create_game(
        team, factory.create_team(other_organization), status=GameStatus.LIVE
    )
    delete_organization(client, operator, organization)

    delete_organization(client, other_operator, other_organization)

    assert client.get(f"/games/{game.id}/box").status_code == 404


def test_final_games_require_the_typed_name(
    client, factory, operator, organization, team, invited_team
):
    factory.create_game(team, invited_team, status=GameStatus.FINAL)

    refusal = delete_organization(client, operator, organization)
    success = delete_organization(client, operator, organization, confirmationName="Northside Club")

    assert get_refusal(refusal) == (409, "confirmation_required")
    assert success.status_code == 204


def test_account_deletion_deletes_a_solely_owned_organization(client, operator, team):
    client.delete("/me", user=operator)

    assert client.get(f"/teams/{team.id}").status_code == 404


def test_account_deletion_keeps_an_organization_with_another_owner(
    client, factory, operator, organization, team
):
    other_owner = factory.create_user()
    factory.save(OrganizationOwner(organization_id=organization.id, email=other_owner.email))

    client.delete("/me", user=operator)

    assert client.get(f"/manage/teams/{team.id}", user=other_owner).status_code == 200


def test_account_deletion_ignores_an_owner_who_never_signed_in(
    client, factory, session, operator, organization
):
    factory.save(OrganizationOwner(organization_id=organization.id, email="mistyped@example.com"))

    client.delete("/me", user=operator)

    assert session.scalars(select(Organization.id)).all() == []
