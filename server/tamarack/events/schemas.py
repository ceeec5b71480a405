from tamarack.schemas import ApiModel, Instant


class Event(ApiModel):
    id: str
    property_id: str
    title: str
    start: Instant
    end: Instant
    description: str
    registration_url: str | None
    is_spotlight: bool
