import pytest

from tests.access.scenario import Scenario
from tests.support.servers import serve_app


@pytest.fixture
def settings(settings, closed_port):
    """These tests call the sign-in routes too, with the provider down."""
    return settings.model_copy(update={"oidc_issuer": f"http://127.0.0.1:{closed_port}"})


@pytest.fixture
def client(app):
    """A real server, because some of the routes are streams."""
    with serve_app(app) as client:
        yield client


@pytest.fixture
def scenario(client, factory):
    return Scenario(client, factory)
