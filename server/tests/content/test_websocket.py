"""`WS /content/revisions`."""

from sqlalchemy import text

from tamarack.database import get_engine
from tests.factories import create_amenity

PATH = "/content/revisions"


def fetch_revision_message(client):
    return {"revision": client.get("/content").json()["revision"]}


def terminate_listener_connections():
    with get_engine().connect() as connection:
        terminate = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'tamarack-revisions'"
        )
        return connection.scalars(terminate).all()


def test_current_revision_is_sent_on_connect(client):
    with client.websocket_connect(PATH) as websocket:
        assert websocket.receive_json() == fetch_revision_message(client)


def test_commit_reaches_connections_of_every_server_instance(client, editor_client):
    with client.websocket_connect(PATH) as first, editor_client.websocket_connect(PATH) as second:
        first.receive_json()
        second.receive_json()

        create_amenity()

        assert first.receive_json() == second.receive_json() == fetch_revision_message(client)


def test_message_from_the_client_is_ignored(client):
    with client.websocket_connect(PATH) as websocket:
        websocket.receive_json()
        websocket.send_bytes(b"ping")

        create_amenity()

        assert websocket.receive_json() == fetch_revision_message(client)


def test_commit_made_while_the_listener_was_disconnected_is_sent(client):
    with client.websocket_connect(PATH) as websocket:
        websocket.receive_json()
        assert any(terminate_listener_connections())

        create_amenity()

        assert websocket.receive_json() == fetch_revision_message(client)
