"""Reads each kind of record as rows, keyed by the names of its import fields."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

import orjson
from sqlalchemy import select
from sqlalchemy.orm import Session

from tamarack.amenities.models import Amenity
from tamarack.events.models import Event
from tamarack.imports.fields import JSON_FIELDS
from tamarack.imports.schemas import ImportKind
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.trails.models import Trail

FETCH_BATCH_SIZE = 500


@dataclass(frozen=True)
class ExportRow:
    values: dict[str, Any]
    # [lng, lat] for a point, or a list of those for a line.
    point: list[float] | None = None
    line: list[list[float]] | None = None


def get_attributes(record: object, *names: str) -> dict[str, Any]:
    return {name: getattr(record, name) for name in names}


def get_child_ids(record: Trail | MapFeature | Event, property_name: str) -> dict[str, str]:
    return {
        "property": property_name,
        "record_id": record.id,
        "property_record_id": record.property_id,
    }


def read_regions(session: Session) -> Iterator[ExportRow]:
    for region in session.scalars(select(Region).order_by(Region.name)):
        bounds = region.custom_bounds or {}
        edges = {edge: bounds.get(edge[0]) for edge in ("north", "south", "east", "west")}
        ids = {"id": region.external_id, "record_id": region.id}
        yield ExportRow({"name": region.name} | edges | ids)


def read_properties(session: Session) -> Iterator[ExportRow]:
    amenity_names = {amenity.id: amenity.name for amenity in session.scalars(select(Amenity))}
    statement = select(Property, Region.name).join(Region).order_by(Property.name, Property.id)
    for record, region_name in session.execute(statement):
        values = get_attributes(
            record, "name", "type", "summary", "phone", "website_url", "reservation_url"
        )
        values |= {
            name: orjson.dumps(items).decode()
            for name, items in get_attributes(record, *JSON_FIELDS).items()
            if items
        }
        values |= {
            "region": region_name,
            "amenities": "; ".join(amenity_names[item] for item in record.amenity_ids),
            "time_zone": record.time_zone,
            "id": record.external_id,
            "record_id": record.id,
        }
        yield ExportRow(values, point=[record.lng, record.lat])


def read_trails(session: Session) -> Iterator[ExportRow]:
    statement = select(Trail, Property.name).join(Property)
    statement = statement.order_by(Property.name, Trail.name, Trail.id)
    for trail, property_name in session.execute(statement).yield_per(FETCH_BATCH_SIZE):
        values = get_attributes(trail, "name", "difficulty", "surface", "accessible")
        values |= get_child_ids(trail, property_name)
        for segment in trail.segments:
            yield ExportRow(values | {"segment_name": segment["name"]}, line=segment["coordinates"])


def read_map_features(session: Session) -> Iterator[ExportRow]:
    statement = select(MapFeature, Property.name).join(Property)
    statement = statement.order_by(Property.name, MapFeature.name, MapFeature.id)
    for feature, property_name in session.execute(statement):
        values = get_attributes(feature, "name", "kind", "description", "accessible")
        values |= get_child_ids(feature, property_name) | {"id": feature.external_id}
        yield ExportRow(values, point=[feature.lng, feature.lat])


def format_local_time(instant: datetime, time_zone: str) -> str:
    return instant.astimezone(ZoneInfo(time_zone)).isoformat()


def read_events(session: Session) -> Iterator[ExportRow]:
    statement = select(Event, Property.name, Property.time_zone).join(Property)
    for event, property_name, zone in session.execute(statement.order_by(Event.start, Event.id)):
        values = get_attributes(event, "title", "description", "registration_url", "is_spotlight")
        values |= get_child_ids(event, property_name) | {
            "start": format_local_time(event.start, zone),
            "end": format_local_time(event.end, zone),
            "id": event.external_id,
        }
        yield ExportRow(values)


ROW_READERS: dict[ImportKind, Callable[[Session], Iterator[ExportRow]]] = {
    ImportKind.REGIONS: read_regions,
    ImportKind.PROPERTIES: read_properties,
    ImportKind.TRAILS: read_trails,
    ImportKind.MAP_FEATURES: read_map_features,
    ImportKind.EVENTS: read_events,
}
