import pytest

from tests.support.queries import count_queries
from tests.support.sheets import export_sheet, finalize_new_game


@pytest.fixture
def opposing_coach(factory, game):
    game.away_team.coach_emails = ["cara@example.com"]
    return factory.create_user(email="cara@example.com")


def test_coach_lists_only_their_own_teams_sheet(client, opposing_coach, game, sheet):
    sheets = client.get("/sheets", user=opposing_coach).json()["items"]

    assert [item["teamId"] for item in sheets] == [str(game.away_team_id)]


def test_opposing_coach_cannot_download_the_sheet(client, opposing_coach, sheet):
    assert client.get(sheet["pdfUrl"], user=opposing_coach).status_code == 403


def test_opposing_coach_cannot_export_the_sheet(client, opposing_coach, sheet):
    assert export_sheet(client, user=opposing_coach, sheet=sheet).status_code == 403


def test_removed_coach_cannot_download_their_verified_copy(client, factory, coach, team, sheet):
    copy = export_sheet(client, user=coach, sheet=sheet).json()

    team.coach_emails = []
    factory.save(team)

    assert client.get(copy["pdfUrl"], user=coach).status_code == 403


def test_verified_copy_is_served_only_to_its_exporter(client, coach, operator, sheet):
    copy = export_sheet(client, user=coach, sheet=sheet).json()

    assert client.get(copy["pdfUrl"], user=operator).status_code == 403


def test_corrected_sheet_replaces_the_earlier_one(client, coach, sheet, correct_game):
    correct_game()

    [listed_sheet] = client.get("/sheets", user=coach).json()["items"]
    assert listed_sheet["isCorrection"]
    assert client.get(sheet["pdfUrl"], user=coach).json()["errorCode"] == "sheet_superseded"


def test_staffed_teams_are_those_the_user_coaches(client, coach, game):
    teams = client.get("/me/staffed-teams", user=coach).json()["items"]

    assert [team["name"] for team in teams] == ["Northside Hawks"]


def test_query_count_does_not_grow_with_sheets(app, client, factory, operator, coach, team, sheet):
    first_count = count_queries(app, lambda: client.get("/sheets", user=coach))

    finalize_new_game(client, factory, operator=operator, team=team)

    assert count_queries(app, lambda: client.get("/sheets", user=coach)) == first_count
