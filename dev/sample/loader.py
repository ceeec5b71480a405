"""Loads the sample into the database at DATABASE_URL through the server's own code."""

import asyncio
import subprocess
from collections import defaultdict
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar

from sqlalchemy import exists, or_, select

from tamarack.alerts.models import AlertGroup
from tamarack.amenities.models import Amenity
from tamarack.content.schemas import Content
from tamarack.content.writer import ContentWriter, write_content
from tamarack.database import open_transaction
from tamarack.events.models import Event
from tamarack.history.recording import SystemAuthor
from tamarack.map_features.models import MapFeature
from tamarack.media.storage import store_image
from tamarack.must_sees.models import MustSee
from tamarack.properties.models import Property
from tamarack.regions.models import Region
from tamarack.settings import get_settings
from tamarack.shop_categories.models import ShopCategory
from tamarack.trails.geometry import build_segment
from tamarack.trails.models import Trail

GENERATOR_PATH = Path(__file__).with_name("main.ts")
IMAGE_FIELDS = {"image_url", "thumbnail_url"}
DERIVED_PROPERTY_FIELDS = {"hero_image_url", "hero_thumbnail_url", "map_bounds", "map_updated_at"}

# Maps an image URL of the sample to the id of the stored image.
ImageIds = dict[str | None, str]
NamedRecord = TypeVar("NamedRecord", Region, Amenity, ShopCategory)


async def store_images(files: dict[str, bytes]) -> ImageIds:
    image_ids = await asyncio.gather(*(store_image(data) for data in files.values()))
    return dict(zip(files, image_ids, strict=True))


def generate_sample() -> tuple[Content, ImageIds]:
    """Run the generator, and put its images into MEDIA_DIRECTORY."""
    with TemporaryDirectory() as directory:
        subprocess.run(["node", "--import", "tsx", GENERATOR_PATH, directory], check=True)
        content = Content.model_validate_json(Path(directory, "content.json").read_bytes())
        files = {
            f"/images/{path.name}": path.read_bytes()
            for path in Path(directory, "images").iterdir()
            if not path.stem.endswith("-thumbnail")
        }
    return content, asyncio.run(store_images(files))


def get_or_create(writer: ContentWriter, record: NamedRecord) -> NamedRecord:
    """Reuse a record with the same id or name: these can exist without any property."""
    model = type(record)
    query = select(model).where(or_(model.id == record.id, model.name == record.name))
    return writer.session.scalar(query) or writer.create(record)


def create_properties(writer: ContentWriter, content: Content, image_ids: ImageIds) -> None:
    region_ids = {
        item.id: get_or_create(writer, Region(id=item.id, name=item.name)).id
        for item in content.regions
    }
    amenity_ids = {
        item.id: get_or_create(writer, Amenity(**item.model_dump(by_alias=False))).id
        for item in content.amenities
    }
    for item in content.properties:
        api_values = item.model_dump(mode="json", by_alias=True)
        values = item.model_dump(by_alias=False, exclude=DERIVED_PROPERTY_FIELDS) | {
            "region_id": region_ids[item.region_id],
            "amenity_ids": [amenity_ids[amenity_id] for amenity_id in item.amenity_ids],
            "hero_image_id": image_ids[item.hero_image_url],
            "hours": api_values["hours"],
            "hours_exceptions": api_values["hoursExceptions"],
            "fees": api_values["fees"],
        }
        writer.create(Property(**values))


def create_maps(writer: ContentWriter, content: Content) -> None:
    for trail in content.trails:
        segments = [build_segment(item.id, item.name, item.coordinates) for item in trail.segments]
        values = trail.model_dump(by_alias=False, exclude={"segments"})
        writer.create(Trail(**values, segments=segments))
    for feature in content.map_features:
        writer.create(MapFeature(**feature.model_dump(by_alias=False)))


def create_listings(writer: ContentWriter, content: Content, image_ids: ImageIds) -> None:
    for event in content.events:
        writer.create(Event(**event.model_dump(by_alias=False)))
    for must_see in content.must_sees:
        values = must_see.model_dump(by_alias=False, exclude=IMAGE_FIELDS)
        writer.create(MustSee(**values, image_id=image_ids[must_see.image_url]))
    for category in content.shop_categories:
        values = category.model_dump(by_alias=False, exclude=IMAGE_FIELDS)
        get_or_create(writer, ShopCategory(**values, image_id=image_ids[category.image_url]))


def create_alert_groups(writer: ContentWriter, content: Content) -> None:
    alerts_by_group = defaultdict(list)
    for alert in content.alerts:
        alerts_by_group[alert.group_id].append(alert)
    for alerts in alerts_by_group.values():
        values = alerts[0].model_dump(by_alias=False, exclude={"id", "group_id", "property_id"})
        writer.create(AlertGroup(**values, property_ids=[alert.property_id for alert in alerts]))


def load_sample() -> None:
    """Load the sample unless the database has a property."""
    with open_transaction() as session:
        has_properties = session.scalar(select(exists().select_from(Property)))
    if has_properties:
        # The database can outlive .local/. Image ids are content hashes, so this restores them.
        if not get_settings().media_directory.exists():
            generate_sample()
        return

    print("Loading the sample content...", flush=True)
    content, image_ids = generate_sample()
    with open_transaction() as session, write_content(session, SystemAuthor("Sample")) as writer:
        create_properties(writer, content, image_ids)
        create_maps(writer, content)
        create_listings(writer, content, image_ids)
        create_alert_groups(writer, content)
