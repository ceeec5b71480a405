from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from tamarack.content.models import generate_id
from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_child_page
from tamarack.editing.records import check_references, get_column_values, save_record
from tamarack.properties.models import Property
from tamarack.trails.geometry import build_segment
from tamarack.trails.models import Trail
from tamarack.trails.schemas import TrailInput, TrailQuery, TrailUpdate


def list_trails(session: Session, query: TrailQuery) -> RecordPage[Trail]:
    statement = select(Trail).options(defer(Trail.segments, raiseload=True))
    return fetch_child_page(session, statement, query, Trail.name)


def save_trail(writer: ContentWriter, trail: Trail, body: TrailInput | TrailUpdate) -> Trail:
    check_references(writer.session, Property, [body.property_id], "propertyId")
    trail.id = trail.id or generate_id()
    values = get_column_values(body, exclude=["segments"])
    if body.segments is not None:
        values["segments"] = [
            build_segment(f"{trail.id}-{index}", item.name, item.coordinates, item.length_m)
            for index, item in enumerate(body.segments)
        ]
    return save_record(writer, trail, values)
