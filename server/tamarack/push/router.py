from fastapi import APIRouter, Depends

from tamarack.accounts.dependencies import get_current_user
from tamarack.database import DatabaseSession, open_snapshot
from tamarack.push import service
from tamarack.push.schemas import PushAudience, PushAudienceQuery, PushProgress
from tamarack.push.settings import get_push_settings
from tamarack.schemas import RecordId

router = APIRouter(prefix="/admin", tags=["push"], dependencies=[Depends(get_current_user)])


@router.post("/push/audience")
def count_push_audience(session: DatabaseSession, body: PushAudienceQuery) -> PushAudience:
    """Count the phones that follow any of the properties. A URL could not hold all their ids."""
    platforms = get_push_settings().configured_platforms
    return service.count_audience(session, body.property_ids, platforms)


@router.get("/alerts/{id}/push")
def get_push_progress(id: RecordId) -> PushProgress:
    with open_snapshot() as session:
        return service.get_progress(session, id, get_push_settings().configured_platforms)
