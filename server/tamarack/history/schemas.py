from typing import Any, Literal

from pydantic import Field

from tamarack.content.collections import Collection
from tamarack.editing.schemas import ListQuery
from tamarack.history.models import HistoryAction
from tamarack.schemas import ApiModel, Instant, RecordId


class FieldChange(ApiModel):
    field: str = Field(description="The field's name in the editor API.")
    previous: Any
    current: Any


class HistoryEntry(ApiModel):
    id: str = Field(coerce_numbers_to_str=True)
    changed_at: Instant
    author_name: str
    action: HistoryAction
    collection: Collection
    record_id: str
    record_label: str
    changes: list[FieldChange] = Field(
        description="Empty for a creation, changed fields for an update, all for a deletion."
    )


class HistoryQuery(ListQuery):
    sort: Literal["changedAt", "authorName", "recordLabel"] = "changedAt"
    direction: Literal["asc", "desc"] = "desc"
    collection: Collection | None = None
    record_id: RecordId | None = None
