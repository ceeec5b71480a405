"""`GET /properties/{id}/map`, and the property fields that tell the app to call it."""

import pytest

from tamarack.content.schemas import PropertyMap
from tests.factories import (
    create_map_feature,
    create_property,
    create_trail,
    delete_record,
    update_record,
)


def fetch_map(client, property_id):
    return client.get(f"/properties/{property_id}/map").json()


def fetch_property(client, property_id):
    properties = client.get("/content").json()["properties"]
    return next(item for item in properties if item["id"] == property_id)


def test_map_holds_only_the_records_of_its_property(client):
    park = create_property()
    trail = create_trail(property_id=park.id)
    feature = create_map_feature(property_id=park.id)
    create_trail()
    create_map_feature()

    property_map = fetch_map(client, park.id)

    assert [item["id"] for item in property_map["trails"]] == [trail.id]
    assert [item["id"] for item in property_map["mapFeatures"]] == [feature.id]


def test_map_has_exactly_the_fields_of_its_schema(client):
    trail = create_trail(difficulty="hard")
    create_map_feature(property_id=trail.property_id)

    property_map = fetch_map(client, trail.property_id)

    assert PropertyMap.model_validate(property_map).model_dump(mode="json") == property_map


def test_segment_length_is_the_haversine_distance(client):
    trail = create_trail(coordinates=[(-74, 42), (-73.99, 42)])

    [segment] = fetch_map(client, trail.property_id)["trails"][0]["segments"]

    assert segment["lengthM"] == pytest.approx(826, abs=0.5)


def test_unknown_property_gives_404(client):
    assert client.get("/properties/unknown/map").status_code == 404


def test_map_bounds_cover_trails_and_features(client):
    trail = create_trail(coordinates=[(-74, 42), (-73.9, 42.1)])
    create_map_feature(property_id=trail.property_id, lat=41.9, lng=-73.95)

    bounds = fetch_property(client, trail.property_id)["mapBounds"]

    assert bounds == {"n": 42.1, "s": 41.9, "e": -73.9, "w": -74}


def test_renaming_a_trail_publishes_a_newer_map(client):
    trail = create_trail()
    previous = fetch_map(client, trail.property_id)

    update_record(trail, name="Rim Trail")

    current = fetch_map(client, trail.property_id)
    assert current["trails"][0]["name"] == "Rim Trail"
    assert current["mapUpdatedAt"] > previous["mapUpdatedAt"]
    assert current["mapUpdatedAt"] == fetch_property(client, trail.property_id)["mapUpdatedAt"]


def test_editing_a_property_keeps_its_map_time(client):
    park = create_property()
    create_trail(property_id=park.id)
    map_updated_at = fetch_property(client, park.id)["mapUpdatedAt"]

    update_record(park, name="Renamed")

    assert fetch_property(client, park.id)["mapUpdatedAt"] == map_updated_at


def test_deleting_the_last_record_clears_the_map_fields(client):
    trail = create_trail()

    delete_record(trail)

    park = fetch_property(client, trail.property_id)
    assert (park["mapUpdatedAt"], park["mapBounds"]) == (None, None)


def test_moving_a_feature_updates_both_properties(client):
    feature, destination = create_map_feature(), create_property()

    update_record(feature, property_id=destination.id)

    assert fetch_property(client, feature.property_id)["mapUpdatedAt"] is None
    assert fetch_property(client, destination.id)["mapUpdatedAt"] is not None
