"""Helpers for tests that run the real senders against the fake gateways of dev/push."""

import asyncio
import secrets
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx2
from dev.push.phones import build_tokens
from sqlalchemy import func, select, update

from tamarack.database import open_transaction
from tamarack.devices.models import Device
from tamarack.devices.service import save_device
from tamarack.push.models import Delivery
from tamarack.push.settings import PushSettings
from tamarack.push.worker import expand_outbox, open_dispatchers

ROOT_DIRECTORY = Path(__file__).parents[3]
PLATFORMS = ["apns", "webpush"]
WAIT_TIMEOUT_SECONDS = 90


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, "the condition did not become true"
        time.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_gateway(key_directory, *options):
    """Run the fake gateways in a process, and yield their port."""
    port = find_free_port()
    command = [sys.executable, "-m", "dev.push.main", "--port", str(port), *options]
    with subprocess.Popen(
        [*command, "--key-directory", key_directory], cwd=ROOT_DIRECTORY
    ) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield port
        finally:
            process.kill()


class Gateway:
    """A client of the fake gateways' control routes."""

    def __init__(self, origin):
        self.origin = origin
        self.client = httpx2.Client(base_url=origin, trust_env=False, timeout=WAIT_TIMEOUT_SECONDS)

    def register_phones(self, platform, property_ids, count):
        """Register `count` new phones, and return their ids."""
        phone_ids = [secrets.token_hex(32) for _ in range(count)]
        with open_transaction() as session:
            for phone_id in phone_ids:
                save_device(session, build_tokens(phone_id, self.origin)[platform], property_ids)
        return phone_ids

    def register_phone(self, platform, *property_ids):
        return self.register_phones(platform, list(property_ids), 1)[0]

    def set_favorites(self, platform, phone_id, property_ids):
        with open_transaction() as session:
            save_device(session, build_tokens(phone_id, self.origin)[platform], property_ids)

    def set_fault(self, platform, **fault):
        self.client.put(f"/faults/{platform}", json=fault).raise_for_status()

    def release_responses(self):
        self.client.post("/release").raise_for_status()

    def get_requests(self):
        return self.client.get("/requests").json()

    def get_notifications(self):
        return [item["notification"] for item in self.get_requests() if item["notification"]]

    def get_notified_phone_ids(self):
        return [item["phoneId"] for item in self.get_requests() if item["notification"]]


def post_alert(editor_client, *property_ids, **values):
    body = {
        "id": secrets.token_hex(8),
        "propertyIds": property_ids,
        "severity": "closure",
        "title": "Gorge Trail closed",
    }
    return editor_client.post("/admin/alerts", json=body | values).raise_for_status().json()


def edit_alert(editor_client, group, **values):
    response = editor_client.put(f"/admin/alerts/{group['id']}", json=group | values)
    return response.raise_for_status().json()


def get_progress(editor_client, group):
    return editor_client.get(f"/admin/alerts/{group['id']}/push").raise_for_status().json()


def get_counts(editor_client, group):
    return get_progress(editor_client, group)["counts"]


def expand_entries():
    expand_outbox(PushSettings().configured_platforms, asyncio.Event())


def dispatch_one_batch():
    """Send one batch on each platform, in this process."""

    async def dispatch():
        async with open_dispatchers(PushSettings()) as dispatchers:
            for dispatcher in dispatchers:
                await dispatcher.dispatch_batch()

    asyncio.run(dispatch())


def deliver_notifications():
    expand_entries()
    dispatch_one_batch()


def update_queued_deliveries(**values):
    with open_transaction() as session:
        session.execute(update(Delivery).where(Delivery.status == "queued").values(**values))


def retry_now():
    update_queued_deliveries(next_attempt_at=func.now())
    dispatch_one_batch()


def count_devices():
    with open_transaction() as session:
        return session.scalar(select(func.count(Device.id)))
