from sqlalchemy import event, text


def count_queries(app, operation):
    """Return how many SQL statements `app` executes while `operation` runs."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = app.state.database.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        operation()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def is_blocking_another_transaction(session):
    waiting_locks = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return session.scalar(text(f"SELECT EXISTS ({waiting_locks} AND NOT granted)"))
