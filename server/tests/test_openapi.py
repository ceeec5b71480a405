from collections import Counter

from tamarack.openapi import OPENAPI_PATH, render_openapi_document


def test_committed_document_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()

    assert is_current, "openapi.json is out of date: run `npm run generate:api`"


def test_operation_ids_are_unique(app):
    paths = app.openapi()["paths"].values()
    counts = Counter(operation["operationId"] for path in paths for operation in path.values())

    assert [operation_id for operation_id, count in counts.items() if count > 1] == []
