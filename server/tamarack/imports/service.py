"""The life cycle of an import job."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tamarack.clock import get_current_time
from tamarack.errors import ConflictError, NotFoundError
from tamarack.imports.models import ImportJob
from tamarack.imports.schemas import ImportOptions, ImportStage, ImportStatus
from tamarack.imports.uploads import delete_upload, list_uploads_before

RUNNING_STATUSES = (ImportStatus.PREVIEWING, ImportStatus.APPLYING)
HEARTBEAT_TIMEOUT = timedelta(seconds=30)
RETENTION = timedelta(days=1)
INTERRUPTED_MESSAGE = "The server was interrupted, and nothing was imported. Try again."


@dataclass(frozen=True)
class ImportRun:
    """One preview or application of a job, as handed to a worker process."""

    job_id: str
    version: int
    file_name: str
    options: ImportOptions
    is_dry_run: bool


def create_job(session: Session, job_id: str, user_id: str, file_name: str) -> ImportJob:
    job = ImportJob(id=job_id, user_id=user_id, file_name=file_name, version=0)
    session.add(job)
    return job


def get_job(session: Session, job_id: str, user_id: str) -> ImportJob:
    """Lock and return the job. A run whose API process is gone is marked as failed."""
    job = session.get(ImportJob, job_id, with_for_update=True)
    if job is None or job.user_id != user_id:
        raise NotFoundError("This upload has expired. Upload the file again.")
    if job.status in RUNNING_STATUSES and job.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT:
        job.status, job.error = ImportStatus.FAILED, INTERRUPTED_MESSAGE
        # If the run is alive after all, it can no longer commit.
        job.version += 1
    return job


def start_run(job: ImportJob, options: ImportOptions, *, is_dry_run: bool) -> ImportRun:
    if job.status in (ImportStatus.APPLYING, ImportStatus.APPLIED):
        raise ConflictError("This file has already been imported, or is being imported now.")
    job.options = options.model_dump(mode="json")
    job.version += 1
    job.status = ImportStatus.PREVIEWING if is_dry_run else ImportStatus.APPLYING
    job.stage, job.progress = ImportStage.READING, 0
    job.error = job.report = None
    job.heartbeat_at = get_current_time()
    return ImportRun(job.id, job.version, job.file_name, options, is_dry_run)


def update_run(session: Session, run: ImportRun, **values: Any) -> bool:
    """Return False, and write nothing, if `run` has ended or was superseded or deleted."""
    statement = (
        update(ImportJob)
        .where(ImportJob.id == run.job_id, ImportJob.version == run.version)
        .where(ImportJob.status.in_(RUNNING_STATUSES))
        .values(heartbeat_at=get_current_time(), **values)
    )
    return session.scalar(statement.returning(ImportJob.id)) is not None


def delete_job(session: Session, job: ImportJob) -> None:
    """A run in progress stops, and rolls back, at its next update."""
    session.delete(job)
    delete_upload(job.id)


def prune_imports(session: Session) -> None:
    """Delete the jobs that were left alone for `RETENTION`, and every old file without a job."""
    cutoff = get_current_time() - RETENTION
    session.execute(delete(ImportJob).where(ImportJob.heartbeat_at < cutoff))
    job_ids = set(session.scalars(select(ImportJob.id)))
    for job_id in set(list_uploads_before(cutoff.timestamp())) - job_ids:
        delete_upload(job_id)
