"""One server process lives through an outage of PostgreSQL."""

import json
import secrets
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event

import pytest
from websockets.sync.client import connect

from tests.factories import create_property, create_trail
from tests.faults.support import register_device, sign_in
from tests.push.support import WAIT_TIMEOUT_SECONDS, wait_until

THREADS_PER_ROUTE = 3
SETTLED_RESPONSE_COUNT = 10


@pytest.fixture
def server(database_proxy, start_server):
    return start_server(DATABASE_URL=database_proxy.database_url)


@pytest.fixture
def editor(server):
    with server.create_client() as client:
        sign_in(client)
        yield client


@contextmanager
def run_load(senders):
    """Repeat each request of `senders` in threads, and yield its growing list of responses."""
    responses = {name: [] for name in senders}
    stop_event = Event()

    def repeat_request(name):
        while not stop_event.is_set():
            responses[name].append(senders[name]())

    names = [*senders] * THREADS_PER_ROUTE
    with ThreadPoolExecutor(len(names)) as executor:
        results = executor.map(repeat_request, names)
        try:
            yield responses
        finally:
            stop_event.set()
        # Raises the error of a request that got no response.
        list(results)


def wait_until_every_route_answers(responses, is_expected):
    def has_settled(route_responses):
        latest = route_responses[-SETTLED_RESPONSE_COUNT:]
        return sum(map(is_expected, latest)) == SETTLED_RESPONSE_COUNT

    wait_until(lambda: all(map(has_settled, responses.values())))


def interrupt_load(database_proxy, responses):
    wait_until_every_route_answers(responses, lambda response: response.is_success)
    database_proxy.start_outage()
    wait_until_every_route_answers(responses, lambda response: response.is_error)
    database_proxy.end_outage()
    wait_until_every_route_answers(responses, lambda response: response.is_success)


def post_amenity(editor):
    return editor.post("/admin/amenities", json={"name": secrets.token_hex(8), "icon": "picnic"})


def test_requests_under_load_get_503_and_then_succeed(database_proxy, editor):
    property_id = create_trail().property_id
    senders = {
        "readiness": partial(editor.get, "/ready"),
        "sync": partial(editor.get, "/content"),
        "map": partial(editor.get, f"/properties/{property_id}/map"),
        "registration": partial(register_device, editor, f"apns.{'0a' * 32}", [property_id]),
        "list": partial(editor.get, "/admin/properties"),
        "save": partial(post_amenity, editor),
    }

    with run_load(senders) as responses:
        interrupt_load(database_proxy, responses)

    error_codes = {
        name: {response.status_code for response in route_responses if response.is_error}
        for name, route_responses in responses.items()
    }
    assert error_codes == {name: {503} for name in senders}


def test_every_confirmed_save_is_published_after_the_outage(database_proxy, editor):
    senders = {"save": partial(post_amenity, editor), "sync": partial(editor.get, "/content")}

    with run_load(senders) as responses:
        interrupt_load(database_proxy, responses)

    confirmed_ids = {response.json()["id"] for response in responses["save"] if response.is_success}
    assert confirmed_ids <= {record["id"] for record in editor.get("/content").json()["amenities"]}


def test_open_websocket_receives_an_edit_made_during_the_outage(database_proxy, server, client):
    with connect(server.revisions_url, proxy=None) as websocket:
        websocket.recv(WAIT_TIMEOUT_SECONDS)
        database_proxy.start_outage()
        wait_until(lambda: database_proxy.refusal_count > 0)

        create_property()
        database_proxy.end_outage()

        message = json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))
    assert message == {"revision": client.get("/content").json()["revision"]}
