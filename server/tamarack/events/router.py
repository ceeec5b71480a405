from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.events import service
from tamarack.events.models import Event
from tamarack.events.schemas import AdminEvent, EventInput, EventQuery, EventUpdate
from tamarack.schemas import RecordId

router = APIRouter(prefix="/events", tags=["events"])


@router.get("", response_model=Page[AdminEvent])
def list_events(
    session: DatabaseSession, query: Annotated[EventQuery, Query()]
) -> RecordPage[Event]:
    return service.list_events(session, query)


@router.post("", response_model=AdminEvent, status_code=201)
def create_event(session: DatabaseSession, user: CurrentUser, body: EventInput) -> Event:
    with write_content(session, user) as writer:
        return service.save_event(writer, Event(), body)


@router.get("/{id}", response_model=AdminEvent)
def get_event(session: DatabaseSession, id: RecordId) -> Event:
    return get_record(session, Event, id)


@router.put("/{id}", response_model=AdminEvent)
def update_event(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: EventUpdate
) -> Event:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, Event, id, body.version)
        return service.save_event(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_event(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, Event, id, version)
