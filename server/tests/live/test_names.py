import json

import pytest

from tallyhoop.live.service import mark_games_changed
from tallyhoop.live.view import load_game_view
from tallyhoop.players.models import PrivacyMode


@pytest.fixture
def hidden_player(factory, game):
    return factory.create_player(
        game.home_team, first_name="Zelda", jersey="88", privacy_mode=PrivacyMode.HIDDEN
    )


def get_home_names(device):
    return [row["displayName"] for row in device.get_box()["home"]["players"]]


def test_default_player_shows_a_first_name_and_an_initial(device, home_player):
    device.record("fg2_made", home_player)

    assert get_home_names(device) == ["Maya R."]


def test_acceptance_check_5_jersey_only_player_shows_only_a_number(device, factory, game):
    player = factory.create_player(game.home_team, jersey="7", privacy_mode=PrivacyMode.JERSEY_ONLY)

    device.record("fg2_made", player)

    assert get_home_names(device) == ["#7"]
    assert player.first_name not in json.dumps(device.get_box())


def test_acceptance_check_6_hidden_player_counts_only_in_the_totals(device, hidden_player):
    device.record("fg3_made", hidden_player)

    home = device.get_box()["home"]

    assert (home["players"], home["teamStats"], home["totals"]["points"]) == ([], None, 3)


def test_acceptance_check_7_event_publishes_default_players_full_names(
    device, factory, organization, game, home_player
):
    game.event = factory.create_event(organization, publish_full_names=True)
    factory.save(game)
    player = factory.create_player(game.home_team, jersey="7", privacy_mode=PrivacyMode.JERSEY_ONLY)

    device.record("fg3_made", home_player)
    device.record("fg2_made", player)

    assert get_home_names(device) == ["Maya Rivera", "#7"]


def test_hidden_player_is_anonymous_in_the_feed(device, hidden_player):
    device.record("fg3_made", hidden_player)

    [row] = device.get_feed()["plays"]

    assert (row["text"], row["playerId"]) == ("Player makes a three", None)


def test_hidden_players_foul_has_no_running_count(device, hidden_player):
    device.record("foul", hidden_player)

    assert device.get_feed()["plays"][0]["detail"] is None


def test_hidden_player_is_anonymous_in_lineups(device, home_player, hidden_player):
    device.record("sub_in", hidden_player)
    device.record("sub_in", home_player)
    device.record("fg2_made", home_player)

    assert device.get_box()["home"]["lineups"][0]["playerIndexes"] == [0, None]


def test_privacy_change_applies_to_the_next_read(app, device, factory, game, home_player):
    device.record("fg2_made", home_player)
    device.get_box()
    device.get_feed()

    home_player.profile.privacy_mode = PrivacyMode.JERSEY_ONLY
    factory.save(home_player)
    with app.state.database.begin() as session:
        mark_games_changed(session, game_ids=[game.id])

    assert get_home_names(device) == ["#12"]
    assert device.get_feed()["plays"][0]["text"] == "#12 makes a two"


def test_teams_own_view_has_only_its_own_full_names(
    device, session, game, home_player, away_player
):
    device.record("fg2_made", home_player)
    device.record("fg2_made", away_player)

    view = load_game_view(session, game=game, full_name_team_id=game.home_team_id)

    document = view.build_document()
    assert document.home.players[0].display_name == "Maya Rivera"
    assert document.away.players[0].display_name == "Ava D."


def test_hidden_players_share_one_line(device, factory, session, game, home_player, hidden_player):
    other_player = factory.create_player(game.home_team, privacy_mode=PrivacyMode.HIDDEN)
    for player in (home_player, hidden_player, other_player):
        device.record("fg2_made", player)

    line = load_game_view(session, game=game).build_hidden_players_line(game.home_team_id)

    assert (line.points, line.seconds_played) == (4, None)
