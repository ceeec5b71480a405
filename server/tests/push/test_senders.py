"""The requests that reach the gateways."""

import asyncio
import os
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tamarack.push.keys import create_key_file, load_key_file
from tamarack.push.senders.apns import ApnsSender
from tamarack.push.senders.interface import parse_retry_after
from tamarack.push.settings import PushSettings
from tamarack.push.worker import open_dispatchers
from tests.factories import create_property
from tests.push.support import (
    count_devices,
    deliver_notifications,
    expand_entries,
    get_counts,
    post_alert,
    update_queued_deliveries,
)


def test_the_phone_receives_the_property_name_and_the_alert(gateway, editor_client, park, platform):
    gateway.register_phone(platform, park.id)

    group = post_alert(editor_client, park.id, body='A rockfall near "Rainbow Falls".')
    deliver_notifications()

    [alert] = editor_client.get("/content").json()["alerts"]
    assert gateway.get_notifications() == [
        {
            "alertId": alert["id"],
            "propertyId": park.id,
            "groupId": group["id"],
            "title": "Cedar Falls State Park",
            "body": 'Closure: Gorge Trail closed\nA rockfall near "Rainbow Falls".',
        }
    ]


def test_apns_collapses_by_group_and_expires_with_the_alert(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    expires_at = datetime.now(UTC).replace(microsecond=0) + timedelta(hours=3)

    group = post_alert(editor_client, park.id, expiresAt=expires_at.isoformat())
    deliver_notifications()

    headers = gateway.get_requests()[0]["headers"]
    assert headers["apns-collapse-id"] == group["id"]
    assert headers["apns-priority"] == "10"
    assert int(headers["apns-expiration"]) == expires_at.timestamp()


@pytest.mark.parametrize(("duration_hours", "expected_ttl"), [(3, "10800"), (72, "86400")])
def test_web_push_is_urgent_and_lives_until_the_alert_ends_or_one_day(
    gateway, editor_client, park, duration_hours, expected_ttl
):
    gateway.register_phone("webpush", park.id)
    now = datetime.now(UTC).replace(microsecond=0)
    post_alert(editor_client, park.id, expiresAt=str(now + timedelta(hours=duration_hours)))

    with time_machine.travel(now, tick=False):
        deliver_notifications()

    headers = gateway.get_requests()[0]["headers"]
    assert (headers["urgency"], headers["ttl"]) == ("high", expected_ttl)


@pytest.mark.parametrize("character", ["a", "é", "熊", "🐻", '"', "\x01"])
def test_long_text_fills_the_size_limit_and_ends_on_a_whole_character(
    gateway, editor_client, platform, character
):
    park = create_property(name=character * 200)
    gateway.register_phone(platform, park.id)

    post_alert(editor_client, park.id, title=character * 200, body=character * 5000)
    deliver_notifications()

    [request] = gateway.get_requests()
    headline, details = request["notification"]["body"].split("\n")
    assert headline == f"Closure: {character * 200}"
    assert details.lstrip(character) == "…"
    assert 4096 - 6 < request["bodySize"] <= 4096


@pytest.mark.parametrize(
    ("platform", "variable", "expected_refusal"),
    [
        ("apns", "APNS_KEY_FILE", "InvalidProviderToken"),
        ("webpush", "VAPID_KEY_FILE", "WrongVapidKey"),
    ],
)
def test_a_wrong_key_is_refused_and_the_delivery_stays_queued(
    gateway, editor_client, park, monkeypatch, tmp_path, platform, variable, expected_refusal
):
    create_key_file(tmp_path / "wrong.pem")
    monkeypatch.setenv(variable, str(tmp_path / "wrong.pem"))
    gateway.register_phone(platform, park.id)

    group = post_alert(editor_client, park.id)
    deliver_notifications()

    assert [request["refusal"] for request in gateway.get_requests()] == [expected_refusal]
    assert get_counts(editor_client, group) == {"queued": 1, "sent": 0, "failed": 0}


def test_the_provider_token_is_renewed_after_20_and_before_60_minutes():
    settings = PushSettings()
    sender = ApnsSender(settings, load_key_file(settings.apns_key_file))
    with time_machine.travel(datetime(2027, 7, 3, tzinfo=UTC), tick=False) as clock:
        first = sender.get_authorization()
        clock.shift(timedelta(minutes=20))
        assert sender.get_authorization() == first
        clock.shift(timedelta(minutes=39))
        assert sender.get_authorization() != first


def test_an_expired_provider_token_is_replaced_once(gateway, editor_client, park):
    gateway.register_phones("apns", [park.id], 3)
    gateway.set_fault("apns", count=3, status=403, body={"reason": "ExpiredProviderToken"})
    post_alert(editor_client, park.id)
    expand_entries()

    async def dispatch_twice():
        async with open_dispatchers(PushSettings()) as (apns_dispatcher, _):
            await apns_dispatcher.dispatch_batch()
            update_queued_deliveries(next_attempt_at=datetime(2020, 1, 1, tzinfo=UTC))
            await apns_dispatcher.dispatch_batch()

    asyncio.run(dispatch_twice())

    assert len(gateway.get_notifications()) == 3
    assert len({request["headers"]["authorization"] for request in gateway.get_requests()}) == 2


def test_a_redirect_is_not_followed(gateway, editor_client, park, platform):
    phone_id = gateway.register_phone(platform, park.id)
    gateway.set_fault(platform, status=307, headers={"Location": f"/webpush/{phone_id}"})

    group = post_alert(editor_client, park.id)
    deliver_notifications()

    assert len(gateway.get_requests()) == 1
    assert get_counts(editor_client, group) == {"queued": 0, "sent": 0, "failed": 1}


def test_an_endpoint_removed_from_the_allowlist_gets_no_request(
    gateway, editor_client, park, monkeypatch
):
    gateway.register_phone("webpush", park.id)
    same_gateway_by_name = os.environ["WEB_PUSH_ALLOWED_ORIGINS"].replace("127.0.0.1", "localhost")
    monkeypatch.setenv("WEB_PUSH_ALLOWED_ORIGINS", same_gateway_by_name)

    post_alert(editor_client, park.id)
    deliver_notifications()

    assert gateway.get_requests() == []
    assert count_devices() == 1


@time_machine.travel(datetime(2027, 7, 3, 12, tzinfo=UTC), tick=False)
@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [
        ("120", 120),
        ("Sat, 03 Jul 2027 12:05:00 GMT", 300),
        ("Sat Jul  3 12:05:00 2027", 300),
        ("Sat, 03 Jul 2027 11:00:00 GMT", 0),
        ("", 0),
        ("-5", 0),
        ("soon", 0),
    ],
)
def test_retry_after_is_seconds_or_a_date(header, expected_seconds):
    assert parse_retry_after(header) == expected_seconds
