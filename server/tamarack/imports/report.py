"""Describes a plan for the CLI and the console."""

from collections import Counter
from math import ceil

from sqlalchemy import select

from tamarack.imports.changes import Change
from tamarack.imports.context import PlanContext
from tamarack.imports.errors import FileError
from tamarack.imports.schemas import (
    FieldMapping,
    ImportCounts,
    ImportKind,
    ImportReport,
    Outcome,
    PreviewRecord,
    SourceColumn,
)
from tamarack.imports.text import format_count, format_list, quote
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.trails.geometry import StoredSegment

MAX_PREVIEW_RECORDS = 2000
MAX_PREVIEW_VERTICES = 40_000
MAX_EXAMPLES = 3
NOUNS = {
    ImportKind.REGIONS: ("region", "regions"),
    ImportKind.PROPERTIES: ("property", "properties"),
    ImportKind.TRAILS: ("trail", "trails"),
    ImportKind.MAP_FEATURES: ("map feature", "map features"),
    ImportKind.EVENTS: ("event", "events"),
}
ATTRIBUTE_LABELS = {
    "lat": "position",
    "lng": "position",
    "external_id": "ID",
    "amenity_ids": "amenities",
    "segments": "route",
    "is_spotlight": "spotlight",
}


def get_segments(change: Change) -> list[StoredSegment]:
    return change.get_value("segments") or []


def count_vertices(changes: list[Change]) -> int:
    return sum(len(item["coordinates"]) for change in changes for item in get_segments(change))


def summarize(kind: ImportKind, changes: list[Change]) -> str:
    summary = format_count(len(changes), *NOUNS[kind])
    if kind is not ImportKind.TRAILS:
        return summary
    lengths = [segment["lengthM"] for change in changes for segment in get_segments(change)]
    return (
        f"{summary}: {format_count(len(lengths), 'segment')}, "
        f"{format_count(count_vertices(changes), 'vertex', 'vertices')}, {sum(lengths):,.0f} m"
    )


def get_attribute_label(name: str) -> str:
    default = name.removesuffix("_id").replace("_url", " link").replace("_", " ")
    return ATTRIBUTE_LABELS.get(name, default)


def thin_line(coordinates: list[list[float]], step: int) -> list[list[float]]:
    return [*coordinates[:-1:step], coordinates[-1]]


def build_preview(context: PlanContext, changes: list[Change]) -> list[PreviewRecord]:
    properties = {
        row.id: row
        for row in context.session.execute(
            select(Property.id, Property.name, Property.lng, Property.lat)
        )
    }
    region_names = {
        row.id: row.name for row in context.session.execute(select(Region.id, Region.name))
    }
    region_names |= {c.record.id: c.record.name for c in changes if isinstance(c.record, Region)}
    shown = [change for change in changes if not change.is_supporting]
    shown.sort(key=lambda change: change.outcome is Outcome.UNCHANGED)
    del shown[MAX_PREVIEW_RECORDS:]
    step = max(1, ceil(count_vertices(shown) / MAX_PREVIEW_VERTICES))

    records = []
    for change in shown:
        parent = properties.get(change.get_value("property_id"))
        position = None
        if change.get_value("lat") is not None:
            position = [change.get_value("lng"), change.get_value("lat")]
        elif parent and context.options.kind is ImportKind.EVENTS:
            position = [parent.lng, parent.lat]
        region_name = region_names.get(change.get_value("region_id") or "")
        records.append(
            PreviewRecord(
                name=change.get_value(change.record.label_attribute),
                outcome=change.outcome,
                parent_name=parent.name if parent else region_name,
                changed_fields=list(dict.fromkeys(map(get_attribute_label, change.values))),
                position=position,
                lines=[thin_line(item["coordinates"], step) for item in get_segments(change)],
            )
        )
    return records


def describe_unrecognized_values(context: PlanContext) -> list[str]:
    notes = []
    for mapping in context.value_mappings:
        values = [
            f"{quote(item.source)} ({item.row_count:,})"
            for item in mapping.values
            if item.target is None
        ]
        # Planners report these with the records that they affect.
        if values and mapping.field not in ("type", "region", "property"):
            notes.append(
                f"{mapping.label}: not recognized, so imported as "
                f"{quote(mapping.fallback_label)}: {format_list(values)}."
            )
    return notes


def build_report(
    context: PlanContext, changes: list[Change], problem: FileError | None
) -> ImportReport:
    counted = [change for change in changes if not change.is_supporting]
    outcomes = Counter(change.outcome for change in counted)
    return ImportReport(
        problem=problem and str(problem),
        problem_option=problem and problem.option,
        layers=[layer.name for layer in context.source.layers if layer.rows],
        columns=[
            SourceColumn(
                header=column.header,
                examples=list(column.value_counts)[:MAX_EXAMPLES],
                is_yes_no=column.is_yes_no,
            )
            for column in context.columns
        ],
        fields=[
            FieldMapping(
                field=field.name,
                label=field.label,
                is_required=field.is_required,
                header=context.headers.get(field.name),
            )
            for field in context.fields
        ],
        amenity_columns=context.amenity_headers,
        value_mappings=context.value_mappings,
        counts=ImportCounts(
            created=outcomes[Outcome.CREATED],
            updated=outcomes[Outcome.UPDATED],
            unchanged=outcomes[Outcome.UNCHANGED],
            rejected=len(context.rejections),
        ),
        summary=summarize(context.options.kind, counted),
        notes=[*context.get_all_notes(), *describe_unrecognized_values(context)],
        rejections=sorted(context.rejections, key=lambda item: (len(item.location), item.location)),
        records=build_preview(context, changes),
    )
