"""Fixtures for the real app on PostgreSQL and Redis. Every test commits, and starts empty."""

import socket
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import create_engine, text
from sqlalchemy.orm import Session

from dev import databases
from tallyhoop.app import create_app
from tallyhoop.database import Database
from tallyhoop.models import metadata
from tallyhoop.settings import Settings
from tests.support.clients import ApiClient
from tests.support.factories import Factory
from tests.support.mail import MailServer
from tests.support.scoring import ScorerDevice
from tests.support.worker import InlineWorker


@pytest.fixture(scope="session")
def database_url():
    url = databases.replace_database_name(databases.DATABASE_URL, f"tallyhoop_test_{uuid4().hex}")
    try:
        databases.create_database(url)
        yield url
    finally:
        databases.drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def empty_database(engine):
    statements = (f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables))
    with engine.begin() as connection:
        connection.execute(text("; ".join(statements)))


@pytest.fixture
def redis_key_prefix():
    prefix = f"tallyhoop-test-{uuid4().hex}"
    yield prefix
    with Redis.from_url(databases.REDIS_URL) as redis:
        for key in redis.scan_iter(f"{prefix}:*", count=10_000):
            redis.delete(key)


@pytest.fixture
def settings(database_url, empty_database, redis_key_prefix):
    return Settings(
        database_url=database_url,
        redis_url=databases.REDIS_URL,
        redis_key_prefix=redis_key_prefix,
        public_url="https://tallyhoop.example.com",
        session_secret="a-session-secret-that-only-tests-use",
        oidc_issuer="http://127.0.0.1/identity-provider",
        oidc_client_id="tallyhoop-test",
    )


@pytest.fixture
def database(settings):
    database = Database(settings)
    yield database
    database.engine.dispose()


@pytest.fixture
def app(settings):
    return create_app(settings)


@pytest.fixture
def client(app, settings):
    with TestClient(app) as test_client:
        yield ApiClient(test_client, settings)


@pytest.fixture
def session(engine, empty_database):
    """A session for arranging and inspecting rows. `expire_all` shows the API's changes."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def factory(session):
    return Factory(session)


@pytest.fixture
def operator(factory):
    return factory.create_user()


@pytest.fixture
def organization(factory, operator):
    return factory.create_organization(operator)


@pytest.fixture
def team(factory, organization):
    return factory.create_team(organization, name="Northside Hawks")


@pytest.fixture
def game(factory, organization, team):
    away_team = factory.create_team(organization, name="River City Storm")
    return factory.create_game(team, away_team)


@pytest.fixture
def home_player(factory, game):
    return factory.create_player(game.home_team, first_name="Maya", last_name="Rivera", jersey="12")


@pytest.fixture
def away_player(factory, game):
    return factory.create_player(game.away_team, first_name="Ava", last_name="Diaz", jersey="4")


@pytest.fixture
def device(client, game, operator):
    return ScorerDevice(client, game, operator)


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections, reserved for the length of the test."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def mail_server():
    with MailServer() as server:
        yield server


@pytest.fixture
def worker(app, settings, mail_server):
    return InlineWorker(app.state.database, settings, smtp_port=mail_server.port)
