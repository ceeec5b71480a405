from tamarack.schemas import ApiModel


class ShopCategory(ApiModel):
    id: str
    name: str
    image_url: str | None
    thumbnail_url: str | None
    url: str
