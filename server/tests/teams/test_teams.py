import pytest

from tallyhoop.games.models import ScorerAssignment
from tests.support.management import encode_image, get_box, get_refusal

INSTAGRAM_LINK = {"kind": "instagram", "url": "https://instagram.example.com/hawks"}


def create_team(client, user, organization, **fields):
    body = {"organizationId": str(organization.id), "name": "Hawks"} | fields
    return client.post("/teams", user=user, json=body)


def list_complete_items(client, user, team):
    checklist = client.get(f"/manage/teams/{team.id}", user=user).json()["checklist"]
    return {key for key, is_complete in checklist.items() if is_complete}


def test_team_takes_its_organizations_program_type(client, factory, operator):
    school = factory.create_organization(operator, type="high_school")

    assert create_team(client, operator, school).json()["programType"] == "high_school"


def test_coach_addresses_are_stored_once_in_lower_case(client, operator, organization):
    emails = ["Coach@Example.com", "coach@example.com"]

    response = create_team(client, operator, organization, coachEmails=emails)

    assert response.json()["coachEmails"] == ["coach@example.com"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 81}, "name"),
        ({"ageGroup": "18U"}, "ageGroup"),
        ({"programType": "high_school", "ageGroup": "12U"}, "ageGroup"),
        ({"coachEmails": ["coach@example.com", "nobody"]}, "coachEmails.1"),
        ({"coachEmails": [f"{index}@example.com" for index in range(11)]}, "coachEmails"),
        ({"socialLinks": [INSTAGRAM_LINK] * 11}, "socialLinks"),
        ({"socialLinks": [{"kind": "x", "url": "http://example.com"}]}, "socialLinks.0.url"),
        ({"socialLinks": [{"kind": "x", "url": "javascript:alert(1)"}]}, "socialLinks.0.url"),
        ({"socialLinks": [{"kind": "x", "url": "https://x@example.com"}]}, "socialLinks.0.url"),
    ],
)
def test_invalid_field_is_named(client, operator, organization, fields, expected_field):
    response = create_team(client, operator, organization, **fields)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


def test_renaming_a_team_updates_its_box_scores(client, operator, team, game):
    earlier_version = get_box(client, game)["gameVersion"]

    client.put(f"/teams/{team.id}", user=operator, json={"name": "Northside Eagles"})

    box = get_box(client, game)
    assert box["homeTeam"]["name"] == "Northside Eagles"
    assert box["gameVersion"] > earlier_version


def test_new_team_has_no_complete_checklist_item(client, operator, team):
    assert list_complete_items(client, operator, team) == set()


def test_logo_and_social_link_complete_their_checklist_items(client, operator, team):
    client.post(f"/teams/{team.id}/logo", user=operator, files={"file": encode_image()})
    body = {"name": team.name, "socialLinks": [INSTAGRAM_LINK]}
    client.put(f"/teams/{team.id}", user=operator, json=body)

    assert list_complete_items(client, operator, team) == {"logo", "social"}


def test_player_game_and_scorer_complete_their_checklist_items(
    client, factory, operator, team, game
):
    factory.create_player(team)
    factory.create_scorer(game)

    assert list_complete_items(client, operator, team) == {"roster", "game", "scorer"}


def test_scorer_of_the_games_court_completes_the_checklist_item(
    client, factory, operator, organization, team
):
    event = factory.create_event(organization)
    factory.create_game(team, factory.create_team(organization), event=event, court="Court 1")
    factory.save(ScorerAssignment(event_id=event.id, court="Court 1", email="a@example.com"))

    assert "scorer" in list_complete_items(client, operator, team)


def test_deleted_team_cannot_be_edited(client, operator, team):
    client.delete(f"/teams/{team.id}", user=operator)

    response = client.put(f"/teams/{team.id}", user=operator, json={"name": "Hawks"})

    assert get_refusal(response) == (404, "not_found")
