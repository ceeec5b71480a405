"""The only way to change content."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any, TypeVar

from sqlalchemy.orm import Session

from tamarack.alerts.models import AlertGroup
from tamarack.content.cascades import apply_deletion_cascades, refresh_property_maps
from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord, generate_id
from tamarack.content.revisions import begin_revision, log_revision
from tamarack.history.models import HistoryAction
from tamarack.history.recording import Author, HistoryRecorder
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.trails.models import Trail

Record = TypeVar("Record", bound=ContentRecord)


def get_changes(record: ContentRecord, values: dict[str, Any]) -> dict[str, Any]:
    """Return the items of `values` that differ from the attributes of `record`."""
    return {name: value for name, value in values.items() if getattr(record, name) != value}


class ContentWriter:
    """Applies changes, records their history and tracks what they affect."""

    def __init__(self, session: Session, author: Author, now: datetime) -> None:
        self.session = session
        self.history = HistoryRecorder(author, now)
        self.now = now
        self.changed_collections: set[Collection] = set()
        self.changed_map_property_ids: set[str] = set()

    def create(self, record: Record) -> Record:
        """Add `record`, generating its `id` unless it has one."""
        record.id = record.id or generate_id()
        record.updated_at = self.now
        self.session.add(record)
        self._track(record)
        self.history.add_entry(HistoryAction.CREATED, record)
        return record

    def update(self, record: ContentRecord, **values: Any) -> bool:
        """Set attributes of `record`. Return False, and write nothing, if none differs."""
        changes = get_changes(record, values)
        if not changes:
            return False
        previous_values = record.get_history_values()
        # Tracked before and after, because the record may move to another property.
        self._track(record)
        for name, value in changes.items():
            setattr(record, name, value)
        record.updated_at = self.now
        self._track(record)

        new_values = record.get_history_values()
        field_changes = {
            name: (previous_values[name], value)
            for name, value in new_values.items()
            if name in changes or value != previous_values[name]
        }
        if field_changes:
            self.history.add_entry(HistoryAction.UPDATED, record, field_changes)
        return True

    def delete(self, record: ContentRecord) -> None:
        """Delete `record` and everything that belongs to it."""
        field_changes = {name: (value, None) for name, value in record.get_history_values().items()}
        self.history.add_entry(HistoryAction.DELETED, record, field_changes)
        self._track(record)
        if isinstance(record, AlertGroup):
            # The foreign key deletes unloaded alerts at once. The ORM would delete each by itself.
            self.session.expire(record, ["alerts"])
        self.session.delete(record)
        self.changed_collections |= apply_deletion_cascades(self.session, record)

    def _track(self, record: ContentRecord) -> None:
        self.changed_collections.add(record.collection)
        if isinstance(record, Property):
            # A region's bounds default to the extent of its properties.
            self.changed_collections.add(Collection.REGIONS)
        if isinstance(record, Trail | MapFeature):
            self.changed_collections.add(Collection.PROPERTIES)
            self.changed_map_property_ids.add(record.property_id)


@contextmanager
def write_content(session: Session, author: Author) -> Iterator[ContentWriter]:
    """Lock content, yield a writer, then log one revision if anything changed.

    The lock is held until the caller's transaction ends, and every other content write waits
    for it. Parse and validate input before entering; load the records to change inside.
    """
    revision = begin_revision(session.connection())
    writer = ContentWriter(session, author, revision.time)
    yield writer
    session.flush()
    writer.history.save_entries(session)
    if writer.changed_map_property_ids:
        refresh_property_maps(session, writer.changed_map_property_ids, revision.time)
    if writer.changed_collections:
        log_revision(session.connection(), revision, writer.changed_collections)
