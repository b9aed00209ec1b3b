import pytest

from tallyhoop.games.models import GameStatus, ResultType
from tallyhoop.orm import get_current_time
from tallyhoop.players.models import PrivacyMode


def get_page(client, team):
    return client.get(f"/teams/{team.id}").json()


def test_the_record_counts_home_and_away_games(client, factory, team, rival):
    for home_team, away_team, home_score in [
        (team, rival, 50),
        (rival, team, 30),
        (rival, team, 60),
    ]:
        factory.create_game(
            home_team, away_team, status=GameStatus.FINAL, home_score=home_score, away_score=40
        )

    record = get_page(client, team)["record"]

    assert record == {"wins": 2, "losses": 1, "ties": 0, "pointsFor": 130, "pointsAgainst": 130}


def test_final_games_are_listed_apart_from_the_schedule(client, factory, team, rival):
    for status in GameStatus:
        factory.create_game(team, rival, status=status)

    page = get_page(client, team)

    assert {game["status"] for game in page["schedule"]["items"]} == {"scheduled", "live"}
    assert [game["status"] for game in page["results"]["items"]] == ["final"]


def test_the_roster_is_ordered_by_jersey(client, factory, team):
    for jersey in ("12", "", "00", "3", "0"):
        factory.create_player(team, jersey=jersey)

    jerseys = [player["jersey"] for player in get_page(client, team)["roster"]]

    assert jerseys == ["0", "00", "3", "12", ""]


def test_the_roster_follows_the_name_rules(client, factory, team, maya):
    factory.create_player(team, privacy_mode=PrivacyMode.JERSEY_ONLY, jersey="7")
    factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN, jersey="8")
    factory.create_player(team, deleted_at=get_current_time(), jersey="9")

    names = [player["displayName"] for player in get_page(client, team)["roster"]]

    assert names == ["#7", "Maya R."]


def test_a_hidden_players_points_count_in_the_team_totals(client, factory, team, maya, finish_game):
    hidden = factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN, jersey="8")
    finish_game(team, ("fg2_made", maya), ("fg3_made", hidden))

    assert get_page(client, team)["stats"]["totals"]["points"] == 5


def test_a_forfeit_does_not_lower_the_averages(client, factory, team, rival, maya, finish_game):
    finish_game(team, ("fg3_made", maya))
    factory.create_game(team, rival, status=GameStatus.FINAL, result_type=ResultType.FORFEIT)

    assert get_page(client, team)["stats"]["averages"]["points"] == 3


@pytest.mark.parametrize("columns", [{"is_opponent": True}, {"deleted_at": get_current_time()}])
def test_an_opponent_or_deleted_team_has_no_page(client, factory, organization, columns):
    team = factory.create_team(organization, **columns)

    assert client.get(f"/teams/{team.id}").status_code == 404
