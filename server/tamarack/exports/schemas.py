from enum import StrEnum


class ExportFormat(StrEnum):
    CSV = "csv"
    GEOJSON = "geojson"
