from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select

from tamarack.database import open_transaction
from tamarack.history.recording import COMMAND_LINE
from tamarack.imports.pipeline import ImportRequest, apply_import
from tamarack.imports.schemas import ImportOptions


def import_content(kind, content, report_progress=lambda stage, fraction: None, **options):
    """Apply `content`, which is text or bytes, and return the report."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "upload"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        request = ImportRequest(
            path, path.name, ImportOptions(kind=kind, **options), report_progress
        )
        return apply_import(request, COMMAND_LINE)


def list_records(model):
    with open_transaction() as session:
        statement = select(model).order_by(getattr(model, model.label_attribute), model.id)
        return session.scalars(statement).all()


def get_only_record(model):
    (record,) = list_records(model)
    return record


def get_only_rejection(report):
    (rejection,) = report.rejections
    return rejection


def get_counts(report):
    return {name: count for name, count in report.counts.model_dump().items() if count}
