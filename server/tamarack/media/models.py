from sqlalchemy.orm import Mapped

from tamarack.media.urls import ImageSize, get_image_url


class HasImage:
    """A record with one optional uploaded image."""

    image_id: Mapped[str | None]

    @property
    def image_url(self) -> str | None:
        return get_image_url(self.image_id, ImageSize.HERO)

    @property
    def thumbnail_url(self) -> str | None:
        return get_image_url(self.image_id, ImageSize.THUMBNAIL)
