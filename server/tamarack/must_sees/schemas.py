from datetime import date
from typing import Literal

from pydantic import ValidationInfo, field_validator

from tamarack.editing.schemas import AdminPropertyChild, PropertyChildQuery, Versioned
from tamarack.media.schemas import StoredImageId
from tamarack.schemas import (
    ApiModel,
    CalendarDate,
    LongText,
    Name,
    RecordId,
    check_range_end,
)


class MustSee(ApiModel):
    id: str
    property_id: str
    title: str
    image_url: str | None
    thumbnail_url: str | None
    blurb: str
    active_from: date
    active_to: date


class AdminMustSee(AdminPropertyChild, MustSee):
    image_id: str | None


class MustSeeInput(ApiModel):
    property_id: RecordId
    title: Name
    image_id: StoredImageId | None = None
    blurb: LongText = ""
    active_from: CalendarDate
    active_to: CalendarDate

    @field_validator("active_to")
    @classmethod
    def check_date_order(cls, active_to: date, info: ValidationInfo) -> date:
        message = "The last day can’t be before the first day."
        return check_range_end(active_to, info.data.get("active_from"), message)


class MustSeeUpdate(Versioned, MustSeeInput):
    pass


class MustSeeQuery(PropertyChildQuery):
    sort: Literal["title", "propertyName", "activeFrom", "activeTo", "updatedAt"] = "title"
