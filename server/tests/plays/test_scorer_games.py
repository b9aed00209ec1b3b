from datetime import timedelta

from tallyhoop.games.access import UNPLAYED_GRACE_PERIOD
from tallyhoop.games.models import GameStatus, ScorerAssignment, ScorerCode
from tallyhoop.orm import get_current_time
from tallyhoop.players.models import PrivacyMode
from tests.support.queries import count_queries


def list_game_ids(client, user):
    return [game["id"] for game in client.get("/me/games", user=user).json()["items"]]


def test_scorer_sees_only_assigned_games(client, factory, game):
    factory.create_game(game.home_team, game.away_team)

    assert list_game_ids(client, factory.create_scorer(game)) == [str(game.id)]


def test_games_are_ordered_live_upcoming_final_overdue(client, factory, operator, organization):
    now = get_current_time()
    teams = factory.create_team(organization), factory.create_team(organization)
    overdue = factory.create_game(*teams, start_at=now - timedelta(days=3))
    final = factory.create_game(*teams, status=GameStatus.FINAL, finalized_at=now)
    upcoming = factory.create_game(*teams, start_at=now + timedelta(hours=1))
    live = factory.create_game(*teams, status=GameStatus.LIVE)

    expected_ids = [str(game.id) for game in (live, upcoming, final, overdue)]
    assert list_game_ids(client, operator) == expected_ids


def test_old_final_game_is_not_listed(client, factory, operator, game):
    game.status = GameStatus.FINAL
    game.finalized_at = get_current_time() - timedelta(days=3)
    factory.save(game)

    assert list_game_ids(client, operator) == []


def test_query_count_does_not_grow_with_the_list(app, client, factory, operator, game, home_player):
    query_count = count_queries(app, lambda: list_game_ids(client, operator))
    for _ in range(3):
        factory.create_game(game.home_team, game.away_team)

    assert count_queries(app, lambda: list_game_ids(client, operator)) == query_count


def test_hidden_player_of_a_team_that_revoked_its_grant_is_not_listed(device, factory, game, team):
    factory.create_player(team, privacy_mode=PrivacyMode.HIDDEN)
    game.revoked_team_ids = [team.id]
    factory.save(game)

    assert device.get_log()["game"]["players"] == []


def test_scorer_sees_restricted_players_by_jersey(device, factory, game, home_player):
    factory.create_player(game.home_team, jersey="7", privacy_mode=PrivacyMode.JERSEY_ONLY)
    factory.create_player(game.home_team, jersey="9", privacy_mode=PrivacyMode.HIDDEN)

    names = [player["displayName"] for player in device.get_log()["game"]["players"]]

    assert names == ["#7", "#9", "Maya R."]


def test_deleted_player_without_plays_is_not_listed(device, factory, game):
    factory.create_player(game.home_team, deleted_at=get_current_time())

    assert device.get_log()["game"]["players"] == []


def test_log_skips_the_plays_that_the_device_has(device, home_player):
    device.record("stl", home_player)
    play = device.record("fg2_made", home_player)

    log = device.get_log(after=1)

    assert ([item["id"] for item in log["plays"]], log["playCount"]) == ([play["id"]], 2)


def test_log_names_the_scorer_that_the_server_saw(device, operator, home_player):
    device.record("stl", home_player, scorer_name="Somebody Else")

    assert device.get_log()["plays"][0]["scorerName"] == operator.display_name


def test_scorer_code_expires_between_two_requests(client, factory, game, time_machine):
    game.start_at = get_current_time()
    scorer = factory.create_user()
    code = factory.save(ScorerCode(game_id=game.id))
    factory.save(ScorerAssignment(game_id=game.id, user_id=scorer.id, scorer_code_id=code.id))
    assert client.get(f"/games/{game.id}/log", user=scorer).status_code == 200

    time_machine.move_to(game.start_at + UNPLAYED_GRACE_PERIOD + timedelta(hours=1))

    assert client.get(f"/games/{game.id}/log", user=scorer).status_code == 403
