from datetime import timedelta

import pytest

from tallyhoop.games.access import FINAL_GRACE_PERIOD, UNPLAYED_GRACE_PERIOD
from tallyhoop.games.models import GameStatus
from tallyhoop.games.router import SCORER_CODE_LIMIT
from tallyhoop.orm import get_current_time
from tests.support.management import build_game_body, get_refusal

MINUTE = timedelta(minutes=1)


@pytest.fixture
def create_game(factory, organization, team):
    away_team = factory.create_team(organization)
    defaults = {"start_at": get_current_time()}
    return lambda **columns: factory.create_game(team, away_team, **defaults | columns)


@pytest.fixture
def game(create_game):
    return create_game()


@pytest.fixture
def event(factory, organization):
    return factory.create_event(organization, end_date=get_current_time().date())


@pytest.fixture
def volunteer(factory):
    return factory.create_user(display_name="Sam Ortiz")


@pytest.fixture
def create_game_code(client, operator):
    def create_code(game):
        record = client.post(f"/games/{game.id}/scorer-code", user=operator).json()
        return record["scorerCode"]["code"]

    return create_code


@pytest.fixture
def court_code(client, operator, event):
    path = f"/events/{event.id}/scorer-code"
    record = client.post(path, user=operator, json={"court": "Court 1"}).json()
    return record["courtScorers"][0]["scorerCode"]["code"]


@pytest.fixture
def redeem_code(client, volunteer):
    return lambda code: client.post("/me/scorer-codes", user=volunteer, json={"code": code})


@pytest.fixture
def can_score(client, volunteer):
    return lambda game: client.get(f"/games/{game.id}/log", user=volunteer).status_code == 200


def set_scorer_emails(client, user, game, emails):
    client.put(f"/games/{game.id}", user=user, json=build_game_body(game, scorerEmails=emails))


def test_scorer_is_assigned_by_address_in_any_case(client, operator, game, volunteer, can_score):
    set_scorer_emails(client, operator, game, [volunteer.email.upper()])

    assert can_score(game)


def test_removed_address_loses_access(client, operator, game, volunteer, can_score):
    set_scorer_emails(client, operator, game, [volunteer.email])

    set_scorer_emails(client, operator, game, [])

    assert not can_score(game)


def test_address_assigned_to_a_court_covers_only_its_games(
    client, operator, event, volunteer, create_game, can_score
):
    games = [create_game(event=event, court=court) for court in event.courts]
    body = {"court": "Court 1", "scorerEmails": [volunteer.email]}

    client.put(f"/events/{event.id}/scorers", user=operator, json=body)

    assert [can_score(game) for game in games] == [True, False]


def test_game_code_covers_only_its_game(
    game, create_game, create_game_code, redeem_code, can_score
):
    redeem_code(create_game_code(game).lower())

    assert (can_score(game), can_score(create_game())) == (True, False)


def test_asking_for_a_code_again_returns_the_same_one(game, create_game_code):
    assert create_game_code(game) == create_game_code(game)


def test_operator_sees_each_redeeming_scorer_once(
    client, operator, game, create_game_code, redeem_code
):
    for _ in range(2):
        redeem_code(create_game_code(game))

    record = client.get(f"/manage/games/{game.id}", user=operator).json()

    assert record["scorerCode"]["scorerNames"] == ["Sam Ortiz"]


def test_editing_the_game_keeps_scorers_who_used_the_code(
    client, operator, game, create_game_code, redeem_code, can_score
):
    redeem_code(create_game_code(game))

    set_scorer_emails(client, operator, game, [])

    assert can_score(game)


def test_revoking_a_code_removes_its_scorers(
    client, operator, game, create_game_code, redeem_code, can_score
):
    code = create_game_code(game)
    redeem_code(code)

    client.delete(f"/games/{game.id}/scorer-code", user=operator)

    assert not can_score(game)
    assert get_refusal(redeem_code(code)) == (422, "unknown_code")


def test_court_code_returns_the_courts_games(event, create_game, court_code, redeem_code):
    games = [create_game(event=event, court=court) for court in event.courts]

    redemption = redeem_code(court_code).json()

    assert [each["id"] for each in redemption["games"]] == [str(games[0].id)]


def test_court_code_covers_games_added_later(
    event, create_game, court_code, redeem_code, can_score
):
    redeem_code(court_code)

    assert can_score(create_game(event=event, court="Court 1"))


def test_revoking_a_court_code_removes_its_scorers(
    client, operator, event, create_game, court_code, redeem_code, can_score
):
    redeem_code(court_code)

    client.delete(f"/events/{event.id}/scorer-code", user=operator, params={"court": "Court 1"})

    assert not can_score(create_game(event=event, court="Court 1"))


def test_court_code_expires_after_its_event(factory, event, court_code, redeem_code):
    event.end_date -= timedelta(days=2)
    factory.save(event)

    assert get_refusal(redeem_code(court_code)) == (422, "expired_code")


@pytest.mark.parametrize(
    ("age", "expected"), [(FINAL_GRACE_PERIOD - MINUTE, True), (FINAL_GRACE_PERIOD + MINUTE, False)]
)
def test_access_by_code_ends_a_day_after_the_final(
    factory, game, create_game_code, redeem_code, can_score, age, expected
):
    redeem_code(create_game_code(game))

    game.status, game.finalized_at = GameStatus.FINAL, get_current_time() - age
    factory.save(game)

    assert can_score(game) is expected


def test_code_of_a_game_that_was_never_played_expires(create_game, create_game_code, redeem_code):
    game = create_game(start_at=get_current_time() - UNPLAYED_GRACE_PERIOD - MINUTE)

    assert get_refusal(redeem_code(create_game_code(game))) == (422, "expired_code")


def test_code_of_an_unfinished_game_stays_valid(create_game, create_game_code, redeem_code):
    start_at = get_current_time() - 2 * UNPLAYED_GRACE_PERIOD
    game = create_game(start_at=start_at, status=GameStatus.LIVE)

    assert redeem_code(create_game_code(game)).status_code == 201


def test_guessing_scorer_codes_is_rate_limited(redeem_code):
    for _ in range(SCORER_CODE_LIMIT.amount):
        redeem_code("WRONG")

    assert redeem_code("WRONG").status_code == 429
