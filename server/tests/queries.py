from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def capture_queries():
    """Yield a list that collects the SQL statements of every engine."""
    statements = []

    def append_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)
