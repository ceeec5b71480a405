from typing import Literal

from pydantic import Field, field_validator

from tamarack.editing.schemas import AdminRecord, ListQuery, Versioned
from tamarack.schemas import ApiModel, Bounds, Name, check_range_end


class Region(ApiModel):
    id: str
    name: str
    bounds: Bounds | None = Field(
        description="Set by staff, or else the extent of its properties. Null without either."
    )


class AdminRegion(AdminRecord, Region):
    custom_bounds: Bounds | None
    property_count: int


class RegionInput(ApiModel):
    name: Name
    custom_bounds: Bounds | None = Field(None, description="Null follows its properties.")

    @field_validator("custom_bounds")
    @classmethod
    def check_bounds_order(cls, bounds: Bounds | None) -> Bounds | None:
        if bounds:
            check_range_end(bounds.n, bounds.s, "The north edge must be north of the south edge.")
            check_range_end(bounds.e, bounds.w, "The east edge must be east of the west edge.")
        return bounds


class RegionUpdate(Versioned, RegionInput):
    pass


class RegionQuery(ListQuery):
    sort: Literal["name", "propertyCount", "updatedAt"] = "name"
