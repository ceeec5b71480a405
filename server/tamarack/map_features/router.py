from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.map_features import service
from tamarack.map_features.models import MapFeature
from tamarack.map_features.schemas import (
    AdminMapFeature,
    MapFeatureInput,
    MapFeatureQuery,
    MapFeatureUpdate,
)
from tamarack.schemas import RecordId

router = APIRouter(prefix="/map-features", tags=["map features"])


@router.get("", response_model=Page[AdminMapFeature])
def list_map_features(
    session: DatabaseSession, query: Annotated[MapFeatureQuery, Query()]
) -> RecordPage[MapFeature]:
    return service.list_map_features(session, query)


@router.post("", response_model=AdminMapFeature, status_code=201)
def create_map_feature(
    session: DatabaseSession, user: CurrentUser, body: MapFeatureInput
) -> MapFeature:
    with write_content(session, user) as writer:
        return service.save_map_feature(writer, MapFeature(), body)


@router.get("/{id}", response_model=AdminMapFeature)
def get_map_feature(session: DatabaseSession, id: RecordId) -> MapFeature:
    return get_record(session, MapFeature, id)


@router.put("/{id}", response_model=AdminMapFeature)
def update_map_feature(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: MapFeatureUpdate
) -> MapFeature:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, MapFeature, id, body.version)
        return service.save_map_feature(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_map_feature(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, MapFeature, id, version)
