import pytest

from tallyhoop.players.models import PrivacyMode
from tallyhoop.teams.models import AgeGroup
from tallyhoop.teams.next_season import get_next_age_group, get_next_season
from tests.support.management import encode_image, get_refusal


def start_next_season(client, user, team):
    return client.post(f"/teams/{team.id}/next-season", user=user)


def list_players(client, user, team_id):
    return client.get(f"/manage/teams/{team_id}/players", user=user).json()["players"]


@pytest.mark.parametrize(
    ("season", "expected"),
    [
        ("2026-27", "2027-28"),
        ("2026-2027", "2027-2028"),
        ("Summer 2027", "Summer 2028"),
        ("2026/27 winter", "2027/28 winter"),
    ],
)
def test_next_season_adds_a_year(season, expected):
    assert get_next_season(season) == expected


def test_oldest_age_group_stays():
    assert get_next_age_group(AgeGroup.UNDER_17) is AgeGroup.UNDER_17


def test_copy_moves_up_a_season_and_an_age_group(client, factory, operator, organization):
    team = factory.create_team(organization, age_group=AgeGroup.UNDER_12)

    record = start_next_season(client, operator, team).json()

    assert (record["season"], record["ageGroup"]) == ("2027-28", "13U")


def test_copy_keeps_the_logo(client, operator, team):
    client.post(f"/teams/{team.id}/logo", user=operator, files={"file": encode_image()})

    logo_url = start_next_season(client, operator, team).json()["logoUrl"]

    assert client.get(logo_url).status_code == 200


def test_copied_player_keeps_profile_privacy_and_guardians(client, factory, operator, team):
    player = factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN)
    guardian = factory.create_guardian(player)

    next_team = start_next_season(client, operator, team).json()

    [copy] = list_players(client, operator, next_team["id"])
    assert (copy["profileId"], copy["privacyMode"]) == (str(player.profile_id), "hidden")
    assert [each["userId"] for each in copy["guardians"]] == [str(guardian.id)]


def test_removed_player_is_not_copied(client, factory, operator, team):
    client.delete(f"/players/{factory.create_player(team).id}", user=operator)

    assert start_next_season(client, operator, team).json()["playerCount"] == 0


def test_same_season_cannot_be_started_twice(client, operator, team):
    start_next_season(client, operator, team)

    assert get_refusal(start_next_season(client, operator, team)) == (409, "season_exists")
