"""`GET /content`: what a phone receives for each `since`."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import (
    create_alert_group,
    create_amenity,
    create_event,
    create_map_feature,
    create_must_see,
    create_property,
    create_region,
    create_shop_category,
    create_trail,
    delete_record,
    update_record,
)

CATALOG = {"regions", "amenities", "properties", "mustSees", "events", "alerts", "shopCategories"}
ALL_COLLECTIONS = CATALOG | {"trails", "mapFeatures"}


def fetch_content(client, **params):
    response = client.get("/content", params=params)
    assert response.status_code == 200
    return response.json()


def get_collection_names(content):
    return set(content) - {"revision"}


def test_empty_database_gives_every_collection_empty(client):
    content = fetch_content(client)

    del content["revision"]
    assert content == {name: [] for name in ALL_COLLECTIONS}


def test_include_maps_false_omits_trails_and_map_features(client):
    create_trail()

    assert get_collection_names(fetch_content(client, includeMaps=False)) == CATALOG


def test_unchanged_content_gives_only_the_revision(client):
    create_property()
    revision = fetch_content(client)["revision"]

    assert fetch_content(client, since=revision) == {"revision": revision}


@pytest.mark.parametrize(
    ("create_child", "expected"),
    [
        (create_event, {"events"}),
        (create_must_see, {"mustSees"}),
        (create_trail, {"trails", "properties"}),
        (create_map_feature, {"mapFeatures", "properties"}),
        (lambda property_id: create_alert_group(property_ids=[property_id]), {"alerts"}),
    ],
)
def test_new_record_gives_only_the_collections_it_changes(client, create_child, expected):
    park = create_property()
    revision = fetch_content(client)["revision"]

    create_child(property_id=park.id)

    assert get_collection_names(fetch_content(client, since=revision)) == expected


def test_changes_accumulate_over_several_revisions(client):
    revision = fetch_content(client)["revision"]

    create_amenity()
    create_shop_category()

    content = fetch_content(client, since=revision)
    assert get_collection_names(content) == {"amenities", "shopCategories"}


def test_changed_collection_is_sent_whole(client):
    create_amenity(name="Cabins")
    revision = fetch_content(client)["revision"]

    create_amenity(name="Showers")

    amenities = fetch_content(client, since=revision)["amenities"]
    assert [amenity["name"] for amenity in amenities] == ["Cabins", "Showers"]


def test_update_that_changes_nothing_logs_no_revision(client):
    amenity = create_amenity(name="Cabins")
    revision = fetch_content(client)["revision"]

    update_record(amenity, name="Cabins")

    assert fetch_content(client)["revision"] == revision


@pytest.mark.parametrize("since", ["2001-01-01T00:00:00.000Z", "2199-01-01T00:00:00.000Z"])
def test_since_that_is_not_in_the_log_gives_every_collection(client, since):
    assert get_collection_names(fetch_content(client, since=since)) == ALL_COLLECTIONS


def test_malformed_since_is_refused(client):
    response = client.get("/content", params={"since": "yesterday"})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"since": "Enter a valid date and time."}


def test_deleting_a_property_empties_everything_that_belonged_to_it(client):
    park = create_property()
    for create_child in (create_trail, create_map_feature, create_must_see, create_event):
        create_child(property_id=park.id)
    create_alert_group(property_ids=[park.id])
    revision = fetch_content(client)["revision"]

    delete_record(park)

    content = fetch_content(client, since=revision)
    for name in ("properties", "trails", "mapFeatures", "mustSees", "events", "alerts"):
        assert content[name] == []


def test_deleting_an_amenity_removes_it_from_properties(client):
    cabins, showers = create_amenity(), create_amenity()
    create_property(amenity_ids=[cabins.id, showers.id])
    revision = fetch_content(client)["revision"]

    delete_record(cabins)

    assert fetch_content(client, since=revision)["properties"][0]["amenityIds"] == [showers.id]


def test_deleting_a_trail_keeps_its_alert_without_the_reference(client):
    trail = create_trail()
    create_alert_group(property_ids=[trail.property_id], trail_id=trail.id)
    revision = fetch_content(client)["revision"]

    delete_record(trail)

    assert [alert["trailId"] for alert in fetch_content(client, since=revision)["alerts"]] == [None]


def test_region_without_properties_has_null_bounds(client):
    create_region()

    assert fetch_content(client)["regions"][0]["bounds"] is None


def test_region_bounds_follow_its_properties(client):
    region = create_region()
    create_property(region_id=region.id, lat=42, lng=-76)
    revision = fetch_content(client)["revision"]

    create_property(region_id=region.id, lat=43, lng=-75)

    bounds = fetch_content(client, since=revision)["regions"][0]["bounds"]
    assert bounds == {"n": 43, "s": 42, "e": -75, "w": -76}


def test_custom_region_bounds_replace_the_extent(client):
    bounds = {"n": 45, "s": 40, "e": -70, "w": -80}
    create_property(region_id=create_region(custom_bounds=bounds).id)

    assert fetch_content(client)["regions"][0]["bounds"] == bounds


def test_expired_alert_is_not_sent(client):
    create_alert_group(expires_at=datetime.now(UTC) - timedelta(hours=1))

    assert fetch_content(client)["alerts"] == []


def test_event_is_sent_until_30_days_after_its_end(client):
    create_event(title="Recent", start=datetime.now(UTC) - timedelta(days=29))
    create_event(title="Old", start=datetime.now(UTC) - timedelta(days=31))

    assert [event["title"] for event in fetch_content(client)["events"]] == ["Recent"]


def test_instants_have_milliseconds_and_z(client):
    create_event(start=datetime(2127, 7, 3, 22, 30, tzinfo=UTC))

    assert fetch_content(client)["events"][0]["start"] == "2127-07-03T22:30:00.000Z"


def test_absent_values_are_sent_as_null(client):
    create_property()

    [park] = fetch_content(client)["properties"]

    for field in ("summary", "heroImageUrl", "phone", "mapUpdatedAt", "mapBounds"):
        assert park[field] is None
