"""Answers public reads with one query and a cached body."""

from datetime import datetime

import orjson
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import Session

from tamarack.body_limits import MEGABYTE
from tamarack.clock import format_instant
from tamarack.content.cache import BodyCache, EncodedBody
from tamarack.content.collections import MAP_COLLECTIONS, Collection
from tamarack.content.revisions import Revision, fetch_changes, get_latest_revision
from tamarack.content.serialization import (
    serialize_collection,
    serialize_map_features,
    serialize_trails,
)
from tamarack.database import open_snapshot
from tamarack.errors import NotFoundError
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.trails.models import Trail

PROPERTY_NOT_FOUND_MESSAGE = "This place is no longer listed."

SELECT_MAP_UPDATED_AT = select(Property.map_updated_at).where(Property.id == bindparam("id"))


def build_property_map(property_id: str) -> bytes:
    with open_snapshot() as session:
        row = session.execute(SELECT_MAP_UPDATED_AT, {"id": property_id}).one_or_none()
        if row is None:
            raise NotFoundError(PROPERTY_NOT_FOUND_MESSAGE)
        trails = serialize_trails(session, Trail.property_id == property_id)
        map_features = serialize_map_features(session, MapFeature.property_id == property_id)
    return orjson.dumps(
        {
            "propertyId": property_id,
            "mapUpdatedAt": row.map_updated_at and format_instant(row.map_updated_at),
            "trails": orjson.Fragment(trails),
            "mapFeatures": orjson.Fragment(map_features),
        }
    )


class ContentReader:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        # Separate caches, so that a response with every map cannot evict the app's responses.
        self._catalog_cache = BodyCache(32 * MEGABYTE)
        self._full_cache = BodyCache(64 * MEGABYTE)
        self._map_cache = BodyCache(160 * MEGABYTE)
        # The newest JSON of each collection, with the revision that last changed it.
        self._collection_json: dict[Collection, tuple[str, bytes]] = {}

    async def fetch_content(self, since: datetime | None, include_maps: bool) -> EncodedBody:
        async with self._engine.connect() as connection:
            revision, changes = await fetch_changes(connection, since)
        excluded = frozenset() if include_maps else MAP_COLLECTIONS
        collections = changes - excluded
        cache = self._full_cache if collections & MAP_COLLECTIONS else self._catalog_cache
        return await cache.get_or_build(
            (revision.time, collections, include_maps),
            lambda: self._build_content(revision, collections, excluded),
        )

    async def fetch_property_map(self, property_id: str) -> EncodedBody:
        async with self._engine.connect() as connection:
            result = await connection.execute(SELECT_MAP_UPDATED_AT, {"id": property_id})
        row = result.one_or_none()
        if row is None:
            raise NotFoundError(PROPERTY_NOT_FOUND_MESSAGE)
        return await self._map_cache.get_or_build(
            (property_id, row.map_updated_at), lambda: build_property_map(property_id)
        )

    def _build_content(
        self,
        requested: Revision,
        collections: frozenset[Collection],
        excluded: frozenset[Collection],
    ) -> bytes:
        if not collections:
            return orjson.dumps({"revision": format_instant(requested.time)})
        with open_snapshot() as session:
            # A write may have committed since `requested` was read. The response carries the
            # snapshot's revision, so it must carry that write's collections too.
            latest = get_latest_revision(session.connection())
            collections |= latest.get_changes(requested.collection_revisions) - excluded
            arrays = {
                collection.value: orjson.Fragment(self._get_json(session, latest, collection))
                for collection in Collection
                if collection in collections
            }
        return orjson.dumps({"revision": format_instant(latest.time), **arrays})

    def _get_json(self, session: Session, revision: Revision, collection: Collection) -> bytes:
        changed_at = revision.collection_revisions[collection]
        cached_at, json = self._collection_json.get(collection, (None, b""))
        if cached_at != changed_at:
            json = serialize_collection(session, collection, datetime.fromisoformat(changed_at))
            self._collection_json[collection] = (changed_at, json)
        return json
