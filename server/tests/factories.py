"""Each `create_*` function commits one record, and any parent that it was not given."""

import secrets
from datetime import UTC, date, datetime, timedelta
from io import BytesIO
from types import SimpleNamespace

from PIL import Image

from tamarack.alerts.models import AlertGroup
from tamarack.amenities.models import Amenity
from tamarack.content.writer import write_content
from tamarack.database import open_transaction
from tamarack.events.models import Event
from tamarack.history.recording import COMMAND_LINE
from tamarack.map_features.models import MapFeature
from tamarack.must_sees.models import MustSee
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.shop_categories.models import ShopCategory
from tamarack.trails.geometry import build_segment
from tamarack.trails.models import Trail

EDITOR = SimpleNamespace(id="editor", name="Test Editor", email="editor@example.org", role="editor")


def create_record(model, defaults, values):
    if hasattr(model, "property_id") and "property_id" not in values:
        defaults["property_id"] = create_property().id
    with open_transaction() as session, write_content(session, COMMAND_LINE) as writer:
        return writer.create(model(**defaults | values))


def update_record(record, **values):
    with open_transaction() as session, write_content(session, COMMAND_LINE) as writer:
        writer.update(session.get_one(type(record), record.id), **values)


def delete_record(record):
    with open_transaction() as session, write_content(session, COMMAND_LINE) as writer:
        writer.delete(session.get_one(type(record), record.id))


def create_region(**values):
    return create_record(Region, {"name": f"Region {secrets.token_hex(4)}"}, values)


def create_amenity(**values):
    defaults = {"name": f"Amenity {secrets.token_hex(4)}", "icon": "picnic"}
    return create_record(Amenity, defaults, values)


def create_property(**values):
    defaults = {
        "name": "Cedar Falls State Park",
        "type": "park",
        "region_id": values.get("region_id") or create_region().id,
        "lat": 42.0,
        "lng": -74.0,
        "time_zone": "America/New_York",
    }
    return create_record(Property, defaults, values)


def create_trail(coordinates=((-74, 42), (-73.99, 42)), **values):
    defaults = {
        "name": "Gorge Trail",
        "segments": [build_segment(secrets.token_hex(4), "", coordinates)],
    }
    return create_record(Trail, defaults, values)


def create_map_feature(**values):
    defaults = {"name": "North Beach", "kind": "beach", "lat": 42.0, "lng": -74.0}
    return create_record(MapFeature, defaults, values)


def create_must_see(**values):
    defaults = {
        "title": "Rainbow Falls",
        "active_from": date(2020, 1, 1),
        "active_to": date(2120, 1, 1),
    }
    return create_record(MustSee, defaults, values)


def create_event(**values):
    start = values.get("start") or datetime.now(UTC) + timedelta(days=7)
    defaults = {"title": "Owl Walk", "start": start, "end": start + timedelta(hours=2)}
    return create_record(Event, defaults, values)


def create_shop_category(**values):
    defaults = {"name": "Hats", "url": "https://shop.example.org/hats"}
    return create_record(ShopCategory, defaults, values)


def create_alert_group(**values):
    """Queues no push: post through the API for that."""
    defaults = {
        "property_ids": values.get("property_ids") or [create_property().id],
        "severity": "closure",
        "title": "Beach closed",
        "posted_at": datetime.now(UTC),
    }
    return create_record(AlertGroup, defaults, values)


def build_image_file(size=(64, 48), image_format="PNG", color="teal", **save_options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()
