from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from tamarack.editing.schemas import AdminPropertyChild, PropertyChildQuery, Versioned
from tamarack.schemas import ApiModel, Latitude, Longitude, Name, RecordId, ShortText


class Difficulty(StrEnum):
    EASY = "easy"
    MODERATE = "moderate"
    HARD = "hard"


class Segment(ApiModel):
    id: str
    name: str = Field(description="Empty if unnamed.")
    coordinates: list[tuple[float, float]] = Field(description="`[lng, lat]` pairs.")
    length_m: float


class Trail(ApiModel):
    id: str
    property_id: str
    name: str
    difficulty: Difficulty | None = Field(description="Null if not rated.")
    surface: str = Field(description="Empty if unknown.")
    accessible: bool | None = Field(description="Null if not assessed.")
    segments: list[Segment]


class AdminTrailSummary(AdminPropertyChild):
    """A trail without its geometry."""

    id: str
    property_id: str
    name: str
    difficulty: Difficulty | None
    surface: str
    accessible: bool | None
    segment_count: int
    length_m: float


class AdminTrail(AdminTrailSummary):
    segments: list[Segment]


class SegmentInput(ApiModel):
    name: ShortText = ""
    coordinates: list[tuple[Longitude, Latitude]] = Field(min_length=2, fail_fast=True)
    length_m: float | None = Field(None, ge=0, le=40_000_000, description="Computed if null.")


class TrailFields(ApiModel):
    property_id: RecordId
    name: Name
    difficulty: Difficulty | None = None
    surface: ShortText = ""
    accessible: bool | None = None


class TrailInput(TrailFields):
    segments: list[SegmentInput] = Field(min_length=1, fail_fast=True)


class TrailUpdate(Versioned, TrailFields):
    segments: Annotated[list[SegmentInput], Field(min_length=1, fail_fast=True)] | None = Field(
        None, description="Null keeps the current segments."
    )


class TrailQuery(PropertyChildQuery):
    sort: Literal["name", "propertyName", "difficulty", "lengthM", "updatedAt"] = "name"
