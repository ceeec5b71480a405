"""The `tamarack import` command."""

from collections.abc import Iterator
from pathlib import Path
from typing import Annotated

import typer

from tamarack.history.recording import COMMAND_LINE
from tamarack.imports.errors import FileError
from tamarack.imports.processes import pause_garbage_collection
from tamarack.imports.schemas import DateOrder, ImportKind, ImportOptions, ImportReport

commands = typer.Typer()

OPTION_HINTS = {
    "columns": "--column FIELD=HEADER",
    "values": "--value FIELD:VALUE=MEANING",
    "property": "--property NAME",
    "region": "--region NAME",
    "crs": "--crs CODE",
    "date_order": "--date-order month-first|day-first",
}


def parse_columns(assignments: list[str]) -> dict[str, str]:
    if any("=" not in assignment for assignment in assignments):
        raise typer.BadParameter("Write it as FIELD=HEADER.", param_hint="--column")
    return dict(assignment.split("=", 1) for assignment in assignments)


def parse_values(assignments: list[str]) -> dict[str, dict[str, str]]:
    values: dict[str, dict[str, str]] = {}
    for assignment in assignments:
        field_name, _, mapping = assignment.partition(":")
        source, separator, target = mapping.rpartition("=")
        if not separator:
            raise typer.BadParameter("Write it as FIELD:VALUE=MEANING.", param_hint="--value")
        values.setdefault(field_name, {})[source] = target
    return values


def add_hint(message: str, option: str | None) -> str:
    return f"{message} ({OPTION_HINTS[option]})" if option else message


def describe_report(report: ImportReport) -> Iterator[str]:
    mapped = [f"{item.field}={item.header}" for item in report.fields if item.header]
    yield f"Columns: {', '.join(mapped) or 'none'}"
    if report.amenity_columns:
        yield f"Amenity columns: {', '.join(report.amenity_columns)}"
    used_headers = {item.header for item in report.fields} | set(report.amenity_columns)
    if unused := [item.header for item in report.columns if item.header not in used_headers]:
        yield f"Unused columns: {', '.join(unused)}"
    yield from report.notes
    if report.problem is None:
        counts = report.counts
        yield f"{report.summary}."
        yield (
            f"{counts.created:,} created, {counts.updated:,} updated, "
            f"{counts.unchanged:,} unchanged, {counts.rejected:,} rejected."
        )


def describe_failures(report: ImportReport) -> Iterator[str]:
    for item in report.rejections:
        column = f", column “{item.header}”" if item.header else ""
        yield f"{item.location}{column}: {add_hint(item.message, item.option)}"
    if report.problem:
        yield add_hint(report.problem, report.problem_option)


@commands.command("import")
def import_file(
    path: Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)],
    kind: Annotated[ImportKind, typer.Option(help="What the file holds.")],
    property_name: Annotated[
        str | None, typer.Option("--property", help="The property of every row, by name or ID.")
    ] = None,
    region: Annotated[str | None, typer.Option(help="The region of every row.")] = None,
    column: Annotated[
        list[str] | None,
        typer.Option(metavar="FIELD=HEADER", help="Read FIELD from HEADER; FIELD= for none."),
    ] = None,
    value: Annotated[
        list[str] | None,
        typer.Option(metavar="FIELD:VALUE=MEANING", help="Such as difficulty:3=hard."),
    ] = None,
    amenity: Annotated[
        list[str] | None, typer.Option(metavar="HEADER", help="A yes/no column of an amenity.")
    ] = None,
    layer: Annotated[str | None, typer.Option(help="The sheet or layer to read.")] = None,
    crs: Annotated[str | None, typer.Option(help="Such as EPSG:26918.")] = None,
    date_order: Annotated[DateOrder | None, typer.Option(help="How to read 03/04/2027.")] = None,
    skip_rejected: Annotated[
        bool, typer.Option("--skip-rejected", help="Import the valid rows anyway.")
    ] = False,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, and save nothing.")] = False,
) -> None:
    """Import a CSV, XLSX, GeoJSON, GPX, KML, KMZ or zipped shapefile."""
    # Deferred, so that other commands do not load NumPy, PROJ and GEOS.
    from tamarack.imports.pipeline import ImportRequest, apply_import, preview_import

    options = ImportOptions(
        kind=kind,
        columns=parse_columns(column or []),
        values=parse_values(value or []),
        amenity_columns=amenity or None,
        property=property_name,
        region=region,
        layer=layer,
        crs=crs,
        date_order=date_order,
        skip_rejected=skip_rejected,
    )
    request = ImportRequest(path, path.name, options)
    try:
        with pause_garbage_collection():
            report = preview_import(request) if dry_run else apply_import(request, COMMAND_LINE)
    except FileError as error:
        typer.echo(f"{add_hint(str(error), error.option)}\nNothing was imported.", err=True)
        raise typer.Exit(1) from error

    for line in describe_report(report):
        typer.echo(line)
    for line in describe_failures(report):
        typer.echo(line, err=True)
    if not report.can_apply(options):
        advice = "" if report.problem else " Fix the rejected rows, or add --skip-rejected."
        typer.echo(f"Nothing was imported.{advice}", err=True)
        raise typer.Exit(1)
    typer.echo("Dry run: nothing was saved." if dry_run else "Imported.")
