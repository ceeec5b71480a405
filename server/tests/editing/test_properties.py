"""Properties, their regions and their trails in the editor API."""

import pytest

from tests.editing.kinds import MAP_FEATURES, PROPERTIES, REGIONS, TRAILS, get_field_errors
from tests.factories import (
    build_image_file,
    create_map_feature,
    create_property,
    create_region,
    create_trail,
)

FEE = {"label": "Car", "amountCents": 800, "unit": "per_vehicle"}


def upload_image(client):
    return client.post("/admin/images", files={"file": build_image_file()}).json()


def test_time_zone_defaults_to_the_operators(editor_client):
    assert PROPERTIES.create(editor_client)["timeZone"] == "America/New_York"


def test_blank_optional_fields_are_saved_as_absent(editor_client):
    park = PROPERTIES.create(
        editor_client, summary=" ", websiteUrl="", knowBeforeYouGo=["", "Cash"]
    )

    assert (park["summary"], park["websiteUrl"], park["knowBeforeYouGo"]) == (None, None, ["Cash"])


def test_hero_image_is_published_in_both_sizes(editor_client):
    image = upload_image(editor_client)

    PROPERTIES.create(editor_client, heroImageId=image["id"], heroImageAlt="A waterfall")

    [park] = PROPERTIES.fetch_published(editor_client)
    assert (park["heroImageUrl"], park["heroThumbnailUrl"]) == (image["url"], image["thumbnailUrl"])


def test_hero_image_needs_alt_text(editor_client):
    response = PROPERTIES.post(editor_client, heroImageId=upload_image(editor_client)["id"])

    assert set(get_field_errors(response)) == {"heroImageAlt"}


def test_adding_a_trail_does_not_invalidate_an_open_property_form(editor_client):
    park = PROPERTIES.create(editor_client)
    create_trail(property_id=park["id"])

    response = PROPERTIES.rename(editor_client, park, "Edited")

    assert response.status_code == 200
    assert response.json()["mapUpdatedAt"] is not None


def test_moved_property_is_returned_with_its_new_region(editor_client):
    park = PROPERTIES.create(editor_client)

    response = PROPERTIES.put(editor_client, park, regionId=create_region(name="Lakes").id)

    assert response.json()["regionName"] == "Lakes"


def test_list_filters_by_missing_detail(editor_client):
    create_property(name="With fees", fees=[FEE])
    create_property(name="Without fees")

    assert PROPERTIES.list_labels(editor_client, missing="fees") == ["Without fees"]


def test_list_filters_by_region_and_type(editor_client):
    region = create_region()
    create_property(name="Match", region_id=region.id, type="campground")
    create_property(region_id=region.id)
    create_property(type="campground")

    assert PROPERTIES.list_labels(editor_client, regionId=region.id, type="campground") == ["Match"]


def test_options_name_each_property_and_its_region(editor_client):
    create_property(name="Pine Point", region_id=create_region(name="Lakes").id)

    [option] = editor_client.get("/admin/properties/options").json()

    assert (option["name"], option["regionName"]) == ("Pine Point", "Lakes")


def test_region_counts_its_properties(editor_client):
    region = create_region()
    create_property(region_id=region.id)
    create_property(region_id=region.id)

    assert editor_client.get(REGIONS.path).json()["items"][0]["propertyCount"] == 2


def test_child_list_filters_by_property(editor_client):
    feature = create_map_feature(name="Match")
    create_map_feature()

    assert MAP_FEATURES.list_labels(editor_client, propertyId=feature.property_id) == ["Match"]


def test_child_search_also_matches_the_property_name(editor_client):
    create_map_feature(name="Beach", property_id=create_property(name="Pine Point").id)
    create_map_feature(name="Other beach")

    assert MAP_FEATURES.list_labels(editor_client, search="pine beach") == ["Beach"]


def test_trail_length_excludes_the_gap_between_segments(editor_client):
    segments = [
        {"coordinates": [[-74, 42.00], [-74, 42.01]]},
        {"coordinates": [[-74, 42.05], [-74, 42.06]]},
    ]

    assert TRAILS.create(editor_client, segments=segments)["lengthM"] == pytest.approx(
        2224, abs=0.5
    )


def test_given_segment_length_is_kept(editor_client):
    segments = [{"coordinates": [[-74, 42.00], [-74, 42.01]], "lengthM": 1200}]

    assert TRAILS.create(editor_client, segments=segments)["lengthM"] == 1200


def test_coordinates_are_rounded_to_six_decimals(editor_client):
    segments = [{"coordinates": [[-74.12345678, 42], [-74, 42.87654321]]}]

    [segment] = TRAILS.create(editor_client, segments=segments)["segments"]

    assert segment["coordinates"] == [[-74.123457, 42], [-74, 42.876543]]


def test_null_segments_keep_the_geometry(editor_client):
    trail = TRAILS.create(editor_client)

    response = TRAILS.put(editor_client, trail, difficulty="hard", segments=None)

    assert response.json()["segments"] == trail["segments"]
