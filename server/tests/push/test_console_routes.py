from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from tamarack.alerts.models import AlertGroup
from tamarack.database import open_transaction
from tamarack.push.models import Delivery, OutboxEntry
from tamarack.push.worker import prune_finished_rows
from tests.factories import create_alert_group, create_property, delete_record, update_record
from tests.push.support import (
    deliver_notifications,
    edit_alert,
    expand_entries,
    get_counts,
    get_progress,
    post_alert,
)


def get_audience(editor_client, *property_ids):
    response = editor_client.post("/admin/push/audience", json={"propertyIds": property_ids})
    return response.raise_for_status().json()


def test_the_audience_counts_each_follower_once(gateway, editor_client, park):
    beach = create_property()
    gateway.register_phone("apns", park.id, beach.id)
    gateway.register_phone("webpush", beach.id)
    gateway.register_phone("webpush", create_property().id)

    assert get_audience(editor_client, park.id, beach.id) == {
        "configuredPlatforms": ["apns", "webpush"],
        "recipientCount": 2,
        "unreachableCount": 0,
    }


def test_no_properties_have_no_audience(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)

    assert get_audience(editor_client)["recipientCount"] == 0


@pytest.mark.usefixtures("without_apns")
def test_followers_on_a_platform_without_credentials_are_unreachable(gateway, editor_client, park):
    gateway.register_phones("apns", [park.id], 2)
    gateway.register_phone("webpush", park.id)

    assert get_audience(editor_client, park.id) == {
        "configuredPlatforms": ["webpush"],
        "recipientCount": 1,
        "unreachableCount": 2,
    }


@pytest.mark.usefixtures("without_credentials")
def test_without_credentials_posting_works_and_push_is_not_set_up(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)

    group = post_alert(editor_client, park.id)

    assert get_audience(editor_client, park.id)["configuredPlatforms"] == []
    assert get_progress(editor_client, group)["configuredPlatforms"] == []


def test_followers_count_as_queued_before_and_after_expansion(gateway, editor_client, park):
    gateway.register_phones("apns", [park.id], 3)
    group = post_alert(editor_client, park.id)
    assert get_counts(editor_client, group) == {"queued": 3, "sent": 0, "failed": 0}

    expand_entries()

    assert get_counts(editor_client, group) == {"queued": 3, "sent": 0, "failed": 0}


def test_an_added_property_queues_only_its_new_followers(gateway, editor_client, park):
    beach = create_property()
    gateway.register_phone("apns", park.id, beach.id)
    gateway.register_phone("apns", beach.id)
    group = post_alert(editor_client, park.id)
    deliver_notifications()

    edit_alert(editor_client, group, propertyIds=[park.id, beach.id])

    assert get_counts(editor_client, group) == {"queued": 1, "sent": 1, "failed": 0}


def test_an_escalation_restarts_the_counts(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id, severity="warning")
    deliver_notifications()

    edit_alert(editor_client, group, severity="closure")

    assert get_counts(editor_client, group) == {"queued": 1, "sent": 0, "failed": 0}


def test_an_opt_out_does_not_reduce_the_sent_count(gateway, editor_client, park):
    phone_id = gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id)
    deliver_notifications()

    gateway.set_favorites("apns", phone_id, [])

    assert get_counts(editor_client, group)["sent"] == 1


def test_an_ended_alert_has_nothing_queued(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id)
    expand_entries()

    editor_client.post(f"/admin/alerts/{group['id']}/end")

    assert get_counts(editor_client, group)["queued"] == 0


@pytest.mark.parametrize(("minutes", "expected"), [(0, False), (6, True)])
def test_a_queue_older_than_five_minutes_is_delayed(
    gateway, editor_client, park, minutes, expected
):
    gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        assert get_progress(editor_client, group)["isDelayed"] is expected


def test_an_alert_that_was_never_pushed_has_no_counts(editor_client):
    assert get_counts(editor_client, {"id": create_alert_group().id}) is None


def test_the_progress_of_an_unknown_alert_is_404(editor_client):
    assert editor_client.get("/admin/alerts/unknown/push").status_code == 404


def test_pruning_keeps_only_active_and_recently_ended_alerts(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    for group_id in ("active", "recent", "old", "deleted"):
        post_alert(editor_client, park.id, id=group_id)
    deliver_notifications()
    update_record(AlertGroup(id="recent"), expires_at=datetime.now(UTC) - timedelta(days=6))
    update_record(AlertGroup(id="old"), expires_at=datetime.now(UTC) - timedelta(days=8))
    delete_record(AlertGroup(id="deleted"))

    prune_finished_rows()

    with open_transaction() as session:
        assert set(session.scalars(select(Delivery.group_id))) == {"active", "recent"}
        assert set(session.scalars(select(OutboxEntry.group_id))) == {"active", "recent"}
