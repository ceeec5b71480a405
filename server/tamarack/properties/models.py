from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Text, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from tamarack.content.collections import Collection
from tamarack.content.models import INTERNAL, ContentRecord, Importable, build_position_constraint
from tamarack.media.urls import ImageSize, get_image_url
from tamarack.properties.schemas import PropertyType
from tamarack.regions.models import Region


class Property(Importable, ContentRecord):
    __tablename__ = "properties"
    __table_args__ = (build_position_constraint(),)

    collection = Collection.PROPERTIES
    noun = "property"

    name: Mapped[str]
    type: Mapped[PropertyType]
    region_id: Mapped[str] = mapped_column(ForeignKey(Region.id), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    summary: Mapped[str | None]
    hero_image_id: Mapped[str | None]
    hero_image_alt: Mapped[str | None]
    phone: Mapped[str | None]
    website_url: Mapped[str | None]
    reservation_url: Mapped[str | None]
    # Items of these three are stored as the API sends them, with camelCase keys.
    hours: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    hours_exceptions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    fees: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    know_before_you_go: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    amenity_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Maintained by `refresh_property_maps`.
    map_updated_at: Mapped[datetime | None] = mapped_column(info=INTERNAL)
    map_bounds: Mapped[dict[str, float] | None] = mapped_column(
        JSONB(none_as_null=True), info=INTERNAL
    )

    region: Mapped[Region] = relationship()
    region_name: Mapped[str] = column_property(
        select(Region.name)
        .where(Region.id == region_id)
        .correlate_except(Region)
        .scalar_subquery(),
        deferred=True,
    )

    @property
    def hero_image_url(self) -> str | None:
        return get_image_url(self.hero_image_id, ImageSize.HERO)

    @property
    def hero_thumbnail_url(self) -> str | None:
        return get_image_url(self.hero_image_id, ImageSize.THUMBNAIL)


class PropertyChild:
    """A record that belongs to one property and is deleted with it."""

    property_id: Mapped[str] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), index=True
    )

    @declared_attr
    @classmethod
    def parent_property(cls) -> Mapped[Property]:
        return relationship(Property)

    @declared_attr
    @classmethod
    def property_name(cls) -> Mapped[str]:
        name = select(Property.name).where(Property.id == cls.property_id)
        return column_property(name.correlate_except(Property).scalar_subquery(), deferred=True)
