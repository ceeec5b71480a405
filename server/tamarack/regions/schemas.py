from pydantic import Field

from tamarack.schemas import ApiModel, Bounds


class Region(ApiModel):
    id: str
    name: str
    bounds: Bounds | None = Field(
        description="Set by staff, or else the extent of its properties. Null without either."
    )
