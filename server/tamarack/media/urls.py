"""File names and addresses of stored images."""

from enum import StrEnum

MEDIA_PREFIX = "/media"


class ImageSize(StrEnum):
    HERO = "hero"
    THUMBNAIL = "thumbnail"


def get_image_file_name(image_id: str, size: ImageSize) -> str:
    return f"{image_id}-{size}.webp"


def get_image_url(image_id: str | None, size: ImageSize) -> str | None:
    return f"{MEDIA_PREFIX}/{get_image_file_name(image_id, size)}" if image_id else None
