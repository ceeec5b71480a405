"""Who is notified of an alert, and how often."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from tamarack.alerts.models import AlertGroup
from tamarack.database import open_transaction
from tamarack.push.dispatch import BATCH_SIZE
from tamarack.push.models import OutboxEntry
from tests.factories import create_property, delete_record, update_record
from tests.push.support import (
    deliver_notifications,
    dispatch_one_batch,
    edit_alert,
    expand_entries,
    post_alert,
)


def get_bodies(gateway):
    return [notification["body"] for notification in gateway.get_notifications()]


def test_only_followers_of_the_property_are_notified(gateway, editor_client, park, platform):
    follower_id = gateway.register_phone(platform, park.id)
    gateway.register_phone(platform, create_property().id)

    post_alert(editor_client, park.id)
    deliver_notifications()

    assert gateway.get_notified_phone_ids() == [follower_id]


def test_a_group_notifies_once_with_the_alert_of_the_first_favorite(gateway, editor_client, park):
    beach, marina = create_property(name="Sunset Beach"), create_property()
    gateway.register_phone("apns", beach.id, park.id)

    post_alert(editor_client, park.id, beach.id, marina.id)
    deliver_notifications()

    [notification] = gateway.get_notifications()
    alerts = editor_client.get("/content").json()["alerts"]
    [expected] = [alert for alert in alerts if alert["propertyId"] == beach.id]
    assert notification["title"] == "Sunset Beach"
    assert (notification["alertId"], notification["propertyId"]) == (expected["id"], beach.id)


def test_a_repeated_submit_notifies_once(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    post_alert(editor_client, park.id, id="one-form")
    deliver_notifications()

    post_alert(editor_client, park.id, id="one-form")
    deliver_notifications()

    assert len(gateway.get_notifications()) == 1


def test_a_corrected_text_is_not_pushed(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id, title="Beach colsed")
    deliver_notifications()

    edit_alert(editor_client, group, title="Beach closed")
    deliver_notifications()

    assert get_bodies(gateway) == ["Closure: Beach colsed"]


def test_a_queued_notification_carries_the_corrected_text(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id, title="Beach colsed")
    expand_entries()

    edit_alert(editor_client, group, title="Beach closed")
    deliver_notifications()

    assert get_bodies(gateway) == ["Closure: Beach closed"]


def test_each_escalation_to_closure_notifies_again(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id, severity="info", title="Ice")
    deliver_notifications()

    for severity in ("warning", "closure", "warning", "closure"):
        group = edit_alert(editor_client, group, severity=severity)
        deliver_notifications()

    assert get_bodies(gateway) == ["Info: Ice", "Closure: Ice", "Closure: Ice"]


def test_an_escalation_replaces_the_queued_warning(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    group = post_alert(editor_client, park.id, severity="warning", title="Ice")
    expand_entries()

    edit_alert(editor_client, group, severity="closure")
    deliver_notifications()

    assert get_bodies(gateway) == ["Closure: Ice"]


def test_an_added_property_notifies_only_new_followers(gateway, editor_client, park):
    beach = create_property()
    follower_of_both = gateway.register_phone("apns", park.id, beach.id)
    follower_of_beach = gateway.register_phone("apns", beach.id)
    group = post_alert(editor_client, park.id)
    deliver_notifications()

    edit_alert(editor_client, group, propertyIds=[park.id, beach.id])
    deliver_notifications()

    assert gateway.get_notified_phone_ids() == [follower_of_both, follower_of_beach]


def test_closures_overtake_a_backlog(gateway, editor_client, park):
    gateway.register_phones("webpush", [park.id], BATCH_SIZE)
    post_alert(editor_client, park.id, severity="warning", title="Ticks")
    expand_entries()

    post_alert(editor_client, park.id, severity="closure", title="Flood")
    deliver_notifications()

    assert get_bodies(gateway) == ["Closure: Flood"] * BATCH_SIZE


class TestQueuedNotificationIsDropped:
    @staticmethod
    def queue_notification(gateway, editor_client, *property_ids):
        phone_id = gateway.register_phone("apns", property_ids[0])
        group = post_alert(editor_client, *property_ids)
        expand_entries()
        return phone_id, group

    def test_if_the_alert_has_expired(self, gateway, editor_client, park):
        _, group = self.queue_notification(gateway, editor_client, park.id)
        update_record(AlertGroup(id=group["id"]), expires_at=datetime(2020, 1, 1, tzinfo=UTC))
        dispatch_one_batch()
        assert gateway.get_requests() == []

    def test_if_the_alert_was_ended(self, gateway, editor_client, park):
        _, group = self.queue_notification(gateway, editor_client, park.id)
        editor_client.post(f"/admin/alerts/{group['id']}/end").raise_for_status()
        dispatch_one_batch()
        assert gateway.get_requests() == []

    def test_if_the_alert_was_deleted(self, gateway, editor_client, park):
        _, group = self.queue_notification(gateway, editor_client, park.id)
        delete_record(AlertGroup(id=group["id"]))
        dispatch_one_batch()
        assert gateway.get_requests() == []

    def test_if_the_property_was_removed_from_the_alert(self, gateway, editor_client, park):
        beach = create_property()
        _, group = self.queue_notification(gateway, editor_client, park.id, beach.id)
        edit_alert(editor_client, group, propertyIds=[beach.id])
        dispatch_one_batch()
        assert gateway.get_requests() == []

    def test_if_the_device_has_opted_out(self, gateway, editor_client, park):
        phone_id, _ = self.queue_notification(gateway, editor_client, park.id)
        gateway.set_favorites("apns", phone_id, [])
        dispatch_one_batch()
        assert gateway.get_requests() == []

    def test_if_the_device_no_longer_follows_the_property(self, gateway, editor_client, park):
        phone_id, _ = self.queue_notification(gateway, editor_client, park.id)
        gateway.set_favorites("apns", phone_id, [create_property().id])
        dispatch_one_batch()
        assert gateway.get_requests() == []


def test_an_alert_deleted_before_expansion_does_not_block_later_ones(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    delete_record(AlertGroup(id=post_alert(editor_client, park.id, title="Mistake")["id"]))
    post_alert(editor_client, park.id, severity="info", title="Open house")

    deliver_notifications()

    assert get_bodies(gateway) == ["Info: Open house"]


def test_an_alert_posted_days_before_push_was_set_up_is_not_sent(gateway, editor_client, park):
    gateway.register_phone("apns", park.id)
    post_alert(editor_client, park.id)
    with open_transaction() as session:
        session.execute(
            update(OutboxEntry).values(created_at=datetime.now(UTC) - timedelta(days=2))
        )

    deliver_notifications()

    assert gateway.get_requests() == []
