from enum import StrEnum

from pydantic import Field

from tamarack.schemas import ApiModel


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
