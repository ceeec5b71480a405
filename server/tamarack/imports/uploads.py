"""Keeps uploaded files in `MEDIA_DIRECTORY`, which all API processes share."""

from collections.abc import AsyncIterator
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from tamarack.settings import get_settings


def get_upload_directory() -> Path:
    return get_settings().media_directory / "imports"


def get_upload_path(job_id: str) -> Path:
    return get_upload_directory() / job_id


async def store_upload(job_id: str, chunks: AsyncIterator[bytes]) -> None:
    path = get_upload_path(job_id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(path, "wb") as file:
            async for chunk in chunks:
                await file.write(chunk)
    except BaseException:
        delete_upload(job_id)
        raise


def delete_upload(job_id: str) -> None:
    get_upload_path(job_id).unlink(missing_ok=True)


def list_uploads_before(timestamp: float) -> list[str]:
    """Return the job ids of the files last written before `timestamp`."""
    job_ids = []
    for path in get_upload_directory().glob("*"):
        # Another process may delete it first.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < timestamp:
                job_ids.append(path.name)
    return job_ids
