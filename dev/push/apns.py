"""Checks a request as APNs documents it, and refuses it with Apple's status and reason."""

import json
import re
import time

from cryptography.exceptions import InvalidSignature
from starlette.requests import Request

from dev.push.crypto import verify_jwt
from dev.push.phones import PhoneNotification, RefusalError

KEY_ID = "DEVKEY0001"
TEAM_ID = "DEVTEAM001"
TOPIC = "app.tamarack.guide"


def check_provider_token(authorization: str, public_key: bytes) -> None:
    scheme, _, token = authorization.partition(" ")
    if scheme != "bearer":
        raise RefusalError(403, "MissingProviderToken")
    try:
        header, claims = verify_jwt(token, public_key)
    except (InvalidSignature, ValueError):
        raise RefusalError(403, "InvalidProviderToken") from None
    if header.get("kid") != KEY_ID or claims.get("iss") != TEAM_ID:
        raise RefusalError(403, "InvalidProviderToken")
    if claims.get("iat", 0) < time.time() - 3600:
        raise RefusalError(403, "ExpiredProviderToken")


def receive_apns_request(request: Request, body: bytes, public_key: bytes) -> PhoneNotification:
    headers = request.headers
    if request.scope["http_version"] != "2":
        raise RefusalError(505, "HttpVersionNotSupported")
    check_provider_token(headers.get("authorization", ""), public_key)
    if not re.fullmatch(r"[0-9a-fA-F]{64}", request.path_params["phone_id"]):
        raise RefusalError(400, "BadDeviceToken")
    if "apns-topic" not in headers:
        raise RefusalError(400, "MissingTopic")
    if headers["apns-topic"] != TOPIC:
        raise RefusalError(400, "DeviceTokenNotForTopic")
    if headers.get("apns-push-type") != "alert":
        raise RefusalError(400, "InvalidPushType")
    if headers.get("apns-priority", "10") not in ("1", "5", "10"):
        raise RefusalError(400, "BadPriority")
    if not headers.get("apns-expiration", "0").isdecimal():
        raise RefusalError(400, "BadExpirationDate")
    if len(headers.get("apns-collapse-id", "")) > 64:
        raise RefusalError(400, "BadCollapseId")
    if len(body) > 4096:
        raise RefusalError(413, "PayloadTooLarge")
    try:
        payload = json.loads(body)
        return PhoneNotification.model_validate(payload | payload["aps"]["alert"])
    except (ValueError, KeyError):
        raise RefusalError(400, "PayloadEmpty") from None
