from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tallyhoop.models import metadata


def test_migrated_schema_matches_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []
