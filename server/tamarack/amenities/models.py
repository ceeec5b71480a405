from sqlalchemy.orm import Mapped, mapped_column

from tamarack.amenities.schemas import AmenityIcon
from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord


class Amenity(ContentRecord):
    __tablename__ = "amenities"

    collection = Collection.AMENITIES
    noun = "amenity"

    name: Mapped[str] = mapped_column(unique=True)
    icon: Mapped[AmenityIcon]
