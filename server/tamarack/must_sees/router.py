from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.must_sees import service
from tamarack.must_sees.models import MustSee
from tamarack.must_sees.schemas import AdminMustSee, MustSeeInput, MustSeeQuery, MustSeeUpdate
from tamarack.schemas import RecordId

router = APIRouter(prefix="/must-sees", tags=["must sees"])


@router.get("", response_model=Page[AdminMustSee])
def list_must_sees(
    session: DatabaseSession, query: Annotated[MustSeeQuery, Query()]
) -> RecordPage[MustSee]:
    return service.list_must_sees(session, query)


@router.post("", response_model=AdminMustSee, status_code=201)
def create_must_see(session: DatabaseSession, user: CurrentUser, body: MustSeeInput) -> MustSee:
    with write_content(session, user) as writer:
        return service.save_must_see(writer, MustSee(), body)


@router.get("/{id}", response_model=AdminMustSee)
def get_must_see(session: DatabaseSession, id: RecordId) -> MustSee:
    return get_record(session, MustSee, id)


@router.put("/{id}", response_model=AdminMustSee)
def update_must_see(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: MustSeeUpdate
) -> MustSee:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, MustSee, id, body.version)
        return service.save_must_see(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_must_see(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, MustSee, id, version)
