from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord, Importable


class Region(Importable, ContentRecord):
    __tablename__ = "regions"

    collection = Collection.REGIONS
    noun = "region"

    name: Mapped[str] = mapped_column(unique=True)
    # {"n", "s", "e", "w"}. Null means the extent of the region's properties.
    custom_bounds: Mapped[dict[str, float] | None] = mapped_column(JSONB(none_as_null=True))

    # Loaded only by `select_regions`.
    bounds: Mapped[dict[str, float] | None] = query_expression()
    property_count: Mapped[int] = query_expression()
