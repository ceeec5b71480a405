from sqlalchemy.orm import Session

from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_page, matches_search
from tamarack.editing.records import (
    check_name_is_unique,
    get_column_values,
    get_record,
    save_record,
)
from tamarack.regions.models import Region
from tamarack.regions.queries import PROPERTY_COUNT, REGION_TOTALS, select_regions
from tamarack.regions.schemas import RegionInput, RegionQuery


def list_regions(session: Session, query: RegionQuery) -> RecordPage[Region]:
    statement = select_regions().where(matches_search(query.search, Region.name))
    sort_column = PROPERTY_COUNT if query.sort == "propertyCount" else None
    return fetch_page(session, statement, query, sort_column)


def get_region(session: Session, region_id: str) -> Region:
    return get_record(session, Region, region_id, REGION_TOTALS)


def save_region(writer: ContentWriter, region: Region, body: RegionInput) -> Region:
    check_name_is_unique(writer.session, region, body.name)
    save_record(writer, region, get_column_values(body))
    return get_region(writer.session, region.id)
