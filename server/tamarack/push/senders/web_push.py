"""Web Push (RFC 8030), with VAPID (RFC 8292) and message encryption (RFC 8291)."""

import math
from datetime import datetime, timedelta

import aiohttp
import jwt
import orjson
from cryptography.hazmat.primitives.asymmetric import ec
from pywebpush import WebPusher

from tamarack.clock import get_current_time
from tamarack.devices.tokens import WebPushSubscription, parse_subscription
from tamarack.push.keys import format_public_key
from tamarack.push.notification import Notification, encode_payload
from tamarack.push.senders.interface import Outcome, SendResult, classify_failure
from tamarack.push.settings import PushSettings

# Encryption adds 103 bytes, and a push service need accept only 4,096.
MAX_PAYLOAD_SIZE = 3993
VAPID_TOKEN_LIFETIME = timedelta(hours=12)


def serialize_notification(notification: Notification) -> bytes:
    return orjson.dumps(
        {
            "alertId": notification.alert_id,
            "propertyId": notification.property_id,
            "groupId": notification.group_id,
            "severity": notification.severity,
            "title": notification.title,
            "body": notification.body,
        }
    )


def encrypt_payload(subscription: WebPushSubscription, payload: bytes) -> bytes:
    keys = {"p256dh": subscription.p256dh, "auth": subscription.auth}
    pusher = WebPusher({"endpoint": subscription.endpoint, "keys": keys})
    return bytes(pusher.encode(payload, "aes128gcm")["body"])


class WebPushSender:
    def __init__(self, settings: PushSettings, key: ec.EllipticCurvePrivateKey) -> None:
        self.settings = settings
        self.signing_key = jwt.Key.load(key, "ES256")
        self.public_key = format_public_key(key)
        # By origin: the Authorization header and the time to renew it.
        self.authorizations: dict[str, tuple[str, datetime]] = {}
        self.session = aiohttp.ClientSession(
            # The caller bounds concurrency. A wait for a connection would count as a timeout.
            connector=aiohttp.TCPConnector(limit=0),
            cookie_jar=aiohttp.DummyCookieJar(),
        )

    def get_authorization(self, origin: str) -> str:
        now = get_current_time()
        authorization, renew_at = self.authorizations.get(origin, ("", now))
        if now >= renew_at:
            expires_at = now + VAPID_TOKEN_LIFETIME
            claims = {"aud": origin, "sub": self.settings.vapid_subject, "exp": expires_at}
            vapid_token = jwt.encode(claims, self.signing_key, algorithm="ES256")
            authorization = f"vapid t={vapid_token}, k={self.public_key}"
            self.authorizations[origin] = (authorization, now + VAPID_TOKEN_LIFETIME / 2)
        return authorization

    async def send_notification(self, token: str, notification: Notification) -> SendResult:
        subscription = parse_subscription(token)
        # The allowlist may have changed since the device registered.
        origin = subscription.find_origin(self.settings.web_push_allowed_origins)
        if origin is None:
            return SendResult(Outcome.REJECTED, "endpoint not on WEB_PUSH_ALLOWED_ORIGINS")

        payload = encode_payload(notification, serialize_notification, MAX_PAYLOAD_SIZE)
        ttl_seconds = (notification.expires_at - get_current_time()).total_seconds()
        async with self.session.post(
            subscription.endpoint,
            data=encrypt_payload(subscription, payload),
            headers={
                "Authorization": self.get_authorization(origin),
                "Content-Encoding": "aes128gcm",
                "TTL": str(max(1, math.floor(ttl_seconds))),
                "Urgency": "high",
            },
            allow_redirects=False,
        ) as response:
            # A connection is reused only if its response was read.
            await response.read()

        if 200 <= response.status < 300:
            return SendResult(Outcome.SENT)
        reason = f"HTTP {response.status}"
        if response.status in (404, 410):
            return SendResult(Outcome.UNREGISTERED, reason)
        return classify_failure(response.status, reason, response.headers.get("Retry-After", ""))

    async def aclose(self) -> None:
        await self.session.close()
