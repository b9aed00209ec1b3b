from tallyhoop.scoring.box_score import derive_team_box
from tallyhoop.scoring.lineups import Lineup
from tests.scoring.support import HIGH_SCHOOL_RULES, RULES_WITHOUT_CLOCK, build_log, describe_play

PERIOD_END = {"type": "period_end", "clock_sec": 0}


def derive_lineups(*plays, rules=HIGH_SCHOOL_RULES):
    return derive_team_box(build_log(*plays), team_id="home", rules=rules).rotation.lineups


def describe_substitution(outgoing_id, incoming_id, clock_sec):
    return [
        describe_play("sub_out", outgoing_id, clock_sec=clock_sec),
        describe_play("sub_in", incoming_id, clock_sec=clock_sec),
    ]


def test_stints_of_the_same_players_add_up():
    lineups = derive_lineups(
        describe_play("sub_in", "h1"),
        describe_play("fg2_made", "h1"),
        *describe_substitution("h1", "h2", 400),
        *describe_substitution("h2", "h1", 100),
        describe_play("fg3_made", "a1"),
        PERIOD_END,
    )

    assert lineups == [Lineup(frozenset({"h1"}), 180, 2, 3), Lineup(frozenset({"h2"}), 300, 0, 0)]


def test_sets_passed_through_during_a_substitution_are_no_lineups():
    lineups = derive_lineups(
        describe_play("sub_in", "h1"),
        describe_play("sub_in", "h2"),
        *describe_substitution("h2", "h3", 200),
        PERIOD_END,
    )

    assert [lineup.player_ids for lineup in lineups] == [{"h1", "h2"}, {"h1", "h3"}]


def test_without_the_clock_only_lineups_that_saw_a_score_are_listed():
    lineups = derive_lineups(
        describe_play("sub_in", "h1"),
        *describe_substitution("h1", "h2", 200),
        describe_play("fg2_made", "a1"),
        rules=RULES_WITHOUT_CLOCK,
    )

    assert [lineup.player_ids for lineup in lineups] == [{"h2"}]
