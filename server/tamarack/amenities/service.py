from sqlalchemy import select
from sqlalchemy.orm import Session

from tamarack.amenities.models import Amenity
from tamarack.amenities.schemas import AmenityInput, AmenityQuery
from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_page, matches_search
from tamarack.editing.records import check_name_is_unique, get_column_values, save_record


def list_amenities(session: Session, query: AmenityQuery) -> RecordPage[Amenity]:
    statement = select(Amenity).where(matches_search(query.search, Amenity.name))
    return fetch_page(session, statement, query)


def save_amenity(writer: ContentWriter, amenity: Amenity, body: AmenityInput) -> Amenity:
    check_name_is_unique(writer.session, amenity, body.name)
    return save_record(writer, amenity, get_column_values(body))
