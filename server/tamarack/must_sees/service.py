from sqlalchemy import select
from sqlalchemy.orm import Session

from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_child_page
from tamarack.editing.records import check_references, get_column_values, save_record
from tamarack.must_sees.models import MustSee
from tamarack.must_sees.schemas import MustSeeInput, MustSeeQuery
from tamarack.properties.models import Property


def list_must_sees(session: Session, query: MustSeeQuery) -> RecordPage[MustSee]:
    return fetch_child_page(session, select(MustSee), query, MustSee.title)


def save_must_see(writer: ContentWriter, must_see: MustSee, body: MustSeeInput) -> MustSee:
    check_references(writer.session, Property, [body.property_id], "propertyId")
    return save_record(writer, must_see, get_column_values(body))
