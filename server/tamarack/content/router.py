from typing import Annotated

from fastapi import APIRouter, Query, Response

from tamarack.content.schemas import Content, PropertyMap
from tamarack.schemas import Instant, RecordId

router = APIRouter(tags=["content"])


@router.get("/content", response_model=Content)
async def get_content(
    since: Instant | None = None,
    include_maps: Annotated[bool, Query(alias="includeMaps")] = True,
) -> Response:
    raise NotImplementedError


@router.get("/properties/{id}/map", response_model=PropertyMap)
async def get_property_map(id: RecordId) -> Response:
    raise NotImplementedError
