"""Writes history entries. `ContentWriter` calls this for every change."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from pydantic.alias_generators import to_camel
from sqlalchemy import insert
from sqlalchemy.orm import Session

from tamarack.clock import format_instant
from tamarack.content.models import ContentRecord
from tamarack.history.models import HistoryAction, HistoryEntry


class Author(Protocol):
    """A signed-in user, or a `SystemAuthor`."""

    @property
    def id(self) -> str | None: ...

    @property
    def name(self) -> str: ...


@dataclass(frozen=True)
class SystemAuthor:
    name: str
    id: None = None


COMMAND_LINE = SystemAuthor("Command line")


def format_value(value: Any) -> Any:
    return format_instant(value) if isinstance(value, datetime) else value


class HistoryRecorder:
    """Collects entries and inserts them together, because an import makes many thousands."""

    def __init__(self, author: Author, changed_at: datetime) -> None:
        self._author = author
        self._changed_at = changed_at
        self._entries: list[dict[str, Any]] = []

    def add_entry(
        self,
        action: HistoryAction,
        record: ContentRecord,
        field_changes: Mapping[str, tuple[Any, Any]] | None = None,
    ) -> None:
        """`field_changes` maps attribute names to (previous, current) values."""
        changes = [
            {"field": to_camel(name), "previous": format_value(old), "current": format_value(new)}
            for name, (old, new) in (field_changes or {}).items()
        ]
        self._entries.append(
            {
                "action": action,
                "collection": record.collection,
                "record_id": record.id,
                "record_label": record.get_label(),
                "changes": changes,
            }
        )

    def save_entries(self, session: Session) -> None:
        if self._entries:
            statement = insert(HistoryEntry).values(
                changed_at=self._changed_at,
                author_id=self._author.id,
                author_name=self._author.name,
            )
            session.connection().execute(statement, self._entries)
