import pytest

from tests.support.scoring import ScorerDevice


@pytest.fixture
def rival(factory, organization):
    return factory.create_team(organization, name="River City Storm")


@pytest.fixture
def maya(factory, team):
    return factory.create_player(team)


@pytest.fixture
def finish_game(client, factory, operator, rival):
    """Score and finalize a game of `team` against `rival` from (play type, player) pairs."""

    def finish(team, *plays, **game_columns):
        device = ScorerDevice(client, factory.create_game(team, rival, **game_columns), operator)
        device.upload(*(device.build_play(play_type, player) for play_type, player in plays))
        assert device.finalize().status_code == 200
        return device

    return finish
