"""Reads published content from the database as JSON."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from functools import cache
from typing import Any, get_type_hints

import orjson
from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, Text, cast, select
from sqlalchemy.orm import Session

from tamarack.alerts.models import Alert, AlertGroup
from tamarack.amenities.models import Amenity
from tamarack.content.collections import Collection
from tamarack.content.schemas import Content
from tamarack.events.models import Event
from tamarack.map_features.models import MapFeature
from tamarack.must_sees.models import MustSee
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.regions.queries import select_regions
from tamarack.shop_categories.models import ShopCategory
from tamarack.trails.models import Trail

# A link to an event keeps working for this long after the event ends.
PAST_EVENT_RETENTION = timedelta(days=30)


@cache
def get_collection_adapter(collection: Collection) -> TypeAdapter[Any]:
    return TypeAdapter(get_type_hints(Content)[to_snake(collection)])


def dump_records(collection: Collection, records: Iterable[object]) -> bytes:
    adapter = get_collection_adapter(collection)
    return adapter.dump_json(adapter.validate_python(list(records)))


def serialize_trails(session: Session, *conditions: ColumnElement[bool]) -> bytes:
    """Embed the stored segments as text: parsing them would take most of the time and memory."""
    columns = (Trail.id, Trail.property_id, Trail.name, Trail.difficulty, Trail.surface)
    rows = session.execute(
        select(*columns, Trail.accessible, cast(Trail.segments, Text).label("segments"))
        .where(*conditions)
        .order_by(Trail.name, Trail.id)
    )
    trails = [
        {
            "id": row.id,
            "propertyId": row.property_id,
            "name": row.name,
            "difficulty": row.difficulty,
            "surface": row.surface,
            "accessible": row.accessible,
            "segments": orjson.Fragment(row.segments),
        }
        for row in rows
    ]
    return orjson.dumps(trails)


def serialize_map_features(session: Session, *conditions: ColumnElement[bool]) -> bytes:
    query = select(MapFeature).where(*conditions).order_by(MapFeature.name, MapFeature.id)
    return dump_records(Collection.MAP_FEATURES, session.scalars(query))


def serialize_collection(session: Session, collection: Collection, changed_at: datetime) -> bytes:
    """Return the JSON array of `collection`.

    Expiry is judged at `changed_at`, the collection's revision, and not by the clock: the same
    revision must always give the same bytes. The app hides what has expired since.
    """
    records: Iterable[object]
    match collection:
        case Collection.TRAILS:
            return serialize_trails(session)
        case Collection.MAP_FEATURES:
            return serialize_map_features(session)
        case Collection.REGIONS:
            records = session.scalars(select_regions().order_by(Region.name))
        case Collection.AMENITIES:
            records = session.scalars(select(Amenity).order_by(Amenity.name))
        case Collection.PROPERTIES:
            records = session.scalars(select(Property).order_by(Property.name, Property.id))
        case Collection.MUST_SEES:
            records = session.scalars(select(MustSee).order_by(MustSee.title, MustSee.id))
        case Collection.SHOP_CATEGORIES:
            records = session.scalars(
                select(ShopCategory).order_by(ShopCategory.name, ShopCategory.id)
            )
        case Collection.EVENTS:
            records = session.scalars(
                select(Event)
                .where(Event.end >= changed_at - PAST_EVENT_RETENTION)
                .order_by(Event.start, Event.id)
            )
        case Collection.ALERTS:
            group_columns = [item for item in AlertGroup.__table__.columns if item.key != "id"]
            records = session.execute(
                select(Alert.id, Alert.group_id, Alert.property_id, *group_columns)
                .join_from(Alert, AlertGroup)
                .where(AlertGroup.is_active_at(changed_at))
                .order_by(AlertGroup.posted_at.desc(), Alert.id)
            )
    return dump_records(collection, records)
