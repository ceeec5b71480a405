from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.body_limits import limit_body
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.schemas import RecordId
from tamarack.trails import service
from tamarack.trails.models import Trail
from tamarack.trails.schemas import (
    AdminTrail,
    AdminTrailSummary,
    TrailInput,
    TrailQuery,
    TrailUpdate,
)

GEOMETRY_LIMIT_MEGABYTES = 10

router = APIRouter(prefix="/trails", tags=["trails"])


@router.get("", response_model=Page[AdminTrailSummary])
def list_trails(
    session: DatabaseSession, query: Annotated[TrailQuery, Query()]
) -> RecordPage[Trail]:
    return service.list_trails(session, query)


@router.post("", response_model=AdminTrail, status_code=201)
@limit_body(megabytes=GEOMETRY_LIMIT_MEGABYTES)
def create_trail(session: DatabaseSession, user: CurrentUser, body: TrailInput) -> Trail:
    with write_content(session, user) as writer:
        return service.save_trail(writer, Trail(), body)


@router.get("/{id}", response_model=AdminTrail)
def get_trail(session: DatabaseSession, id: RecordId) -> Trail:
    return get_record(session, Trail, id)


@router.put("/{id}", response_model=AdminTrail)
@limit_body(megabytes=GEOMETRY_LIMIT_MEGABYTES)
def update_trail(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: TrailUpdate
) -> Trail:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, Trail, id, body.version)
        return service.save_trail(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_trail(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, Trail, id, version)
