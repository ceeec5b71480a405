"""Oversized files are refused, and no file makes the importer read anything else."""

from io import BytesIO
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

import pytest
from pyproj.network import is_network_enabled

from tamarack.imports.errors import FileError
from tamarack.imports.pipeline import ImportRequest, preview_import
from tamarack.imports.projections import parse_crs_wkt
from tamarack.imports.schemas import ImportOptions
from tamarack.trails.models import Trail
from tests.imports.files import build_geojson, build_kml, build_line, build_workbook, build_zip
from tests.imports.support import get_only_rejection, import_content, list_records

pytestmark = pytest.mark.usefixtures("park")

MEGABYTE = 1024 * 1024
UTM_LINE = [[500_000, 4_650_000], [500_000, 4_651_000]]


def test_file_over_250_megabytes_is_refused(tmp_path):
    path = tmp_path / "large.csv"
    with path.open("wb") as file:
        file.truncate(250 * MEGABYTE + 1)

    with pytest.raises(FileError, match="limit is 250 MB"):
        preview_import(ImportRequest(path, path.name, ImportOptions(kind="regions")))


def test_archive_over_500_megabytes_unzipped_is_refused():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("doc.kml", "<kml/>")
        archive.getinfo("doc.kml").file_size = 500 * MEGABYTE + 1

    with pytest.raises(FileError, match="limit is 500 MB"):
        import_content("trails", output.getvalue())


def test_archive_that_understates_its_size_is_refused():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("doc.kml", " " * MEGABYTE)
        archive.getinfo("doc.kml").file_size = 10

    with pytest.raises(FileError, match="damaged"):
        import_content("trails", output.getvalue())


def test_compression_with_unbounded_output_is_refused():
    with pytest.raises(FileError, match="unusual compression"):
        import_content("trails", build_zip({"doc.kml": "<kml/>"}, ZIP_BZIP2))


def test_more_than_200_000_rows_are_refused():
    with pytest.raises(FileError, match="limit is 200,000"):
        import_content("regions", "Name\n" + "a\n" * 200_001)


def test_more_than_5_000_000_vertices_are_refused():
    coordinates = "1,1 " * 5_000_001
    line = (
        f"<Placemark><LineString><coordinates>{coordinates}</coordinates></LineString></Placemark>"
    )

    with pytest.raises(FileError, match="limit is 5,000,000"):
        import_content("trails", build_kml(line))


def test_external_xml_entity_is_refused(tmp_path):
    other_file = tmp_path / "other.txt"
    other_file.write_text("private")
    declaration = f'<!DOCTYPE kml [<!ENTITY other SYSTEM "{other_file.as_uri()}">]>'

    with pytest.raises(FileError, match="XML entities"):
        import_content("trails", declaration + build_kml("<name>&other;</name>"))


def test_internal_xml_entity_is_refused():
    with pytest.raises(FileError, match="XML entities"):
        import_content("trails", '<!DOCTYPE gpx [<!ENTITY a "aaaa">]><gpx>&a;</gpx>')


def test_xml_entity_in_a_workbook_is_refused():
    with ZipFile(BytesIO(build_workbook(Regions=[["Name"], ["Lakes"]]))) as archive:
        members = {name: archive.read(name) for name in archive.namelist()}
    sheet = "xl/worksheets/sheet1.xml"
    members[sheet] = b'<!DOCTYPE worksheet [<!ENTITY a "aaaa">]>' + members[sheet]

    with pytest.raises(FileError, match="XML entities"):
        import_content("regions", build_zip(members))


def test_kml_network_link_is_reported_and_not_followed(tmp_path):
    other_file = tmp_path / "other.kml"
    line = "<LineString><coordinates>-74,42 -73.99,42</coordinates></LineString>"
    other_file.write_text(build_kml(f"<Placemark>{line}</Placemark>"))
    link = f"<NetworkLink><Link><href>{other_file.as_uri()}</href></Link></NetworkLink>"

    report = import_content("trails", build_kml(link))

    assert "never fetched" in report.notes[0]
    assert list_records(Trail) == []


def test_geojson_crs_link_is_not_followed(tmp_path):
    other_file = tmp_path / "crs.txt"
    other_file.write_text("EPSG:26918")
    crs = {"type": "link", "properties": {"href": other_file.as_uri()}}

    report = import_content("trails", build_geojson(build_line(UTM_LINE), crs=crs))

    assert get_only_rejection(report).option == "crs"


def test_proj_string_is_no_coordinate_system():
    report = import_content("trails", build_geojson(build_line()), crs="+proj=longlat +init=a:1")

    assert "isn’t a known coordinate system" in report.problem


def test_prj_that_names_a_grid_file_is_unusable():
    wkt = (
        'GEOGCS["a",DATUM["b",SPHEROID["c",6378137,298.25],EXTENSION["PROJ4_GRIDS","other.gsb"]],'
        'PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]'
    )

    assert parse_crs_wkt(wkt) is None


def test_proj_never_downloads_grids():
    assert not is_network_enabled()
