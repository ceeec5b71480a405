"""The `tamarack export` command."""

import sys
from pathlib import Path
from typing import Annotated

import typer

from tamarack.exports.schemas import ExportFormat
from tamarack.exports.service import export_records
from tamarack.imports.processes import pause_garbage_collection
from tamarack.imports.schemas import ImportKind

commands = typer.Typer()

FORMATS_BY_SUFFIX = {
    ".csv": ExportFormat.CSV,
    ".geojson": ExportFormat.GEOJSON,
    ".json": ExportFormat.GEOJSON,
}


@commands.command("export")
def export_file(
    path: Annotated[Path, typer.Argument(metavar="FILE", dir_okay=False)],
    kind: Annotated[ImportKind, typer.Option(help="The records to write.")],
    overwrite: Annotated[
        bool, typer.Option("--overwrite", help="Replace FILE if it exists.")
    ] = False,
) -> None:
    """Write records to a .csv or .geojson FILE that imports back unchanged."""
    export_format = FORMATS_BY_SUFFIX.get(path.suffix.lower())
    if export_format is None:
        raise typer.BadParameter("It must end in .csv or .geojson.", param_hint="FILE")
    if path.exists() and not overwrite:
        raise typer.BadParameter(f"{path} exists. Add --overwrite.", param_hint="FILE")
    try:
        with pause_garbage_collection():
            export_records(kind, export_format, path)
    except OSError as error:
        sys.exit(f"Cannot write {path}: {error.strerror}")
    typer.echo(f"Exported {kind} to {path}.")
