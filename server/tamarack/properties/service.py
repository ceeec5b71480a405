from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, undefer

from tamarack.amenities.models import Amenity
from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_page, matches_search
from tamarack.editing.records import check_references, get_column_values, save_record
from tamarack.properties.models import Property
from tamarack.properties.schemas import MissingDetail, PropertyInput, PropertyOption, PropertyQuery
from tamarack.regions.models import Region
from tamarack.settings import get_settings

IS_MISSING: dict[MissingDetail, ColumnElement[bool]] = {
    MissingDetail.HOURS: func.jsonb_array_length(Property.hours) == 0,
    MissingDetail.FEES: func.jsonb_array_length(Property.fees) == 0,
    MissingDetail.IMAGE: Property.hero_image_id.is_(None),
}


def list_properties(session: Session, query: PropertyQuery) -> RecordPage[Property]:
    statement = (
        select(Property)
        .join(Region)
        .where(matches_search(query.search, Property.name, Region.name))
        .options(undefer(Property.region_name))
    )
    if query.region_id:
        statement = statement.where(Property.region_id == query.region_id)
    if query.type:
        statement = statement.where(Property.type == query.type)
    if query.missing:
        statement = statement.where(IS_MISSING[query.missing])
    return fetch_page(session, statement, query)


def list_property_options(session: Session) -> list[PropertyOption]:
    columns = [getattr(Property, name) for name in PropertyOption.model_fields]
    rows = session.execute(select(*columns).order_by(func.lower(Property.name), Property.id))
    return [PropertyOption(**row) for row in rows.mappings()]


def save_property(writer: ContentWriter, record: Property, body: PropertyInput) -> Property:
    check_references(writer.session, Region, [body.region_id], "regionId")
    check_references(writer.session, Amenity, body.amenity_ids, "amenityIds")
    time_zone = body.time_zone or get_settings().time_zone
    return save_record(writer, record, get_column_values(body) | {"time_zone": time_zone})
