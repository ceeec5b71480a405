from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.regions import service
from tamarack.regions.models import Region
from tamarack.regions.schemas import AdminRegion, RegionInput, RegionQuery, RegionUpdate
from tamarack.schemas import RecordId

router = APIRouter(prefix="/regions", tags=["regions"])


@router.get("", response_model=Page[AdminRegion])
def list_regions(
    session: DatabaseSession, query: Annotated[RegionQuery, Query()]
) -> RecordPage[Region]:
    return service.list_regions(session, query)


@router.post("", response_model=AdminRegion, status_code=201)
def create_region(session: DatabaseSession, user: CurrentUser, body: RegionInput) -> Region:
    with write_content(session, user) as writer:
        return service.save_region(writer, Region(), body)


@router.get("/{id}", response_model=AdminRegion)
def get_region(session: DatabaseSession, id: RecordId) -> Region:
    return service.get_region(session, id)


@router.put("/{id}", response_model=AdminRegion)
def update_region(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: RegionUpdate
) -> Region:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, Region, id, body.version)
        return service.save_region(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_region(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, Region, id, version)
