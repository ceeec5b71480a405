from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord, Importable
from tamarack.properties.models import PropertyChild


class Event(PropertyChild, Importable, ContentRecord):
    __tablename__ = "events"
    __table_args__ = (CheckConstraint('start <= "end"', name="time_range"),)

    collection = Collection.EVENTS
    noun = "event"
    label_attribute = "title"

    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    description: Mapped[str] = mapped_column(default="")
    registration_url: Mapped[str | None]
    is_spotlight: Mapped[bool] = mapped_column(default=False)
