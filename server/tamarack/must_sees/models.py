from datetime import date

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord
from tamarack.media.models import HasImage
from tamarack.properties.models import PropertyChild


class MustSee(PropertyChild, HasImage, ContentRecord):
    __tablename__ = "must_sees"
    __table_args__ = (CheckConstraint("active_from <= active_to", name="date_range"),)

    collection = Collection.MUST_SEES
    noun = "must-see"
    label_attribute = "title"

    title: Mapped[str]
    blurb: Mapped[str] = mapped_column(default="")
    active_from: Mapped[date]
    active_to: Mapped[date]
