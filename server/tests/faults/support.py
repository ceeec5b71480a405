"""Real `tamarack serve` processes, and a phone that syncs with them."""

import os
import secrets
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import httpx2

from tamarack.accounts.schemas import NewAccount
from tamarack.accounts.staff import create_user_with_password
from tamarack.database import open_transaction
from tests.push.support import WAIT_TIMEOUT_SECONDS, find_free_port, is_listening, wait_until

COMMAND = [sys.executable, Path(sys.executable).with_name("tamarack"), "serve"]


@dataclass
class Server:
    process: subprocess.Popen
    port: int
    log_path: Path

    @property
    def revisions_url(self):
        return f"ws://127.0.0.1:{self.port}/content/revisions"

    def create_client(self, **options):
        base_url = f"http://127.0.0.1:{self.port}"
        return httpx2.Client(
            base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False, **options
        )

    def stop(self):
        self.process.terminate()
        self.process.wait(WAIT_TIMEOUT_SECONDS)


@contextmanager
def run_server(log_directory, memory_cap_megabytes=None, **variables):
    """`memory_cap_megabytes` applies to the server and to each process that it starts."""
    port = find_free_port()
    command = [*COMMAND, "--port", str(port)]
    if memory_cap_megabytes:
        command = [
            "sh",
            "-c",
            f'ulimit -d {memory_cap_megabytes * 1024} && exec "$@"',
            "sh",
            *command,
        ]
    environment = os.environ | {"SECURE_COOKIE": "false"} | variables
    log_path = log_directory / f"server{port}.log"
    with log_path.open("w") as log:
        process = subprocess.Popen(command, env=environment, stdout=log, stderr=log)
    server = Server(process, port, log_path)
    try:
        wait_until(lambda: is_listening(port) or process.poll() is not None)
        assert process.poll() is None, log_path.read_text()
        yield server
    finally:
        server.stop()


def create_credentials():
    credentials = {"email": "ranger@example.org", "password": secrets.token_hex(16)}
    with open_transaction() as session:
        create_user_with_password(session, NewAccount(name="Ranger", role="admin", **credentials))
    return credentials


def sign_in(client):
    client.post("/admin/auth/login", json=create_credentials()).raise_for_status()


def register_device(client, token, property_ids):
    body = {
        "pushToken": token,
        "favoritePropertyIds": property_ids,
        "updatedAt": "2027-01-01T00:00:00.000Z",
    }
    return client.put(f"/devices/{token}", json=body)


@dataclass
class Phone:
    """Follows the client's rules in docs/api.md."""

    catalog: dict = field(default_factory=dict)
    maps: dict = field(default_factory=dict)

    def sync_content(self, client):
        since = {"since": self.catalog["revision"]} if self.catalog else {}
        response = client.get("/content", params={"includeMaps": False} | since)
        self.catalog |= response.raise_for_status().json()
        self.maps = {
            record["id"]: self._get_current_map(client, record)
            for record in self.catalog["properties"]
            if record["mapUpdatedAt"]
        }
        return self

    def _get_current_map(self, client, record):
        stored = self.maps.get(record["id"])
        if stored and stored["mapUpdatedAt"] == record["mapUpdatedAt"]:
            return stored
        return client.get(f"/properties/{record['id']}/map").raise_for_status().json()
