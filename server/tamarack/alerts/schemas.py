from enum import StrEnum

from pydantic import Field

from tamarack.schemas import ApiModel, Instant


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
