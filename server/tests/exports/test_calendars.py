from datetime import UTC, datetime

import pytest
from icalendar import Calendar


@pytest.fixture
def event(factory, organization, session, game):
    game.event = factory.create_event(organization)
    game.court = "Court 1"
    session.commit()
    return game.event


def read_entries(client, path):
    return Calendar.from_ical(client.get(f"{path}/calendar.ics").content).events


def move_game(client, operator, game):
    body = {
        "homeTeamId": str(game.home_team_id),
        "awayTeamId": str(game.away_team_id),
        "eventId": str(game.event_id),
        "court": "Court 2",
        "startAt": "2027-01-10T18:00:00Z",
    }
    assert client.put(f"/games/{game.id}", user=operator, json=body).status_code == 200


def test_team_calendar_lists_its_games(client, team, game):
    [entry] = read_entries(client, f"/teams/{team.id}")

    assert (entry["summary"], entry.start) == ("River City Storm at Northside Hawks", game.start_at)


def test_entry_follows_a_change_of_time_and_court(client, operator, event, game):
    move_game(client, operator, game)

    [entry] = read_entries(client, f"/events/{event.slug}")

    assert entry.start == datetime(2027, 1, 10, 18, tzinfo=UTC)
    assert entry["location"] == "Winter Showcase · Court 2"


def test_moved_game_replaces_its_entry(client, operator, event, game):
    [before] = read_entries(client, f"/events/{event.slug}")
    move_game(client, operator, game)

    [after] = read_entries(client, f"/events/{event.slug}")

    assert after["uid"] == before["uid"]
    assert after["sequence"] > before["sequence"]
