"""Invalid input gets a 422 that names the field, in staff's words."""

import json

import pytest

from tests.editing.kinds import (
    AMENITIES,
    EVENTS,
    MAP_FEATURES,
    MUST_SEES,
    PROPERTIES,
    REGIONS,
    SHOP_CATEGORIES,
    TRAILS,
    get_field_errors,
)

URL_MESSAGE = "Enter a full web address that starts with https:// or http://."


@pytest.mark.parametrize(
    "url",
    [
        "javascript:alert(1)",
        "ftp://example.org",
        "example.org",
        "https:example.org",
        "https://",
        "https://example.org/a b",
    ],
)
def test_url_must_be_http_or_https(editor_client, url):
    assert get_field_errors(SHOP_CATEGORIES.post(editor_client, url=url)) == {"url": URL_MESSAGE}


@pytest.mark.parametrize(
    ("kind", "fields", "expected"),
    [
        (PROPERTIES, {"websiteUrl": "tel:1"}, {"websiteUrl": URL_MESSAGE}),
        (PROPERTIES, {"reservationUrl": "tel:1"}, {"reservationUrl": URL_MESSAGE}),
        (EVENTS, {"registrationUrl": "tel:1"}, {"registrationUrl": URL_MESSAGE}),
        (PROPERTIES, {"lat": 91}, {"lat": "Enter 90 or less."}),
        (PROPERTIES, {"lat": ""}, {"lat": "This is required."}),
        (PROPERTIES, {"lng": "west"}, {"lng": "Enter a number."}),
        (
            PROPERTIES,
            {"phone": "ask us"},
            {"phone": "Enter a phone number that visitors can dial."},
        ),
        (
            PROPERTIES,
            {"timeZone": "Eastern"},
            {"timeZone": "Choose a time zone by its standard name, such as America/Chicago."},
        ),
        (
            PROPERTIES,
            {"fees": [{"label": "Car", "amountCents": -1, "unit": "per_vehicle"}]},
            {"fees.0.amountCents": "Enter 0 or more."},
        ),
        (
            PROPERTIES,
            {"regionId": "deleted"},
            {"regionId": "The chosen region no longer exists. Choose again."},
        ),
        (
            PROPERTIES,
            {"amenityIds": ["deleted"]},
            {"amenityIds": "The chosen amenity no longer exists. Choose again."},
        ),
        (
            MUST_SEES,
            {"imageId": "0" * 32},
            {"imageId": "This image isn’t on the server. Upload it again."},
        ),
        (
            MUST_SEES,
            {"activeTo": "2127-04-30"},
            {"activeTo": "The last day can’t be before the first day."},
        ),
        (MUST_SEES, {"activeTo": "2127-02-30"}, {"activeTo": "Enter a valid date."}),
        (EVENTS, {"end": "2127-07-03T13:00:00Z"}, {"end": "The end can’t be before the start."}),
        (
            EVENTS,
            {"start": "0001-01-01T00:00:00+05:00"},
            {"start": "Enter a year between 1900 and 2200."},
        ),
        (
            EVENTS,
            {"start": "2127-07-03T14:00:00"},
            {"start": "Include the time zone, such as 2027-07-03T18:00:00Z."},
        ),
        (
            REGIONS,
            {"customBounds": {"n": 41, "s": 42, "e": -73, "w": -74}},
            {"customBounds": "The north edge must be north of the south edge."},
        ),
        (
            TRAILS,
            {"segments": [{"coordinates": [[-74, 42]]}]},
            {"segments.0.coordinates": "Add at least 2."},
        ),
    ],
)
def test_invalid_field_is_named(editor_client, kind, fields, expected):
    assert get_field_errors(kind.post(editor_client, **fields)) == expected


@pytest.mark.parametrize("kind", [TRAILS, MAP_FEATURES, MUST_SEES, EVENTS])
def test_deleted_property_is_named(editor_client, kind):
    assert set(get_field_errors(kind.post(editor_client, propertyId="deleted"))) == {"propertyId"}


@pytest.mark.parametrize("kind", [REGIONS, AMENITIES])
def test_duplicate_name_is_refused_whatever_its_case(editor_client, kind):
    kind.create(editor_client, "Lakes")

    assert set(get_field_errors(kind.post(editor_client, name="LAKES"))) == {"name"}


def post_text(client, path, text):
    return client.post(path, content=text, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize("number", [float("nan"), float("inf")])
def test_non_finite_number_is_refused(editor_client, number):
    body = json.dumps(PROPERTIES.build_body(lat=number))

    response = post_text(editor_client, PROPERTIES.path, body)

    assert get_field_errors(response) == {"lat": "Enter a number."}


def test_malformed_json_is_refused(editor_client):
    response = post_text(editor_client, REGIONS.path, '{"name": ')

    assert get_field_errors(response) == {"body": "The request is not valid JSON."}


@pytest.mark.parametrize("url", ["/admin/regions?search=%00", "/admin/regions/%00"])
def test_nul_in_the_url_is_refused(editor_client, url):
    assert editor_client.get(url).status_code == 422
