from typing import Literal

from tamarack.editing.schemas import (
    AdminRecord,
    ListQuery,
    Versioned,
)
from tamarack.media.schemas import StoredImageId
from tamarack.schemas import (
    ApiModel,
    Name,
    WebUrl,
)


class ShopCategory(ApiModel):
    id: str
    name: str
    image_url: str | None
    thumbnail_url: str | None
    url: str


class AdminShopCategory(AdminRecord, ShopCategory):
    image_id: str | None


class ShopCategoryInput(ApiModel):
    name: Name
    image_id: StoredImageId | None = None
    url: WebUrl


class ShopCategoryUpdate(Versioned, ShopCategoryInput):
    pass


class ShopCategoryQuery(ListQuery):
    sort: Literal["name", "updatedAt"] = "name"
