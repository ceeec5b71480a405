"""Posting, editing and ending alert groups."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from tamarack.database import open_transaction
from tamarack.push.models import OutboxEntry
from tests.editing.kinds import ALERTS, get_field_errors
from tests.factories import create_alert_group, create_map_feature, create_property, create_trail
from tests.queries import capture_queries


def create_property_ids(count):
    return [create_property().id for _ in range(count)]


def end_group(client, group):
    return client.post(f"{ALERTS.path}/{group['id']}/end")


def test_posting_makes_one_alert_for_each_property(editor_client):
    property_ids = create_property_ids(3)

    group = ALERTS.create(editor_client, propertyIds=[*property_ids, property_ids[0]])

    alerts = ALERTS.fetch_published(editor_client)
    assert sorted(alert["propertyId"] for alert in alerts) == sorted(property_ids)
    assert {alert["groupId"] for alert in alerts} == {group["id"]}


def test_posting_query_count_does_not_grow_with_the_properties(editor_client):
    small, large = (ALERTS.build_body(propertyIds=create_property_ids(count)) for count in (2, 8))
    with capture_queries() as small_queries:
        editor_client.post(ALERTS.path, json=small)

    with capture_queries() as large_queries:
        editor_client.post(ALERTS.path, json=large)

    assert len(large_queries) == len(small_queries)


def test_simultaneous_repeats_of_a_submit_post_one_alert(editor_client):
    body = ALERTS.build_body()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: editor_client.post(ALERTS.path, json=body), range(4))

    assert {response.status_code for response in responses} == {201}
    assert len(ALERTS.fetch_published(editor_client)) == 1


def test_repeated_submit_with_a_correction_saves_the_correction(editor_client):
    body = ALERTS.build_body(title="Brige out")
    editor_client.post(ALERTS.path, json=body)

    editor_client.post(ALERTS.path, json=body | {"title": "Bridge out"})

    assert ALERTS.fetch_published_labels(editor_client) == ["Bridge out"]


def test_second_correction_of_a_submit_is_not_silently_dropped(editor_client):
    body = ALERTS.build_body(title="Brige out")
    editor_client.post(ALERTS.path, json=body)
    editor_client.post(ALERTS.path, json=body | {"title": "Bridge out"})

    response = editor_client.post(ALERTS.path, json=body | {"title": "North bridge out"})

    assert response.status_code == 409


def test_late_repeat_does_not_restart_an_ended_alert(editor_client):
    body = ALERTS.build_body()
    end_group(editor_client, editor_client.post(ALERTS.path, json=body).json())

    editor_client.post(ALERTS.path, json=body)

    assert ALERTS.fetch_published(editor_client) == []


def test_ending_removes_the_alert_from_every_property(editor_client):
    group = ALERTS.create(editor_client, propertyIds=create_property_ids(2))

    assert end_group(editor_client, group).json()["isActive"] is False
    assert ALERTS.fetch_published(editor_client) == []


def test_ending_twice_keeps_the_first_end_time(editor_client):
    group = ALERTS.create(editor_client)
    ended = end_group(editor_client, group).json()

    assert end_group(editor_client, group).json() == ended


def test_ended_alert_can_be_restarted(editor_client):
    ended = end_group(editor_client, ALERTS.create(editor_client)).json()

    ALERTS.put(editor_client, ended, expiresAt=None)

    assert len(ALERTS.fetch_published(editor_client)) == 1


def test_changing_properties_keeps_the_ids_of_remaining_alerts(editor_client):
    kept, removed, added = create_property_ids(3)
    group = ALERTS.create(editor_client, propertyIds=[kept, removed])
    before = {alert["propertyId"]: alert["id"] for alert in ALERTS.fetch_published(editor_client)}

    ALERTS.put(editor_client, group, propertyIds=[kept, added])

    after = {alert["propertyId"]: alert["id"] for alert in ALERTS.fetch_published(editor_client)}
    assert set(after) == {kept, added}
    assert after[kept] == before[kept]


def test_group_names_its_trail_and_property(editor_client):
    trail = create_trail(name="Gorge Trail", property_id=create_property(name="Pine Point").id)

    group = ALERTS.create(editor_client, propertyIds=[trail.property_id], trailId=trail.id)

    assert (group["propertyNames"], group["trailName"]) == (["Pine Point"], "Gorge Trail")


def test_trail_of_another_property_is_refused(editor_client):
    response = ALERTS.post(editor_client, trailId=create_trail().id)

    assert get_field_errors(response) == {"trailId": "Choose a trail of this property."}


def test_map_feature_alert_for_several_properties_is_refused(editor_client):
    feature = create_map_feature()
    property_ids = [feature.property_id, create_property().id]

    response = ALERTS.post(editor_client, propertyIds=property_ids, mapFeatureId=feature.id)

    assert set(get_field_errors(response)) == {"mapFeatureId"}


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"propertyIds": []}, "propertyIds"),
        ({"propertyIds": ["deleted"]}, "propertyIds"),
        ({"severity": "info", "closesProperty": True}, "closesProperty"),
        ({"severity": "closure", "closesProperty": True, "trailId": "any"}, "trailId"),
        ({"expiresAt": "2001-01-01T00:00:00Z"}, "expiresAt"),
    ],
)
def test_invalid_posting_is_refused_on_its_field(editor_client, fields, expected_field):
    assert set(get_field_errors(ALERTS.post(editor_client, **fields))) == {expected_field}


@pytest.mark.parametrize(("status", "expected"), [("active", ["Active"]), ("ended", ["Ended"])])
def test_list_filters_by_status(editor_client, status, expected):
    create_alert_group(title="Active")
    create_alert_group(title="Ended", expires_at=datetime.now(UTC) - timedelta(hours=1))

    assert ALERTS.list_labels(editor_client, status=status) == expected


def test_search_matches_a_property_name(editor_client):
    create_alert_group(title="Match", property_ids=[create_property(name="Pine Point").id])
    create_alert_group()

    assert ALERTS.list_labels(editor_client, search="pine") == ["Match"]


def count_queued_pushes():
    with open_transaction() as session:
        return session.scalar(select(func.count(OutboxEntry.id)))


def test_repeated_submit_queues_one_push(editor_client):
    body = ALERTS.build_body(propertyIds=create_property_ids(2))

    for _ in range(2):
        editor_client.post(ALERTS.path, json=body)

    assert count_queued_pushes() == 1


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"title": "Corrected"}, 1),
        ({"severity": "info"}, 1),
        ({"severity": "closure"}, 2),
        ({"propertyIds": ["added"]}, 2),
    ],
)
def test_edit_queues_a_push_only_for_news(editor_client, fields, expected_count):
    create_property(id="added")
    group = ALERTS.create(editor_client, severity="warning")

    ALERTS.put(editor_client, group, **fields).raise_for_status()

    assert count_queued_pushes() == expected_count


def test_escalating_an_ended_alert_queues_no_push(editor_client):
    ended = end_group(editor_client, ALERTS.create(editor_client, severity="warning")).json()

    ALERTS.put(editor_client, ended, severity="closure").raise_for_status()

    assert count_queued_pushes() == 1


def test_history_names_the_trail_of_an_alert(editor_client):
    trail = create_trail(name="Gorge Trail")
    group = ALERTS.create(editor_client, propertyIds=[trail.property_id])

    ALERTS.put(editor_client, group, trailId=trail.id).raise_for_status()

    entry = editor_client.get("/admin/history").json()["items"][0]
    assert entry["changes"] == [{"field": "trailName", "previous": None, "current": "Gorge Trail"}]
