from enum import StrEnum

from pydantic import Field

from tamarack.properties.hours import HoursException, HoursRule
from tamarack.schemas import ApiModel, Bounds, Instant, Name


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
