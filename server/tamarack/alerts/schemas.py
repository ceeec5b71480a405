from enum import StrEnum
from typing import Literal

from pydantic import Field, ValidationInfo, field_validator

from tamarack.editing.schemas import (
    AdminRecord,
    PropertyChildQuery,
    Versioned,
)
from tamarack.schemas import (
    ApiModel,
    Instant,
    LongText,
    Name,
    RecordId,
)

MAX_PROPERTIES_PER_GROUP = 5000


class Severity(StrEnum):
    INFO = "info"
    WARNING = "warning"
    CLOSURE = "closure"


class Alert(ApiModel):
    id: str
    group_id: str = Field(description="Shared by the alerts of one posting.")
    property_id: str
    severity: Severity
    title: str
    body: str
    closes_property: bool
    trail_id: str | None
    map_feature_id: str | None
    posted_at: Instant
    expires_at: Instant | None


class AdminAlertGroup(AdminRecord):
    id: str
    property_ids: list[str]
    property_names: list[str] = Field(description="In alphabetical order.")
    severity: Severity
    title: str
    body: str
    closes_property: bool
    trail_id: str | None
    trail_name: str | None
    map_feature_id: str | None
    map_feature_name: str | None
    posted_at: Instant
    expires_at: Instant | None
    is_active: bool


class AlertGroupFields(ApiModel):
    property_ids: list[RecordId] = Field(max_length=MAX_PROPERTIES_PER_GROUP)
    severity: Severity
    title: Name
    body: LongText = ""
    closes_property: bool = False
    trail_id: RecordId | None = None
    map_feature_id: RecordId | None = None
    expires_at: Instant | None = Field(None, description="Null means until it is ended.")

    @field_validator("property_ids")
    @classmethod
    def normalize_property_ids(cls, property_ids: list[str]) -> list[str]:
        if not property_ids:
            raise ValueError("Choose at least one property.")
        return sorted(set(property_ids))

    @field_validator("closes_property")
    @classmethod
    def require_closure_severity(cls, closes_property: bool, info: ValidationInfo) -> bool:
        if closes_property and info.data.get("severity") in (Severity.INFO, Severity.WARNING):
            raise ValueError("Only a closure can close the whole property.")
        return closes_property

    @field_validator("trail_id", "map_feature_id")
    @classmethod
    def require_single_target(cls, target_id: str | None, info: ValidationInfo) -> str | None:
        if target_id and (info.data.get("closes_property") or info.data.get("trail_id")):
            raise ValueError("Choose just one: the whole property, a trail or a map feature.")
        if target_id and len(info.data.get("property_ids", [])) > 1:
            raise ValueError("An alert about a trail or map feature can have only one property.")
        return target_id


class AlertGroupInput(AlertGroupFields):
    id: RecordId = Field(
        description="Generate it once per form, such as a UUID: a repeat then posts nothing new."
    )


class AlertGroupUpdate(Versioned, AlertGroupFields):
    pass


class AlertGroupQuery(PropertyChildQuery):
    sort: Literal["postedAt", "title", "severity", "expiresAt"] = "postedAt"
    direction: Literal["asc", "desc"] = "desc"
    status: Literal["active", "ended"] | None = None
