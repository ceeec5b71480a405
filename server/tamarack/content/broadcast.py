"""Follows the revision log with LISTEN/NOTIFY and wakes this process's WebSockets."""

import asyncio
import logging

import psycopg
from sqlalchemy import URL

from tamarack.clock import format_instant
from tamarack.content.revisions import REVISION_CHANNEL
from tamarack.database import CONNECT_ARGUMENTS

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1
# Without a notification the log is read anyway, which detects a dead connection or a restore.
POLL_INTERVAL_S = 30


class RevisionBroadcaster:
    def __init__(self, database_url: URL) -> None:
        self._conninfo = database_url.set(drivername="postgresql").render_as_string(
            hide_password=False
        )
        self._revision: str | None = None
        self._changed = asyncio.Event()

    async def wait_for_revision(self, previous: str | None) -> str:
        """Return the latest revision once it differs from `previous`.

        A slow subscriber skips intermediate revisions, so nothing queues up for it.
        """
        while self._revision is None or self._revision == previous:
            await self._changed.wait()
        return self._revision

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("Revision listener is reconnecting: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo,
            autocommit=True,
            application_name="tamarack-revisions",
            **CONNECT_ARGUMENTS,
        ) as connection:
            await connection.execute(f"LISTEN {REVISION_CHANNEL}")
            while True:
                # Read after LISTEN, so that a commit made while disconnected is not missed.
                cursor = await connection.execute("SELECT max(revision) FROM content_revisions")
                row = await cursor.fetchone()
                if row and row[0]:
                    self._publish(format_instant(row[0]))
                async for _ in connection.notifies(timeout=POLL_INTERVAL_S, stop_after=1):
                    pass

    def _publish(self, revision: str) -> None:
        if revision != self._revision:
            self._revision = revision
            self._changed.set()
            self._changed.clear()
