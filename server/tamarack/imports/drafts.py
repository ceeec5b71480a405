"""A draft is a validated, unsaved record, with a note of which values came from the file."""

import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from tamarack.editing.records import get_column_values
from tamarack.events.models import Event
from tamarack.imports.context import PlanContext
from tamarack.imports.errors import RowError
from tamarack.imports.readers.markup import HTML_TAG, read_description
from tamarack.imports.readers.source import Row
from tamarack.imports.text import quote
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.schemas import ApiModel
from tamarack.trails.models import Trail
from tamarack.validation_messages import describe_validation_error

ImportedRecord = Region | Property | Trail | MapFeature | Event
Record = TypeVar("Record", bound=ImportedRecord)
Child = TypeVar("Child", Trail, MapFeature)

RECORD_ID = re.compile(r"[A-Za-z0-9_-]{1,64}")
DOMAIN_START = re.compile(r"[\w-]+(\.[\w-]+)*\.[a-z]{2,}(/|$)", re.IGNORECASE)


@dataclass(eq=False)
class Draft(Generic[Record]):
    row: Row
    # Its `id` is set only if the file has a "Tamarack ID".
    record: Record
    # Only these attributes overwrite an existing record. The others hold defaults.
    stated: set[str]


def get_stated_values(**values: Any) -> dict[str, Any]:
    """Drop blank values, so that a blank cell never erases what staff entered."""
    return {name: value for name, value in values.items() if value is not None and value != ""}


def validate_values(schema: type[ApiModel], values: dict[str, Any]) -> dict[str, Any]:
    """Apply the rules of the console's forms, and return every column value."""
    try:
        return get_column_values(schema.model_validate(values))
    except ValidationError as error:
        details = error.errors()[0]
        field_name = to_snake(str(details["loc"][0]))
        message = describe_validation_error(details)
        if isinstance(details["input"], str) and details["input"]:
            message = f"{quote(details['input'])}: {message}"
        raise RowError(field_name, message) from error


def get_record_id(context: PlanContext, row: Row) -> str | None:
    record_id = context.get_line(row, "record_id")
    if record_id and not RECORD_ID.fullmatch(record_id):
        raise RowError("record_id", f"{quote(record_id)} isn’t a Tamarack ID. Clear the cell.")
    return record_id or None


def build_draft(
    context: PlanContext, row: Row, record: Record, stated: Collection[str]
) -> Draft[Record]:
    if record_id := get_record_id(context, row):
        record.id = record_id
    record.external_id = context.get_line(row, "id") or None
    return Draft(row, record, set(stated))


def get_url(context: PlanContext, row: Row, field_name: str) -> str:
    """Return the cell, with a scheme added to an address such as "parks.example.org/lake"."""
    text = context.get_line(row, field_name)
    return f"https://{text}" if DOMAIN_START.match(text) else text


def get_description(context: PlanContext, row: Row, field_name: str) -> str:
    """Return the cell as plain text. In an export, markup is text that staff typed."""
    text = context.get_text(row, field_name)
    is_html = "record_id" not in context.headers and HTML_TAG.search(text)
    return read_description(text)["Description"] if is_html else text


def has_same_property(draft: Draft[Child], record: Child) -> bool:
    return "property_id" not in draft.stated or draft.record.property_id == record.property_id


def remove_repeated_rows(
    context: PlanContext, drafts: Iterable[Draft[Record]]
) -> list[Draft[Record]]:
    headers = [*context.headers.values(), *context.amenity_headers]
    unique: dict[object, Draft[Record]] = {}
    for draft in drafts:
        cells = tuple(draft.row.cells.get(header) for header in headers)
        key = (cells, *(part.coordinates.tobytes() for part in draft.row.parts))
        if unique.setdefault(key, draft) is not draft:
            context.add_row_note("Repeated rows, imported once", draft.record.get_label())
    return list(unique.values())
