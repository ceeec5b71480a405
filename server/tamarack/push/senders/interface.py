from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from enum import Enum, auto
from typing import Protocol

from tamarack.clock import get_current_time
from tamarack.push.notification import Notification


class Outcome(Enum):
    SENT = auto()
    RETRY = auto()
    # Permanent for this notification. The registration stays.
    REJECTED = auto()
    # The app is gone from the device, so the registration is deleted.
    UNREGISTERED = auto()


@dataclass(frozen=True)
class SendResult:
    outcome: Outcome
    # Is logged, so it must not contain a token, an endpoint or an exception's text.
    reason: str = ""
    retry_after_seconds: float = 0
    # When the gateway found the token invalid, if it says so. A later registration is valid.
    unregistered_at: datetime | None = None


class Sender(Protocol):
    async def send_notification(self, token: str, notification: Notification) -> SendResult:
        """Make one attempt. The caller applies the timeout, and retries after an exception."""

    async def aclose(self) -> None: ...


def parse_retry_after(header: str) -> float:
    """Return the seconds that a Retry-After header asks for, or 0 if it is empty or invalid."""
    with suppress(ValueError):
        if header.isdecimal():
            return float(header)
        retry_at = parsedate_to_datetime(header)
        retry_at = retry_at.replace(tzinfo=retry_at.tzinfo or UTC)
        return max(0, (retry_at - get_current_time()).total_seconds())
    return 0


def classify_failure(status_code: int, reason: str, retry_after: str) -> SendResult:
    """Classify an HTTP status that means the same on both platforms."""
    # 401 and 403 usually mean wrong credentials, which an operator can correct in time.
    if status_code in (401, 403, 408, 429) or status_code >= 500:
        return SendResult(Outcome.RETRY, reason, parse_retry_after(retry_after))
    return SendResult(Outcome.REJECTED, reason)
