from typing import Annotated, Generic, Literal, TypeVar

from fastapi import Query
from pydantic import Field

from tamarack.schemas import ApiModel, Instant, RecordId, ShortText

MAX_PAGE_SIZE = 200

Item = TypeVar("Item")

VersionQuery = Annotated[int, Query(description="The version that the editor last saw.")]


class Versioned(ApiModel):
    version: int = Field(description="The version that the editor loaded. A stale one gets 409.")


class AdminRecord(ApiModel):
    version: int
    updated_at: Instant


class AdminPropertyChild(AdminRecord):
    property_name: str


class ListQuery(ApiModel):
    """Subclasses narrow `sort` to the camelCase names of their sortable attributes."""

    search: ShortText = Field("", description="Every word must match; accents and case aside.")
    sort: str
    direction: Literal["asc", "desc"] = "asc"
    page: int = Field(1, ge=1, le=1_000_000)
    page_size: int = Field(50, ge=1, le=MAX_PAGE_SIZE)


class PropertyChildQuery(ListQuery):
    property_id: RecordId | None = None


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    total: int = Field(description="The number of matches on all pages.")


class DeletionPreview(ApiModel):
    label: str
    version: int
    also_deleted: list[str] = Field(description="Such as `2 trails: Gorge Trail, Rim Trail`.")
    side_effects: list[str] = Field(description="Sentences about records that change but remain.")
    blocked_reason: str | None = Field(description="Why it cannot be deleted; null if it can.")
