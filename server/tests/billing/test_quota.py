from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.receipt_verifier import FakeReceipt, FakeReceiptVerifier
from tallyhoop.app import create_app
from tallyhoop.sheets import storage
from tests.support.scoring import ScorerDevice
from tests.support.sheets import export_sheet, finalize_new_game, get_latest_sheet


@pytest.fixture
def app(settings):
    return create_app(settings, receipt_verifier=FakeReceiptVerifier())


@pytest.fixture
def create_sheet(client, factory, operator, team):
    return lambda: finalize_new_game(client, factory, operator=operator, team=team)


@pytest.fixture
def export_new_sheet(client, operator, create_sheet):
    """Export the sheet of a new game, and return the status code."""
    return lambda: export_sheet(client, user=operator, sheet=create_sheet()).status_code


def get_subscription(client, user):
    return client.get("/me/subscription", user=user).json()


def get_used_count(client, user):
    return get_subscription(client, user)["quota"]["usedCount"]


def subscribe(client, user):
    receipt = FakeReceipt(subscription_id="1", expires_at=datetime.now(UTC) + timedelta(days=2))
    client.post("/me/subscription", user=user, json={"receipt": receipt.model_dump_json()})


def export_concurrently(client, user, sheets):
    with ThreadPoolExecutor(len(sheets)) as pool:
        return list(pool.map(lambda sheet: export_sheet(client, user=user, sheet=sheet), sheets))


def test_fourth_free_export_answers_402(export_new_sheet):
    assert [export_new_sheet() for _ in range(4)] == [200, 200, 200, 402]


def test_purchase_lifts_the_limit(client, operator, export_new_sheet):
    for _ in range(3):
        export_new_sheet()

    subscribe(client, operator)

    assert export_new_sheet() == 200


def test_expired_entitlement_reverts_to_the_quota(client, operator, export_new_sheet):
    with time_machine.travel(datetime(2027, 2, 1, tzinfo=UTC)) as traveller:
        for _ in range(3):
            export_new_sheet()
        subscribe(client, operator)

        traveller.shift(timedelta(days=3))

        assert export_new_sheet() == 402


def test_subscribers_export_uses_no_quota(client, operator, export_new_sheet):
    subscribe(client, operator)

    export_new_sheet()

    assert get_used_count(client, operator) == 0


def test_ten_concurrent_exports_give_three_successes(client, operator, create_sheet):
    responses = export_concurrently(client, operator, [create_sheet() for _ in range(10)])

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 7


def test_concurrent_exports_of_one_sheet_make_one_copy(client, operator, create_sheet):
    responses = export_concurrently(client, operator, [create_sheet()] * 5)

    assert len({response.json()["id"] for response in responses}) == 1
    assert get_used_count(client, operator) == 1


def test_july_31_and_august_1_are_different_seasons(export_new_sheet):
    with time_machine.travel(datetime(2027, 7, 31, 12, tzinfo=UTC)) as traveller:
        july_statuses = [export_new_sheet() for _ in range(4)]
        traveller.shift(timedelta(days=1))

        assert (july_statuses[-1], export_new_sheet()) == (402, 200)


def test_downloads_use_no_quota(client, operator, create_sheet):
    sheet = create_sheet()
    copy = export_sheet(client, user=operator, sheet=sheet).json()

    for pdf_url in (sheet["pdfUrl"], copy["pdfUrl"], copy["pdfUrl"]):
        assert client.get(pdf_url, user=operator).status_code == 200

    assert get_used_count(client, operator) == 1


def test_failed_export_uses_no_quota(client, operator, export_new_sheet, monkeypatch):
    def fail_to_render(_content):
        raise RuntimeError("rendering failed")

    monkeypatch.setattr(storage, "render_sheet", fail_to_render)

    with pytest.raises(RuntimeError, match="rendering failed"):
        export_new_sheet()

    assert get_used_count(client, operator) == 0


def test_exporting_a_correction_of_an_exported_game_uses_no_quota(client, operator, game, team):
    device = ScorerDevice(client, game, operator)
    device.record("fg2_made", team=team)
    codes = set()
    for _ in range(2):
        device.finalize()
        sheet = get_latest_sheet(client, user=operator, team=team)
        codes.add(export_sheet(client, user=operator, sheet=sheet).json()["verificationCode"])
        device.request("POST", "reopen", json={})

    assert (len(codes), get_used_count(client, operator)) == (2, 1)


def test_purchase_entitles_only_the_account_that_restored_it_last(client, factory, operator):
    other_user = factory.create_user()

    subscribe(client, operator)
    subscribe(client, other_user)

    assert not get_subscription(client, operator)["entitlement"]["coachActive"]
    assert get_subscription(client, other_user)["entitlement"]["coachActive"]
