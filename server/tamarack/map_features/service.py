from sqlalchemy import select
from sqlalchemy.orm import Session

from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_child_page
from tamarack.editing.records import check_references, get_column_values, save_record
from tamarack.map_features.models import MapFeature
from tamarack.map_features.schemas import MapFeatureInput, MapFeatureQuery
from tamarack.properties.models import Property


def list_map_features(session: Session, query: MapFeatureQuery) -> RecordPage[MapFeature]:
    return fetch_child_page(session, select(MapFeature), query, MapFeature.name)


def save_map_feature(
    writer: ContentWriter, feature: MapFeature, body: MapFeatureInput
) -> MapFeature:
    check_references(writer.session, Property, [body.property_id], "propertyId")
    return save_record(writer, feature, get_column_values(body))
