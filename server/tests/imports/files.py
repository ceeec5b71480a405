"""Builds small import files in memory."""

import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import shapefile
from openpyxl import Workbook

# 826 m long.
EAST_LINE = [[-74, 42], [-73.99, 42]]
# 1,112 m long, from the end of EAST_LINE.
NORTH_LINE = [[-73.99, 42], [-73.99, 42.01]]
DETACHED_LINE = [[-74, 42.05], [-74, 42.06]]


def build_line(coordinates=EAST_LINE, **properties):
    geometry = {"type": "LineString", "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_point(coordinates=(-74, 42), **properties):
    geometry = {"type": "Point", "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_geojson(*features, **members):
    return json.dumps({"type": "FeatureCollection", "features": features, **members})


def build_kml(body):
    return f'<kml xmlns="http://www.opengis.net/kml/2.2"><Document>{body}</Document></kml>'


def build_gpx(body):
    return f'<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1">{body}</gpx>'


def build_zip(members, compression=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_shapefile(stem, name, *, line=None, point=None, encoding="utf-8"):
    """Return the members, by path, of a shapefile with one feature."""
    files = {"shp": BytesIO(), "shx": BytesIO(), "dbf": BytesIO()}
    with shapefile.Writer(**files, encoding=encoding) as writer:
        writer.field("NAME", "C")
        writer.record(name)
        if line:
            writer.line([line])
        else:
            writer.point(*point)
    return {f"{stem}.{suffix}": file.getvalue() for suffix, file in files.items()}


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
