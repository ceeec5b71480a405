from collections.abc import Iterator
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from tamarack.accounts.dependencies import get_current_user
from tamarack.exports.schemas import ExportFormat
from tamarack.exports.service import export_records
from tamarack.imports.processes import run_in_worker_process
from tamarack.imports.schemas import ImportKind

router = APIRouter(
    prefix="/admin/exports", tags=["exports"], dependencies=[Depends(get_current_user)]
)

MEDIA_TYPES = {ExportFormat.CSV: "text/csv", ExportFormat.GEOJSON: "application/geo+json"}


def create_temporary_directory() -> Iterator[Path]:
    """The directory is removed after the response is sent."""
    with TemporaryDirectory() as directory:
        yield Path(directory)


@router.get(
    "/{kind}",
    response_class=FileResponse,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
async def download_export(
    kind: ImportKind,
    format: ExportFormat,
    directory: Annotated[Path, Depends(create_temporary_directory)],
) -> FileResponse:
    path = directory / f"tamarack-{kind}.{format}"
    await run_in_worker_process(partial(export_records, kind, format, path))
    return FileResponse(path, media_type=MEDIA_TYPES[format], filename=path.name)
