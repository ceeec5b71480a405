from pydantic import Field

from tamarack.alerts.schemas import MAX_PROPERTIES_PER_GROUP
from tamarack.devices.tokens import Platform
from tamarack.schemas import ApiModel, RecordId


class PushAudienceQuery(ApiModel):
    property_ids: list[RecordId] = Field(max_length=MAX_PROPERTIES_PER_GROUP)


class PushAudience(ApiModel):
    configured_platforms: list[Platform] = Field(description="Empty if push is not set up.")
    recipient_count: int = Field(description="Followers that an alert would be pushed to.")
    unreachable_count: int = Field(description="Followers on a platform that is not set up.")


class DeliveryCounts(ApiModel):
    queued: int
    sent: int = Field(description="Accepted by Apple's or Google's gateway.")
    failed: int


class PushProgress(ApiModel):
    configured_platforms: list[Platform] = Field(description="Empty if push is not set up.")
    counts: DeliveryCounts | None = Field(
        description="Of the posting or its latest escalation. Null if never pushed, or pruned."
    )
    is_delayed: bool = Field(description="Notifications have been queued for over five minutes.")
