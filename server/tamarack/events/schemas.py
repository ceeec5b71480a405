from datetime import datetime
from typing import Literal

from pydantic import Field, ValidationInfo, field_validator

from tamarack.editing.schemas import (
    AdminPropertyChild,
    PropertyChildQuery,
    Versioned,
)
from tamarack.schemas import (
    ApiModel,
    Instant,
    LongText,
    Name,
    OptionalWebUrl,
    RecordId,
    check_range_end,
)


class Event(ApiModel):
    id: str
    property_id: str
    title: str
    start: Instant
    end: Instant
    description: str
    registration_url: str | None
    is_spotlight: bool


class AdminEvent(AdminPropertyChild, Event):
    pass


class EventInput(ApiModel):
    property_id: RecordId
    title: Name
    start: Instant
    end: Instant
    description: LongText = ""
    registration_url: OptionalWebUrl = None
    is_spotlight: bool = Field(False, description="True takes the spotlight from any other event.")

    @field_validator("end")
    @classmethod
    def check_time_order(cls, end: datetime, info: ValidationInfo) -> datetime:
        return check_range_end(end, info.data.get("start"), "The end can’t be before the start.")


class EventUpdate(Versioned, EventInput):
    pass


class EventQuery(PropertyChildQuery):
    sort: Literal["start", "title", "propertyName", "updatedAt"] = "start"
    status: Literal["upcoming", "past"] | None = Field(None, description="Judged by `end`.")
