from fastapi import APIRouter
from fastapi.responses import FileResponse

from tamarack.errors import NotFoundError
from tamarack.media.schemas import ImageId
from tamarack.media.storage import get_image_path
from tamarack.media.urls import MEDIA_PREFIX, ImageSize

router = APIRouter(tags=["media"])


@router.get(
    MEDIA_PREFIX + "/{id}-{size}.webp",
    response_class=FileResponse,
    responses={200: {"content": {"image/webp": {}}}},
)
def get_image(id: ImageId, size: ImageSize) -> FileResponse:
    path = get_image_path(id, size)
    if not path.is_file():
        raise NotFoundError("This image doesn’t exist.")
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return FileResponse(path, media_type="image/webp", headers=headers)
