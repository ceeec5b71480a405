from datetime import date

from tamarack.schemas import ApiModel


class MustSee(ApiModel):
    id: str
    property_id: str
    title: str
    image_url: str | None
    thumbnail_url: str | None
    blurb: str
    active_from: date
    active_to: date
