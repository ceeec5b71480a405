"""Claims due deliveries and records their results, within the caller's transaction."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Interval, bindparam, delete, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncConnection

from tamarack.devices.models import Device
from tamarack.devices.tokens import Platform
from tamarack.push.models import Delivery, DeliveryStatus
from tamarack.push.senders.interface import Outcome, SendResult

# Together these retry for about six hours.
MAX_ATTEMPTS = 40
MAX_BACKOFF_SECONDS = 600
MAX_RETRY_AFTER_SECONDS = 3600


@dataclass(frozen=True)
class ClaimedDelivery:
    id: int
    group_id: str
    generation: int
    attempt_count: int
    device_id: int
    # Both are None if the device has opted out.
    token: str | None
    favorite_property_ids: list[str] | None


Attempt = tuple[ClaimedDelivery, SendResult]


async def claim_deliveries(
    connection: AsyncConnection, platform: Platform, limit: int
) -> list[ClaimedDelivery]:
    """Lock up to `limit` due deliveries, closures first, until the transaction ends."""
    result = await connection.execute(
        select(
            Delivery.id,
            Delivery.group_id,
            Delivery.generation,
            Delivery.attempt_count,
            Delivery.device_id,
            Device.token,
            Device.favorite_property_ids,
        )
        .outerjoin(Device, Device.id == Delivery.device_id)
        .where(Delivery.platform == platform, Delivery.next_attempt_at <= func.now())
        .order_by(Delivery.is_closure.desc(), Delivery.next_attempt_at)
        .limit(limit)
        .with_for_update(of=Delivery, skip_locked=True)
    )
    deliveries = [ClaimedDelivery(*row) for row in result]
    if deliveries:
        # Releases the locks of a worker that freezes or loses its network while sending.
        await connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = '2min'"))
    return deliveries


async def drop_deliveries(connection: AsyncConnection, delivery_ids: list[int]) -> None:
    if delivery_ids:
        await connection.execute(delete(Delivery).where(Delivery.id.in_(delivery_ids)))


def get_next_status(delivery: ClaimedDelivery, result: SendResult) -> DeliveryStatus:
    if result.outcome is Outcome.SENT:
        return DeliveryStatus.SENT
    if result.outcome is Outcome.RETRY and delivery.attempt_count + 1 < MAX_ATTEMPTS:
        return DeliveryStatus.QUEUED
    return DeliveryStatus.FAILED


def calculate_retry_delay(previous_attempt_count: int, retry_after_seconds: float) -> timedelta:
    """Double from one second, with up to 50% of jitter, but wait as long as the gateway asks."""
    backoff = min(2**previous_attempt_count, MAX_BACKOFF_SECONDS) * random.uniform(1, 1.5)
    return timedelta(seconds=max(backoff, min(retry_after_seconds, MAX_RETRY_AFTER_SECONDS)))


async def record_attempts(connection: AsyncConnection, attempts: list[Attempt]) -> None:
    by_status: dict[DeliveryStatus, list[Attempt]] = {}
    for attempt in attempts:
        by_status.setdefault(get_next_status(*attempt), []).append(attempt)
    if retries := by_status.pop(DeliveryStatus.QUEUED, None):
        await schedule_retries(connection, retries)
    for status, finished in by_status.items():
        await connection.execute(
            update(Delivery)
            .where(Delivery.id.in_([delivery.id for delivery, _ in finished]))
            .values(status=status, attempt_count=Delivery.attempt_count + 1, next_attempt_at=None)
        )
    await delete_unregistered_devices(connection, attempts)


async def schedule_retries(connection: AsyncConnection, attempts: list[Attempt]) -> None:
    # `now()` would be the start of the transaction, before the sends.
    next_attempt_at = func.clock_timestamp() + bindparam("delay", type_=Interval)
    await connection.execute(
        update(Delivery)
        .where(Delivery.id == bindparam("delivery_id"))
        .values(attempt_count=Delivery.attempt_count + 1, next_attempt_at=next_attempt_at),
        [
            {
                "delivery_id": delivery.id,
                "delay": calculate_retry_delay(delivery.attempt_count, result.retry_after_seconds),
            }
            for delivery, result in attempts
        ],
    )


async def delete_unregistered_devices(connection: AsyncConnection, attempts: list[Attempt]) -> None:
    """Keep a device that has registered again since the gateway found its token invalid."""
    unregistered_times: dict[int, datetime | None] = {
        delivery.device_id: result.unregistered_at
        for delivery, result in attempts
        if result.outcome is Outcome.UNREGISTERED
    }
    if not unregistered_times:
        return
    unregistered_at = func.coalesce(bindparam("time", type_=Device.updated_at.type), func.now())
    await connection.execute(
        delete(Device).where(
            Device.id == bindparam("device_id"), Device.updated_at <= unregistered_at
        ),
        # Sorted, so that two workers lock devices in the same order.
        [{"device_id": key, "time": unregistered_times[key]} for key in sorted(unregistered_times)],
    )
