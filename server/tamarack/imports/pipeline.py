"""Reads a file, plans its changes without a lock, and applies them in one transaction."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from sqlalchemy.orm import Session

from tamarack.content.collections import Collection
from tamarack.content.revisions import Revision, get_latest_revision
from tamarack.content.writer import write_content
from tamarack.database import open_snapshot, open_transaction
from tamarack.history.recording import Author
from tamarack.imports.changes import Change
from tamarack.imports.columns import is_known_header
from tamarack.imports.context import PlanContext, ProgressCallback
from tamarack.imports.errors import FileError
from tamarack.imports.limits import check_file_size
from tamarack.imports.planners.events import plan_events
from tamarack.imports.planners.map_features import plan_map_features
from tamarack.imports.planners.properties import plan_properties
from tamarack.imports.planners.regions import plan_regions
from tamarack.imports.planners.trails import plan_trails
from tamarack.imports.readers.files import read_file
from tamarack.imports.readers.source import Source
from tamarack.imports.report import build_report
from tamarack.imports.schemas import ImportKind, ImportOptions, ImportReport, ImportStage, Outcome
from tamarack.imports.selection import select_rows
from tamarack.imports.staging import publish_changes, stage_changes

MAX_ATTEMPTS = 3

PLANNERS: dict[ImportKind, Callable[[PlanContext], list[Change]]] = {
    ImportKind.REGIONS: plan_regions,
    ImportKind.PROPERTIES: plan_properties,
    ImportKind.TRAILS: plan_trails,
    ImportKind.MAP_FEATURES: plan_map_features,
    ImportKind.EVENTS: plan_events,
}
# A write to these makes a plan stale. Deleting a property changes its children's collections.
DEPENDENCIES = {
    ImportKind.REGIONS: {Collection.REGIONS},
    ImportKind.PROPERTIES: {Collection.PROPERTIES, Collection.REGIONS, Collection.AMENITIES},
    ImportKind.TRAILS: {Collection.TRAILS},
    ImportKind.MAP_FEATURES: {Collection.MAP_FEATURES},
    ImportKind.EVENTS: {Collection.EVENTS},
}


class StalePlanError(Exception):
    """Content that the plan depends on changed before the content lock was taken."""


@dataclass(frozen=True)
class ImportRequest:
    path: Path
    file_name: str
    options: ImportOptions
    report_progress: ProgressCallback = lambda stage, fraction: None


@dataclass(frozen=True)
class Plan:
    revision: Revision
    changes: list[Change]
    report: ImportReport


def read_source(request: ImportRequest) -> Source:
    request.report_progress(ImportStage.READING, 0)
    check_file_size(request.path.stat().st_size)
    source = Source(partial(is_known_header, request.options))
    read_file(source, request.file_name, request.path.read_bytes())
    return source


def build_plan(session: Session, request: ImportRequest) -> Plan:
    """Raise FileError if the file is unreadable. Any later failure is the report's `problem`."""
    context = PlanContext(session, read_source(request), request.options, request.report_progress)
    revision = get_latest_revision(session.connection())
    try:
        select_rows(context)
        changes = PLANNERS[request.options.kind](context)
    except FileError as error:
        return Plan(revision, [], build_report(context, [], error))
    return Plan(revision, changes, build_report(context, changes, None))


def write_changes(session: Session, plan: Plan, request: ImportRequest, author: Author) -> None:
    changes = [change for change in plan.changes if change.outcome is not Outcome.UNCHANGED]
    if not changes:
        return
    report_progress = partial(request.report_progress, ImportStage.SAVING)
    report_progress(0)
    staged = stage_changes(session, changes, author, report_progress)
    with write_content(session, author) as writer:
        latest = get_latest_revision(session.connection())
        changed = latest.get_changes(plan.revision.collection_revisions)
        if changed & DEPENDENCIES[request.options.kind]:
            raise StalePlanError
        publish_changes(writer, staged)


def preview_import(request: ImportRequest) -> ImportReport:
    with open_snapshot() as session:
        return build_plan(session, request).report


def apply_import(
    request: ImportRequest,
    author: Author,
    before_commit: Callable[[Session, ImportReport], None] = lambda session, report: None,
) -> ImportReport:
    """Write the changes if the returned report allows that, and otherwise nothing."""
    for _ in range(MAX_ATTEMPTS):
        try:
            with open_transaction() as session:
                plan = build_plan(session, request)
                if plan.report.can_apply(request.options):
                    write_changes(session, plan, request, author)
                before_commit(session, plan.report)
                return plan.report
        except StalePlanError:
            continue
    raise FileError("Others kept editing these records, so nothing was imported. Try again.")
