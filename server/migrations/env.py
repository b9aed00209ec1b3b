from alembic import context
from sqlalchemy import NullPool, create_engine

from tallyhoop.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).begin() as connection:
    context.configure(connection=connection)
    context.run_migrations()
