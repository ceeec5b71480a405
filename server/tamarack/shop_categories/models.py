from sqlalchemy.orm import Mapped

from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord
from tamarack.media.models import HasImage


class ShopCategory(HasImage, ContentRecord):
    __tablename__ = "shop_categories"

    collection = Collection.SHOP_CATEGORIES
    noun = "shop category"

    name: Mapped[str]
    url: Mapped[str]
