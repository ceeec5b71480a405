from pydantic import Field

from tamarack.alerts.schemas import Alert
from tamarack.amenities.schemas import Amenity
from tamarack.events.schemas import Event
from tamarack.map_features.schemas import MapFeature
from tamarack.must_sees.schemas import MustSee
from tamarack.properties.schemas import Property
from tamarack.regions.schemas import Region
from tamarack.schemas import ApiModel, Instant
from tamarack.shop_categories.schemas import ShopCategory
from tamarack.trails.schemas import Trail


class Content(ApiModel):
    """Each changed collection, whole. An unchanged collection is omitted."""

    revision: Instant = Field(description="Send this as the next `since`.")
    regions: list[Region] = Field(default_factory=list)
    amenities: list[Amenity] = Field(default_factory=list)
    properties: list[Property] = Field(default_factory=list)
    trails: list[Trail] = Field(default_factory=list)
    map_features: list[MapFeature] = Field(default_factory=list)
    must_sees: list[MustSee] = Field(default_factory=list)
    events: list[Event] = Field(default_factory=list)
    alerts: list[Alert] = Field(default_factory=list)
    shop_categories: list[ShopCategory] = Field(default_factory=list)


class PropertyMap(ApiModel):
    property_id: str
    map_updated_at: Instant | None
    trails: list[Trail]
    map_features: list[MapFeature]
