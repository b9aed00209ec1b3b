"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/tallyhoop_development")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")

_PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database unless it exists, and migrate it to the newest revision."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    config = Config(toml_file=_PYPROJECT_PATH, attributes={"database_url": database_url})
    command.upgrade(config, "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must end with a database name")
    return name


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)
