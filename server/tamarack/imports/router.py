from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, HTTPException, Query, Request
from starlette.requests import ClientDisconnect

from tamarack.accounts.dependencies import CurrentUser
from tamarack.body_limits import limit_body
from tamarack.content.models import generate_id
from tamarack.database import DatabaseSession
from tamarack.imports import service
from tamarack.imports.limits import MAX_FILE_MEGABYTES
from tamarack.imports.runs import supervise_run
from tamarack.imports.schemas import ImportJob, ImportOptions, UploadQuery
from tamarack.imports.uploads import store_upload
from tamarack.schemas import RecordId

router = APIRouter(prefix="/admin/imports", tags=["imports"])

FILE_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}


async def receive_upload(request: Request, _: CurrentUser) -> str:
    """Stream the body to disk once the caller is known, and return the new job's id."""
    job_id = generate_id()
    try:
        await store_upload(job_id, request.stream())
    except ClientDisconnect as error:
        raise HTTPException(400, "The upload was interrupted.") from error
    return job_id


@router.post("", status_code=202, openapi_extra={"requestBody": FILE_BODY})
@limit_body(megabytes=MAX_FILE_MEGABYTES)
def upload_import(
    query: Annotated[UploadQuery, Query()],
    # Before `session`, so that a slow upload holds no connection.
    job_id: Annotated[str, Depends(receive_upload)],
    session: DatabaseSession,
    user: CurrentUser,
    tasks: BackgroundTasks,
) -> ImportJob:
    """Store a file and start its preview. Poll the job until it is no longer `previewing`."""
    service.prune_imports(session)
    job = service.create_job(session, job_id, user.id, query.file_name)
    options = ImportOptions(kind=query.kind, property=query.property)
    tasks.add_task(supervise_run, service.start_run(job, options, is_dry_run=True), user)
    return ImportJob.model_validate(job)


@router.get("/{id}")
def get_import(id: RecordId, session: DatabaseSession, user: CurrentUser) -> ImportJob:
    return ImportJob.model_validate(service.get_job(session, id, user.id))


@router.post("/{id}/preview", status_code=202)
def preview_import(
    id: RecordId,
    options: ImportOptions,
    session: DatabaseSession,
    user: CurrentUser,
    tasks: BackgroundTasks,
) -> ImportJob:
    """Start a preview with other options, replacing any preview in progress."""
    job = service.get_job(session, id, user.id)
    tasks.add_task(supervise_run, service.start_run(job, options, is_dry_run=True), user)
    return ImportJob.model_validate(job)


@router.post("/{id}/apply", status_code=202)
def apply_import(
    id: RecordId,
    options: ImportOptions,
    session: DatabaseSession,
    user: CurrentUser,
    tasks: BackgroundTasks,
) -> ImportJob:
    """Start the import. The job ends as `applied`, or as `ready` if its report forbids that."""
    job = service.get_job(session, id, user.id)
    tasks.add_task(supervise_run, service.start_run(job, options, is_dry_run=False), user)
    return ImportJob.model_validate(job)


@router.delete("/{id}", status_code=204)
def delete_import(id: RecordId, session: DatabaseSession, user: CurrentUser) -> None:
    """Discard the upload, and stop its run unless that has committed."""
    service.delete_job(session, service.get_job(session, id, user.id))
