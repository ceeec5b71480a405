from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tamarack.clock import get_current_time
from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_child_page
from tamarack.editing.records import check_references, get_column_values, save_record
from tamarack.events.models import Event
from tamarack.events.schemas import EventInput, EventQuery
from tamarack.properties.models import Property


def list_events(session: Session, query: EventQuery) -> RecordPage[Event]:
    statement = select(Event)
    if query.status:
        is_upcoming = Event.end >= get_current_time()
        statement = statement.where(is_upcoming if query.status == "upcoming" else ~is_upcoming)
    return fetch_child_page(session, statement, query, Event.title)


def select_spotlight_events() -> Select[Event]:
    """Select spotlight events that have not ended. The app shows the first."""
    is_upcoming = Event.end >= get_current_time()
    return select(Event).where(Event.is_spotlight, is_upcoming).order_by(Event.start, Event.id)


def save_event(writer: ContentWriter, event: Event, body: EventInput) -> Event:
    check_references(writer.session, Property, [body.property_id], "propertyId")
    if body.is_spotlight and body.end >= writer.now:
        for other in writer.session.scalars(select_spotlight_events()).all():
            if other is not event:
                writer.update(other, is_spotlight=False)
    return save_record(writer, event, get_column_values(body))
