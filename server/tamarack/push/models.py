"""The outbox and its deliveries.

`group_id` and `device_id` are not foreign keys: a cascade would make an editor's delete or a
visitor's opt-out wait for rows that a worker has locked during a send.
"""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tamarack.database import Base
from tamarack.devices.tokens import Platform


class OutboxEntry(Base):
    """A request to notify the followers of an alert group."""

    __tablename__ = "push_outbox"
    __table_args__ = (Index("ix_push_outbox_pending", "id", postgresql_where="NOT is_expanded"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    group_id: Mapped[str] = mapped_column(index=True)
    # Each escalation starts a new generation. A device is notified once per generation.
    generation: Mapped[int]
    is_expanded: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class Delivery(Base):
    """One notification for one device. A finished row stays to prevent a second one."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        UniqueConstraint("group_id", "generation", "device_id"),
        Index(
            "ix_push_deliveries_queue",
            "platform",
            text("is_closure DESC"),
            "next_attempt_at",
            postgresql_where="next_attempt_at IS NOT NULL",
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    group_id: Mapped[str]
    generation: Mapped[int]
    device_id: Mapped[int] = mapped_column(BigInteger)
    platform: Mapped[Platform]
    is_closure: Mapped[bool]
    status: Mapped[DeliveryStatus] = mapped_column(server_default=DeliveryStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null unless `status` is queued.
    next_attempt_at: Mapped[datetime | None] = mapped_column(server_default=func.now())
