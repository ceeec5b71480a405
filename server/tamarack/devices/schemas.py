from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from tamarack.schemas import ApiModel, ShortText, reject_nul

MAX_FAVORITES = 1000
MAX_TOKEN_LENGTH = 2000

PushToken = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_TOKEN_LENGTH), AfterValidator(reject_nul)
]


class DeviceRegistration(ApiModel):
    push_token: PushToken = Field(description="`apns.<hex>` or `webpush.<base64url>`.")
    favorite_property_ids: list[ShortText] = Field(
        max_length=MAX_FAVORITES,
        description="Unknown ids are ignored. With no known id, the registration is deleted.",
    )
    updated_at: datetime = Field(
        description="Not used to order requests, because a phone's clock can be wrong."
    )
