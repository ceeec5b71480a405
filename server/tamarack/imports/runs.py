"""Executes an `ImportRun` in a worker process, and records its progress in the job's row."""

import logging
from contextlib import suppress
from functools import partial
from typing import Any

import anyio
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tamarack.database import open_transaction
from tamarack.history.recording import Author
from tamarack.imports.errors import FileError
from tamarack.imports.processes import run_in_worker_process
from tamarack.imports.schemas import ImportReport, ImportStage, ImportStatus
from tamarack.imports.service import HEARTBEAT_TIMEOUT, ImportRun, update_run
from tamarack.imports.uploads import delete_upload, get_upload_path

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = HEARTBEAT_TIMEOUT.total_seconds() / 6
MAX_STORED_REJECTIONS = 500
MIN_PROGRESS_STEP = 0.02
# The range of the whole run that each stage takes, roughly.
STAGE_RANGES = {
    ImportStage.READING: (0, 0.2),
    ImportStage.CHECKING: (0.2, 0.6),
    ImportStage.MATCHING: (0.6, 0.7),
    ImportStage.SAVING: (0.7, 1),
}
UNEXPECTED_ERROR_MESSAGE = "The server had a problem, and nothing was imported. Try again."


class RunSupersededError(Exception):
    """The job was deleted, or a later run replaced this one."""


def save_run_state(run: ImportRun, **values: Any) -> bool:
    with open_transaction() as session:
        return update_run(session, run, **values)


class ProgressRecorder:
    def __init__(self, run: ImportRun) -> None:
        self.run = run
        self.progress = -1.0

    def __call__(self, stage: ImportStage, fraction: float) -> None:
        start, end = STAGE_RANGES[stage]
        progress = start + fraction * (end - start)
        if progress >= self.progress + MIN_PROGRESS_STEP:
            self.progress = progress
            if not save_run_state(self.run, stage=stage, progress=progress):
                raise RunSupersededError


def finish_run(session: Session, report: ImportReport, run: ImportRun) -> None:
    """Shares the import's transaction, so that the status is "applied" exactly if it commits."""
    is_applied = not run.is_dry_run and report.can_apply(run.options)
    stored = report.model_copy(update={"rejections": report.rejections[:MAX_STORED_REJECTIONS]})
    status = ImportStatus.APPLIED if is_applied else ImportStatus.READY
    if not update_run(session, run, status=status, progress=1, report=stored.model_dump()):
        raise RunSupersededError


def execute_run(run: ImportRun, author: Author) -> None:
    # Deferred, so that only worker processes load NumPy, PROJ and GEOS.
    from tamarack.imports.pipeline import ImportRequest, apply_import, preview_import

    path = get_upload_path(run.job_id)
    request = ImportRequest(path, run.file_name, run.options, ProgressRecorder(run))
    try:
        if run.is_dry_run:
            report = preview_import(request)
            with open_transaction() as session:
                finish_run(session, report, run)
        elif apply_import(request, author, partial(finish_run, run=run)).can_apply(run.options):
            delete_upload(run.job_id)
    except FileError as error:
        save_run_state(run, status=ImportStatus.FAILED, error=str(error))
    except RunSupersededError:
        pass


async def send_heartbeats(run: ImportRun) -> None:
    while True:
        await anyio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        with suppress(OperationalError):
            await anyio.to_thread.run_sync(save_run_state, run)


async def supervise_run(run: ImportRun, author: Author) -> None:
    try:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(send_heartbeats, run)
            await run_in_worker_process(partial(execute_run, run, author))
            tasks.cancel_scope.cancel()
    except Exception:
        logger.exception("Import job %s failed", run.job_id)
        await anyio.to_thread.run_sync(
            partial(save_run_state, run, status=ImportStatus.FAILED, error=UNEXPECTED_ERROR_MESSAGE)
        )
