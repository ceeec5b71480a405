"""Loads regions with the values that derive from their properties."""

from sqlalchemy import Select, func, select
from sqlalchemy.orm import with_expression

from tamarack.properties.models import Property
from tamarack.regions.models import Region

PROPERTY_COUNT = (
    select(func.count(Property.id)).where(Property.region_id == Region.id).scalar_subquery()
)
PROPERTY_EXTENT = (
    select(
        func.jsonb_build_object(
            *("n", func.max(Property.lat), "s", func.min(Property.lat)),
            *("e", func.max(Property.lng), "w", func.min(Property.lng)),
        )
    )
    .where(Property.region_id == Region.id)
    # Grouping gives no row, and so null, for a region without properties.
    .group_by(Property.region_id)
    .scalar_subquery()
)
REGION_TOTALS = (
    with_expression(Region.bounds, func.coalesce(Region.custom_bounds, PROPERTY_EXTENT)),
    with_expression(Region.property_count, PROPERTY_COUNT),
)


def select_regions() -> Select[Region]:
    return select(Region).options(*REGION_TOTALS)
