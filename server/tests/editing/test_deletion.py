"""What staff are told before a deletion, and what it takes with it."""

from tests.editing.kinds import ALERTS, PROPERTIES, REGIONS
from tests.factories import (
    create_alert_group,
    create_amenity,
    create_event,
    create_property,
    create_region,
    create_trail,
)


def fetch_preview(client, record):
    return client.get(f"/admin/deletion-previews/{record.collection}/{record.id}").json()


def test_preview_of_a_lone_record_lists_nothing(editor_client, kind):
    record = kind.create(editor_client, "Lone")

    response = editor_client.get(f"/admin/deletion-previews/{kind.collection}/{record['id']}")

    assert response.json() == {
        "label": "Lone",
        "version": 1,
        "alsoDeleted": [],
        "sideEffects": [],
        "blockedReason": None,
    }


def test_property_preview_names_what_goes_with_it(editor_client):
    park = create_property()
    for name in "ABCDE":
        create_trail(name=name, property_id=park.id)
    create_event(title="Owl Walk", property_id=park.id)

    preview = fetch_preview(editor_client, park)

    assert preview["alsoDeleted"] == ["5 trails: A, B, C and 2 more", "1 event: Owl Walk"]


def test_amenity_preview_names_the_properties_that_list_it(editor_client):
    amenity = create_amenity()
    create_property(name="A", amenity_ids=[amenity.id])
    create_property(name="B", amenity_ids=[amenity.id])

    preview = fetch_preview(editor_client, amenity)

    assert preview["sideEffects"] == ["It will be removed from 2 properties: A, B."]


def test_trail_preview_names_its_alerts(editor_client):
    trail = create_trail()
    create_alert_group(title="Rockfall", property_ids=[trail.property_id], trail_id=trail.id)

    assert "Rockfall" in fetch_preview(editor_client, trail)["sideEffects"][0]


def test_region_with_properties_cannot_be_deleted(editor_client):
    region = create_region()
    create_property(name="Pine Point", region_id=region.id)

    response = REGIONS.delete(editor_client, {"id": region.id, "version": region.version})

    assert response.status_code == 409
    assert response.json()["message"] == (
        "This region still has 1 property: Pine Point. Move them to another region first."
    )


def test_deleting_a_property_keeps_only_alerts_shared_with_another(editor_client):
    park = PROPERTIES.create(editor_client)
    create_alert_group(title="Own", property_ids=[park["id"]])
    create_alert_group(title="Shared", property_ids=[park["id"], create_property().id])

    PROPERTIES.delete(editor_client, park)

    assert ALERTS.list_labels(editor_client) == ["Shared"]
