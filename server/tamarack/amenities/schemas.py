from enum import StrEnum
from typing import Literal

from tamarack.editing.schemas import (
    AdminRecord,
    ListQuery,
    Versioned,
)
from tamarack.schemas import (
    ApiModel,
    Name,
)


class AmenityIcon(StrEnum):
    ACCESSIBLE = "accessible"
    CAMPING = "camping"
    CABINS = "cabins"
    PICNIC = "picnic"
    RESTROOMS = "restrooms"
    SHOWERS = "showers"
    PETS = "pets"
    SWIMMING = "swimming"
    BEACH = "beach"
    FISHING = "fishing"
    BOATING = "boating"
    HIKING = "hiking"
    BIKING = "biking"
    PLAYGROUND = "playground"
    GOLF = "golf"
    NATURE_CENTER = "nature_center"
    MUSEUM = "museum"
    FOOD = "food"
    WINTER = "winter"
    HORSEBACK = "horseback"
    PARKING = "parking"
    OTHER = "other"


class Amenity(ApiModel):
    id: str
    name: str
    icon: AmenityIcon


class AdminAmenity(AdminRecord, Amenity):
    pass


class AmenityInput(ApiModel):
    name: Name
    icon: AmenityIcon


class AmenityUpdate(Versioned, AmenityInput):
    pass


class AmenityQuery(ListQuery):
    sort: Literal["name", "updatedAt"] = "name"
