from contextlib import suppress
from typing import Annotated, Any

import anyio
from fastapi import APIRouter, Query, Request, Response, WebSocket, WebSocketDisconnect

from tamarack.content.broadcast import RevisionBroadcaster
from tamarack.content.cache import EncodedBody
from tamarack.content.reader import ContentReader
from tamarack.content.schemas import Content, PropertyMap
from tamarack.schemas import Instant, RecordId

router = APIRouter(tags=["content"])

NOT_MODIFIED: dict[int | str, dict[str, Any]] = {
    304: {"description": "`If-None-Match` holds the current `ETag`."}
}


def get_reader(request: Request) -> ContentReader:
    reader: ContentReader = request.app.state.content_reader
    return reader


def build_response(request: Request, body: EncodedBody) -> Response:
    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if body.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.gzipped_json, headers=headers, media_type="application/json")
    return Response(body.json, headers=headers, media_type="application/json")


@router.get("/content", response_model=Content, responses=NOT_MODIFIED)
async def get_content(
    request: Request,
    since: Annotated[Instant | None, Query(description="An earlier `revision`.")] = None,
    include_maps: Annotated[bool, Query(alias="includeMaps")] = True,
) -> Response:
    """Every collection that changed after `since`; all of them if `since` is absent or unknown.

    `includeMaps=false` omits `trails` and `mapFeatures`.
    """
    return build_response(request, await get_reader(request).fetch_content(since, include_maps))


@router.get("/properties/{id}/map", response_model=PropertyMap, responses=NOT_MODIFIED)
async def get_property_map(request: Request, id: RecordId) -> Response:
    """The trails and map features of one property."""
    return build_response(request, await get_reader(request).fetch_property_map(id))


async def send_revisions(websocket: WebSocket) -> None:
    broadcaster: RevisionBroadcaster = websocket.app.state.revision_broadcaster
    revision = None
    with suppress(WebSocketDisconnect):
        while True:
            revision = await broadcaster.wait_for_revision(revision)
            await websocket.send_json({"revision": revision})


@router.websocket("/content/revisions")
async def stream_revisions(websocket: WebSocket) -> None:
    """Send the current revision, then each new one. Messages from the client are ignored."""
    await websocket.accept()
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(send_revisions, websocket)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()
