import csv
import io

import pytest

from tallyhoop.players.models import PrivacyMode
from tests.support.scoring import ScorerDevice


@pytest.fixture
def device(client, game, operator):
    return ScorerDevice(client, game, operator)


@pytest.fixture
def download(client, operator, team):
    return lambda path: client.get(f"/teams/{team.id}/exports/{path}", user=operator)


def read_csv(response):
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def get_points(rows):
    return [(row["Player"], row["PTS"]) for row in rows]


def read_maxpreps(response):
    return list(csv.DictReader(response.text.splitlines(), delimiter="|"))


def test_game_csv_shows_full_names_for_the_own_team_only(download, device, factory, game):
    device.record("fg3_made", factory.create_player(game.home_team))
    device.record("fg2_made", factory.create_player(game.away_team, first_name="Nora"))

    assert get_points(read_csv(download(f"games/{game.id}.csv"))) == [
        ("Maya Rivera", "3"),
        ("Totals", "3"),
        ("Nora R.", "2"),
        ("Totals", "2"),
    ]


@pytest.mark.parametrize("path", ["games/{game_id}.csv", "season.csv"])
def test_hidden_players_share_one_row(download, device, factory, game, team, path):
    for jersey in ("4", "5"):
        player = factory.create_player(team, jersey=jersey, privacy_mode=PrivacyMode.HIDDEN)
        device.record("fg2_made", player)
    device.finalize()

    first_row = read_csv(download(path.format(game_id=game.id)))[0]

    assert (first_row["Jersey"], first_row["Player"], first_row["PTS"]) == ("", "Player", "4")


def test_name_that_looks_like_a_formula_stays_text(download, device, factory, game, team):
    device.record("ft_made", factory.create_player(team, first_name="=1+1"))

    assert read_csv(download(f"games/{game.id}.csv"))[0]["Player"] == "'=1+1 Rivera"


def test_zero_and_double_zero_stay_distinct(download, device, factory, game, team):
    device.record("fg2_made", factory.create_player(team, jersey="0"))
    device.record("ft_made", factory.create_player(team, jersey="00"))

    csv_rows = read_csv(download(f"games/{game.id}.csv"))[:2]
    maxpreps_rows = read_maxpreps(download(f"games/{game.id}/maxpreps.txt"))

    assert [row["Jersey"] for row in csv_rows + maxpreps_rows] == ["#0", "#00", "0", "00"]


def test_season_csv_adds_up_final_games(download, client, operator, factory, game, team):
    player = factory.create_player(team)
    for played_game in (game, factory.create_game(team, game.away_team)):
        device = ScorerDevice(client, played_game, operator)
        device.record("fg3_made", player)
        device.finalize()

    row = read_csv(download("season.csv"))[0]

    assert (row["GP"], row["PTS"], row["PPG"]) == ("2", "6", "3.0")


def test_maxpreps_file_omits_untracked_columns(download, device, factory, game, team):
    player = factory.create_player(team)
    device.record("fg3_made", player)
    device.record("stl", player)

    assert download(f"games/{game.id}/maxpreps.txt").text.splitlines() == [
        "Jersey|Points|TwoPointsMade|TwoPointAttempts|ThreePointsMade|ThreePointAttempts"
        "|FreeThrowsMade|FreeThrowAttempts|Steals|PersonalFouls|TechnicalFouls",
        "12|3|0|0|1|1|0|0|1|0|0",
    ]


def test_maxpreps_file_omits_hidden_players(download, device, factory, game, team):
    device.record("fg3_made", factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN))

    assert read_maxpreps(download(f"games/{game.id}/maxpreps.txt")) == []


def test_game_of_other_teams_is_not_found(download, factory, organization, game):
    other_game = factory.create_game(game.away_team, factory.create_team(organization))

    assert download(f"games/{other_game.id}.csv").status_code == 404


def test_file_name_holds_no_header_syntax(download, session, team):
    team.name = 'Águilas"; x=1'
    session.commit()

    header = download("season.csv").headers["Content-Disposition"]

    assert header == 'attachment; filename="aguilas-x-1-2026-27.csv"'
