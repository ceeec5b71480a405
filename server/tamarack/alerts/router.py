from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.alerts import service
from tamarack.alerts.models import AlertGroup
from tamarack.alerts.schemas import (
    AdminAlertGroup,
    AlertGroupInput,
    AlertGroupQuery,
    AlertGroupUpdate,
)
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.schemas import RecordId

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("", response_model=Page[AdminAlertGroup])
def list_alert_groups(
    session: DatabaseSession, query: Annotated[AlertGroupQuery, Query()]
) -> RecordPage[AlertGroup]:
    return service.list_alert_groups(session, query)


@router.post("", response_model=AdminAlertGroup, status_code=201)
def create_alert_group(
    session: DatabaseSession, user: CurrentUser, body: AlertGroupInput
) -> AlertGroup:
    """Post one alert for each property, and queue one push for the group."""
    with write_content(session, user) as writer:
        return service.post_alert_group(writer, body)


@router.get("/{id}", response_model=AdminAlertGroup)
def get_alert_group(session: DatabaseSession, id: RecordId) -> AlertGroup:
    return service.get_alert_group(session, id)


@router.put("/{id}", response_model=AdminAlertGroup)
def update_alert_group(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: AlertGroupUpdate
) -> AlertGroup:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, AlertGroup, id, body.version)
        return service.save_alert_group(writer, record, body)


@router.post("/{id}/end", response_model=AdminAlertGroup)
def end_alert_group(session: DatabaseSession, user: CurrentUser, id: RecordId) -> AlertGroup:
    """End it now at every property. Needs no version, and a repeat changes nothing."""
    with write_content(session, user) as writer:
        return service.end_alert_group(writer, id)


@router.delete("/{id}", status_code=204)
def delete_alert_group(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, AlertGroup, id, version)
