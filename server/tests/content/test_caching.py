"""Compression, ETags, and how little work a repeated read costs."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

import pytest

from tamarack.content.cache import BodyCache
from tests.factories import create_alert_group, create_amenity, create_property, create_trail
from tests.queries import capture_queries


def count_reads(queries, table_name):
    return sum(f"FROM {table_name}" in query for query in queries)


def test_gzip_and_identity_responses_hold_the_same_content(client):
    create_property()

    compressed = client.get("/content", headers={"Accept-Encoding": "gzip"})
    identity = client.get("/content", headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in identity.headers
    assert compressed.json() == identity.json()


def test_current_etag_gives_304(client):
    etag = client.get("/content").headers["ETag"]

    assert client.get("/content", headers={"If-None-Match": etag}).status_code == 304


def test_outdated_etag_gives_the_content(client):
    etag = client.get("/content").headers["ETag"]
    create_amenity()

    assert client.get("/content", headers={"If-None-Match": etag}).status_code == 200


def test_unchanged_sync_costs_one_query(client):
    revision = client.get("/content").json()["revision"]

    with capture_queries() as queries:
        client.get("/content", params={"since": revision})

    assert len(queries) == 1


@pytest.mark.parametrize("path", ["/content", "/properties/park/map"])
def test_repeated_read_costs_one_query(client, path):
    create_trail(property_id=create_property(id="park").id)
    client.get(path)

    with capture_queries() as queries:
        client.get(path)

    assert len(queries) == 1


def test_simultaneous_reads_after_an_edit_share_one_build(client):
    create_amenity()

    with capture_queries() as queries, ThreadPoolExecutor(20) as executor:
        list(executor.map(client.get, ["/content"] * 20))

    assert count_reads(queries, "amenities") == 1


def test_new_alert_rebuilds_no_other_collection(client):
    park = create_property()
    client.get("/content")
    create_alert_group(property_ids=[park.id])

    with capture_queries() as queries:
        client.get("/content")

    assert count_reads(queries, "alerts") == 1
    assert count_reads(queries, "properties") == count_reads(queries, "trails") == 0


def test_failed_build_is_not_cached():
    def fail_build():
        raise ConnectionError

    async def build_twice():
        cache = BodyCache(max_size_bytes=1000)
        with pytest.raises(ConnectionError):
            await cache.get_or_build("key", fail_build)
        return await cache.get_or_build("key", lambda: b"[]")

    assert asyncio.run(build_twice()).json == b"[]"


def test_full_cache_evicts_the_least_recently_used_body():
    built_keys = []

    async def request_keys(keys):
        # Each body takes about 2,000 bytes in its two encodings, so two fit.
        cache = BodyCache(max_size_bytes=5000)
        for key in keys:
            await cache.get_or_build(
                key, lambda key=key: built_keys.append(key) or os.urandom(1000)
            )

    asyncio.run(request_keys("abacab"))

    assert built_keys == ["a", "b", "c", "b"]
