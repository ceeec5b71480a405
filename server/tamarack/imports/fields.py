"""The fields of each kind of record, and the headers that agencies use for them."""

from dataclasses import dataclass
from functools import cached_property

from tamarack.imports.schemas import ImportKind
from tamarack.imports.text import get_name_key


@dataclass(frozen=True)
class ImportField:
    name: str
    # Also the header that `tamarack export` writes.
    label: str
    # Other headers, comma-separated, best first.
    aliases: str = ""
    is_required: bool = False

    @cached_property
    def header_keys(self) -> list[str]:
        headers = [*self.aliases.split(","), self.label]
        return list(dict.fromkeys(get_name_key(header) for header in headers if header))


RECORD_ID = ImportField("record_id", "Tamarack ID")
LATITUDE = ImportField(
    "lat",
    "Latitude",
    "latitude, lat, lat dd, latitude dd, decimal latitude, y, point y, y coord, y coordinate, "
    "northing, utm y, utm northing",
)
LONGITUDE = ImportField(
    "lng",
    "Longitude",
    "longitude, lng, lon, long, lon dd, long dd, longitude dd, decimal longitude, x, point x, "
    "x coord, x coordinate, easting, utm x, utm easting",
)
GEOMETRY = ImportField(
    "geometry",
    "Geometry",
    "geometry, wkt, the geom, geom, wkt geom, georeference, shape, coordinates, lat long, "
    "lat lng, lat lon, geolocation, gps, location, location 1",
)
POSITION_FIELDS = (LATITUDE, LONGITUDE, GEOMETRY)
# Structured values of a property, which an export writes as JSON.
JSON_FIELDS = ("hours", "hours_exceptions", "fees", "know_before_you_go")

PROPERTY_HEADERS = (
    "property name, property, park name, park, state park, facility name, facility, unit name, "
    "site name, site"
)
PROPERTY = ImportField("property", "Property", f"{PROPERTY_HEADERS}, property id, park id")
PROPERTY_RECORD_ID = ImportField("property_record_id", "Tamarack property ID")
ACCESSIBLE = ImportField(
    "accessible",
    "Accessible",
    "accessible, wheelchair accessible, ada accessible, wheelchair, ada, ada compliant, "
    "ada compat, ada access, accessibility",
)

# OBJECTID and FID are row numbers that change between exports, so they are no ids.
FIELDS: dict[ImportKind, tuple[ImportField, ...]] = {
    ImportKind.REGIONS: (
        ImportField("name", "Name", "region name, district name, name, region, district", True),
        ImportField(
            "id", "ID", "region id, region number, region code, id, number, no, code, region"
        ),
        ImportField("north", "North"),
        ImportField("south", "South"),
        ImportField("east", "East"),
        ImportField("west", "West"),
        RECORD_ID,
    ),
    ImportKind.PROPERTIES: (
        ImportField(
            "name",
            "Name",
            f"name, {PROPERTY_HEADERS}, campground name, campground, historic site, golf course, "
            "boat launch, rec area name, area name, title",
            True,
        ),
        ImportField(
            "type",
            "Type",
            "property type, type, category, facility type, park type, site type, unit type, "
            "designation, classification, class, kind",
        ),
        ImportField("region", "Region", "region name, region, region id, district name, district"),
        *POSITION_FIELDS,
        ImportField("id", "ID", "id, property id, park id, facility id, site id, global id"),
        ImportField("summary", "Summary", "summary, description, desc, about, overview"),
        ImportField("phone", "Phone", "phone, phone number, telephone, tel, contact phone"),
        ImportField(
            "website_url",
            "Website",
            "website, website url, facility url, park url, url, web, web page, homepage, link",
        ),
        ImportField(
            "reservation_url",
            "Reservation link",
            "reservation url, reservations url, booking url, booking link",
        ),
        ImportField("amenities", "Amenities", "amenities, amenity list"),
        ImportField("time_zone", "Time zone"),
        ImportField("hours", "Hours JSON"),
        ImportField("hours_exceptions", "Hours exceptions JSON"),
        ImportField("fees", "Fees JSON"),
        ImportField("know_before_you_go", "Know before you go JSON"),
        RECORD_ID,
    ),
    ImportKind.TRAILS: (
        ImportField(
            "name",
            "Name",
            "trail name, trl name, trail nm, name, trail, route name, map label, label, title",
        ),
        PROPERTY,
        ImportField("difficulty", "Difficulty", "difficulty, trail difficulty, difficulty rating"),
        ImportField(
            "surface", "Surface", "surface, trail surface, trl surface, surface type, tread"
        ),
        ACCESSIBLE,
        ImportField("segment_name", "Segment name", "segment name, seg name, section name"),
        *POSITION_FIELDS,
        ImportField("sequence", "Point order", "sequence, seq, order, vertex index, point number"),
        RECORD_ID,
        PROPERTY_RECORD_ID,
    ),
    ImportKind.MAP_FEATURES: (
        ImportField("name", "Name", "feature name, poi name, name, map label, label, title"),
        ImportField(
            "kind",
            "Kind",
            "kind, feature type, poi type, asset type, type, category, amenity, symbol, folder, "
            "layer",
        ),
        PROPERTY,
        *POSITION_FIELDS,
        ImportField("description", "Description", "description, desc, details"),
        ACCESSIBLE,
        ImportField("id", "ID", "id, feature id, asset id, poi id, global id"),
        RECORD_ID,
        PROPERTY_RECORD_ID,
    ),
    ImportKind.EVENTS: (
        ImportField(
            "title", "Title", "title, event title, event name, event, program, name, subject", True
        ),
        ImportField("property", "Property", f"{PROPERTY.aliases}, location, venue, place, where"),
        ImportField(
            "start",
            "Start",
            "start date, event date, begin date, date, start, starts, start date time, "
            "starts at, begins, when, from, start time",
            True,
        ),
        ImportField(
            "start_time", "Start time", "start time, begin time, time, times, start, starts, from"
        ),
        ImportField("end", "End", "end date, end, ends, end date time, ends at, until, to"),
        ImportField("end_time", "End time", "end time, finish time, end, ends, to"),
        ImportField("description", "Description", "description, desc, details, summary"),
        ImportField(
            "registration_url",
            "Registration link",
            "registration url, registration link, event url, url, link",
        ),
        ImportField("is_spotlight", "Spotlight", "spotlight, is spotlight"),
        ImportField("id", "ID", "id, event id"),
        RECORD_ID,
        PROPERTY_RECORD_ID,
    ),
}
