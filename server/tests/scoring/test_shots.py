import pytest

from tallyhoop.scoring.shots import get_shot_zone
from tests.scoring.support import build_log, describe_play


@pytest.mark.parametrize(
    ("play_type", "x", "y", "expected_zone"),
    [
        ("fg2_made", 0.61, 0.45, "paint"),
        ("fg2_made", 0.63, 0.1, "mid_range"),
        ("fg2_miss", 0.5, 0.46, "mid_range"),
        ("fg2_made", 0.02, 0.9, "mid_range"),
        ("fg3_miss", 0.5, 0.1, "three"),
        ("fg3_made", None, None, "three"),
        ("fg2_made", None, None, None),
        ("ft_made", None, None, None),
    ],
)
def test_zone_follows_the_type_and_then_the_location(play_type, x, y, expected_zone):
    [play] = build_log(describe_play(play_type, "h1", x=x, y=y))

    assert get_shot_zone(play) == expected_zone
