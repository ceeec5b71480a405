from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from tamarack.body_limits import limit_body
from tamarack.errors import FieldError, NotFoundError
from tamarack.media.images import InvalidImageError
from tamarack.media.schemas import ImageId, UploadedImage
from tamarack.media.storage import get_image_path, store_image
from tamarack.media.urls import MEDIA_PREFIX, ImageSize, get_image_url
from tamarack.security import IMMUTABLE_CACHE_CONTROL

MAX_UPLOAD_MEGABYTES = 20

router = APIRouter(tags=["media"])
admin_router = APIRouter(tags=["media"])


@router.get(
    MEDIA_PREFIX + "/{id}-{size}.webp",
    response_class=FileResponse,
    responses={200: {"content": {"image/webp": {}}}},
)
def get_image(id: ImageId, size: ImageSize) -> FileResponse:
    path = get_image_path(id, size)
    if not path.is_file():
        raise NotFoundError("This image doesn’t exist.")
    headers = {"Cache-Control": IMMUTABLE_CACHE_CONTROL}
    return FileResponse(path, media_type="image/webp", headers=headers)


@admin_router.post("/images", status_code=201)
@limit_body(megabytes=MAX_UPLOAD_MEGABYTES)
async def upload_image(file: UploadFile) -> UploadedImage:
    """Store an image upright, without its metadata, in hero and thumbnail sizes."""
    try:
        image_id = await store_image(await file.read())
    except InvalidImageError as error:
        raise FieldError("file", str(error)) from error
    return UploadedImage(
        id=image_id,
        url=get_image_url(image_id, ImageSize.HERO),
        thumbnail_url=get_image_url(image_id, ImageSize.THUMBNAIL),
    )
