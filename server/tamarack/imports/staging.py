"""Saves changes while holding the content lock only briefly.

Serializing, sending and compressing geometry takes seconds, and a closure would wait for all of
it. So the finished rows go into temporary tables first, and one statement for each table moves
them under the lock.
"""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import MetaData, Table, literal, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tamarack.clock import get_current_time
from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord
from tamarack.content.writer import ContentWriter
from tamarack.database import Base
from tamarack.history.recording import Author
from tamarack.imports.changes import Change
from tamarack.imports.schemas import Outcome

BATCH_SIZE = 1000


@dataclass(frozen=True)
class StagedChanges:
    # The temporary table of each real one, parents first.
    tables: dict[Table, Table]
    collections: set[Collection]
    map_property_ids: set[str]


def get_row(record: ContentRecord, table: Table) -> dict[str, Any]:
    row = {column.key: getattr(record, column.key) for column in table.columns}
    return row | {"version": (record.version or 0) + 1}


def create_temporary_table(session: Session, table: Table) -> Table:
    name = f"staged_{table.name}"
    session.execute(text(f"CREATE TEMPORARY TABLE {name} (LIKE {table.name}) ON COMMIT DROP"))
    return table.to_metadata(MetaData(), name=name)


def stage_changes(
    session: Session,
    changes: list[Change],
    author: Author,
    report_progress: Callable[[float], None],
) -> StagedChanges:
    """Write the history and the temporary tables. Neither locks a row of content."""
    # The writer changes detached records in a session without a database, so it flushes nothing.
    session.expunge_all()
    writer = ContentWriter(Session(), author, get_current_time())
    records_by_table: defaultdict[object, list[ContentRecord]] = defaultdict(list)
    for change in changes:
        if change.outcome is Outcome.CREATED:
            writer.create(change.record)
        else:
            writer.update(change.record, **change.values)
        records_by_table[change.record.__table__].append(change.record)
    writer.history.save_entries(session)

    tables = {}
    staged_count = 0
    for table in Base.metadata.sorted_tables:
        if records := records_by_table.get(table):
            tables[table] = create_temporary_table(session, table)
            for start in range(0, len(records), BATCH_SIZE):
                rows = [get_row(record, table) for record in records[start : start + BATCH_SIZE]]
                session.connection().execute(insert(tables[table]), rows)
                staged_count += len(rows)
                report_progress(staged_count / len(changes))
    return StagedChanges(tables, writer.changed_collections, writer.changed_map_property_ids)


def publish_changes(writer: ContentWriter, staged: StagedChanges) -> None:
    """The caller must have checked, under the lock, that the staged records are still current."""
    for table, temporary_table in staged.tables.items():
        values = {column.key: column for column in temporary_table.columns}
        rows = select(*(values | {"updated_at": literal(writer.now)}).values())
        statement = insert(table).from_select(list(values), rows)
        new_values = {key: statement.excluded[key] for key in values if key != "id"}
        writer.session.execute(
            statement.on_conflict_do_update(index_elements=["id"], set_=new_values)
        )
    writer.changed_collections |= staged.collections
    writer.changed_map_property_ids |= staged.map_property_ids
