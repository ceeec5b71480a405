from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from tamarack.media.storage import get_image_path
from tamarack.media.urls import ImageSize
from tamarack.schemas import ApiModel


def check_image_is_stored(image_id: str) -> str:
    if not all(get_image_path(image_id, size).is_file() for size in ImageSize):
        raise ValueError("This image isn’t on the server. Upload it again.")
    return image_id


ImageId = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]
StoredImageId = Annotated[ImageId, AfterValidator(check_image_is_stored)]


class UploadedImage(ApiModel):
    id: str = Field(description="Save this as a record's `imageId` or `heroImageId`.")
    url: str
    thumbnail_url: str
