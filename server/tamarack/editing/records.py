"""Loading, checking and saving one record for the editor API."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import func, inspect, select
from sqlalchemy.orm import Session
from sqlalchemy.sql.base import ExecutableOption

from tamarack.amenities.models import Amenity
from tamarack.content.models import ContentRecord
from tamarack.content.writer import ContentWriter, Record
from tamarack.database import is_one_of
from tamarack.errors import STALE_VERSION_MESSAGE, ConflictError, FieldError, NotFoundError
from tamarack.regions.models import Region
from tamarack.schemas import ApiModel


def get_record(
    session: Session, model: type[Record], record_id: str, options: Sequence[ExecutableOption] = ()
) -> Record:
    """Flush pending changes and read the record afresh, so that loader `options` always apply."""
    statement = select(model).where(model.id == record_id).options(*options)
    record = session.scalar(statement.execution_options(populate_existing=True))
    if record is None:
        raise NotFoundError(f"This {model.noun} no longer exists. Someone may have deleted it.")
    return record


def get_record_at_version(
    writer: ContentWriter, model: type[Record], record_id: str, version: int
) -> Record:
    """Load a record to change. Takes `writer`, because only the lock keeps `version` current."""
    record = get_record(writer.session, model, record_id)
    if record.version != version:
        raise ConflictError(STALE_VERSION_MESSAGE)
    return record


def check_references(
    session: Session, model: type[ContentRecord], record_ids: Sequence[str], field: str
) -> None:
    found_count = session.scalar(
        select(func.count(model.id)).where(is_one_of(model.id, record_ids))
    )
    if found_count != len(set(record_ids)):
        raise FieldError(field, f"The chosen {model.noun} no longer exists. Choose again.")


def check_name_is_unique(session: Session, record: Region | Amenity, name: str) -> None:
    model = type(record)
    duplicate = select(model.id).where(
        func.lower(model.name) == func.lower(name), model.id.is_distinct_from(record.id)
    )
    if session.scalar(select(duplicate.exists())):
        raise FieldError("name", f"Another {model.noun} already has this name.")


def convert_to_column_value(value: Any) -> Any:
    """Nested models are stored as the API sends them."""
    if isinstance(value, ApiModel):
        return value.model_dump(mode="json")
    if isinstance(value, list):
        return [convert_to_column_value(item) for item in value]
    return value


def get_column_values(body: ApiModel, exclude: Sequence[str] = ()) -> dict[str, Any]:
    return {
        name: convert_to_column_value(value)
        for name, value in body
        if name not in ("id", "version", *exclude)
    }


def save_record(writer: ContentWriter, record: Record, values: dict[str, Any]) -> Record:
    """Create `record` with `values` if it is new, or else update it."""
    if not inspect(record).transient:
        writer.update(record, **values)
        return record
    for name, value in values.items():
        setattr(record, name, value)
    return writer.create(record)
