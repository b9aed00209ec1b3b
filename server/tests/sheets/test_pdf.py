from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader
from sqlalchemy import select

from tallyhoop.players.models import MAX_ROSTER_SIZE, PrivacyMode
from tallyhoop.sheets.models import SheetPdf
from tallyhoop.teams.models import TeamLogo
from tests.support.sheets import extract_pdf_text


@pytest.fixture
def download_pdf(client, coach, device, get_sheet):
    """Finalize the game, and return the home team's PDF."""

    def download_pdf():
        device.finalize()
        return client.get(get_sheet()["pdfUrl"], user=coach).content

    return download_pdf


def test_row_has_the_players_statistics(device, player, download_pdf):
    for play_type in ("fg3_made", "fg2_miss", "oreb", "ft_made", "foul", "deflection"):
        device.record(play_type, player)

    text = extract_pdf_text(download_pdf())

    assert "12 Maya Rivera 4 1-2 1-1 1-1 1 0 1 0 0 0 0 1 0 1 – –" in text


def test_opponents_keep_their_public_names(factory, game, device, download_pdf):
    device.record("fg2_made", factory.create_player(game.away_team, last_name="Okafor"))

    text = extract_pdf_text(download_pdf())

    assert "Maya O." in text
    assert "Okafor" not in text


def test_hidden_players_share_one_row(factory, team, device, download_pdf):
    for jersey in ("41", "42"):
        hidden_player = factory.create_player(team, jersey=jersey, privacy_mode=PrivacyMode.HIDDEN)
        device.record("fg2_made", hidden_player)

    text = extract_pdf_text(download_pdf())

    assert "Player 4 2-2" in text
    assert "Maya" not in text


@pytest.mark.parametrize("privacy_mode", [PrivacyMode.JERSEY_ONLY, PrivacyMode.HIDDEN])
def test_download_after_a_privacy_change_shows_the_new_mode(
    client, coach, operator, sheet, player, privacy_mode
):
    assert "Maya Rivera" in extract_pdf_text(client.get(sheet["pdfUrl"], user=coach).content)

    client.put(f"/players/{player.id}/privacy", user=operator, json={"privacyMode": privacy_mode})

    assert "Maya" not in extract_pdf_text(client.get(sheet["pdfUrl"], user=coach).content)


def test_deleting_a_player_deletes_the_stored_pdfs(
    client, operator, session, sheet, player, worker
):
    worker.run_due_jobs()
    assert session.scalars(select(SheetPdf)).all()

    client.delete(f"/players/{player.id}", user=operator)

    assert session.scalars(select(SheetPdf)).all() == []


def test_unchanged_sheet_is_served_from_storage(client, coach, sheet):
    first, second = (client.get(sheet["pdfUrl"], user=coach).content for _ in range(2))

    assert first == second


def test_jerseys_0_and_00_stay_distinct(factory, team, device, download_pdf):
    device.record("fg2_made", factory.create_player(team, first_name="Ada", jersey="0"))
    device.record("fg2_made", factory.create_player(team, first_name="Bea", jersey="00"))

    text = extract_pdf_text(download_pdf())

    assert " 0 Ada Rivera" in text
    assert " 00 Bea Rivera" in text


@pytest.mark.parametrize("last_name", ["Dončić Nguyễn", "<b>Bold", "<img src='x'/> &amp;"])
def test_name_prints_as_it_was_typed(factory, team, device, download_pdf, last_name):
    device.record("fg2_made", factory.create_player(team, last_name=last_name))

    assert f"Maya {last_name}" in extract_pdf_text(download_pdf())


def test_player_name_outside_the_fonts_prints_as_the_jersey(factory, team, device, download_pdf):
    device.record("fg2_made", factory.create_player(team, first_name="明", last_name="姚"))

    assert " 12 #12 2 1-1" in extract_pdf_text(download_pdf())


@pytest.mark.parametrize(("name", "expected_name"), [("北京 14U", "Home"), ("Hawks 🏀", "Hawks")])
def test_team_name_outside_the_fonts_stays_readable(
    factory, team, device, download_pdf, name, expected_name
):
    team.name = name
    factory.save(team)
    device.record("fg2_made", team=team)

    assert f"Storm 0 0 {expected_name} 2 2" in extract_pdf_text(download_pdf())


def test_line_score_has_a_column_for_each_overtime(device, player, download_pdf):
    device.record("fg2_made", player, period=6, clock_sec=10)

    text = extract_pdf_text(download_pdf())

    assert "1ST 2ND 3RD 4TH OT 2OT TOTAL" in text
    assert "Northside Hawks 0 0 0 0 0 2 2" in text


def test_shots_are_summed_by_zone(device, player, download_pdf):
    device.record("fg2_made", player, x=0.5, y=0.1)
    device.record("fg2_miss", player, x=0.5, y=0.2)
    device.record("fg3_miss", player, x=0.5, y=0.7)

    assert "Paint 1 2 50% Mid-range 0 0 – Three 0 1 0%" in extract_pdf_text(download_pdf())


def test_lineup_has_its_minutes_and_points(factory, team, device, download_pdf):
    players = [factory.create_player(team, jersey=jersey) for jersey in "12345"]
    device.upload(*(device.build_play("sub_in", player, clock_sec=480) for player in players))
    device.record("fg3_made", players[0], clock_sec=390)

    assert "1 · 2 · 3 · 4 · 5 1:30 3 0 +3" in extract_pdf_text(download_pdf())


def test_full_roster_of_longest_names_continues_across_pages(factory, team, device, download_pdf):
    players = [
        factory.create_player(team, first_name="W" * 80, last_name=f"{'W' * 70} Last{index}x")
        for index in range(MAX_ROSTER_SIZE)
    ]
    device.upload(*(device.build_play("sub_in", player) for player in players))
    device.record("fg2_made", players[0])

    text = extract_pdf_text(download_pdf())

    assert all(f"Last{index}x" in text for index in range(MAX_ROSTER_SIZE))


def test_every_font_is_embedded(device, player, download_pdf):
    device.record("fg2_made", player, x=0.5, y=0.1)

    pages = PdfReader(BytesIO(download_pdf())).pages

    fonts = [font.get_object() for page in pages for font in page["/Resources"]["/Font"].values()]
    assert fonts
    assert all("/FontFile2" in font["/FontDescriptor"] for font in fonts)


def test_logo_is_drawn(factory, team, device, player, download_pdf):
    logo = BytesIO()
    Image.new("RGB", (512, 512), "teal").save(logo, "JPEG")
    team.logo_version = "1"
    factory.save(TeamLogo(team_id=team.id, media_type="image/jpeg", content=logo.getvalue()))
    device.record("fg2_made", player)

    assert PdfReader(BytesIO(download_pdf())).pages[0].images
