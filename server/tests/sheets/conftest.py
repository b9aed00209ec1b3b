import pytest

from tests.support.scoring import ScorerDevice
from tests.support.sheets import get_latest_sheet


@pytest.fixture
def team(factory, organization):
    coach_emails = ["ana@example.com", "ben@example.com"]
    return factory.create_team(organization, name="Northside Hawks", coach_emails=coach_emails)


@pytest.fixture
def coach(factory):
    return factory.create_user(email="ana@example.com")


@pytest.fixture
def player(factory, team):
    return factory.create_player(team)


@pytest.fixture
def device(client, game, operator):
    return ScorerDevice(client, game, operator)


@pytest.fixture
def get_sheet(client, coach, team):
    return lambda: get_latest_sheet(client, user=coach, team=team)


@pytest.fixture
def sheet(device, player, get_sheet):
    """The sheet of a game that Maya Rivera won 2-0. The worker has not run."""
    device.record("fg2_made", player)
    device.finalize()
    return get_sheet()


@pytest.fixture
def correct_game(device, player):
    def correct_game():
        device.request("POST", "reopen", json={})
        device.record("fg3_made", player)
        device.finalize()

    return correct_game
