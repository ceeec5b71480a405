"""A fake APNs and a fake Web Push service, and the routes that the preview and tests use."""

import asyncio
from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any, Literal

from fastapi import FastAPI, Request, Response, WebSocket
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from pydantic import Field

from dev.push.apns import receive_apns_request
from dev.push.phones import CamelCaseModel, PhoneNotification, RefusalError, build_tokens
from dev.push.web_push import receive_web_push_request

Platform = Literal["apns", "webpush"]

SUCCESS_STATUSES: dict[Platform, int] = {"apns": 200, "webpush": 201}


class Fault(CamelCaseModel):
    """How to answer the next `count` valid requests."""

    count: int = 1
    # Without a status the notification is delivered, but the response waits for /release.
    status: int | None = None
    body: dict[str, Any] = Field(default_factory=dict)
    headers: dict[str, str] = Field(default_factory=dict)


class LoggedRequest(CamelCaseModel):
    platform: Platform
    phone_id: str
    headers: dict[str, str]
    body_size: int
    refusal: str | None = None
    # Set if the notification reached the phone.
    notification: PhoneNotification | None = None


@dataclass
class GatewayState:
    requests: list[LoggedRequest] = field(default_factory=list)
    faults: dict[Platform, Fault] = field(default_factory=dict)
    release_event: asyncio.Event = field(default_factory=asyncio.Event)
    # By phone id. A queue holds notifications while its phone is offline.
    inboxes: dict[str, asyncio.Queue[PhoneNotification]] = field(
        default_factory=lambda: defaultdict(asyncio.Queue)
    )

    def take_fault(self, platform: Platform) -> Fault | None:
        fault = self.faults.get(platform)
        if fault is None or fault.count == 0:
            return None
        fault.count -= 1
        return fault

    async def handle_push(
        self, platform: Platform, request: Request, receive: Callable[[bytes], PhoneNotification]
    ) -> Response:
        body = await request.body()
        entry = LoggedRequest(
            platform=platform,
            phone_id=request.path_params["phone_id"],
            headers=dict(request.headers),
            body_size=len(body),
        )
        self.requests.append(entry)
        try:
            notification = receive(body)
        except RefusalError as error:
            entry.refusal = error.reason
            return JSONResponse({"reason": error.reason}, error.status)

        fault = self.take_fault(platform)
        if fault and fault.status:
            return JSONResponse(fault.body, fault.status, fault.headers)
        entry.notification = notification
        self.inboxes[entry.phone_id].put_nowait(notification)
        if fault:
            await self.release_event.wait()
        return Response(status_code=SUCCESS_STATUSES[platform])


def create_gateway(origin: str, apns_public_key: bytes, vapid_public_key: bytes) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origins=["*"])
    state = GatewayState()

    @app.post("/3/device/{phone_id}")
    async def push_through_apns(request: Request) -> Response:
        return await state.handle_push(
            "apns", request, lambda body: receive_apns_request(request, body, apns_public_key)
        )

    @app.post("/webpush/{phone_id}")
    async def push_through_web_push(request: Request) -> Response:
        return await state.handle_push(
            "webpush",
            request,
            lambda body: receive_web_push_request(request, body, vapid_public_key, origin),
        )

    @app.get("/phones/{phone_id}/tokens")
    async def get_tokens(phone_id: str) -> dict[str, str]:
        return build_tokens(phone_id, origin)

    @app.websocket("/phones/{phone_id}/notifications")
    async def stream_notifications(socket: WebSocket, phone_id: str) -> None:
        async def forward_notifications() -> None:
            while True:
                notification = await state.inboxes[phone_id].get()
                await socket.send_text(notification.model_dump_json())

        await socket.accept()
        task = asyncio.create_task(forward_notifications())
        # The phone sends nothing, so this returns when it disconnects.
        await socket.receive()
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task

    @app.get("/requests")
    async def list_requests() -> list[LoggedRequest]:
        return state.requests

    @app.delete("/requests", status_code=204)
    async def clear_requests() -> None:
        state.requests.clear()
        state.inboxes.clear()

    @app.put("/faults/{platform}", status_code=204)
    async def set_fault(platform: Platform, fault: Fault) -> None:
        state.faults[platform] = fault

    @app.post("/release", status_code=204)
    async def release_responses() -> None:
        """Clear the faults, and send the responses that they hold."""
        state.faults.clear()
        state.release_event.set()
        state.release_event = asyncio.Event()

    return app
