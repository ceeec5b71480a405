"""Search, sorting and paging, in two queries whatever the number of rows."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic.alias_generators import to_snake
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    case,
    func,
    literal,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.orm import Session, undefer

from tamarack.editing.schemas import ListQuery, PropertyChildQuery
from tamarack.properties.models import Property, PropertyChild

# Combining accents and apostrophes.
IGNORED_CHARACTERS_PATTERN = "[\u0300-\u036f'\u2018\u2019]"

Record = TypeVar("Record")
Child = TypeVar("Child", bound=PropertyChild)


@dataclass(frozen=True)
class RecordPage(Generic[Record]):
    items: Sequence[Record]
    total: int


def normalize_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Lowercase `text` and remove its accents and apostrophes."""
    decomposed = func.normalize(text, literal_column("NFD"))
    return case(
        # Most names are ASCII, which needs none of the slow Unicode functions.
        (func.octet_length(text) == func.length(text), func.lower(func.replace(text, "'", ""))),
        else_=func.lower(func.regexp_replace(decomposed, IGNORED_CHARACTERS_PATTERN, "", "g")),
    )


def contains_word(column: SQLColumnExpression[str], word: str) -> ColumnElement[bool]:
    return func.strpos(normalize_text(column), normalize_text(literal(word))) > 0


def matches_search(search: str, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """True if each word of `search` occurs in one of `columns`."""
    conditions = [
        or_(*(contains_word(column, word) for column in columns)) for word in search.split()
    ]
    return and_(true(), *conditions)


def matches_property_name(model: type[PropertyChild], word: str) -> ColumnElement[bool]:
    """A subquery, so that each property's name is normalized once and not once per row."""
    matching_ids = select(Property.id).where(contains_word(Property.name, word)).correlate(None)
    return model.property_id.in_(matching_ids)


def fetch_page(
    session: Session,
    statement: Select[Record],
    query: ListQuery,
    sort_column: SQLColumnExpression[Any] | None = None,
) -> RecordPage[Record]:
    """Page `statement`. `sort_column` defaults to the attribute that `query.sort` names."""
    model = statement.column_descriptions[0]["entity"]
    sort_key: Any = getattr(model, to_snake(query.sort)) if sort_column is None else sort_column
    if isinstance(sort_key.type, Text):
        sort_key = func.lower(sort_key)
    # The id makes the order total, so that no row repeats on two pages.
    order = [key.desc() if query.direction == "desc" else key for key in (sort_key, model.id)]
    # Paging the ids alone keeps whole rows and their subqueries out of the sort and the offset.
    page_ids = (
        statement.with_only_columns(model.id, maintain_column_froms=True)
        .order_by(*order)
        .limit(query.page_size)
        .offset((query.page - 1) * query.page_size)
        .correlate(None)
    )
    # As an array, the ids are computed once whatever the plan.
    is_on_page = model.id == any_(func.array(page_ids.scalar_subquery()))
    items = session.scalars(statement.where(is_on_page).order_by(*order)).all()
    total = session.execute(statement.with_only_columns(func.count(model.id))).scalar_one()
    return RecordPage(items, total)


def fetch_child_page(
    session: Session,
    statement: Select[Child],
    query: PropertyChildQuery,
    label_column: SQLColumnExpression[str],
) -> RecordPage[Child]:
    """Page records of properties, searching `label_column` and the property's name."""
    model = statement.column_descriptions[0]["entity"]
    for word in query.search.split():
        statement = statement.where(
            or_(matches_property_name(model, word), contains_word(label_column, word))
        )
    if query.property_id:
        statement = statement.where(model.property_id == query.property_id)
    statement = statement.options(undefer(model.property_name))
    if query.sort == "propertyName":
        return fetch_page(session, statement.join(model.parent_property), query, Property.name)
    return fetch_page(session, statement, query)
