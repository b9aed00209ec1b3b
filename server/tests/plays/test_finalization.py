import pytest
from sqlalchemy import select

from tallyhoop.games.models import GameStatus, ResultType
from tallyhoop.plays.models import PlayerGameTotals, TeamGameTotals
from tallyhoop.sheets.models import StatSheet
from tests.support.scoring import get_outcomes


@pytest.fixture
def final_shot(device, home_player):
    """The only play of a game that has been finalized."""
    shot = device.record("fg2_made", home_player, x=0.5, y=0.1)
    device.finalize()
    return shot


def test_preview_lists_each_teams_coaches(device, factory, game):
    game.away_team.coach_emails = ["coach@example.com"]
    factory.save(game)

    recipients = device.request("GET", "finalize").json()["recipients"]

    assert [team["emails"] for team in recipients] == [[], ["coach@example.com"]]


def test_finalize_posts_the_final_and_stops_the_clock(device, home_player):
    device.upload(device.build_play("stl", home_player), clock=device.build_clock(is_running=True))

    device.finalize()

    box = device.get_box()
    assert (box["status"], box["clock"]["isRunning"]) == ("final", False)


def test_scheduled_game_cannot_be_finalized(device):
    assert device.finalize().json()["errorCode"] == "game_not_live"


def test_finalize_is_refused_when_plays_arrived_after_the_review(device, home_player):
    device.record("fg2_made", home_player)
    device.record("fg2_made", home_player)

    response = device.request("POST", "finalize", json={"playCount": 1})

    assert (response.status_code, response.json()["errorCode"]) == (409, "play_count_changed")


def test_repeated_finalize_issues_no_further_sheets(device, session, final_shot):
    response = device.finalize()

    assert response.status_code == 200
    assert len(session.scalars(select(StatSheet)).all()) == 2


def test_final_game_rejects_only_new_plays(device, home_player, final_shot):
    reply = device.upload(final_shot, device.build_play("foul", home_player))

    assert get_outcomes(reply["results"]) == ["duplicate", "game_final"]


def test_only_players_with_a_play_get_totals(session, home_player, away_player, final_shot):
    rows = session.execute(select(PlayerGameTotals.player_id, PlayerGameTotals.points)).all()

    assert rows == [(home_player.id, 2)]


def test_player_totals_keep_the_shots(session, final_shot):
    shots = session.scalar(select(PlayerGameTotals.shots))

    assert shots == [{"x": 0.5, "y": 0.1, "zone": "paint", "is_made": True}]


def test_stored_minutes_of_an_overtime_game_equal_the_box_score(device, session, home_player):
    device.record("sub_in", home_player, clock_sec=480)
    device.record("period_end", period=5, clock_sec=0)

    device.finalize()

    box_seconds = device.get_box()["home"]["players"][0]["stats"]["secondsPlayed"]
    assert session.scalar(select(PlayerGameTotals.seconds_played)) == box_seconds == 36 * 60


def test_reopen_removes_the_totals(device, session, final_shot):
    device.request("POST", "reopen")

    assert session.scalars(select(PlayerGameTotals)).all() == []
    assert session.scalars(select(TeamGameTotals)).all() == []


def test_late_play_counts_after_a_reopen_and_resend(device, session, game, home_player, final_shot):
    late_play = device.build_play("fg3_made", home_player)
    device.upload(late_play)

    device.request("POST", "reopen")
    device.upload(late_play, is_resend=True)
    device.finalize()

    assert session.get(TeamGameTotals, (game.id, game.home_team_id)).points == 5


def test_reopen_is_logged_with_the_operator_and_the_score(device, operator, final_shot):
    device.request("POST", "reopen", json={"reason": "Missed basket"})

    [entry] = device.request("GET", "reopenings").json()["items"]

    assert entry["operatorName"] == operator.display_name
    assert (entry["reason"], entry["homeScore"], entry["awayScore"]) == ("Missed basket", 2, 0)


def test_scorer_cannot_reopen(client, factory, game, final_shot):
    response = client.post(f"/games/{game.id}/reopen", user=factory.create_scorer(game))

    assert response.status_code == 403


def test_open_game_cannot_be_reopened(device):
    assert device.request("POST", "reopen").json()["errorCode"] == "game_not_final"


def test_reopened_forfeit_is_scheduled_again(device, factory, game):
    game.status, game.result_type, game.home_score = GameStatus.FINAL, ResultType.FORFEIT, 2
    factory.save(game)

    summary = device.request("POST", "reopen").json()

    assert (summary["status"], summary["homeScore"]) == ("scheduled", 0)
