from dataclasses import replace

import pytest

from tests.scoring.support import HIGH_SCHOOL_RULES


@pytest.mark.parametrize(
    ("periods", "period", "expected_label"),
    [(4, 3, "3rd quarter"), (2, 1, "1st half"), (6, 5, "5th period"), (2, 3, "OT"), (4, 6, "2OT")],
)
def test_period_label_follows_the_period_count(periods, period, expected_label):
    assert replace(HIGH_SCHOOL_RULES, periods=periods).format_period(period) == expected_label
