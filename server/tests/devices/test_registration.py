"""`PUT /devices/{pushToken}`. Registering sends no request to an endpoint."""

import base64
import json
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import inspect, select

from tamarack.database import get_engine, open_transaction
from tamarack.devices.models import Device
from tamarack.devices.rate_limit import limiter
from tamarack.push.settings import get_push_settings
from tests.factories import create_property

APNS_TOKEN = "apns." + "0a" * 32

# The keys of the example in RFC 8291.
SUBSCRIPTION = {
    "endpoint": "https://push.example.org/send/abc:123",
    "p256dh": (
        "BCVxsr7N_eNgVRqvHtD0zTZsEc6-VV-JvLexhqUzORcxaOzi6-AYWXvTBHm4bjyPjs7Vd8pZGH6SRpkNtoIAiw4"
    ),
    "auth": "BTBZMqHH6r4Tts7J_aSIgg",
}


@pytest.fixture(autouse=True)
def reset_registration_state(monkeypatch):
    monkeypatch.setenv("WEB_PUSH_ALLOWED_ORIGINS", "https://push.example.org")
    get_push_settings.cache_clear()
    limiter.storage.reset()
    yield
    get_push_settings.cache_clear()
    limiter.storage.reset()


@pytest.fixture
def park():
    return create_property()


def build_web_push_token(**changes):
    text = base64.urlsafe_b64encode(json.dumps(SUBSCRIPTION | changes).encode()).decode()
    return f"webpush.{text.rstrip('=')}"


def put_device(client, property_ids, token=APNS_TOKEN, **changes):
    body = {
        "pushToken": token,
        "favoritePropertyIds": property_ids,
        "updatedAt": "2027-07-03T22:30:00.000Z",
    }
    return client.put(f"/devices/{token}", json=body | changes)


def get_registrations():
    with open_transaction() as session:
        return dict(session.execute(select(Device.token, Device.favorite_property_ids)).all())


@pytest.mark.parametrize("token", [APNS_TOKEN, build_web_push_token()], ids=["apns", "webpush"])
def test_a_registration_is_stored(client, park, token):
    response = put_device(client, [park.id], token)

    assert response.status_code == 204
    assert get_registrations() == {token: [park.id]}


def test_a_device_has_only_a_token_favorites_and_a_time():
    names = {column["name"] for column in inspect(get_engine()).get_columns("devices")}

    assert names == {"id", "token", "favorite_property_ids", "updated_at"}


def test_unknown_and_repeated_property_ids_are_ignored(client, park):
    put_device(client, ["deleted", park.id, "not an id!", "", park.id])

    assert get_registrations() == {APNS_TOKEN: [park.id]}


@pytest.mark.parametrize("wrong_time", ["2999-01-01T00:00:00.000Z", "1970-01-01T00:00:00.000Z"])
def test_the_last_request_wins_whatever_the_phone_clock_says(client, park, wrong_time):
    beach, marina = create_property(), create_property()
    put_device(client, [park.id])

    put_device(client, [beach.id], updatedAt=wrong_time)
    assert get_registrations() == {APNS_TOKEN: [beach.id]}
    put_device(client, [marina.id])
    assert get_registrations() == {APNS_TOKEN: [marina.id]}


@pytest.mark.parametrize("property_ids", [[], ["deleted"]])
def test_no_known_favorites_delete_the_registration(client, park, property_ids):
    put_device(client, [park.id])

    response = put_device(client, property_ids)

    assert response.status_code == 204
    assert get_registrations() == {}


def test_opting_out_works_after_the_endpoint_left_the_allowlist(client, park, monkeypatch):
    token = build_web_push_token()
    put_device(client, [park.id], token).raise_for_status()
    monkeypatch.setenv("WEB_PUSH_ALLOWED_ORIGINS", "https://other.example.org")
    get_push_settings.cache_clear()

    assert put_device(client, [], token).status_code == 204
    assert get_registrations() == {}


def test_the_default_allowlist_is_the_android_channel(monkeypatch):
    monkeypatch.delenv("WEB_PUSH_ALLOWED_ORIGINS")

    assert get_push_settings().web_push_allowed_origins == ("https://fcm.googleapis.com",)


@pytest.mark.parametrize(
    "endpoint",
    [
        "https://other.example.org/send",
        "http://push.example.org/send",
        "https://push.example.org:8443/send",
        "https://push.example.org.example.net/send",
        "https://push.example.org@example.net/send",
        "https://push.example.org\\@example.net/send",
        "https://example.net/https://push.example.org/",
    ],
)
def test_an_endpoint_outside_the_allowlist_is_refused(client, park, endpoint):
    response = put_device(client, [park.id], build_web_push_token(endpoint=endpoint))

    assert response.status_code == 422
    assert "WEB_PUSH_ALLOWED_ORIGINS" in response.json()["fieldErrors"]["pushToken"]
    assert get_registrations() == {}


MALFORMED_TOKENS = {
    "no platform": "0a0a",
    "empty address": "apns.",
    "not hexadecimal": "apns.zz",
    "half a byte": "apns.abc",
    "not base64": "webpush.é",
    "stray characters": build_web_push_token() + "🐻" * 4,
    "not JSON": "webpush.AAAA",
    "line break": build_web_push_token(endpoint="https://push.example.org/a\r\nHost: b"),
    "point off the curve": build_web_push_token(p256dh="BA" + "A" * 85),
    "short key": build_web_push_token(p256dh="AAAA"),
    "short secret": build_web_push_token(auth="AAAA"),
    "null secret": build_web_push_token(auth=None),
}


@pytest.mark.parametrize("token", MALFORMED_TOKENS.values(), ids=MALFORMED_TOKENS)
def test_a_malformed_token_is_refused(client, park, token):
    response = put_device(client, [park.id], token)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["pushToken"]


def test_the_tokens_in_path_and_body_must_match(client, park):
    assert put_device(client, [park.id], pushToken="apns.0b").status_code == 422


def test_a_registration_at_both_limits_is_stored(client, park):
    tokens = (
        build_web_push_token(endpoint="https://push.example.org/" + "a" * n) for n in range(2000)
    )
    token = next(token for token in tokens if len(token) == 2000)

    put_device(client, [*map(str, range(999)), park.id], token)

    assert get_registrations() == {token: [park.id]}


def test_too_many_favorites_are_refused_with_the_limit(client):
    response = put_device(client, [str(index) for index in range(1001)])

    assert "1,000" in response.json()["fieldErrors"]["favoritePropertyIds"]


def test_a_long_token_is_refused_with_the_limit(client, park):
    response = put_device(client, [park.id], "apns." + "0a" * 998)

    assert "2,000" in response.json()["fieldErrors"]["pushToken"]


def test_each_address_may_register_600_times_a_minute(app, client):
    other_client = TestClient(app, client=("127.0.0.2", 50000))
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        assert {put_device(client, []).status_code for _ in range(600)} == {204}

        refusal = put_device(client, [])
        assert (refusal.status_code, refusal.headers["Retry-After"]) == (429, "60")
        assert "600" in refusal.json()["message"]
        assert put_device(other_client, []).status_code == 204

        clock.shift(61)
        assert put_device(client, []).status_code == 204
