"""Chooses a reader by a file's content, since its extension may be wrong."""

import re
import zlib
from io import BytesIO
from pathlib import PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from tamarack.imports.errors import FileError
from tamarack.imports.limits import check_unzipped_size
from tamarack.imports.readers.geojson import read_geojson
from tamarack.imports.readers.gpx import SYMBOL_HEADER, read_gpx
from tamarack.imports.readers.kml import FOLDER_HEADER, read_kml
from tamarack.imports.readers.markup import parse_xml
from tamarack.imports.readers.shapefiles import COMPONENT_SUFFIXES, LAYER_HEADER, read_shapefile
from tamarack.imports.readers.source import Source, decode_text
from tamarack.imports.readers.tables import read_csv
from tamarack.imports.readers.workbooks import read_workbook

SUPPORTED_FORMATS = "Use CSV, XLSX, GeoJSON, GPX, KML, KMZ or a zipped shapefile."
# Columns that readers add, which describe a group of rows.
GROUP_HEADERS = (FOLDER_HEADER, LAYER_HEADER, SYMBOL_HEADER)
TEXT_SUFFIXES = (".csv", ".tsv", ".geojson", ".gpx", ".kml")
ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_SIGNATURES = {
    b"\xd0\xcf\x11\xe0": "This is an old or password-protected Excel file. Save it as .xlsx.",
    b"\x00\x00\x27\x0a": "This is one part of a shapefile. Zip it with its .dbf, .shx and .prj.",
    b"SQLite format": f"This is a GeoPackage or another database. {SUPPORTED_FORMATS}",
    b"%PDF": f"This is a PDF. {SUPPORTED_FORMATS}",
    b"\x89PNG": f"This is an image. {SUPPORTED_FORMATS}",
    b"\xff\xd8\xff": f"This is an image. {SUPPORTED_FORMATS}",
    b"\x1f\x8b": f"This file is compressed with gzip. {SUPPORTED_FORMATS}",
}


def read_file(source: Source, name: str, content: bytes) -> None:
    for signature, message in UNSUPPORTED_SIGNATURES.items():
        if content.startswith(signature):
            raise FileError(message)
    if not content.startswith(ZIP_SIGNATURE):
        read_text(source, name, decode_text(content))
        return
    try:
        read_archive(source, content)
    except (BadZipFile, EOFError, NotImplementedError, ValueError, zlib.error) as error:
        raise FileError("This archive is damaged or incomplete. Download it again.") from error


def read_text(source: Source, name: str, text: str) -> None:
    if re.match(r"\s*(\[\s*)?\{", text):
        read_geojson(source, name, text)
    elif re.match(r"\s*<[?!\w]", text):
        events = parse_xml(text.lstrip())
        _, root = next(events)
        if root.tag == "gpx":
            read_gpx(source, name, events)
        elif root.tag in ("kml", "Document"):
            read_kml(source, name, events)
        else:
            raise FileError(f"This is a web page or another kind of XML. {SUPPORTED_FORMATS}")
    else:
        read_csv(source, name, text)


def read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    with archive.open(member) as file:
        # The size bounds decompression, even if the archive understates it.
        return file.read(member.file_size)


def check_members(members: list[ZipInfo]) -> None:
    check_unzipped_size(sum(member.file_size for member in members))
    if any(member.flag_bits & 1 for member in members):
        raise FileError("This archive has a password. Zip the files again without one.")
    # `zipfile` cannot bound the output of the other methods.
    if any(member.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for member in members):
        raise FileError("This archive uses an unusual compression. Zip the files again.")


def read_archive(source: Source, content: bytes) -> None:
    archive = ZipFile(BytesIO(content))
    check_members(archive.infolist())
    if "xl/workbook.xml" in archive.namelist():
        read_workbook(source, content)
        return
    members = {member.filename.lower(): member for member in archive.infolist()}
    for member in members.values():
        path = PurePosixPath(member.filename)
        # macOS adds a "._" metadata file for each real one.
        if path.name.startswith("."):
            continue
        if path.suffix.lower() in TEXT_SUFFIXES:
            read_text(source, path.name, decode_text(read_member(archive, member)))
        elif path.suffix.lower() == ".shp":
            stem = member.filename.lower().removesuffix(".shp")
            components = {
                suffix: read_member(archive, members[stem + suffix])
                for suffix in COMPONENT_SUFFIXES
                if stem + suffix in members
            }
            read_shapefile(source, path.stem, components)
    if not source.layers:
        raise FileError(f"This archive holds nothing that can be imported. {SUPPORTED_FORMATS}")
