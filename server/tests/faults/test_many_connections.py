"""Revisions reach every phone, whichever API process it is connected to."""

import asyncio
import json
import resource
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from tests.factories import create_region
from tests.push.support import WAIT_TIMEOUT_SECONDS

CONNECTIONS_PER_PROCESS = 500
MIN_OPEN_FILE_LIMIT = 4096


@pytest.fixture(autouse=True)
def raise_open_file_limit():
    """The usual soft limits, 256 and 1,024, are too low. The servers inherit the new one."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, MIN_OPEN_FILE_LIMIT), hard_limit))
    yield
    resource.setrlimit(resource.RLIMIT_NOFILE, (soft_limit, hard_limit))


async def collect_messages_after_edit(urls, make_edit):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), AsyncExitStack() as stack:
        websockets = [await stack.enter_async_context(connect(url, proxy=None)) for url in urls]
        # The first message holds the revision before the edit.
        await asyncio.gather(*(websocket.recv() for websocket in websockets))
        make_edit()
        messages = await asyncio.gather(*(websocket.recv() for websocket in websockets))
    return [json.loads(message) for message in messages]


def test_1000_connections_to_two_processes_receive_the_revision(start_server, client):
    urls = [start_server().revisions_url, start_server().revisions_url] * CONNECTIONS_PER_PROCESS

    messages = asyncio.run(collect_messages_after_edit(urls, create_region))

    assert messages == [{"revision": client.get("/content").json()["revision"]}] * 1000
