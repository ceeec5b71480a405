from typing import Annotated

from fastapi import APIRouter, Depends, Path

from tamarack.database import DatabaseSession
from tamarack.devices import service
from tamarack.devices.rate_limit import limit_registrations
from tamarack.devices.schemas import MAX_TOKEN_LENGTH, DeviceRegistration
from tamarack.devices.tokens import InvalidTokenError, validate_token
from tamarack.errors import FieldError
from tamarack.push.settings import get_push_settings

router = APIRouter(tags=["devices"], dependencies=[Depends(limit_registrations)])


@router.put("/devices/{pushToken}", status_code=204)
def put_device(
    session: DatabaseSession,
    token: Annotated[str, Path(alias="pushToken", max_length=MAX_TOKEN_LENGTH)],
    body: DeviceRegistration,
) -> None:
    """Replace a phone's registration. The last request to arrive wins."""
    if body.push_token != token:
        raise FieldError("pushToken", "The token in the body must equal the one in the path.")
    if not body.favorite_property_ids:
        # Opting out always succeeds, also for an endpoint that is no longer allowed.
        service.delete_device(session, token)
        return
    try:
        validate_token(token, get_push_settings().web_push_allowed_origins)
    except InvalidTokenError as error:
        raise FieldError("pushToken", str(error)) from None
    service.save_device(session, token, body.favorite_property_ids)
