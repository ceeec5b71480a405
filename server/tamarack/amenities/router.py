from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.amenities import service
from tamarack.amenities.models import Amenity
from tamarack.amenities.schemas import AdminAmenity, AmenityInput, AmenityQuery, AmenityUpdate
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.schemas import RecordId

router = APIRouter(prefix="/amenities", tags=["amenities"])


@router.get("", response_model=Page[AdminAmenity])
def list_amenities(
    session: DatabaseSession, query: Annotated[AmenityQuery, Query()]
) -> RecordPage[Amenity]:
    return service.list_amenities(session, query)


@router.post("", response_model=AdminAmenity, status_code=201)
def create_amenity(session: DatabaseSession, user: CurrentUser, body: AmenityInput) -> Amenity:
    with write_content(session, user) as writer:
        return service.save_amenity(writer, Amenity(), body)


@router.get("/{id}", response_model=AdminAmenity)
def get_amenity(session: DatabaseSession, id: RecordId) -> Amenity:
    return get_record(session, Amenity, id)


@router.put("/{id}", response_model=AdminAmenity)
def update_amenity(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: AmenityUpdate
) -> Amenity:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, Amenity, id, body.version)
        return service.save_amenity(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_amenity(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, Amenity, id, version)
