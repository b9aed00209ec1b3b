import pytest

from tests.support.scoring import ScorerDevice


@pytest.fixture
def device(client, game, operator):
    return ScorerDevice(client, game, operator)


@pytest.fixture
def follower(client, factory, game):
    """Follows `game` with every alert on, and has the push token "phone"."""
    user = factory.create_user()
    client.put(f"/me/follows/game/{game.id}", user=user)
    client.post("/me/push-tokens", user=user, json={"token": "phone"})
    return user


@pytest.fixture
def deliver_pushes(worker, follower):
    """Run the worker, and return the title of every push so far."""

    def deliver_pushes():
        worker.run_due_jobs()
        return [push.title for push in worker.push_gateway.pushes]

    return deliver_pushes
