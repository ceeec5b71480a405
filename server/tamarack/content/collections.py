from enum import StrEnum


class Collection(StrEnum):
    """The unit of sync. Values are the keys of the `Content` response."""

    REGIONS = "regions"
    AMENITIES = "amenities"
    PROPERTIES = "properties"
    TRAILS = "trails"
    MAP_FEATURES = "mapFeatures"
    MUST_SEES = "mustSees"
    EVENTS = "events"
    ALERTS = "alerts"
    SHOP_CATEGORIES = "shopCategories"


MAP_COLLECTIONS = frozenset({Collection.TRAILS, Collection.MAP_FEATURES})
