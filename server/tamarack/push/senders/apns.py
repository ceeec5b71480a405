"""Apple Push Notification service, over HTTP/2 with token-based authentication."""

import ssl
from datetime import datetime, timedelta

import httpx2
import jwt
import orjson
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from tamarack.clock import get_current_time
from tamarack.devices.tokens import get_address
from tamarack.push.notification import Notification, encode_payload
from tamarack.push.senders.interface import Outcome, SendResult, classify_failure
from tamarack.push.settings import PushSettings

MAX_PAYLOAD_SIZE = 4096
# APNs refuses a provider token after 60 minutes, and a new one within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)


class ErrorBody(BaseModel):
    reason: str = Field("", pattern=r"^[A-Za-z]*$")
    timestamp: AwareDatetime | None = None


def serialize_notification(notification: Notification) -> bytes:
    alert = {"title": notification.title, "body": notification.body}
    return orjson.dumps(
        {
            "aps": {"alert": alert, "sound": "default"},
            "alertId": notification.alert_id,
            "propertyId": notification.property_id,
            "groupId": notification.group_id,
        }
    )


def parse_error_body(response: httpx2.Response) -> ErrorBody:
    try:
        return ErrorBody.model_validate_json(response.content)
    except ValidationError:
        # A load balancer's error page, for example.
        return ErrorBody()


class ApnsSender:
    def __init__(self, settings: PushSettings, key: ec.EllipticCurvePrivateKey) -> None:
        self.settings = settings
        self.signing_key = jwt.Key.load(key, "ES256")
        self.authorization = ""
        self.renew_at: datetime | None = None
        self.client = httpx2.AsyncClient(
            base_url=settings.apns_url,
            http1=False,
            http2=True,
            verify=ssl.create_default_context(),
            trust_env=False,
            # A read or write timeout also discards the connection, which may be half-open.
            timeout=settings.push_timeout_seconds / 2,
            # Apple asks providers to keep connections open.
            limits=httpx2.Limits(keepalive_expiry=300),
        )

    def get_authorization(self) -> str:
        now = get_current_time()
        if self.renew_at is None or now >= self.renew_at:
            provider_token = jwt.encode(
                {"iss": self.settings.apns_team_id, "iat": now},
                self.signing_key,
                algorithm="ES256",
                headers={"kid": self.settings.apns_key_id},
            )
            self.authorization = f"bearer {provider_token}"
            self.renew_at = now + PROVIDER_TOKEN_LIFETIME
        return self.authorization

    async def send_notification(self, token: str, notification: Notification) -> SendResult:
        authorization = self.get_authorization()
        response = await self.client.post(
            f"/3/device/{get_address(token)}",
            content=encode_payload(notification, serialize_notification, MAX_PAYLOAD_SIZE),
            headers={
                "authorization": authorization,
                "apns-topic": self.settings.apns_topic,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-expiration": str(int(notification.expires_at.timestamp())),
                "apns-collapse-id": notification.group_id,
            },
        )
        if response.status_code == 200:
            return SendResult(Outcome.SENT)

        error = parse_error_body(response)
        reason = f"HTTP {response.status_code} {error.reason}".strip()
        if response.status_code == 410:
            return SendResult(Outcome.UNREGISTERED, reason, unregistered_at=error.timestamp)
        # Concurrent requests all get this answer. Only the first one renews the token.
        if error.reason == "ExpiredProviderToken" and authorization == self.authorization:
            self.renew_at = None
        # 400 BadDeviceToken deletes nothing: with the wrong APNS_URL, every token gets it.
        return classify_failure(
            response.status_code, reason, response.headers.get("retry-after", "")
        )

    async def aclose(self) -> None:
        await self.client.aclose()
