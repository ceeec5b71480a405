"""Writes outbox entries, expands them into deliveries, and prunes both."""

import logging
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tamarack.alerts.models import AlertGroup
from tamarack.alerts.schemas import Severity
from tamarack.clock import get_current_time
from tamarack.devices.models import Device
from tamarack.devices.tokens import Platform
from tamarack.push.audience import DEVICE_PLATFORM, is_recipient
from tamarack.push.models import Delivery, OutboxEntry

logger = logging.getLogger(__name__)

# Setting push up later must not send every alert that is still active.
MAX_ENTRY_AGE = timedelta(days=1)
# Counted from the end of the alert. Until then, its rows prevent repeats.
RETENTION = timedelta(days=7)


def get_latest_generation(session: Session, group_id: str) -> int | None:
    return session.scalar(
        select(func.max(OutboxEntry.generation)).where(OutboxEntry.group_id == group_id)
    )


def enqueue_alert_push(session: Session, group: AlertGroup, *, is_escalation: bool) -> None:
    """Queue a push for `group` in the caller's transaction, which holds the content lock.

    Devices that were already notified of `group` are skipped, unless `is_escalation` is true.
    """
    generation = get_latest_generation(session, group.id)
    if generation is None:
        generation = 1
    elif is_escalation:
        generation += 1
    session.execute(insert(OutboxEntry).values(group_id=group.id, generation=generation))


def is_expandable(entry: OutboxEntry, group: AlertGroup) -> bool:
    return group.is_active and entry.created_at > get_current_time() - MAX_ENTRY_AGE


def expand_next_entry(session: Session, platforms: Collection[Platform]) -> bool:
    """Create the deliveries of one pending entry, closures first. Return False if none is left."""
    is_closure = AlertGroup.severity.is_not_distinct_from(Severity.CLOSURE)
    entry = session.scalar(
        select(OutboxEntry)
        .outerjoin(AlertGroup, AlertGroup.id == OutboxEntry.group_id)
        .where(~OutboxEntry.is_expanded)
        .order_by(is_closure.desc(), OutboxEntry.id)
        .limit(1)
        .with_for_update(of=OutboxEntry, skip_locked=True)
    )
    if entry is None:
        return False
    entry.is_expanded = True
    group = session.get(AlertGroup, entry.group_id)
    if group and is_expandable(entry, group):
        delivery_count = create_deliveries(session, group, entry.generation, platforms)
        logger.info("Queued %d notifications for alert group %s", delivery_count, group.id)
    return True


def create_deliveries(
    session: Session, group: AlertGroup, generation: int, platforms: Collection[Platform]
) -> int:
    recipients = (
        select(
            literal(group.id),
            literal(generation),
            literal(group.severity == Severity.CLOSURE),
            Device.id,
            DEVICE_PLATFORM,
        )
        .where(is_recipient(group.property_ids, platforms))
        # Two workers that expand entries of one group would deadlock in different orders.
        .order_by(Device.id)
    )
    columns = ["group_id", "generation", "is_closure", "device_id", "platform"]
    statement = insert(Delivery).from_select(columns, recipients).on_conflict_do_nothing()
    options = {"preserve_rowcount": True}
    return session.connection().execute(statement, execution_options=options).rowcount


def prune_outbox(session: Session) -> None:
    """Delete the rows of groups that were deleted, or that ended more than `RETENTION` ago."""
    retained_ids = select(AlertGroup.id).where(
        AlertGroup.is_active_at(get_current_time() - RETENTION)
    )
    connection = session.connection()
    connection.execute(delete(OutboxEntry).where(OutboxEntry.group_id.not_in(retained_ids)))
    connection.execute(delete(Delivery).where(Delivery.group_id.not_in(retained_ids)))
