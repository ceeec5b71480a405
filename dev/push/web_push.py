"""Checks a request as RFC 8030 and RFC 8292 require, then decrypts it as the phone would."""

import re
import time

from cryptography.exceptions import InvalidSignature, InvalidTag
from starlette.requests import Request

from dev.push.crypto import decrypt_message, encode_base64url, verify_jwt
from dev.push.phones import PhoneNotification, RefusalError, derive_subscription_keys


def check_vapid(authorization: str, public_key: bytes, origin: str) -> None:
    match = re.fullmatch(r"vapid t=([\w.-]+), ?k=([\w-]+)", authorization)
    if not match:
        raise RefusalError(401, "MissingVapid")
    if match[2] != encode_base64url(public_key):
        raise RefusalError(403, "WrongVapidKey")
    try:
        _, claims = verify_jwt(match[1], public_key)
    except (InvalidSignature, ValueError):
        raise RefusalError(403, "BadSignature") from None
    if claims.get("aud") != origin:
        raise RefusalError(403, "BadAudience")
    if not 0 < claims.get("exp", 0) - time.time() <= 24 * 3600:
        raise RefusalError(403, "BadExpiration")
    if not claims.get("sub", "").startswith(("mailto:", "https://")):
        raise RefusalError(403, "BadSubject")


def receive_web_push_request(
    request: Request, body: bytes, public_key: bytes, origin: str
) -> PhoneNotification:
    headers = request.headers
    check_vapid(headers.get("authorization", ""), public_key, origin)
    if not headers.get("ttl", "").isdecimal():
        raise RefusalError(400, "BadTtl")
    if headers.get("urgency", "normal") not in ("very-low", "low", "normal", "high"):
        raise RefusalError(400, "BadUrgency")
    if headers.get("content-encoding") != "aes128gcm":
        raise RefusalError(400, "BadContentEncoding")
    if len(body) > 4096:
        raise RefusalError(413, "PayloadTooLarge")
    try:
        plaintext = decrypt_message(
            body, *derive_subscription_keys(request.path_params["phone_id"])
        )
        return PhoneNotification.model_validate_json(plaintext)
    except (InvalidTag, ValueError):
        # A real service would accept this, and the phone would drop it silently.
        raise RefusalError(400, "Undecryptable") from None
