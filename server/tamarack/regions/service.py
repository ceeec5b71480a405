from typing import Any

from sqlalchemy import Select, func, select

from tamarack.properties.models import Property
from tamarack.regions.models import Region


def select_regions() -> Select[*tuple[Any, ...]]:
    """Select each region's columns with its effective `bounds` and its `property_count`."""
    extent = func.jsonb_build_object(
        *("n", func.max(Property.lat), "s", func.min(Property.lat)),
        *("e", func.max(Property.lng), "w", func.min(Property.lng)),
    )
    totals = (
        select(Property.region_id, extent.label("extent"), func.count().label("property_count"))
        .group_by(Property.region_id)
        .subquery()
    )
    return select(
        Region.__table__,
        func.coalesce(Region.custom_bounds, totals.c.extent).label("bounds"),
        func.coalesce(totals.c.property_count, 0).label("property_count"),
    ).outerjoin(totals, totals.c.region_id == Region.id)
