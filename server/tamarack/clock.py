"""Instants at the API's precision: UTC, in whole milliseconds."""

from datetime import UTC, datetime


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def format_instant(instant: datetime) -> str:
    """Format as JavaScript's `toISOString` does, such as `2027-07-03T22:30:00.000Z`."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
