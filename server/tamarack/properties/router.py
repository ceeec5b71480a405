from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.properties import service
from tamarack.properties.models import Property
from tamarack.properties.schemas import (
    AdminProperty,
    PropertyInput,
    PropertyOption,
    PropertyQuery,
    PropertyUpdate,
)
from tamarack.schemas import RecordId

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("", response_model=Page[AdminProperty])
def list_properties(
    session: DatabaseSession, query: Annotated[PropertyQuery, Query()]
) -> RecordPage[Property]:
    return service.list_properties(session, query)


@router.post("", response_model=AdminProperty, status_code=201)
def create_property(session: DatabaseSession, user: CurrentUser, body: PropertyInput) -> Property:
    with write_content(session, user) as writer:
        return service.save_property(writer, Property(), body)


@router.get("/options")
def list_property_options(session: DatabaseSession) -> list[PropertyOption]:
    """Every property, by name, for pickers."""
    return service.list_property_options(session)


@router.get("/{id}", response_model=AdminProperty)
def get_property(session: DatabaseSession, id: RecordId) -> Property:
    return get_record(session, Property, id)


@router.put("/{id}", response_model=AdminProperty)
def update_property(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: PropertyUpdate
) -> Property:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, Property, id, body.version)
        return service.save_property(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_property(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, Property, id, version)
