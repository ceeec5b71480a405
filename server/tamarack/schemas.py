"""The base class and field types shared by request and response models.

A `ValueError` raised by a validator is shown to staff next to the field, word for word.
"""

from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    PlainSerializer,
    StringConstraints,
    ValidationError,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from tamarack.clock import format_instant, truncate_to_milliseconds

MIN_YEAR = 1900
MAX_YEAR = 2200

Comparable = TypeVar("Comparable", date, datetime, float, int, str)


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        str_strip_whitespace=True,
    )


def reject_nul(text: str) -> str:
    """PostgreSQL cannot store U+0000 in text or JSONB."""
    if "\x00" in text:
        raise ValueError("This contains an invisible character that can’t be saved. Retype it.")
    return text


def convert_blank_to_none(text: str | None) -> str | None:
    return text or None


def validate_web_url(url: str) -> str:
    try:
        HttpUrl(url)
    except ValidationError:
        is_valid = False
    else:
        # The parser repairs "https:example.org" and inner spaces; a phone's browser may not.
        is_valid = url.lower().startswith(("http://", "https://")) and len(url.split()) == 1
    if not is_valid:
        raise ValueError("Enter a full web address that starts with https:// or http://.")
    return url


def validate_optional_web_url(url: str | None) -> str | None:
    return validate_web_url(url) if url else None


def validate_year(day: date) -> date:
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise ValueError(f"Enter a year between {MIN_YEAR} and {MAX_YEAR}.")
    return day


def normalize_instant(instant: datetime) -> datetime:
    # Checked before conversion, which overflows near year 1, and after, which can change the year.
    validate_year(instant)
    utc_instant = instant.astimezone(UTC)
    validate_year(utc_instant)
    return truncate_to_milliseconds(utc_instant)


RecordId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]

Name = Annotated[str, StringConstraints(min_length=1, max_length=200), AfterValidator(reject_nul)]
ShortText = Annotated[str, StringConstraints(max_length=200), AfterValidator(reject_nul)]
LongText = Annotated[str, StringConstraints(max_length=5000), AfterValidator(reject_nul)]
OptionalShortText = Annotated[ShortText | None, AfterValidator(convert_blank_to_none)]
OptionalLongText = Annotated[LongText | None, AfterValidator(convert_blank_to_none)]

UrlText = Annotated[str, StringConstraints(max_length=2000), AfterValidator(reject_nul)]
WebUrl = Annotated[UrlText, AfterValidator(validate_web_url)]
OptionalWebUrl = Annotated[UrlText | None, AfterValidator(validate_optional_web_url)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

CalendarDate = Annotated[date, AfterValidator(validate_year)]

# Milliseconds and "Z": JavaScript drops microseconds, and "+00:00" needs escaping in a URL.
Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class Bounds(ApiModel):
    n: Latitude
    s: Latitude
    e: Longitude
    w: Longitude


def check_range_end(end: Comparable, start: Comparable | None, message: str) -> Comparable:
    """Return `end` unless it precedes `start`, which is None if its own field is invalid."""
    if start is not None and end < start:
        raise ValueError(message)
    return end


def remove_duplicates(items: list[Comparable]) -> list[Comparable]:
    return list(dict.fromkeys(items))
