from enum import StrEnum
from typing import Literal

from pydantic import Field

from tamarack.editing.schemas import AdminPropertyChild, PropertyChildQuery, Versioned
from tamarack.schemas import ApiModel, Latitude, Longitude, LongText, Name, RecordId


class MapFeatureKind(StrEnum):
    PARKING = "parking"
    RESTROOM = "restroom"
    PICNIC = "picnic"
    BEACH = "beach"
    LAUNCH = "launch"
    VIEWPOINT = "viewpoint"
    VISITOR_CENTER = "visitor_center"
    CAMPSITE_LOOP = "campsite_loop"
    OTHER = "other"


class MapFeature(ApiModel):
    id: str
    property_id: str
    kind: MapFeatureKind
    lat: float
    lng: float
    name: str
    description: str
    accessible: bool | None = Field(description="Null if not assessed.")


class AdminMapFeature(AdminPropertyChild, MapFeature):
    pass


class MapFeatureInput(ApiModel):
    property_id: RecordId
    kind: MapFeatureKind
    lat: Latitude
    lng: Longitude
    name: Name
    description: LongText = ""
    accessible: bool | None = None


class MapFeatureUpdate(Versioned, MapFeatureInput):
    pass


class MapFeatureQuery(PropertyChildQuery):
    sort: Literal["name", "propertyName", "kind", "updatedAt"] = "name"
