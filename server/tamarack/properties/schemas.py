from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from tamarack.editing.schemas import (
    AdminRecord,
    ListQuery,
    Versioned,
)
from tamarack.media.schemas import StoredImageId
from tamarack.properties.hours import HoursException, HoursRule
from tamarack.properties.hours_overlap import (
    check_exceptions_do_not_overlap,
    check_rules_do_not_overlap,
)
from tamarack.schemas import (
    ApiModel,
    Bounds,
    Instant,
    Latitude,
    Longitude,
    LongText,
    Name,
    OptionalLongText,
    OptionalShortText,
    OptionalWebUrl,
    RecordId,
    remove_duplicates,
)
from tamarack.settings import TimeZoneName

MIN_PHONE_DIGITS = 3


class PropertyType(StrEnum):
    PARK = "park"
    HISTORIC_SITE = "historic_site"
    TRAIL = "trail"
    GOLF_COURSE = "golf_course"
    BOAT_LAUNCH = "boat_launch"
    CAMPGROUND = "campground"


class FeeUnit(StrEnum):
    PER_VEHICLE = "per_vehicle"
    PER_PERSON = "per_person"
    PER_NIGHT = "per_night"
    PER_ROUND = "per_round"
    PER_LAUNCH = "per_launch"


class Fee(ApiModel):
    label: Name
    amount_cents: int = Field(ge=0, le=100_000_000)
    unit: FeeUnit


class Property(ApiModel):
    id: str
    name: str
    type: PropertyType
    region_id: str
    lat: float
    lng: float
    time_zone: str = Field(description="The IANA zone of its hours and events.")
    summary: str | None
    hero_image_url: str | None = Field(description="Relative to the server's address.")
    hero_thumbnail_url: str | None
    hero_image_alt: str | None
    phone: str | None
    website_url: str | None
    reservation_url: str | None
    hours: list[HoursRule]
    hours_exceptions: list[HoursException]
    fees: list[Fee]
    know_before_you_go: list[str]
    amenity_ids: list[str]
    map_updated_at: Instant | None = Field(description="Null without a trail or map feature.")
    map_bounds: Bounds | None = Field(description="The extent of its trails and map features.")
    updated_at: Instant


class AdminProperty(AdminRecord, Property):
    region_name: str
    hero_image_id: str | None


class PropertyOption(ApiModel):
    """What a form needs to offer a property as a choice."""

    id: str
    name: str
    region_id: str
    region_name: str
    lat: float
    lng: float
    time_zone: str


class PropertyInput(ApiModel):
    name: Name
    type: PropertyType
    region_id: RecordId
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName | None = Field(None, description="Null means the operator's zone.")
    summary: OptionalLongText = None
    hero_image_id: StoredImageId | None = None
    hero_image_alt: OptionalLongText = Field(None, validate_default=True)
    phone: OptionalShortText = None
    website_url: OptionalWebUrl = None
    reservation_url: OptionalWebUrl = None
    hours: Annotated[list[HoursRule], AfterValidator(check_rules_do_not_overlap)] = Field(
        [], max_length=50
    )
    hours_exceptions: Annotated[
        list[HoursException], AfterValidator(check_exceptions_do_not_overlap)
    ] = Field([], max_length=200)
    fees: list[Fee] = Field([], max_length=100)
    know_before_you_go: list[LongText] = Field([], max_length=50)
    amenity_ids: Annotated[list[RecordId], AfterValidator(remove_duplicates)] = Field(
        [], max_length=200
    )

    @field_validator("hero_image_alt")
    @classmethod
    def require_alt_text(cls, alt_text: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("hero_image_id") and not alt_text:
            raise ValueError("Describe the image for visitors who can’t see it.")
        return alt_text

    @field_validator("phone")
    @classmethod
    def check_phone(cls, phone: str | None) -> str | None:
        if phone and sum(character.isdigit() for character in phone) < MIN_PHONE_DIGITS:
            raise ValueError("Enter a phone number that visitors can dial.")
        return phone

    @field_validator("know_before_you_go")
    @classmethod
    def remove_blank_items(cls, items: list[str]) -> list[str]:
        return [item for item in items if item]


class PropertyUpdate(Versioned, PropertyInput):
    pass


class MissingDetail(StrEnum):
    HOURS = "hours"
    FEES = "fees"
    IMAGE = "image"


class PropertyQuery(ListQuery):
    sort: Literal["name", "type", "regionName", "updatedAt"] = "name"
    region_id: RecordId | None = None
    type: PropertyType | None = None
    missing: MissingDetail | None = None
