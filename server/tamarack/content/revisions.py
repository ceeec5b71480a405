"""The revision log. docs/api.md explains why sync depends on these rules."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Connection, bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from tamarack.clock import format_instant, get_current_time
from tamarack.content.collections import Collection
from tamarack.content.models import ContentRevision

REVISION_CHANNEL = "content_revisions"
# An arbitrary key of a PostgreSQL advisory lock.
CONTENT_LOCK_KEY = 7_262_725

SELECT_REVISIONS = select(ContentRevision.revision, ContentRevision.collection_revisions)
SELECT_LATEST = SELECT_REVISIONS.order_by(ContentRevision.revision.desc()).limit(1)
SELECT_LATEST_AND_SINCE = SELECT_LATEST.add_columns(
    select(ContentRevision.collection_revisions)
    .where(ContentRevision.revision == bindparam("since"))
    .correlate(None)
    .scalar_subquery()
)


@dataclass(frozen=True)
class Revision:
    time: datetime
    collection_revisions: dict[str, str]

    def get_changes(self, previous: dict[str, str] | None) -> frozenset[Collection]:
        """Return the collections that differ from `previous`; all of them if it is None."""
        return frozenset(
            collection
            for collection in Collection
            if previous is None or previous.get(collection) != self.collection_revisions[collection]
        )


def get_latest_revision(connection: Connection) -> Revision:
    return Revision(*connection.execute(SELECT_LATEST).one())


async def fetch_changes(
    connection: AsyncConnection, since: datetime | None
) -> tuple[Revision, frozenset[Collection]]:
    """Return the latest revision and the collections changed after `since`, in one query."""
    result = await connection.execute(SELECT_LATEST_AND_SINCE, {"since": since})
    time, collection_revisions, previous = result.one()
    latest = Revision(time, collection_revisions)
    return latest, latest.get_changes(previous)


def begin_revision(connection: Connection) -> Revision:
    """Take the content lock until commit and return the next revision, not yet logged."""
    connection.execute(select(func.pg_advisory_xact_lock(CONTENT_LOCK_KEY)))
    previous = connection.execute(SELECT_LATEST).one_or_none()
    if previous is None:
        return Revision(get_current_time(), {})
    time = max(get_current_time(), previous.revision + timedelta(milliseconds=1))
    return Revision(time, previous.collection_revisions)


def log_revision(
    connection: Connection, revision: Revision, collections: Iterable[Collection]
) -> None:
    """Log `revision` as changing `collections`. PostgreSQL notifies listeners on commit."""
    formatted_time = format_instant(revision.time)
    changes = {collection.value: formatted_time for collection in collections}
    connection.execute(
        insert(ContentRevision).values(
            revision=revision.time, collection_revisions=revision.collection_revisions | changes
        )
    )
    connection.execute(select(func.pg_notify(REVISION_CHANNEL, formatted_time)))
