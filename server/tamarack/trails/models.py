from typing import Any

from sqlalchemy import JSON, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from tamarack.content.collections import Collection
from tamarack.content.models import INTERNAL, ContentRecord, Importable
from tamarack.properties.models import PropertyChild
from tamarack.trails.geometry import StoredSegment
from tamarack.trails.schemas import Difficulty


class Trail(PropertyChild, Importable, ContentRecord):
    __tablename__ = "trails"
    __table_args__ = (
        CheckConstraint(
            "south >= -90 AND north <= 90 AND west >= -180 AND east <= 180", name="extent"
        ),
    )

    collection = Collection.TRAILS
    noun = "trail"

    name: Mapped[str]
    difficulty: Mapped[Difficulty | None]
    surface: Mapped[str] = mapped_column(default="")
    accessible: Mapped[bool | None]
    # JSON keeps the compact text, which JSONB would not, and responses embed it unparsed.
    segments: Mapped[list[StoredSegment]] = mapped_column(JSON)
    # Derived from `segments`, so that lists and map bounds read no geometry.
    segment_count: Mapped[int] = mapped_column(info=INTERNAL)
    length_m: Mapped[float] = mapped_column(info=INTERNAL)
    north: Mapped[float] = mapped_column(info=INTERNAL)
    south: Mapped[float] = mapped_column(info=INTERNAL)
    east: Mapped[float] = mapped_column(info=INTERNAL)
    west: Mapped[float] = mapped_column(info=INTERNAL)

    @validates("segments")
    def derive_columns(self, _: str, segments: list[StoredSegment]) -> list[StoredSegment]:
        longitudes = [lng for segment in segments for lng, _lat in segment["coordinates"]]
        latitudes = [lat for segment in segments for _lng, lat in segment["coordinates"]]
        self.north, self.south = max(latitudes), min(latitudes)
        self.east, self.west = max(longitudes), min(longitudes)
        self.segment_count = len(segments)
        self.length_m = sum(segment["lengthM"] for segment in segments)
        return segments

    def get_history_values(self) -> dict[str, Any]:
        """Omit coordinates, which would make a page of history many megabytes."""
        segments = [{"name": item["name"], "lengthM": item["lengthM"]} for item in self.segments]
        return super().get_history_values() | {"segments": segments}
