from sqlalchemy import select
from sqlalchemy.orm import Session

from tamarack.editing.listing import RecordPage, fetch_page, matches_search
from tamarack.history.models import HistoryEntry
from tamarack.history.schemas import HistoryQuery


def list_history(session: Session, query: HistoryQuery) -> RecordPage[HistoryEntry]:
    statement = select(HistoryEntry).where(
        matches_search(query.search, HistoryEntry.record_label, HistoryEntry.author_name)
    )
    if query.collection:
        statement = statement.where(HistoryEntry.collection == query.collection)
    if query.record_id:
        statement = statement.where(HistoryEntry.record_id == query.record_id)
    # The primary key is indexed, and orders entries by the time that they were written.
    sort_column = HistoryEntry.id if query.sort == "changedAt" else None
    return fetch_page(session, statement, query, sort_column)
