"""Builds notifications from the alerts as they are at the time of sending."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from tamarack.alerts.models import Alert, AlertGroup
from tamarack.clock import get_current_time
from tamarack.properties.models import Property
from tamarack.push.models import OutboxEntry
from tamarack.push.notification import Notification, format_body
from tamarack.push.queue import ClaimedDelivery

# The longest that a gateway may hold a notification for a phone that is offline.
MAX_TIME_TO_LIVE = timedelta(days=1)


@dataclass(frozen=True)
class ActiveGroup:
    latest_generation: int
    notifications_by_property_id: dict[str, Notification]


async def fetch_active_groups(
    connection: AsyncConnection, group_ids: Collection[str]
) -> dict[str, ActiveGroup]:
    """Return those of `group_ids` that have been neither ended nor deleted."""
    now = get_current_time()
    latest_generation = (
        select(func.max(OutboxEntry.generation))
        .where(OutboxEntry.group_id == AlertGroup.id)
        .scalar_subquery()
    )
    group_rows = await connection.execute(
        select(
            AlertGroup.id,
            AlertGroup.severity,
            AlertGroup.title,
            AlertGroup.body,
            func.least(AlertGroup.expires_at, now + MAX_TIME_TO_LIVE),
            latest_generation,
        ).where(AlertGroup.id.in_(group_ids), AlertGroup.is_active_at(now))
    )
    groups = {}
    for group_id, severity, title, details, expires_at, generation in group_rows.all():
        body = format_body(severity, title, details)
        alert_rows = await connection.execute(
            select(Alert.id, Property.id, Property.name)
            .join(Property, Property.id == Alert.property_id)
            .where(Alert.group_id == group_id)
        )
        notifications = {
            property_id: Notification(
                alert_id, property_id, group_id, severity, name, body, expires_at
            )
            for alert_id, property_id, name in alert_rows
        }
        groups[group_id] = ActiveGroup(generation, notifications)
    return groups


def find_notification(
    delivery: ClaimedDelivery, groups: dict[str, ActiveGroup]
) -> Notification | None:
    """Return the notification of the device's first affected favorite, or None if obsolete."""
    group = groups.get(delivery.group_id)
    # After an escalation, the device has a newer delivery with the same text.
    if group is None or delivery.generation != group.latest_generation:
        return None
    for property_id in delivery.favorite_property_ids or []:
        if property_id in group.notifications_by_property_id:
            return group.notifications_by_property_id[property_id]
    return None
