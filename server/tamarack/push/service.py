"""The numbers that the console shows before and after posting."""

from datetime import timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from tamarack.alerts.models import AlertGroup
from tamarack.clock import get_current_time
from tamarack.devices.models import Device
from tamarack.devices.tokens import Platform
from tamarack.editing.records import get_record
from tamarack.push.audience import DEVICE_PLATFORM, is_follower, is_recipient
from tamarack.push.models import Delivery, DeliveryStatus, OutboxEntry
from tamarack.push.outbox import is_expandable
from tamarack.push.schemas import DeliveryCounts, PushAudience, PushProgress

DELAY_THRESHOLD = timedelta(minutes=5)


def count_audience(
    session: Session, property_ids: list[str], platforms: list[Platform]
) -> PushAudience:
    follower_count, recipient_count = session.execute(
        select(func.count(), func.count().filter(DEVICE_PLATFORM.in_(platforms))).where(
            is_follower(property_ids)
        )
    ).one()
    return PushAudience(
        configured_platforms=platforms,
        recipient_count=recipient_count,
        unreachable_count=follower_count - recipient_count,
    )


def count_deliveries(
    session: Session, group: AlertGroup, entry: OutboxEntry, platforms: list[Platform]
) -> DeliveryCounts:
    """Count the generation of `entry`, including the deliveries that it is yet to create."""
    in_generation = (Delivery.group_id == group.id, Delivery.generation == entry.generation)
    statement = select(
        *(func.count().filter(Delivery.status == item).label(item) for item in DeliveryStatus)
    ).where(*in_generation)
    counts = DeliveryCounts.model_validate(session.execute(statement).one())
    if not group.is_active:
        # The worker drops these without sending them.
        counts.queued = 0
    elif not entry.is_expanded and is_expandable(entry, group):
        has_delivery = exists().where(*in_generation, Delivery.device_id == Device.id)
        counts.queued += session.execute(
            select(func.count()).where(is_recipient(group.property_ids, platforms), ~has_delivery)
        ).scalar_one()
    return counts


def get_progress(session: Session, group_id: str, platforms: list[Platform]) -> PushProgress:
    """`session` must read one snapshot, or an expansion could commit between two queries."""
    group = get_record(session, AlertGroup, group_id)
    entry = session.scalar(
        select(OutboxEntry).filter_by(group_id=group_id).order_by(OutboxEntry.id.desc()).limit(1)
    )
    if entry is None:
        return PushProgress(configured_platforms=platforms, counts=None, is_delayed=False)
    counts = count_deliveries(session, group, entry, platforms)
    is_delayed = counts.queued > 0 and entry.created_at < get_current_time() - DELAY_THRESHOLD
    return PushProgress(configured_platforms=platforms, counts=counts, is_delayed=is_delayed)
