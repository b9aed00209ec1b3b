from sqlalchemy import event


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
