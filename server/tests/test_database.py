"""Request transactions, and what clients see while PostgreSQL is unreachable."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tamarack.database import get_database_url

AMENITY = {"name": "Showers", "icon": "showers"}


@pytest.fixture
def simulate_outage(maintenance_engine):
    """Drops every connection to this process's own database and refuses new ones."""
    name = get_database_url().database
    terminate = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
    )

    @contextmanager
    def refuse_connections():
        with maintenance_engine.connect() as connection:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
            try:
                connection.execute(terminate, {"name": name})
                yield
            finally:
                connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))

    return refuse_connections


@pytest.mark.parametrize("path", ["/ready", "/content", "/admin/regions"])
def test_outage_gives_503_and_then_recovers(editor_client, simulate_outage, path):
    editor_client.get(path)

    with simulate_outage():
        status_codes = [editor_client.get(path).status_code for _ in range(2)]

    assert status_codes == [503, 503]
    assert editor_client.get(path).status_code == 200


def test_server_starts_and_is_live_during_an_outage(app, simulate_outage):
    with simulate_outage(), TestClient(app) as client:
        assert client.get("/health").json() == {"status": "ok"}


def test_failed_commit_is_reported_and_not_answered_as_saved(editor_client):
    def fail_commit(_):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(Session, "before_commit", fail_commit, once=True)

    assert editor_client.post("/admin/amenities", json=AMENITY).status_code == 503
    assert editor_client.get("/admin/amenities").json()["total"] == 0


def test_more_simultaneous_requests_than_threads_and_connections_all_succeed(editor_client):
    with ThreadPoolExecutor(100) as executor:
        responses = executor.map(editor_client.get, ["/admin/regions"] * 100)

    assert {response.status_code for response in responses} == {200}
