"""The console's routes. The test client returns only when a request's run has ended."""

import os
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tamarack.database import open_transaction
from tamarack.imports import service
from tamarack.imports.runs import execute_run
from tamarack.imports.schemas import ImportOptions
from tamarack.imports.uploads import get_upload_path
from tamarack.regions.models import Region
from tests.factories import EDITOR
from tests.imports.support import get_only_record, list_records

OPTIONS = {"kind": "regions"}


def upload_regions(client, content):
    params = {"fileName": "regions.csv", **OPTIONS}
    job_id = client.post("/admin/imports", params=params, content=content).json()["id"]
    return f"/admin/imports/{job_id}"


def start_stored_run(user_id=EDITOR.id):
    """Return the run of an import that has been accepted, but not executed."""
    path = get_upload_path("job")
    path.parent.mkdir(exist_ok=True)
    path.write_text("name\nLakes")
    with open_transaction() as session:
        job = service.create_job(session, "job", user_id, "regions.csv")
        return service.start_run(job, ImportOptions(**OPTIONS), is_dry_run=False)


def test_upload_is_previewed_and_not_saved(editor_client):
    url = upload_regions(editor_client, "name\nLakes")

    job = editor_client.get(url).json()
    assert (job["status"], job["report"]["counts"]["created"]) == ("ready", 1)
    assert list_records(Region) == []


def test_preview_follows_changed_options(editor_client):
    url = upload_regions(editor_client, "name,sign\nR1,Lakes")

    editor_client.post(f"{url}/preview", json=OPTIONS | {"columns": {"name": "sign"}})

    assert editor_client.get(url).json()["report"]["records"][0]["name"] == "Lakes"


def test_unreadable_upload_fails_with_its_cause(editor_client):
    job = editor_client.get(upload_regions(editor_client, "%PDF-1.7")).json()

    assert job["status"] == "failed"
    assert job["error"].startswith("This is a PDF.")


def test_apply_with_a_rejected_row_returns_to_the_preview():
    run = start_stored_run()
    get_upload_path("job").write_text("id,name\n1,Lakes\n2,")

    execute_run(run, EDITOR)

    with open_transaction() as session:
        assert service.get_job(session, "job", EDITOR.id).status == "ready"


def test_apply_saves_and_removes_the_upload(editor_client):
    url = upload_regions(editor_client, "name\nLakes")

    editor_client.post(f"{url}/apply", json=OPTIONS)

    job = editor_client.get(url).json()
    assert (job["status"], get_only_record(Region).name) == ("applied", "Lakes")
    assert not get_upload_path(job["id"]).exists()


def test_second_apply_is_refused(editor_client):
    start_stored_run()

    assert editor_client.post("/admin/imports/job/apply", json=OPTIONS).status_code == 409


def test_job_of_another_editor_is_not_found(editor_client):
    start_stored_run(user_id="other")

    assert editor_client.get("/admin/imports/job").status_code == 404


def test_deleted_job_saves_nothing(editor_client):
    run = start_stored_run()
    editor_client.delete("/admin/imports/job")

    execute_run(run, EDITOR)

    assert list_records(Region) == []


@pytest.fixture
def abandoned_run():
    with time_machine.travel(datetime.now(UTC) - timedelta(minutes=5)):
        return start_stored_run()


@pytest.mark.usefixtures("abandoned_run")
def test_run_without_a_heartbeat_is_reported_as_failed(editor_client):
    assert editor_client.get("/admin/imports/job").json()["status"] == "failed"


def test_run_that_was_reported_as_failed_saves_nothing(editor_client, abandoned_run):
    editor_client.get("/admin/imports/job")

    execute_run(abandoned_run, EDITOR)

    assert list_records(Region) == []


def test_upload_over_the_limit_is_refused(editor_client):
    response = editor_client.post(
        "/admin/imports",
        params={"fileName": "large.csv", **OPTIONS},
        content=b"name",
        headers={"Content-Length": str(251 * 1024 * 1024)},
    )

    assert response.status_code == 413
    assert "250 MB" in response.json()["message"]


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_abandoned_upload_is_pruned_after_a_day(age_hours, is_kept):
    upload_time = datetime.now(UTC) - timedelta(hours=age_hours)
    with time_machine.travel(upload_time):
        start_stored_run()
    os.utime(get_upload_path("job"), (upload_time.timestamp(), upload_time.timestamp()))

    with open_transaction() as session:
        service.prune_imports(session)

    assert get_upload_path("job").exists() is is_kept
