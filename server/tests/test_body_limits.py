"""Oversized requests get a 413 that names the limit."""

import pytest

from tests.editing.kinds import TRAILS

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


def assert_limit_is_named(response, expected):
    assert response.status_code == 413
    assert expected in response.json()["message"]


@pytest.mark.parametrize(("path", "megabytes"), [("/admin/regions", 1), ("/admin/trails", 10)])
def test_json_over_the_limit_is_refused(editor_client, path, megabytes):
    body = b" " * (megabytes * MEGABYTE + 1)

    response = editor_client.post(path, content=body, headers=JSON_HEADERS)

    assert_limit_is_named(response, f"{megabytes} MB")


def test_body_without_a_declared_length_is_counted(editor_client):
    chunks = (b" " * MEGABYTE for _ in range(2))

    response = editor_client.post("/admin/regions", content=chunks, headers=JSON_HEADERS)

    assert_limit_is_named(response, "1 MB")


def test_trail_geometry_may_exceed_the_default_limit(editor_client):
    segments = [{"coordinates": [[-74.123456, 42.123456]] * 60_000}]

    assert TRAILS.post(editor_client, segments=segments).status_code == 201


def test_image_over_the_limit_is_refused(editor_client):
    response = editor_client.post("/admin/images", files={"file": bytes(21 * MEGABYTE)})

    assert_limit_is_named(response, "20 MB")
