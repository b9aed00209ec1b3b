from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.scoring import get_outcomes
from tests.support.servers import serve_app


@pytest.fixture
def client(app):
    with serve_app(app) as client:
        yield client


def run_concurrently(operation, arguments):
    with ThreadPoolExecutor(max_workers=len(arguments)) as executor:
        return list(executor.map(operation, arguments))


def test_200_concurrent_uploads_all_succeed(device, home_player):
    plays = [device.build_play("ft_made", home_player) for _ in range(200)]

    replies = run_concurrently(device.upload, plays)

    assert sorted(reply["playCount"] for reply in replies) == list(range(1, 201))
    assert device.get_box()["homeScore"] == 200


def test_concurrent_copies_of_a_play_are_accepted_once(device, home_player):
    replies = run_concurrently(device.upload, [device.build_play("ft_made", home_player)] * 10)

    outcomes = sorted(get_outcomes(reply["results"][0] for reply in replies))
    assert outcomes == ["accepted"] + ["duplicate"] * 9


def test_finalize_and_a_racing_upload_never_both_succeed(device, home_player):
    device.record("ft_made", home_player)
    operations = [
        lambda: device.request("POST", "finalize", json={"playCount": 1}),
        lambda: device.upload(device.build_play("ft_made", home_player)),
    ]

    run_concurrently(lambda operation: operation(), operations)

    box = device.get_box()
    assert (box["status"], box["homeScore"]) in {("final", 1), ("live", 2)}
