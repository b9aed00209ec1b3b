from hypothesis import given
from hypothesis import strategies as st

from tallyhoop.scoring.feed import group_plays
from tallyhoop.scoring.play_types import PlayType
from tests.scoring.support import build_log, describe_play

PLAYS = st.builds(describe_play, st.sampled_from(PlayType), st.sampled_from(["h1", "a1"]))


def group_types(*plays):
    groups = group_plays(build_log(*plays), home_team_id="home")
    return [[play.type for play in (group.play, *group.details)] for group in groups]


def test_assist_joins_its_teams_basket():
    plays = describe_play("fg2_made", "h1"), describe_play("ast", "h2")

    assert group_types(*plays) == [["fg2_made", "ast"]]


def test_assist_does_not_join_the_opponents_basket():
    plays = describe_play("fg2_made", "h1"), describe_play("ast", "a1")

    assert group_types(*plays) == [["fg2_made"], ["ast"]]


def test_assist_joins_its_basket_across_an_and_one_foul():
    plays = describe_play("fg2_made", "h1"), describe_play("foul", "a1"), describe_play("ast", "h2")

    assert group_types(*plays) == [["fg2_made", "ast"], ["foul"]]


def test_turnover_leads_its_row_even_when_the_steal_came_first():
    assert group_types(describe_play("stl", "h1"), describe_play("to", "a1")) == [["to", "stl"]]


def test_second_rebound_gets_its_own_row():
    plays = describe_play("ft_miss", "h1"), describe_play("dreb", "a1"), describe_play("dreb", "a2")

    assert group_types(*plays) == [["ft_miss", "dreb"], ["dreb"]]


def test_rows_carry_the_running_score():
    log = build_log(describe_play("fg3_made", "h1"), describe_play("ft_made", "a1"))

    groups = group_plays(log, home_team_id="home")

    assert [(group.home_score, group.away_score) for group in groups] == [(3, 0), (3, 1)]


@given(st.lists(PLAYS, max_size=12), st.lists(PLAYS, max_size=6))
def test_appended_plays_change_at_most_the_last_two_rows(plays, appended_plays):
    settled_rows = group_types(*plays)[:-2]

    assert group_types(*plays, *appended_plays)[: len(settled_rows)] == settled_rows
