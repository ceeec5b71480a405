"""A restart as the worker sees it: its connections are cut, and new ones fail for a time."""

import socket
import socketserver
import threading
from contextlib import suppress
from selectors import EVENT_READ, DefaultSelector

import pytest

from tamarack.database import get_database_url, get_engine
from tests.push.support import PLATFORMS, get_counts, post_alert, wait_until


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        proxy = self.server
        if not proxy.is_available:
            proxy.refusal_count += 1
            return
        with proxy.connect_upstream() as upstream, DefaultSelector() as selector, suppress(OSError):
            proxy.client_sockets.append(self.request)
            selector.register(self.request, EVENT_READ, upstream)
            selector.register(upstream, EVENT_READ, self.request)
            while True:
                for source, _ in selector.select():
                    if not (data := source.fileobj.recv(65536)):
                        return
                    source.data.sendall(data)


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, upstream_host, upstream_port):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.upstream_host, self.upstream_port = upstream_host, upstream_port
        self.is_available = True
        self.refusal_count = 0
        self.client_sockets = []

    def connect_upstream(self):
        if not self.upstream_host.startswith("/"):
            return socket.create_connection((self.upstream_host, self.upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self.upstream_host}/.s.PGSQL.{self.upstream_port}")
        return upstream

    def start_outage(self):
        self.is_available = False
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)


@pytest.fixture
def database_proxy():
    with get_engine().connect() as connection:
        info = connection.connection.driver_connection.info
        proxy = DatabaseProxy(info.host, info.port)
    with proxy:
        threading.Thread(target=proxy.serve_forever, daemon=True).start()
        yield proxy
        proxy.shutdown()


def test_a_database_restart_mid_send_loses_nothing(
    gateway, editor_client, park, start_worker, database_proxy, monkeypatch
):
    phone_ids = [gateway.register_phone(platform, park.id) for platform in PLATFORMS]
    for platform in PLATFORMS:
        gateway.set_fault(platform)
    host, port = database_proxy.server_address
    url = get_database_url().difference_update_query(["host", "port"]).set(host=host, port=port)
    with monkeypatch.context() as environment:
        environment.setenv("DATABASE_URL", url.render_as_string(hide_password=False))
        start_worker()
    interrupted_group = post_alert(editor_client, park.id)
    wait_until(lambda: len(gateway.get_notifications()) == 2)

    database_proxy.start_outage()
    gateway.release_responses()
    later_group = post_alert(editor_client, park.id)
    wait_until(lambda: database_proxy.refusal_count > 5)
    database_proxy.is_available = True

    for group in (interrupted_group, later_group):
        wait_until(lambda group=group: get_counts(editor_client, group)["sent"] == 2)
    received = {
        (item["phoneId"], item["notification"]["groupId"]) for item in gateway.get_requests()
    }
    assert received == {
        (phone_id, group["id"])
        for phone_id in phone_ids
        for group in (interrupted_group, later_group)
    }
