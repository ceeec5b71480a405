"""Simulated phones. Keys derive from the phone's id, so its tokens survive a gateway restart."""

import hashlib
import json

from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from dev.push.crypto import encode_base64url, encode_public_key


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class PhoneNotification(CamelCaseModel):
    """What the app's native code reads from either platform's payload."""

    alert_id: str
    property_id: str
    group_id: str
    title: str
    body: str


class RefusalError(Exception):
    """The response with which the real gateway would refuse a request."""

    def __init__(self, status: int, reason: str) -> None:
        super().__init__(reason)
        self.status = status
        self.reason = reason


def derive_subscription_keys(phone_id: str) -> tuple[ec.EllipticCurvePrivateKey, bytes]:
    """Return the phone's Web Push private key and authentication secret."""
    seed = hashlib.sha512(phone_id.encode()).digest()
    return ec.derive_private_key(int.from_bytes(seed[:31]), ec.SECP256R1()), seed[-16:]


def build_tokens(phone_id: str, origin: str) -> dict[str, str]:
    """Return the push token of the hexadecimal `phone_id` on each platform."""
    private_key, auth_secret = derive_subscription_keys(phone_id)
    subscription = {
        "endpoint": f"{origin}/webpush/{phone_id}",
        "p256dh": encode_base64url(encode_public_key(private_key)),
        "auth": encode_base64url(auth_secret),
    }
    return {
        "apns": f"apns.{phone_id}",
        "webpush": f"webpush.{encode_base64url(json.dumps(subscription).encode())}",
    }
