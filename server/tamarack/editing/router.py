from fastapi import APIRouter

from tamarack.content.collections import Collection
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import preview_deletion
from tamarack.editing.schemas import DeletionPreview
from tamarack.schemas import RecordId

router = APIRouter(tags=["deletion"])


@router.get("/deletion-previews/{collection}/{id}")
def get_deletion_preview(
    session: DatabaseSession, collection: Collection, id: RecordId
) -> DeletionPreview:
    """What deleting this record would also delete or change."""
    return preview_deletion(session, collection, id)
