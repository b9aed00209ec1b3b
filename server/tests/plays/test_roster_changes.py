from uuid import uuid4

from tallyhoop.plays import roster
from tests.support.scoring import ScorerDevice, get_outcomes


def describe_change(player_id, team_id, jersey):
    return {"playerId": player_id, "teamId": team_id, "jersey": jersey}


def get_home_jerseys(device):
    return [player["jersey"] for player in device.get_box()["home"]["players"]]


def test_player_added_at_the_table_can_score_in_the_same_batch(device, game):
    player_id = uuid4()

    device.upload(
        device.build_play("fg2_made", team=game.away_team, player_id=player_id),
        roster_changes=[describe_change(player_id, game.away_team_id, "23")],
    )

    [row] = device.get_box()["away"]["players"]
    assert (row["displayName"], row["stats"]["points"]) == ("#23", 2)


def test_repeated_addition_is_a_duplicate(device, game):
    change = describe_change(uuid4(), game.home_team_id, "23")
    device.upload(roster_changes=[change])

    assert get_outcomes(device.upload(roster_changes=[change])["rosterResults"]) == ["duplicate"]


def test_jersey_change_leaves_earlier_games_alone(
    client, device, factory, game, operator, home_player
):
    device.record("fg2_made", home_player)
    next_game = factory.create_game(game.home_team, game.away_team)
    next_device = ScorerDevice(client, next_game, operator)
    next_device.record("fg2_made", home_player)

    next_device.upload(roster_changes=[describe_change(home_player.id, game.home_team_id, "55")])

    assert (get_home_jerseys(device), get_home_jerseys(next_device)) == (["12"], ["55"])


def test_game_keeps_the_jersey_that_it_was_played_with(device, factory, home_player):
    device.record("fg2_made", home_player)

    home_player.jersey = "55"
    factory.save(home_player)
    device.record("fg2_made", home_player)

    assert get_home_jerseys(device) == ["12"]


def test_player_of_another_team_cannot_be_taken_over(device, factory, organization, game):
    stranger = factory.create_player(factory.create_team(organization))

    reply = device.upload(roster_changes=[describe_change(stranger.id, game.home_team_id, "1")])

    assert get_outcomes(reply["rosterResults"]) == ["unknown_player"]


def test_addition_to_a_full_roster_is_rejected(device, game, home_player, monkeypatch):
    monkeypatch.setattr(roster, "MAX_ROSTER_SIZE", 1)

    reply = device.upload(roster_changes=[describe_change(uuid4(), game.home_team_id, "1")])

    assert get_outcomes(reply["rosterResults"]) == ["roster_full"]


def test_final_game_rejects_roster_changes(device, game, home_player):
    device.record("fg2_made", home_player)
    device.finalize()

    reply = device.upload(roster_changes=[describe_change(uuid4(), game.home_team_id, "1")])

    assert get_outcomes(reply["rosterResults"]) == ["game_final"]
