import pytest
from pyproj import CRS

from tamarack.imports.errors import FileError
from tamarack.map_features.models import MapFeature
from tamarack.trails.models import Trail
from tests.imports.files import (
    EAST_LINE,
    build_geojson,
    build_gpx,
    build_kml,
    build_line,
    build_point,
    build_shapefile,
    build_zip,
)
from tests.imports.support import get_only_record, get_only_rejection, import_content, list_records

pytestmark = pytest.mark.usefixtures("park")

NAME = "Chêne Loop"
# By definition, UTM zone 18 has the easting 500,000 on longitude -75, at a scale of 0.9996.
UTM_LINE = [[500_000, 4_650_000], [500_000, 4_651_000]]
UTM_WKT = CRS.from_epsg(26918).to_wkt("WKT1_ESRI")
GPX_POINTS = '<{0} lat="42" lon="-74"><name>1</name></{0}><{0} lat="42" lon="-73.99"/>'
KML_LINE = "<LineString><coordinates>-74,42,0 -73.99, 42, 0</coordinates></LineString>"
KML = build_kml(f"<Placemark><name>{NAME}</name>{KML_LINE}</Placemark>")
KML_POINT = "<Point><coordinates>-74,42</coordinates></Point>"

LINE_FILES = {
    "geojson": build_geojson(build_line(name=NAME)),
    "geojson with elevations": build_geojson(build_line([[-74, 42, 9], [-73.99, 42]], NAME=NAME)),
    "gpx track": build_gpx(
        f"<trk><name>{NAME}</name><trkseg>{GPX_POINTS.format('trkpt')}</trkseg></trk>"
    ),
    "gpx route": build_gpx(f"<rte><name>{NAME}</name>{GPX_POINTS.format('rtept')}</rte>"),
    "kml": KML,
    "kml in utf-16": KML.encode("utf-16"),
    "kml extended data": build_kml(
        '<Placemark><name/><ExtendedData><SchemaData><SimpleData name="Trail_Name">'
        f"{NAME}</SimpleData></SchemaData></ExtendedData>{KML_LINE}</Placemark>"
    ),
    "kml description table": build_kml(
        f"<Placemark><description><![CDATA[<table><tr><td>TRAILNAME</td><td>{NAME}</td></tr>"
        f"</table>]]></description>{KML_LINE}</Placemark>"
    ),
    "kml track": build_kml(
        f'<Placemark xmlns:gx="http://www.google.com/kml/ext/2.2"><name>{NAME}</name><gx:Track>'
        "<gx:coord>-74 42 0</gx:coord><gx:coord>-73.99 42 0</gx:coord></gx:Track></Placemark>"
    ),
    "kmz": build_zip({"doc.kml": KML, "files/icon.png": b"\x89PNG"}),
    "shapefile": build_zip(
        build_shapefile("data/trails", NAME, line=EAST_LINE)
        | {"__MACOSX/data/._trails.shp": b"metadata"}
    ),
    "shapefile in windows-1252": build_zip(
        build_shapefile("trails", NAME, line=EAST_LINE, encoding="cp1252")
    ),
    "csv with wkt": f'name,the_geom\n{NAME},"MULTILINESTRING ((-74 42, -73.99 42))"',
    "csv of vertices": f"name,lat,lon\n{NAME},42,-74\n{NAME},42,-73.99",
    "csv of numbered vertices": f"name,lat,lon,seq\n{NAME},42,-73.99,10\n{NAME},42,-74,9",
}

PROJECTED_FILES = {
    "geojson": build_geojson(
        build_line(UTM_LINE),
        crs={"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::26918"}},
    ),
    "shapefile": build_zip(build_shapefile("a", NAME, line=UTM_LINE) | {"a.prj": UTM_WKT}),
    "ewkt": 'wkt\n"SRID=26918;LINESTRING (500000 4650000, 500000 4651000)"',
}


@pytest.mark.parametrize("file_format", LINE_FILES)
def test_line_is_read(file_format):
    import_content("trails", LINE_FILES[file_format])

    trail = get_only_record(Trail)
    assert (trail.name, [item["coordinates"] for item in trail.segments]) == (NAME, [EAST_LINE])


@pytest.mark.parametrize("file_format", PROJECTED_FILES)
def test_declared_projection_is_applied(file_format):
    import_content("trails", PROJECTED_FILES[file_format], property="Cedar Falls")

    trail = get_only_record(Trail)
    assert trail.west == pytest.approx(-75, abs=1e-4)
    assert trail.length_m == pytest.approx(1000.4, rel=0.002)


def test_projected_coordinates_without_a_crs_ask_for_one():
    report = import_content("trails", build_geojson(build_line(UTM_LINE)))

    assert get_only_rejection(report).option == "crs"


def test_unknown_declared_crs_can_be_overridden():
    crs = {"type": "name", "properties": {"name": "Local grid"}}

    import_content(
        "trails", build_geojson(build_line(UTM_LINE), crs=crs), crs="26918", property="Cedar Falls"
    )

    assert get_only_record(Trail).west == pytest.approx(-75, abs=1e-4)


def test_chosen_crs_is_applied():
    content = build_geojson(build_line(UTM_LINE))

    import_content("trails", content, crs="26918", property="Cedar Falls")

    assert get_only_record(Trail).west == pytest.approx(-75, abs=1e-4)


def test_degrees_with_a_projected_crs_are_rejected():
    report = import_content("trails", build_geojson(build_line()), crs="EPSG:26918")

    assert "are degrees" in get_only_rejection(report).message


def test_each_gpx_track_segment_is_a_segment():
    segment = f"<trkseg>{GPX_POINTS.format('trkpt')}</trkseg>"

    import_content("trails", build_gpx(f"<trk>{segment}{segment}</trk>"))

    assert get_only_record(Trail).segment_count == 2


def test_gpx_symbol_gives_the_kind():
    content = build_gpx('<wpt lat="42" lon="-74"><name>Lot B</name><sym>Parking Area</sym></wpt>')

    import_content("map-features", content)

    assert get_only_record(MapFeature).kind == "parking"


def test_kml_folder_gives_the_kind_unless_the_name_does():
    names = ["Bold Point", "Creek Ranger Station"]
    placemarks = "".join(f"<Placemark><name>{n}</name>{KML_POINT}</Placemark>" for n in names)

    import_content(
        "map-features", build_kml(f"<Folder><name>Campsites</name>{placemarks}</Folder>")
    )

    assert [item.kind for item in list_records(MapFeature)] == ["campsite_loop", "visitor_center"]


def test_html_description_becomes_text():
    description = "<description><![CDATA[<b>Open</b> daily<br>Tea &amp; maps]]></description>"

    import_content("map-features", build_kml(f"<Placemark>{description}{KML_POINT}</Placemark>"))

    assert get_only_record(MapFeature).description == "Open daily\nTea & maps"


def test_layers_of_another_geometry_are_reported():
    members = build_shapefile("a", NAME, line=EAST_LINE) | build_shapefile(
        "b", "Gate", point=(-74, 42)
    )

    report = import_content("trails", build_zip(members))

    assert any(note.startswith("Left out: 1 point.") for note in report.notes)


def test_file_of_another_geometry_is_refused():
    report = import_content("trails", build_geojson(build_point()))

    assert report.problem.startswith("This file has 1 point, but no lines.")


@pytest.mark.parametrize(
    "feature",
    [
        {"type": "Feature", "properties": {}, "geometry": None},
        build_line([[-74, 42]]),
        build_line([[-74, 42], ["east", 42]]),
        build_line([[-74, 42], [None, 42]]),
        build_line([[-74, 42], [0, 0]]),
        "text",
    ],
)
def test_broken_feature_is_rejected_by_number(feature):
    report = import_content("trails", build_geojson(build_line(), feature))

    assert get_only_rejection(report).location == "Feature 2"


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"%PDF-1.7", "PDF"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "old or password-protected Excel"),
        (build_shapefile("a", NAME, line=EAST_LINE)["a.shp"], "one part of a shapefile"),
        (build_zip({"a.shp": b""}), "no a.dbf"),
        (build_zip({"a.shp": b"short", "a.dbf": b"short"}), "damaged"),
        (build_zip({"readme.pdf": b""}), "nothing that can be imported"),
        (build_zip({"doc.kml": KML})[:-30], "damaged"),
        ("<!DOCTYPE html><html><body>Sign in</body></html>", "web page"),
        (KML[:-20], "isn’t valid XML"),
        ('{"type": "FeatureCollection", "features": [', "isn’t valid JSON at line 1"),
        ('{"error": "not found"}', "not GeoJSON"),
    ],
    ids=lambda value: value if isinstance(value, str) and len(value) < 40 else "",
)
def test_unusable_file_names_the_cause(content, expected):
    with pytest.raises(FileError, match=expected):
        import_content("trails", content)
