import pytest

from tallyhoop.live.view import LATEST_PLAY_COUNT


def get_wording(device):
    return [(row["text"], row["detail"]) for row in device.get_feed()["plays"]]


@pytest.mark.parametrize(
    ("play_type", "expected_text", "expected_category"),
    [
        ("fg3_made", "Maya R. makes a three", "score"),
        ("ft_miss", "Maya R. misses a free throw", "miss"),
        ("foul", "Maya R. foul", "foul"),
        ("to", "Maya R. turnover", "turnover"),
        ("deflection", "Maya R. deflection", "other"),
        ("timeout", "Northside Hawks timeout", "other"),
        ("period_end", "End of 1st quarter", "other"),
    ],
)
def test_row_has_its_text_and_category(
    device, home_player, play_type, expected_text, expected_category
):
    device.record(play_type, home_player)

    [row] = device.get_feed()["plays"]

    assert (row["text"], row["category"]) == (expected_text, expected_category)


def test_block_and_rebound_are_details_of_the_miss(device, home_player, away_player):
    device.record("fg2_miss", home_player)
    device.record("blk", away_player)
    device.record("oreb", home_player)

    assert get_wording(device) == [("Maya R. misses a two", "Block: Ava D. · Rebound: Maya R.")]


def test_foul_counts_the_players_fouls(device, home_player):
    device.record("technical_foul", home_player)
    device.record("foul", home_player)

    assert get_wording(device)[-1] == ("Maya R. foul", "2nd personal")


def test_substitution_is_one_row(device, factory, game, home_player):
    device.record("sub_out", home_player)
    device.record(
        "sub_in", factory.create_player(game.home_team, first_name="Zoë", last_name="Kim")
    )

    assert get_wording(device) == [("Northside Hawks lineup", "In: Zoë K. · Out: Maya R.")]


def test_score_adjustment_is_visible(device, game):
    device.record("score_adjustment", team=game.away_team, point_delta=2)

    assert get_wording(device) == [("River City Storm score corrected by +2", None)]


def test_shot_has_its_location_and_zone(device, home_player):
    device.record("fg2_miss", home_player, x=0.2, y=0.2)

    [row] = device.get_feed()["plays"]

    assert (row["x"], row["y"], row["zone"], row["side"]) == (0.2, 0.2, "mid_range", "home")


def test_voided_play_disappears(device, home_player):
    device.record("void", target_play_id=device.record("foul", home_player)["id"])

    assert get_wording(device) == []


def test_document_holds_the_end_of_the_feed(device, home_player):
    device.upload(*(device.build_play("ft_made", home_player) for _ in range(20)))

    box = device.get_box()

    assert box["feedLength"] == 20
    assert box["latestPlays"] == device.get_feed()["plays"][-LATEST_PLAY_COUNT:]


def test_append_keeps_the_feed_version(device, home_player):
    feed_version = device.get_box()["feedVersion"]

    device.record("fg2_made", home_player)

    assert device.get_box()["feedVersion"] == feed_version


@pytest.mark.parametrize(
    ("play_type", "field_name"),
    [("void", "target_play_id"), ("blk", "replaces_play_id"), ("blk", "insert_after_play_id")],
)
def test_change_to_earlier_plays_increments_the_feed_version(
    device, home_player, play_type, field_name
):
    first_play = device.record("stl", home_player)
    device.record("fg2_made", home_player)
    feed_version = device.get_box()["feedVersion"]

    device.record(play_type, home_player, **{field_name: first_play["id"]})

    assert device.get_box()["feedVersion"] == feed_version + 1
