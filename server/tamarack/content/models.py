"""The revision log, and the base class of everything that staff publish."""

import secrets
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from tamarack.content.collections import Collection
from tamarack.database import Base

# `info` of a column that staff do not edit, and that history therefore omits.
INTERNAL = {"is_internal": True}


def generate_id() -> str:
    return secrets.token_hex(8)


def build_position_constraint() -> CheckConstraint:
    return CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position")


class ContentRevision(Base):
    __tablename__ = "content_revisions"

    revision: Mapped[datetime] = mapped_column(primary_key=True)
    # For each collection, the revision that last changed it. Comparing two rows gives the
    # collections that changed between them, however many revisions lie in between.
    collection_revisions: Mapped[dict[str, str]] = mapped_column(JSONB)


class ContentRecord(Base):
    """Create, change and delete these only through `write_content`."""

    __abstract__ = True

    collection: ClassVar[Collection]
    # What staff call one record, and the attribute that identifies it to them.
    noun: ClassVar[str]
    label_attribute: ClassVar[str] = "name"

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1, info=INTERNAL)
    version: Mapped[int] = mapped_column(info=INTERNAL)
    updated_at: Mapped[datetime] = mapped_column(info=INTERNAL)

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, Any]:
        # SQLAlchemy increments `version`, and refuses to overwrite a newer row.
        return {"version_id_col": cls.__table__.c.version}

    def get_label(self) -> str:
        return str(getattr(self, self.label_attribute))

    def get_history_values(self) -> dict[str, Any]:
        columns = self.__table__.columns
        return {item.key: getattr(self, item.key) for item in columns if item.info != INTERNAL}


class Importable:
    """A record that can come from a file, whose own identifier makes a re-import idempotent."""

    external_id: Mapped[str | None] = mapped_column(info=INTERNAL)
