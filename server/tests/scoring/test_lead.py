from tallyhoop.scoring.lead import derive_lead_history
from tests.scoring.support import HIGH_SCHOOL_RULES, RULES_WITHOUT_CLOCK, build_log, describe_play


def derive_history(*plays, rules=HIGH_SCHOOL_RULES):
    return derive_lead_history(build_log(*plays), home_team_id="home", rules=rules)


def test_history_has_the_home_lead_after_each_score():
    history = derive_history(
        describe_play("fg2_made", "h1", clock_sec=420),
        describe_play("fg3_miss", "a1", clock_sec=400),
        describe_play("fg3_made", "a1", period=2, clock_sec=470),
    )

    assert history == [(60, 2), (490, -1)]


def test_time_does_not_run_backwards_when_the_clock_is_set_back():
    history = derive_history(
        describe_play("fg2_made", "h1", clock_sec=120),
        describe_play("fg2_made", "h1", clock_sec=300),
    )

    assert history == [(360, 4)]


def test_scores_are_spread_over_their_period_without_the_clock():
    history = derive_history(*[describe_play("ft_made", "h1")] * 3, rules=RULES_WITHOUT_CLOCK)

    assert history == [(120, 1), (240, 2), (360, 3)]
