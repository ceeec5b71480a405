"""Sends one batch of deliveries.

The batch's rows stay locked until its results commit. If the worker or the database dies
first, they are due again at once: delivery is at least once, and a phone collapses a repeat.
"""

import asyncio
import logging
from collections import Counter
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from tamarack.devices.tokens import Platform
from tamarack.push.composition import fetch_active_groups, find_notification
from tamarack.push.notification import Notification
from tamarack.push.queue import (
    Attempt,
    ClaimedDelivery,
    claim_deliveries,
    drop_deliveries,
    record_attempts,
)
from tamarack.push.senders.interface import Outcome, Sender, SendResult

logger = logging.getLogger(__name__)

# Also the number of concurrent requests, and of possible repeats after a crash.
BATCH_SIZE = 100


@dataclass(frozen=True)
class Dispatcher:
    engine: AsyncEngine
    platform: Platform
    sender: Sender
    timeout_seconds: float

    async def dispatch_batch(self) -> bool:
        """Return False if the caller should pause: nothing was due, or nothing got through."""
        async with self.engine.begin() as connection:
            deliveries = await claim_deliveries(connection, self.platform, BATCH_SIZE)
            if not deliveries:
                return False
            groups = await fetch_active_groups(connection, {item.group_id for item in deliveries})
            sends, obsolete_ids = [], []
            for delivery in deliveries:
                notification = find_notification(delivery, groups)
                if notification and delivery.token:
                    sends.append(self.attempt_delivery(delivery, delivery.token, notification))
                else:
                    obsolete_ids.append(delivery.id)
            attempts = await asyncio.gather(*sends)
            await drop_deliveries(connection, obsolete_ids)
            await record_attempts(connection, attempts)

        results = [result for _, result in attempts]
        self.log_failures(results)
        return bool(obsolete_ids) or any(item.outcome is not Outcome.RETRY for item in results)

    async def attempt_delivery(
        self, delivery: ClaimedDelivery, token: str, notification: Notification
    ) -> Attempt:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                return delivery, await self.sender.send_notification(token, notification)
        except Exception as error:
            # One device's failure must not roll back the batch. The text of an HTTP client's
            # exception can contain the URL, and so the token.
            return delivery, SendResult(Outcome.RETRY, type(error).__name__)

    def log_failures(self, results: list[SendResult]) -> None:
        failure_counts = Counter(
            (result.outcome, result.reason)
            for result in results
            if result.outcome is not Outcome.SENT
        )
        for (outcome, reason), count in failure_counts.items():
            level = logging.INFO if outcome is Outcome.UNREGISTERED else logging.WARNING
            logger.log(level, "%s: %d × %s (%s)", self.platform, count, reason, outcome.name)
