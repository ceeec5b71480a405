"""What a phone shows, and how it is fitted into a gateway's size limit."""

from bisect import bisect_right
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime
from functools import lru_cache

from tamarack.alerts.schemas import Severity


@dataclass(frozen=True)
class Notification:
    alert_id: str
    property_id: str
    group_id: str
    severity: Severity
    title: str
    body: str
    # The gateway discards the notification if the phone stays offline until then.
    expires_at: datetime


def format_body(severity: Severity, title: str, details: str) -> str:
    return f"{severity.capitalize()}: {title}\n{details}".strip()


@lru_cache(maxsize=512)
def encode_payload(
    notification: Notification, serialize: Callable[[Notification], bytes], max_size: int
) -> bytes:
    """Return `serialize(notification)`, with `body` truncated so that it fits `max_size` bytes."""
    payload = serialize(notification)
    if len(payload) <= max_size:
        return payload

    def serialize_prefix(length: int) -> bytes:
        return serialize(replace(notification, body=f"{notification.body[:length]}…"))

    # UTF-8 and JSON escapes make a character 1 to 6 bytes, so the result itself is measured.
    lengths = range(len(notification.body))
    end = bisect_right(lengths, max_size, key=lambda length: len(serialize_prefix(length)))
    return serialize_prefix(end - 1)
