from contextlib import contextmanager

from sqlalchemy import text

from tallyhoop.models import metadata


@contextmanager
def snapshot_database(engine):
    """Yield a function that restores every row, which is much faster than rebuilding a scenario."""
    names = [table.name for table in metadata.sorted_tables]
    copies = [f"CREATE TEMPORARY TABLE saved_{name} AS TABLE {name}" for name in names]
    deletions = [f"DELETE FROM {name}" for name in reversed(names)]
    insertions = [
        f"INSERT INTO {name} OVERRIDING SYSTEM VALUE TABLE saved_{name}" for name in names
    ]

    with engine.connect() as connection:

        def execute_statements(statements):
            connection.execute(text("; ".join(statements)))
            connection.commit()

        execute_statements(copies)
        try:
            yield lambda: execute_statements(deletions + insertions)
        finally:
            connection.rollback()
            execute_statements(["DISCARD TEMPORARY"])
