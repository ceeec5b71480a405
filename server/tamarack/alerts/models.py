from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, UniqueConstraint, or_, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, object_session, relationship

from tamarack.alerts.schemas import Severity
from tamarack.clock import get_current_time
from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord, generate_id
from tamarack.database import Base
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import PropertyChild
from tamarack.trails.models import Trail


class Alert(PropertyChild, Base):
    """Attaches a group to one property. Change these through `AlertGroup.property_ids`."""

    __tablename__ = "alerts"
    __table_args__ = (UniqueConstraint("group_id", "property_id"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    group_id: Mapped[str] = mapped_column(ForeignKey("alert_groups.id", ondelete="CASCADE"))


class AlertGroup(ContentRecord):
    """One posting, which is edited, ended and pushed as a whole."""

    __tablename__ = "alert_groups"
    __table_args__ = (
        CheckConstraint("severity = 'closure' OR NOT closes_property", name="closure_severity"),
        CheckConstraint(
            "closes_property::int + num_nonnulls(trail_id, map_feature_id) <= 1", name="one_target"
        ),
    )

    collection = Collection.ALERTS
    noun = "alert"
    label_attribute = "title"

    severity: Mapped[Severity]
    title: Mapped[str]
    body: Mapped[str] = mapped_column(default="")
    closes_property: Mapped[bool] = mapped_column(default=False)
    trail_id: Mapped[str | None] = mapped_column(
        ForeignKey(Trail.id, ondelete="SET NULL"), index=True
    )
    map_feature_id: Mapped[str | None] = mapped_column(
        ForeignKey(MapFeature.id, ondelete="SET NULL"), index=True
    )
    posted_at: Mapped[datetime]
    # Ending a group sets this to the current time.
    expires_at: Mapped[datetime | None]

    alerts: Mapped[list[Alert]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", passive_deletes=True
    )
    trail: Mapped[Trail | None] = relationship()
    map_feature: Mapped[MapFeature | None] = relationship()

    trail_name: Mapped[str | None] = column_property(
        select(Trail.name).where(Trail.id == trail_id).scalar_subquery(), deferred=True
    )
    map_feature_name: Mapped[str | None] = column_property(
        select(MapFeature.name).where(MapFeature.id == map_feature_id).scalar_subquery(),
        deferred=True,
    )

    @classmethod
    def is_active_at(cls, time: datetime) -> ColumnElement[bool]:
        return or_(cls.expires_at.is_(None), cls.expires_at > time)

    @property
    def is_active(self) -> bool:
        return self.expires_at is None or self.expires_at > get_current_time()

    @property
    def property_names(self) -> list[str]:
        return sorted(alert.property_name for alert in self.alerts)

    @property
    def property_ids(self) -> list[str]:
        return sorted(alert.property_id for alert in self.alerts)

    @property_ids.setter
    def property_ids(self, property_ids: list[str]) -> None:
        """Keep the alerts of properties that remain, so that their ids stay valid."""
        existing = {alert.property_id: alert for alert in self.alerts}
        self.alerts = [
            existing.get(property_id) or Alert(id=generate_id(), property_id=property_id)
            for property_id in property_ids
        ]

    def get_history_values(self) -> dict[str, Any]:
        """Record the name of the trail or map feature, whose id would mean nothing to staff."""
        values = super().get_history_values()
        values["trail_name"] = self._fetch_name(Trail, values.pop("trail_id"))
        values["map_feature_name"] = self._fetch_name(MapFeature, values.pop("map_feature_id"))
        return values | {"property_ids": self.property_ids}

    def _fetch_name(self, model: type[Trail | MapFeature], record_id: str | None) -> str | None:
        session = object_session(self)
        if session is None or record_id is None:
            return None
        return session.scalar(select(model.name).where(model.id == record_id))
