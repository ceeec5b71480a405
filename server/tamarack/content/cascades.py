"""What a write to one record changes in other records."""

from collections.abc import Set
from datetime import datetime

from sqlalchemy import delete, func, select, union_all, update
from sqlalchemy.orm import Session

from tamarack.alerts.models import AlertGroup
from tamarack.amenities.models import Amenity
from tamarack.content.collections import MAP_COLLECTIONS, Collection
from tamarack.content.models import ContentRecord
from tamarack.database import is_one_of
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.trails.models import Trail


def apply_deletion_cascades(session: Session, record: ContentRecord) -> set[Collection]:
    """Do what foreign keys cannot, and return the other collections that the deletion changes."""
    match record:
        case Property():
            session.flush()
            session.execute(delete(AlertGroup).where(~AlertGroup.alerts.any()))
            return {*MAP_COLLECTIONS, Collection.MUST_SEES, Collection.EVENTS, Collection.ALERTS}
        case Amenity():
            session.execute(
                update(Property)
                .where(Property.amenity_ids.contains([record.id]))
                .values(amenity_ids=func.array_remove(Property.amenity_ids, record.id))
            )
            return {Collection.PROPERTIES}
        case Trail() | MapFeature():
            # An alert about it remains, without the reference.
            return {Collection.ALERTS}
        case _:
            return set()


def refresh_property_maps(session: Session, property_ids: Set[str], revision: datetime) -> None:
    """Recompute `map_updated_at` and `map_bounds`. `version` stays, so open forms stay valid."""
    extents = union_all(
        select(Trail.property_id, Trail.north, Trail.south, Trail.east, Trail.west).where(
            is_one_of(Trail.property_id, property_ids)
        ),
        select(
            MapFeature.property_id, MapFeature.lat, MapFeature.lat, MapFeature.lng, MapFeature.lng
        ).where(is_one_of(MapFeature.property_id, property_ids)),
    ).subquery()
    bounds = func.jsonb_build_object(
        *("n", func.max(extents.c.north), "s", func.min(extents.c.south)),
        *("e", func.max(extents.c.east), "w", func.min(extents.c.west)),
    )
    maps = (
        select(extents.c.property_id, bounds.label("bounds"))
        .group_by(extents.c.property_id)
        .subquery()
    )
    session.execute(
        update(Property)
        .where(is_one_of(Property.id, property_ids))
        .values(map_updated_at=None, map_bounds=None)
    )
    session.execute(
        update(Property)
        .where(Property.id == maps.c.property_id)
        .values(map_updated_at=revision, map_bounds=maps.c.bounds)
    )
