from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from tamarack.database import open_transaction
from tamarack.push.models import Delivery
from tamarack.push.queue import calculate_retry_delay
from tamarack.push.senders.web_push import WebPushSender
from tests.push.support import (
    count_devices,
    deliver_notifications,
    dispatch_one_batch,
    get_counts,
    post_alert,
    retry_now,
    update_queued_deliveries,
)


@pytest.mark.parametrize("status", [429, 500, 503])
def test_a_temporary_failure_is_retried(gateway, editor_client, park, platform, status):
    phone_id = gateway.register_phone(platform, park.id)
    gateway.set_fault(platform, status=status)
    group = post_alert(editor_client, park.id)
    deliver_notifications()
    assert get_counts(editor_client, group) == {"queued": 1, "sent": 0, "failed": 0}

    retry_now()

    assert gateway.get_notified_phone_ids() == [phone_id]
    assert get_counts(editor_client, group) == {"queued": 0, "sent": 1, "failed": 0}


def test_a_retry_waits_for_retry_after(gateway, editor_client, park, platform):
    gateway.register_phone(platform, park.id)
    gateway.set_fault(platform, status=429, headers={"Retry-After": "900"})
    post_alert(editor_client, park.id)
    start = datetime.now(UTC)

    deliver_notifications()
    dispatch_one_batch()

    assert len(gateway.get_requests()) == 1
    with open_transaction() as session:
        assert session.scalar(select(Delivery.next_attempt_at)) >= start + timedelta(seconds=900)


@pytest.mark.parametrize(
    ("previous_attempt_count", "minimum_seconds"), [(0, 1), (1, 2), (5, 32), (38, 600)]
)
def test_the_retry_delay_doubles_up_to_ten_minutes(previous_attempt_count, minimum_seconds):
    delay = calculate_retry_delay(previous_attempt_count, retry_after_seconds=0)

    assert minimum_seconds <= delay.total_seconds() <= minimum_seconds * 1.5


def test_an_absurd_retry_after_is_capped_at_one_hour():
    assert calculate_retry_delay(0, retry_after_seconds=1e99) == timedelta(hours=1)


def test_a_delivery_fails_after_40_attempts(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    gateway.set_fault("apns", status=500, count=100)
    group = post_alert(editor_client, park.id)
    deliver_notifications()
    update_queued_deliveries(attempt_count=38)

    retry_now()
    assert get_counts(editor_client, group) == {"queued": 1, "sent": 0, "failed": 0}
    retry_now()
    assert get_counts(editor_client, group) == {"queued": 0, "sent": 0, "failed": 1}


def test_a_request_without_a_response_times_out_and_stays_queued(
    gateway, editor_client, park, platform, monkeypatch
):
    monkeypatch.setenv("PUSH_TIMEOUT_SECONDS", "0.2")
    gateway.register_phone(platform, park.id)
    gateway.set_fault(platform)

    group = post_alert(editor_client, park.id)
    deliver_notifications()

    assert get_counts(editor_client, group) == {"queued": 1, "sent": 0, "failed": 0}


@pytest.mark.parametrize(
    ("platform", "status"), [("apns", 410), ("webpush", 410), ("webpush", 404)]
)
def test_an_unregistered_token_is_deleted(gateway, editor_client, park, platform, status):
    gateway.register_phones(platform, [park.id], 3)
    gateway.set_fault(platform, status=status)

    group = post_alert(editor_client, park.id)
    deliver_notifications()

    assert count_devices() == 2
    assert get_counts(editor_client, group) == {"queued": 0, "sent": 2, "failed": 1}


@pytest.mark.parametrize(("offset_hours", "expected_device_count"), [(-1, 1), (1, 0)])
def test_a_device_registered_after_the_apns_timestamp_is_kept(
    gateway, editor_client, park, offset_hours, expected_device_count
):
    gateway.register_phone("apns", park.id)
    timestamp_ms = int((datetime.now(UTC) + timedelta(hours=offset_hours)).timestamp() * 1000)
    gateway.set_fault(
        "apns", status=410, body={"reason": "Unregistered", "timestamp": timestamp_ms}
    )

    post_alert(editor_client, park.id)
    deliver_notifications()

    assert count_devices() == expected_device_count


def test_bad_device_token_is_neither_retried_nor_deleted(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    gateway.set_fault("apns", status=400, body={"reason": "BadDeviceToken"})

    group = post_alert(editor_client, park.id)
    deliver_notifications()

    assert get_counts(editor_client, group) == {"queued": 0, "sent": 0, "failed": 1}
    assert count_devices() == 1


def test_the_text_of_a_send_exception_is_not_logged(
    gateway, editor_client, park, monkeypatch, caplog
):
    async def raise_with_token(self, token, notification):
        raise ConnectionError(f"Cannot reach {token}")

    monkeypatch.setattr(WebPushSender, "send_notification", raise_with_token)
    gateway.register_phone("webpush", park.id)

    post_alert(editor_client, park.id)
    deliver_notifications()

    warnings = [record.getMessage() for record in caplog.records if record.levelname == "WARNING"]
    assert warnings == ["webpush: 1 × ConnectionError (RETRY)"]
