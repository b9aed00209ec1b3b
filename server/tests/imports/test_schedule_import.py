from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from tallyhoop.games.models import Game
from tallyhoop.teams.models import AgeGroup

HEADER = "Date,Time,Court,Home,Away\n"
FIRST_GAME = "1/9,9:00 AM,1,northside hawks,Lakeside Owls\n"


@pytest.fixture
def event(factory, organization):
    return factory.create_event(organization)


@pytest.fixture
def post_schedule(client, operator, event):
    def post_schedule(rows, *, is_preview=False):
        path = f"/events/{event.id}/schedule-imports{'/preview' if is_preview else ''}"
        return client.post(path, user=operator, files={"file": ("schedule", HEADER + rows)})

    return post_schedule


def count_games(session):
    return session.scalar(select(func.count(Game.id)))


def test_times_are_in_the_event_time_zone(post_schedule, session):
    post_schedule(FIRST_GAME)

    assert session.scalar(select(Game.start_at)) == datetime(2027, 1, 9, 15, tzinfo=UTC)


def test_known_team_is_matched_and_an_unknown_one_becomes_an_opponent(post_schedule, team):
    [game] = post_schedule(FIRST_GAME).json()["games"]

    assert (game["home"]["teamId"], game["away"]["teamId"]) == (str(team.id), None)


def test_team_of_another_organization_is_not_matched(post_schedule, factory):
    factory.create_team(factory.create_organization(), name="Lakeside Owls")

    assert post_schedule(FIRST_GAME).json()["games"][0]["away"]["teamId"] is None


def test_age_group_tells_two_teams_of_one_name_apart(post_schedule, factory, organization):
    factory.create_team(organization, name="Owls", age_group=AgeGroup.UNDER_12)
    older_team = factory.create_team(organization, name="Owls", age_group=AgeGroup.UNDER_14)

    [game] = post_schedule("1/9,9 AM,1,Owls 14U,Foxes").json()["games"]

    assert game["home"]["teamId"] == str(older_team.id)


def test_new_court_is_added_to_the_event(post_schedule, session, event):
    post_schedule(FIRST_GAME + "1/9,9 AM,3,Foxes,Bears")

    session.refresh(event)
    assert event.courts == ["Court 1", "Court 2", "Court 3"]


def test_preview_stores_nothing(post_schedule, session):
    post_schedule(FIRST_GAME, is_preview=True)

    assert count_games(session) == 0


def test_importing_twice_adds_nothing(post_schedule, session):
    post_schedule(FIRST_GAME)
    post_schedule(FIRST_GAME)

    assert count_games(session) == 1


def test_double_booked_court_names_both_rows(post_schedule):
    response = post_schedule(FIRST_GAME + "1/9,9:15 AM,Court 1,Foxes,Bears", is_preview=True)

    assert response.json()["problems"] == [
        {"rowNumber": 3, "cause": "Court 1 is double-booked with row 2."}
    ]


def test_court_of_a_scheduled_game_cannot_be_booked(post_schedule):
    post_schedule(FIRST_GAME)

    [problem] = post_schedule("1/9,9 AM,1,Foxes,Bears", is_preview=True).json()["problems"]

    assert "already scheduled" in problem["cause"]


def test_file_with_a_problem_saves_no_game(post_schedule, session):
    response = post_schedule(FIRST_GAME + "1/9,later,1,Foxes,Bears")

    assert (response.status_code, count_games(session)) == (422, 0)


def test_weekend_of_72_games_takes_one_import(post_schedule, session):
    rows = (
        f"1/{day},{hour}:00,{court},Home {court},Away {hour}"
        for day in (9, 10)
        for hour in range(9, 18)
        for court in range(1, 5)
    )

    post_schedule("\n".join(rows))

    assert count_games(session) == 72
