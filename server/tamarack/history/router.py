from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.database import DatabaseSession
from tamarack.editing.listing import RecordPage
from tamarack.editing.schemas import Page
from tamarack.history import models, service
from tamarack.history.schemas import HistoryEntry, HistoryQuery

router = APIRouter(tags=["history"])


@router.get("/history", response_model=Page[HistoryEntry])
def list_history(
    session: DatabaseSession, query: Annotated[HistoryQuery, Query()]
) -> RecordPage[models.HistoryEntry]:
    return service.list_history(session, query)
