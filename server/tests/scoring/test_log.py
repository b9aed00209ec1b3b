from hypothesis import given
from hypothesis import strategies as st

from tallyhoop.scoring.log import resolve_log
from tests.scoring.support import build_log, describe_play

PLAYS = st.builds(
    describe_play,
    st.just("stl"),
    st.just("h1"),
    device_id=st.sampled_from("abc"),
    seq=st.integers(0, 5),
    device_ts=st.integers(0, 5),
)


@given(st.lists(PLAYS, max_size=12), st.data())
def test_order_of_arrival_does_not_affect_game_order(plays, data):
    log = build_log(*plays)

    assert resolve_log(data.draw(st.permutations(log))) == resolve_log(log)


def test_long_chain_of_inserts_is_resolved():
    inserts = [describe_play("stl", "h1", insert_after_play_id=f"p{n}") for n in range(1, 5000)]
    log = build_log(describe_play("stl", "h1"), *inserts)

    assert resolve_log(log) == log
