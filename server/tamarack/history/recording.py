"""Writes history entries. `ContentWriter` calls this for every change."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from tamarack.clock import format_instant, get_current_time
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


def record_history(
    session: Session,
    author: Author,
    action: HistoryAction,
    record: ContentRecord,
    field_changes: Mapping[str, tuple[Any, Any]] | None = None,
) -> None:
    """Add an entry. `field_changes` maps attribute names to (previous, current) values."""
    changes = [
        {"field": to_camel(name), "previous": format_value(old), "current": format_value(new)}
        for name, (old, new) in (field_changes or {}).items()
    ]
    session.add(
        HistoryEntry(
            changed_at=get_current_time(),
            author_id=author.id,
            author_name=author.name,
            action=action,
            collection=record.collection,
            record_id=record.id,
            record_label=record.get_label(),
            changes=changes,
        )
    )
