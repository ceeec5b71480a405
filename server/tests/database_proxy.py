"""A restart as a client sees it: its connections are cut, and new ones fail for a time."""

import socket
import socketserver
from contextlib import suppress
from selectors import EVENT_READ, DefaultSelector

from tamarack.database import get_database_url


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
    request_queue_size = 128

    def __init__(self, upstream_host, upstream_port):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.upstream_host, self.upstream_port = upstream_host, upstream_port
        self.is_available = True
        self.refusal_count = 0
        self.client_sockets = []

    @property
    def database_url(self):
        host, port = self.server_address
        url = get_database_url().difference_update_query(["host", "port"])
        return url.set(drivername="postgresql", host=host, port=port).render_as_string(False)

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

    def end_outage(self):
        self.is_available = True
