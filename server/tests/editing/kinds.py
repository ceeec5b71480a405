"""A valid request body for each kind of content."""

import secrets
from collections.abc import Callable
from dataclasses import dataclass

from tests.factories import create_property, create_region


def build_region_body(**fields):
    return {"name": "Lake Country"} | fields


def build_amenity_body(**fields):
    return {"name": "Showers", "icon": "showers"} | fields


def build_property_body(**fields):
    position = {"lat": 42.5, "lng": -76.5}
    return (
        {"name": "Pine Point", "type": "park", "regionId": create_region().id} | position | fields
    )


def build_trail_body(**fields):
    segments = [{"name": "Lower", "coordinates": [[-74, 42], [-73.99, 42]]}]
    return {"name": "Rim Trail", "propertyId": create_property().id, "segments": segments} | fields


def build_map_feature_body(**fields):
    position = {"lat": 42, "lng": -74}
    return (
        {"name": "Lot A", "kind": "parking", "propertyId": create_property().id} | position | fields
    )


def build_must_see_body(**fields):
    dates = {"activeFrom": "2127-05-01", "activeTo": "2127-05-31"}
    return {"title": "Upper Falls", "propertyId": create_property().id} | dates | fields


def build_event_body(**fields):
    times = {"start": "2127-07-03T14:00:00Z", "end": "2127-07-03T16:00:00Z"}
    return {"title": "Star Party", "propertyId": create_property().id} | times | fields


def build_alert_body(**fields):
    return {
        "id": secrets.token_hex(8),
        "title": "Bridge out",
        "severity": "warning",
        "propertyIds": [create_property().id],
    } | fields


def build_shop_category_body(**fields):
    return {"name": "Mugs", "url": "https://shop.example.org/mugs"} | fields


@dataclass(frozen=True)
class Kind:
    path: str
    collection: str
    label_field: str
    build_body: Callable

    def post(self, client, **fields):
        return client.post(self.path, json=self.build_body(**fields))

    def create(self, client, label="Original", **fields):
        response = self.post(client, **{self.label_field: label} | fields)
        assert response.status_code == 201, response.text
        return response.json()

    def put(self, client, record, **fields):
        return client.put(f"{self.path}/{record['id']}", json=record | fields)

    def rename(self, client, record, label):
        return self.put(client, record, **{self.label_field: label})

    def delete(self, client, record):
        return client.delete(f"{self.path}/{record['id']}", params={"version": record["version"]})

    def fetch_published(self, client):
        return client.get("/content").json()[self.collection]

    def fetch_published_labels(self, client):
        return [record[self.label_field] for record in self.fetch_published(client)]

    def list_labels(self, client, **params):
        items = client.get(self.path, params=params).json()["items"]
        return [item[self.label_field] for item in items]


REGIONS = Kind("/admin/regions", "regions", "name", build_region_body)
AMENITIES = Kind("/admin/amenities", "amenities", "name", build_amenity_body)
PROPERTIES = Kind("/admin/properties", "properties", "name", build_property_body)
TRAILS = Kind("/admin/trails", "trails", "name", build_trail_body)
MAP_FEATURES = Kind("/admin/map-features", "mapFeatures", "name", build_map_feature_body)
MUST_SEES = Kind("/admin/must-sees", "mustSees", "title", build_must_see_body)
EVENTS = Kind("/admin/events", "events", "title", build_event_body)
ALERTS = Kind("/admin/alerts", "alerts", "title", build_alert_body)
SHOP_CATEGORIES = Kind("/admin/shop-categories", "shopCategories", "name", build_shop_category_body)

KINDS = [
    REGIONS,
    AMENITIES,
    PROPERTIES,
    TRAILS,
    MAP_FEATURES,
    MUST_SEES,
    EVENTS,
    ALERTS,
    SHOP_CATEGORIES,
]


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["fieldErrors"]
