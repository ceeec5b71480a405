from datetime import datetime
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tamarack.database import Base
from tamarack.imports.schemas import ImportStage, ImportStatus


class ImportJob(Base):
    """An uploaded file and its latest run. Any API process can answer for it."""

    __tablename__ = "import_jobs"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str]
    file_name: Mapped[str]
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Incremented for each run. A run stops as soon as it finds another version.
    version: Mapped[int]
    status: Mapped[ImportStatus]
    stage: Mapped[ImportStage]
    progress: Mapped[float]
    error: Mapped[str | None]
    report: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # Renewed by the API process that supervises the run.
    heartbeat_at: Mapped[datetime]
