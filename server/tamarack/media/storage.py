"""Stores images in `MEDIA_DIRECTORY` under content-hash names."""

import asyncio
import hashlib
import secrets
from pathlib import Path

import aiofiles
import aiofiles.os

from tamarack.media.images import render_image_sizes
from tamarack.media.urls import ImageSize, get_image_file_name
from tamarack.settings import get_settings


def get_image_path(image_id: str, size: ImageSize) -> Path:
    return get_settings().media_directory / get_image_file_name(image_id, size)


async def write_atomically(path: Path, data: bytes) -> None:
    """A partial file must never be served, because clients cache it forever."""
    temporary_path = path.with_suffix(f".{secrets.token_hex(4)}.tmp")
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(data)
    await aiofiles.os.replace(temporary_path, path)


async def store_image(data: bytes) -> str:
    """Store the image in every size and return its id. Raises `InvalidImageError`."""
    files = await asyncio.to_thread(render_image_sizes, data)
    image_id = hashlib.sha256(files[ImageSize.HERO]).hexdigest()[:32]
    for size, content in files.items():
        await write_atomically(get_image_path(image_id, size), content)
    return image_id
