"""Deleting a record, and telling staff beforehand what goes with it."""

from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from tamarack.alerts.models import Alert, AlertGroup
from tamarack.amenities.models import Amenity
from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord
from tamarack.content.writer import write_content
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import DeletionPreview
from tamarack.errors import ConflictError
from tamarack.events.models import Event
from tamarack.history.recording import Author
from tamarack.map_features.models import MapFeature
from tamarack.must_sees.models import MustSee
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.shop_categories.models import ShopCategory
from tamarack.trails.models import Trail

MAX_NAMED_RECORDS = 3

MODELS_BY_COLLECTION: dict[Collection, type[ContentRecord]] = {
    Collection.REGIONS: Region,
    Collection.AMENITIES: Amenity,
    Collection.PROPERTIES: Property,
    Collection.TRAILS: Trail,
    Collection.MAP_FEATURES: MapFeature,
    Collection.MUST_SEES: MustSee,
    Collection.EVENTS: Event,
    Collection.ALERTS: AlertGroup,
    Collection.SHOP_CATEGORIES: ShopCategory,
}


def pluralize_noun(noun: str) -> str:
    return f"{noun[:-1]}ies" if noun.endswith("y") else f"{noun}s"


def describe_records(session: Session, model: type[ContentRecord], condition: Any) -> str | None:
    """Return `5 trails: A, B, C and 2 more`, or None if no record meets `condition`."""
    label = getattr(model, model.label_attribute)
    statement: Select[str, int] = select(label, func.count().over()).where(condition)
    rows = session.execute(statement.order_by(label).limit(MAX_NAMED_RECORDS)).all()
    if not rows:
        return None
    count = rows[0][1]
    noun = model.noun if count == 1 else pluralize_noun(model.noun)
    remainder = f" and {count - len(rows):,} more" if count > len(rows) else ""
    return f"{count:,} {noun}: {', '.join(row[0] for row in rows)}{remainder}"


def list_deleted_dependents(session: Session, record: ContentRecord) -> list[str]:
    if not isinstance(record, Property):
        return []
    descriptions = [
        describe_records(session, Trail, Trail.property_id == record.id),
        describe_records(session, MapFeature, MapFeature.property_id == record.id),
        describe_records(session, MustSee, MustSee.property_id == record.id),
        describe_records(session, Event, Event.property_id == record.id),
        describe_records(
            session, AlertGroup, AlertGroup.alerts.any(Alert.property_id == record.id)
        ),
    ]
    return [description for description in descriptions if description]


def list_side_effects(session: Session, record: ContentRecord) -> list[str]:
    if isinstance(record, Amenity):
        properties = describe_records(session, Property, Property.amenity_ids.contains([record.id]))
        return [f"It will be removed from {properties}."] if properties else []
    if isinstance(record, Trail | MapFeature):
        target_id = func.coalesce(AlertGroup.trail_id, AlertGroup.map_feature_id)
        alerts = describe_records(session, AlertGroup, target_id == record.id)
        return [f"Alerts about it stay, with no link to the map ({alerts})."] if alerts else []
    return []


def get_blocked_reason(session: Session, record: ContentRecord) -> str | None:
    if isinstance(record, Region):
        properties = describe_records(session, Property, Property.region_id == record.id)
        if properties:
            return f"This region still has {properties}. Move them to another region first."
    return None


def preview_deletion(session: Session, collection: Collection, record_id: str) -> DeletionPreview:
    record = get_record(session, MODELS_BY_COLLECTION[collection], record_id)
    return DeletionPreview(
        label=record.get_label(),
        version=record.version,
        also_deleted=list_deleted_dependents(session, record),
        side_effects=list_side_effects(session, record),
        blocked_reason=get_blocked_reason(session, record),
    )


def delete_record(
    session: Session, author: Author, model: type[ContentRecord], record_id: str, version: int
) -> None:
    with write_content(session, author) as writer:
        record = get_record_at_version(writer, model, record_id, version)
        if blocked_reason := get_blocked_reason(session, record):
            raise ConflictError(blocked_reason)
        writer.delete(record)
