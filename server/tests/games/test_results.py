import pytest

from tests.support.management import get_box, get_refusal, record_basket


@pytest.fixture
def enter_result(client, operator, game):
    def send_result(result_type, home_score, away_score):
        body = {"resultType": result_type, "homeScore": home_score, "awayScore": away_score}
        return client.put(f"/games/{game.id}/result", user=operator, json=body)

    return send_result


def test_entered_score_makes_the_game_final_without_statistics(client, game, enter_result):
    enter_result("score_only", 41, 38)

    box = get_box(client, game)
    assert (box["status"], box["homeScore"], box["awayScore"]) == ("final", 41, 38)
    assert box["home"]["players"] == []


def test_entered_result_can_be_corrected(client, game, enter_result):
    enter_result("score_only", 41, 38)

    enter_result("forfeit", 0, 2)

    box = get_box(client, game)
    assert (box["resultType"], box["homeScore"], box["awayScore"]) == ("forfeit", 0, 2)


def test_forfeit_needs_a_winner(enter_result):
    assert get_refusal(enter_result("forfeit", 0, 0)) == (422, "tied_forfeit")


def test_game_with_plays_refuses_an_entered_result(
    client, factory, operator, team, game, enter_result
):
    record_basket(client, operator, game, factory.create_player(team))

    assert get_refusal(enter_result("score_only", 41, 38)) == (409, "game_has_plays")


def test_reopening_returns_the_game_to_the_schedule(client, operator, game, enter_result):
    enter_result("score_only", 41, 38)

    client.post(f"/games/{game.id}/reopen", user=operator, json={})

    box = get_box(client, game)
    assert (box["status"], box["homeScore"], box["awayScore"]) == ("scheduled", 0, 0)
