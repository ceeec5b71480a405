"""Selects the rows to import from a source, and maps their columns."""

from dataclasses import replace

from tamarack.imports.columns import find_field, map_columns, profile_columns, rank_headers
from tamarack.imports.context import PlanContext
from tamarack.imports.errors import FileError
from tamarack.imports.fields import FIELDS, POSITION_FIELDS
from tamarack.imports.geometry import read_table_geometry, select_parts
from tamarack.imports.planners.trail_lines import join_vertex_rows
from tamarack.imports.readers.files import GROUP_HEADERS
from tamarack.imports.readers.source import Layer, PartType
from tamarack.imports.schemas import ImportKind
from tamarack.imports.text import format_list, get_name_key, quote

# In order of preference: a file of boundaries can place properties too.
PART_TYPES = {
    ImportKind.PROPERTIES: [PartType.POINT, PartType.AREA],
    ImportKind.TRAILS: [PartType.LINE],
    ImportKind.MAP_FEATURES: [PartType.POINT],
}


def select_layers(context: PlanContext) -> list[Layer]:
    """Return the chosen layer, or else all map layers, or else the best-matching table."""
    layers = [layer for layer in context.source.layers if layer.rows]
    if not layers:
        raise FileError("This file has no rows to import.")
    if name := context.options.layer:
        if selected := [item for item in layers if get_name_key(item.name) == get_name_key(name)]:
            return selected
        names = format_list(layer.name for layer in layers)
        raise FileError(f"There is no sheet or layer {quote(name)}. This file has: {names}.")
    selected = [layer for layer in layers if layer.has_geometry]
    selected = selected or [max(layers, key=lambda layer: layer.header_score)]
    if others := [item.name for item in layers if all(item is not layer for layer in selected)]:
        context.notes.append(f"Left out, unless you choose that sheet: {format_list(others)}.")
    return selected


def check_required_columns(context: PlanContext) -> None:
    for field in context.fields:
        if field.is_required and field.name not in context.headers:
            headers = format_list(column.header for column in context.columns)
            message = f"No column was found for {quote(field.label)}. This file has: {headers}."
            raise FileError(message, "columns")


def fill_from_synonyms(context: PlanContext) -> None:
    """Give a row that lacks a mapped column, as in another layer, the cell of a synonym."""
    used_headers = {*context.headers.values(), *GROUP_HEADERS}
    unused = [column for column in context.columns if column.header not in used_headers]
    for field in context.fields:
        header = context.headers.get(field.name)
        if header is None or not (synonyms := rank_headers(field, unused)):
            continue
        for row in context.rows:
            synonym = next((item for item in synonyms if row.cells.get(item)), None)
            if synonym and header not in row.cells:
                row.cells[header] = row.cells[synonym]
                context.add_row_note(f"Read in place of {quote(header)}", quote(synonym))


def select_rows(context: PlanContext) -> None:
    """Set the rows, columns, fields and headers of `context`."""
    kind = context.options.kind
    layers = select_layers(context)
    is_table = not layers[0].has_geometry
    context.rows = [
        replace(row, location=f"{row.location} of {layer.name}") if len(layers) > 1 else row
        for layer in layers
        for row in layer.rows
    ]
    if kind in PART_TYPES and not is_table:
        select_parts(context, PART_TYPES[kind])

    context.columns = profile_columns(context.rows)
    context.fields = [
        field
        for field in FIELDS[kind]
        if is_table or (field not in POSITION_FIELDS and field.name != "sequence")
    ]
    context.headers = map_columns(context.fields, context.columns, context.options)
    if len(layers) > 1:
        fill_from_synonyms(context)
    for name in context.options.values:
        find_field(FIELDS[kind], name)

    if kind in PART_TYPES and is_table:
        read_table_geometry(context, prefer_wkt=kind is ImportKind.TRAILS)
        if kind is ImportKind.TRAILS and "geometry" not in context.headers:
            join_vertex_rows(context)
        select_parts(context, PART_TYPES[kind])
    check_required_columns(context)
