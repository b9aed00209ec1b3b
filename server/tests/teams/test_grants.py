from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyhoop.live.service import lock_game
from tallyhoop.teams.router import INVITE_CODE_LIMIT
from tests.support.management import (
    START_AT,
    build_game_body,
    get_box,
    get_box_names,
    get_refusal,
    grant_team,
    record_basket,
)
from tests.support.queries import is_blocking_another_transaction
from tests.support.servers import wait_until


@pytest.fixture
def director(factory):
    return factory.create_user()


@pytest.fixture
def host(factory, director):
    return factory.create_organization(director, name="Metro Hoops")


@pytest.fixture
def hosted_game(factory, host, team):
    """A game of `team` that another organization scheduled."""
    grant_team(factory, team, host)
    return factory.create_game(team, factory.create_team(host), organization_id=host.id)


@pytest.fixture
def redeem_code(client, director, host):
    path = f"/organizations/{host.id}/invited-teams"
    return lambda code: client.post(path, user=director, json={"code": code})


@pytest.fixture
def revoke_grant(client, operator, team, host):
    return lambda: client.delete(f"/teams/{team.id}/grants/{host.id}", user=operator)


def schedule_team(client, user, organization, team):
    body = {
        "organizationId": str(organization.id),
        "homeTeamId": str(team.id),
        "awayOpponent": {"name": "Eagles"},
        "startAt": START_AT,
    }
    return client.post("/games", user=user, json=body)


def test_another_clubs_team_cannot_be_scheduled_without_its_code(client, director, host, team):
    assert get_refusal(schedule_team(client, director, host, team)) == (403, "team_not_granted")


def test_invite_code_lets_the_organization_schedule_the_team(
    client, director, host, team, redeem_code
):
    redeem_code(team.invite_code.lower())

    assert schedule_team(client, director, host, team).status_code == 201


def test_invited_team_is_listed_after_own_teams(client, factory, director, host, team, redeem_code):
    factory.create_team(host, name="Zephyrs")
    redeem_code(team.invite_code)

    page = client.get(f"/manage/organizations/{host.id}/schedulable-teams", user=director).json()

    assert [item["source"] for item in page["items"]] == ["own", "invited"]


def test_owner_sees_who_holds_a_grant(client, operator, team, redeem_code):
    redeem_code(team.invite_code)
    redeem_code(team.invite_code)

    grants = client.get(f"/manage/teams/{team.id}", user=operator).json()["grants"]

    assert [grant["organizationName"] for grant in grants] == ["Metro Hoops"]


def test_grant_does_not_open_the_roster(client, director, team, hosted_game):
    assert client.get(f"/manage/teams/{team.id}/players", user=director).status_code == 403


def test_regenerated_code_replaces_the_old_one(client, operator, team, redeem_code):
    client.post(f"/teams/{team.id}/invite-code", user=operator)

    assert get_refusal(redeem_code(team.invite_code)) == (422, "unknown_code")


def test_guessing_invite_codes_is_rate_limited(redeem_code):
    for _ in range(INVITE_CODE_LIMIT.amount):
        redeem_code("WRONG")

    assert redeem_code("WRONG").status_code == 429


@pytest.mark.usefixtures("hosted_game")
def test_revoked_organization_cannot_schedule_the_team(client, director, host, team, revoke_grant):
    revoke_grant()

    assert schedule_team(client, director, host, team).status_code == 403


@pytest.mark.usefixtures("hosted_game")
def test_revoked_organization_cannot_reuse_its_code(team, redeem_code, revoke_grant):
    revoke_grant()

    assert redeem_code(team.invite_code).status_code == 422


def test_revocation_leaves_only_the_name_in_an_unplayed_game(
    client, factory, director, team, hosted_game, revoke_grant
):
    player = factory.create_player(team)

    revoke_grant()

    home_team = get_box(client, hosted_game)["homeTeam"]
    assert (home_team["name"], home_team["hasPage"]) == (team.name, False)
    assert str(player.id) not in client.get("/me/games", user=director).text


def test_revocation_withdraws_full_names_from_a_played_game(
    client, factory, director, host, team, hosted_game, revoke_grant
):
    hosted_game.event = factory.create_event(host, publish_full_names=True)
    record_basket(client, director, hosted_game, factory.create_player(team))
    assert get_box_names(client, hosted_game) == ["Maya Rivera"]

    revoke_grant()

    assert get_box_names(client, hosted_game) == ["Maya R."]


def test_moving_a_game_into_a_full_names_event_respects_a_revocation(
    client, factory, director, host, team, hosted_game, revoke_grant
):
    event = factory.create_event(host, publish_full_names=True)
    record_basket(client, director, hosted_game, factory.create_player(team))
    revoke_grant()

    body = build_game_body(hosted_game, eventId=str(event.id))
    response = client.put(f"/games/{hosted_game.id}", user=director, json=body)

    assert response.status_code == 200
    assert get_box_names(client, hosted_game) == ["Maya R."]


def test_revocation_does_not_deadlock_with_an_upload(session, team, hosted_game, revoke_grant):
    lock_game(session, game_id=hosted_game.id)

    with ThreadPoolExecutor() as executor:
        revocation = executor.submit(revoke_grant)
        wait_until(lambda: is_blocking_another_transaction(session))
        try:
            # An upload's foreign key takes this lock on the team, after the game's.
            team_lock = {"read": True, "key_share": True, "nowait": True}
            session.refresh(team, with_for_update=team_lock)
        finally:
            session.rollback()

    assert revocation.result().status_code == 204
