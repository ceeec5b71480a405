from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tamarack.database import Base


class HistoryAction(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"


class HistoryEntry(Base):
    """Has no foreign keys, so that it outlives the record and the account."""

    __tablename__ = "history_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    changed_at: Mapped[datetime]
    author_id: Mapped[str | None]
    author_name: Mapped[str]
    action: Mapped[HistoryAction]
    collection: Mapped[str]
    record_id: Mapped[str] = mapped_column(index=True)
    record_label: Mapped[str]
    # Each item is {"field", "previous", "current"}, with names and values as in the API.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
