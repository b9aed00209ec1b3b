import pytest

from tallyhoop.codes import format_code
from tallyhoop.errors import ConflictError
from tallyhoop.sheets.access import get_readable_sheet_or_raise
from tallyhoop.sheets.verified_copies import export_verified_copy
from tests.support.sheets import export_sheet, extract_pdf_text


@pytest.fixture
def code(client, coach, sheet):
    return export_sheet(client, user=coach, sheet=sheet).json()["verificationCode"]


def test_verified_pdf_has_the_code_and_its_page(client, coach, code, get_sheet):
    pdf = client.get(get_sheet()["verifiedCopy"]["pdfUrl"], user=coach).content

    text = extract_pdf_text(pdf)
    assert f"VERIFIED COPY · {format_code(code)}" in text
    assert f"https://tallyhoop.example.com/v/{code}" in text


def test_public_page_confirms_the_teams_and_score(client, code):
    page = client.get(f"/v/{code}").text

    assert "Verified stat sheet" in page
    assert "River City Storm 0, Northside Hawks 2" in page
    assert "Finalized on" in page


def test_code_is_accepted_as_printed(client, code):
    assert client.get(f"/v/{format_code(code).lower()}").status_code == 200


def test_page_says_when_the_game_is_reopened(client, device, code):
    device.request("POST", "reopen", json={})

    assert "This game is being corrected" in client.get(f"/v/{code}").text


def test_page_gives_both_scores_after_a_correction(client, code, correct_game):
    correct_game()

    page = client.get(f"/v/{code}").text
    assert "Superseded by a correction" in page
    assert "River City Storm 0, Northside Hawks 2" in page
    assert "now River City Storm 0, Northside Hawks 5" in page


def test_export_is_refused_when_the_game_was_reopened_meanwhile(app, device, coach, sheet):
    with app.state.database.begin() as session:
        loaded_sheet = get_readable_sheet_or_raise(session, user=coach, sheet_id=sheet["id"])
        device.request("POST", "reopen", json={})

        with pytest.raises(ConflictError, match="sheet_superseded"):
            export_verified_copy(session, user=coach, sheet=loaded_sheet, public_url="")


def test_markup_in_a_team_name_stays_text(client, factory, team, code):
    team.name = "<i>Hawks</i>"
    factory.save(team)

    assert "<i>Hawks" not in client.get(f"/v/{code}").text


def test_unknown_code_is_not_found(client):
    assert client.get("/v/2222222222").status_code == 404
