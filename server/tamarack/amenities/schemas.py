from enum import StrEnum

from tamarack.schemas import ApiModel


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
