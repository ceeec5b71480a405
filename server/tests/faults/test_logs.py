"""Failures log the most, so each test makes requests fail and then reads the server's output."""

import socket
from contextlib import contextmanager

import pytest
from sqlalchemy import make_url, text
from websockets.sync.client import connect

from tamarack.database import get_engine
from tests.factories import create_property
from tests.faults.support import create_credentials, register_device
from tests.push.support import WAIT_TIMEOUT_SECONDS

TOKEN_HEX = "c0ffee42" * 8
TOKEN = f"apns.{TOKEN_HEX}"
WRONG_PASSWORD = "a mistyped passphrase"
VISITOR_ADDRESS = "192.0.2.77"
PROXY_HEADERS = {"X-Forwarded-For": VISITOR_ADDRESS}


@pytest.fixture
def credentials():
    return create_credentials()


@pytest.fixture
def database_url(database_proxy):
    """Has a password, which PostgreSQL ignores if it does not ask for one."""
    url = make_url(database_proxy.database_url)
    with get_engine().connect() as connection:
        username = connection.scalar(text("SELECT current_user"))
    return url.set(username=username, password=url.password or "database-passphrase")


@pytest.fixture
def server(start_server, database_url):
    return start_server(DATABASE_URL=database_url.render_as_string(hide_password=False))


@pytest.fixture
def send_private_requests(server, credentials):
    property_id = create_property().id

    def send_requests():
        # A 500 closes its connection, so each request gets a new one.
        with server.create_client(headers=PROXY_HEADERS | {"Connection": "close"}) as client:
            register_device(client, TOKEN, [property_id])
            register_device(client, f"webpush.{TOKEN_HEX}", [property_id])
            client.post("/admin/auth/login", json=credentials | {"password": WRONG_PASSWORD})
            client.post("/admin/auth/login", json=credentials)

    return send_requests


def find_secrets(log, credentials):
    # The log abbreviates long values, so a part of the token counts.
    secrets = [TOKEN_HEX[:16], VISITOR_ADDRESS, WRONG_PASSWORD, credentials["password"], "$bcrypt"]
    return [secret for secret in secrets if secret in log]


def read_final_log(server):
    server.stop()
    return server.log_path.read_text()


@contextmanager
def reject_writes(*tables):
    """PostgreSQL's message for a violated constraint quotes the whole row."""
    with get_engine().begin() as connection:
        for table in tables:
            connection.execute(
                text(f"ALTER TABLE {table} ADD CONSTRAINT simulated CHECK (false) NOT VALID")
            )
    try:
        yield
    finally:
        with get_engine().begin() as connection:
            for table in tables:
                connection.execute(text(f"ALTER TABLE {table} DROP CONSTRAINT simulated"))


def test_unexpected_database_error_logs_no_secret(server, credentials, send_private_requests):
    with reject_writes("devices", "users"):
        send_private_requests()

    log = read_final_log(server)
    assert "CheckViolation" in log
    assert find_secrets(log, credentials) == []


def test_database_outage_logs_no_secret(
    server, credentials, send_private_requests, database_proxy, database_url
):
    send_private_requests()
    database_proxy.start_outage()
    send_private_requests()

    log = read_final_log(server)
    assert "Database unavailable" in log
    assert find_secrets(log, credentials) == []
    assert f":{database_url.password}@" not in log


def test_broken_connections_log_no_secret(server, credentials):
    head = f"PUT /devices/{TOKEN} HTTP/1.1\r\nX-Forwarded-For: {VISITOR_ADDRESS}\r\n"
    for ending in ("Content-Length: 100\r\n\r\n{", "Malformed header\r\n\r\n"):
        with socket.create_connection(("127.0.0.1", server.port)) as connection:
            connection.sendall((head + ending).encode())
    with connect(server.revisions_url, proxy=None, additional_headers=PROXY_HEADERS) as websocket:
        websocket.recv(WAIT_TIMEOUT_SECONDS)
        websocket.send("longer than the message limit" * 100)

    log = read_final_log(server)
    assert "Invalid HTTP request" in log
    assert find_secrets(log, credentials) == []
