from enum import StrEnum

from pydantic import Field

from tamarack.schemas import ApiModel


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
