"""What holds for every kind of content in the editor API."""

import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.editing.kinds import get_field_errors
from tests.queries import capture_queries


def test_created_record_is_published(editor_client, kind):
    kind.create(editor_client, "New")

    assert kind.fetch_published_labels(editor_client) == ["New"]


def test_created_record_can_be_read_back(editor_client, kind):
    record = kind.create(editor_client)

    assert editor_client.get(f"{kind.path}/{record['id']}").json() == record


def test_edit_is_published(editor_client, kind):
    record = kind.create(editor_client)

    response = kind.rename(editor_client, record, "Edited")

    assert response.json()["version"] == record["version"] + 1
    assert kind.fetch_published_labels(editor_client) == ["Edited"]


def test_saving_an_unchanged_record_logs_no_revision(editor_client, kind):
    record = kind.create(editor_client)
    revision = editor_client.get("/content").json()["revision"]

    assert kind.put(editor_client, record).json() == record
    assert editor_client.get("/content").json()["revision"] == revision


def test_deletion_is_published(editor_client, kind):
    record = kind.create(editor_client)

    assert kind.delete(editor_client, record).status_code == 204
    assert kind.fetch_published(editor_client) == []


def test_edit_of_a_stale_version_gets_409(editor_client, kind):
    record = kind.create(editor_client)
    kind.rename(editor_client, record, "First")

    assert kind.rename(editor_client, record, "Second").status_code == 409
    assert kind.fetch_published_labels(editor_client) == ["First"]


def test_only_one_of_several_simultaneous_edits_is_saved(editor_client, kind):
    record = kind.create(editor_client)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda label: kind.rename(editor_client, record, label), "ABCD")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_deletion_of_a_stale_version_gets_409(editor_client, kind):
    record = kind.create(editor_client)
    kind.rename(editor_client, record, "Edited")

    assert kind.delete(editor_client, record).status_code == 409


def test_edit_of_a_deleted_record_gets_404(editor_client, kind):
    record = kind.create(editor_client)
    kind.delete(editor_client, record)

    assert kind.rename(editor_client, record, "Edited").status_code == 404


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("   ", "This is required."),
        ("x" * 201, "Use at most 200 characters."),
        ("a\x00b", "This contains an invisible character that can’t be saved. Retype it."),
        ("a\ud800b", "This contains a character that can’t be saved. Retype it."),
    ],
    ids=["blank", "long", "nul", "surrogate"],
)
def test_invalid_label_is_refused_on_its_field(editor_client, kind, label, expected):
    body = json.dumps(kind.build_body(**{kind.label_field: label}))

    response = editor_client.post(
        kind.path, content=body, headers={"Content-Type": "application/json"}
    )

    assert get_field_errors(response) == {kind.label_field: expected}


def test_search_ignores_case_accents_and_apostrophes(editor_client, kind):
    kind.create(editor_client, "Devil’s Café")
    kind.create(editor_client, "Other")

    assert kind.list_labels(editor_client, search="CAFE devil's") == ["Devil’s Café"]


def test_search_treats_wildcards_as_text(editor_client, kind):
    kind.create(editor_client, "50% off")
    kind.create(editor_client, "Other")

    assert kind.list_labels(editor_client, search="%") == ["50% off"]


def test_list_is_sorted_and_paged(editor_client, kind):
    for label in ("zz a", "ZZ B", "zz c"):
        kind.create(editor_client, label)
    params = {"search": "zz", "sort": kind.label_field, "direction": "desc", "pageSize": 2}

    assert kind.list_labels(editor_client, **params) == ["zz c", "ZZ B"]
    assert kind.list_labels(editor_client, **params, page=2) == ["zz a"]
    assert editor_client.get(kind.path, params=params).json()["total"] == 3


def test_every_documented_sort_key_lists_the_record(editor_client, kind):
    kind.create(editor_client, "Only")
    parameters = editor_client.app.openapi()["paths"][kind.path]["get"]["parameters"]
    [sort_keys] = [item["schema"]["enum"] for item in parameters if item["name"] == "sort"]

    for sort_key in sort_keys:
        assert kind.list_labels(editor_client, sort=sort_key) == ["Only"]


def test_list_query_count_does_not_grow_with_the_rows(editor_client, kind):
    kind.create(editor_client)
    with capture_queries() as queries_for_one_row:
        editor_client.get(kind.path)
    for index in range(4):
        kind.create(editor_client, f"Row {index}")

    with capture_queries() as queries_for_five_rows:
        editor_client.get(kind.path)

    assert len(queries_for_five_rows) == len(queries_for_one_row)


def test_history_records_each_change_with_its_author(editor_client, kind):
    record = kind.create(editor_client)
    kind.delete(editor_client, kind.rename(editor_client, record, "Edited").json())

    entries = editor_client.get("/admin/history", params={"recordId": record["id"]}).json()["items"]

    assert [entry["action"] for entry in entries] == ["deleted", "updated", "created"]
    assert {entry["authorName"] for entry in entries} == {"Test Editor"}
    assert entries[1]["changes"] == [
        {"field": kind.label_field, "previous": "Original", "current": "Edited"}
    ]
    assert {"field": kind.label_field, "previous": "Edited", "current": None} in entries[0][
        "changes"
    ]
