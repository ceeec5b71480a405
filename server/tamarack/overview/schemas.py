from pydantic import Field

from tamarack.alerts.schemas import AdminAlertGroup
from tamarack.editing.schemas import Page
from tamarack.events.schemas import AdminEvent
from tamarack.must_sees.schemas import AdminMustSee
from tamarack.properties.schemas import MissingDetail
from tamarack.schemas import ApiModel


class IncompleteProperty(ApiModel):
    id: str
    name: str
    missing: list[MissingDetail]


class Overview(ApiModel):
    """Lists hold only their first items; `total` counts them all."""

    active_alerts: Page[AdminAlertGroup] = Field(description="Closures first.")
    spotlight_event: AdminEvent | None
    active_must_see_count: int
    expiring_must_sees: Page[AdminMustSee] = Field(description="Their last day is within 14 days.")
    property_count: int
    missing_hours_count: int
    missing_fees_count: int
    missing_image_count: int
    incomplete_properties: Page[IncompleteProperty]


class ConsoleConfig(ApiModel):
    time_zone: str = Field(description="The operator's zone, the default for a new property.")
    tile_url: str | None = Field(description="A Leaflet URL template; null for no base map.")
    tile_attribution: str | None
