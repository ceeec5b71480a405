from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tamarack.database import Base


class Device(Base):
    """All that the server stores about a visitor."""

    __tablename__ = "devices"
    __table_args__ = (Index(None, "favorite_property_ids", postgresql_using="gin"),)

    # Deliveries refer to this, so deleting the device leaves no copy of its token.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    favorite_property_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # By the server's clock.
    updated_at: Mapped[datetime]
