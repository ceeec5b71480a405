from sqlalchemy import select
from sqlalchemy.orm import Session

from tamarack.content.writer import ContentWriter
from tamarack.editing.listing import RecordPage, fetch_page, matches_search
from tamarack.editing.records import get_column_values, save_record
from tamarack.shop_categories.models import ShopCategory
from tamarack.shop_categories.schemas import ShopCategoryInput, ShopCategoryQuery


def list_shop_categories(session: Session, query: ShopCategoryQuery) -> RecordPage[ShopCategory]:
    statement = select(ShopCategory).where(matches_search(query.search, ShopCategory.name))
    return fetch_page(session, statement, query)


def save_shop_category(
    writer: ContentWriter, category: ShopCategory, body: ShopCategoryInput
) -> ShopCategory:
    return save_record(writer, category, get_column_values(body))
