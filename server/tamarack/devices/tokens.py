"""Push tokens: `apns.<hex>` and `webpush.<base64url of JSON>`.

No error message contains any part of a token.
"""

import re
from collections.abc import Iterable
from enum import StrEnum

from cryptography.hazmat.primitives.asymmetric import ec
from jwt.utils import base64url_decode
from pydantic import BaseModel, Field, field_validator

TOKEN_PATTERN = re.compile(r"apns\.([0-9a-fA-F]{2})+|webpush\.[A-Za-z0-9_-]+")
BASE64URL_PATTERN = r"^[A-Za-z0-9_-]+=*$"
PUBLIC_KEY_SIZE = 65
AUTH_SECRET_SIZE = 16


class Platform(StrEnum):
    """Each value is the prefix of that platform's tokens."""

    APNS = "apns"
    WEB_PUSH = "webpush"


class InvalidTokenError(ValueError):
    pass


class WebPushSubscription(BaseModel):
    endpoint: str = Field(pattern=r"^[!-~]+$")
    p256dh: str = Field(pattern=BASE64URL_PATTERN)
    auth: str = Field(pattern=BASE64URL_PATTERN)

    @field_validator("p256dh")
    @classmethod
    def validate_public_key(cls, key: str) -> str:
        point = base64url_decode(key)
        if len(point) != PUBLIC_KEY_SIZE:
            raise ValueError("p256dh must be an uncompressed point")
        ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), point)
        return key

    @field_validator("auth")
    @classmethod
    def validate_auth_secret(cls, secret: str) -> str:
        if len(base64url_decode(secret)) != AUTH_SECRET_SIZE:
            raise ValueError(f"auth must have {AUTH_SECRET_SIZE} bytes")
        return secret

    def find_origin(self, allowed_origins: Iterable[str]) -> str | None:
        """Return the item of `allowed_origins` that `endpoint` belongs to, if any."""
        # Comparing text leaves nothing that two URL parsers could read differently.
        matches = (origin for origin in allowed_origins if self.endpoint.startswith(f"{origin}/"))
        return next(matches, None)


def get_address(token: str) -> str:
    """Return the part of `token` after its platform."""
    return token.partition(".")[2]


def parse_subscription(token: str) -> WebPushSubscription:
    try:
        return WebPushSubscription.model_validate_json(base64url_decode(get_address(token)))
    except ValueError:
        raise InvalidTokenError(
            "A webpush token must hold base64url JSON with a valid endpoint, p256dh and auth."
        ) from None


def validate_token(token: str, allowed_origins: Iterable[str]) -> None:
    """Raise `InvalidTokenError` unless the worker could send to `token`."""
    if not TOKEN_PATTERN.fullmatch(token):
        raise InvalidTokenError("A token must be apns.<hex> or webpush.<unpadded base64url>.")
    is_web_push = token.startswith(Platform.WEB_PUSH)
    if is_web_push and parse_subscription(token).find_origin(allowed_origins) is None:
        raise InvalidTokenError("The endpoint is not on WEB_PUSH_ALLOWED_ORIGINS.")
