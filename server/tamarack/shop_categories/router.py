from typing import Annotated

from fastapi import APIRouter, Query

from tamarack.accounts.dependencies import CurrentUser
from tamarack.content.writer import write_content
from tamarack.database import DatabaseSession
from tamarack.editing.deletion import delete_record
from tamarack.editing.listing import RecordPage
from tamarack.editing.records import get_record, get_record_at_version
from tamarack.editing.schemas import Page, VersionQuery
from tamarack.schemas import RecordId
from tamarack.shop_categories import service
from tamarack.shop_categories.models import ShopCategory
from tamarack.shop_categories.schemas import (
    AdminShopCategory,
    ShopCategoryInput,
    ShopCategoryQuery,
    ShopCategoryUpdate,
)

router = APIRouter(prefix="/shop-categories", tags=["shop categories"])


@router.get("", response_model=Page[AdminShopCategory])
def list_shop_categories(
    session: DatabaseSession, query: Annotated[ShopCategoryQuery, Query()]
) -> RecordPage[ShopCategory]:
    return service.list_shop_categories(session, query)


@router.post("", response_model=AdminShopCategory, status_code=201)
def create_shop_category(
    session: DatabaseSession, user: CurrentUser, body: ShopCategoryInput
) -> ShopCategory:
    with write_content(session, user) as writer:
        return service.save_shop_category(writer, ShopCategory(), body)


@router.get("/{id}", response_model=AdminShopCategory)
def get_shop_category(session: DatabaseSession, id: RecordId) -> ShopCategory:
    return get_record(session, ShopCategory, id)


@router.put("/{id}", response_model=AdminShopCategory)
def update_shop_category(
    session: DatabaseSession, user: CurrentUser, id: RecordId, body: ShopCategoryUpdate
) -> ShopCategory:
    with write_content(session, user) as writer:
        record = get_record_at_version(writer, ShopCategory, id, body.version)
        return service.save_shop_category(writer, record, body)


@router.delete("/{id}", status_code=204)
def delete_shop_category(
    session: DatabaseSession, user: CurrentUser, id: RecordId, version: VersionQuery
) -> None:
    delete_record(session, user, ShopCategory, id, version)
