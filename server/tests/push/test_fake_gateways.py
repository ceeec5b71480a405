"""The fakes prove something only if they refuse what the real gateways would."""

import time

import httpx2
import jwt
import pytest
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.asymmetric import ec
from dev.push import apns
from dev.push.crypto import decode_base64url, decrypt_message

from tamarack.push.keys import format_public_key, load_key_file
from tamarack.push.settings import PushSettings

PHONE_ID = "0a" * 32
OTHER_KEY = ec.generate_private_key(ec.SECP256R1())

# The example of RFC 8291, section 5.
RFC_PRIVATE_KEY = ec.derive_private_key(
    int.from_bytes(decode_base64url("q1dXpw3UpT5VOmu_cf_v6ih07Aems3njxI-JWgLcM94")), ec.SECP256R1()
)
RFC_AUTH_SECRET = decode_base64url("BTBZMqHH6r4Tts7J_aSIgg")
RFC_MESSAGE = decode_base64url(
    "DGv6ra1nlYgDCS1FRnbzlwAAEABBBP4z9KsN6nGRTbVYI_c7VJSPQTBtkgcy27ml"
    "mlMoZIIgDll6e3vCYLocInmYWAmS6TlzAC8wEqKK6PBru3jl7A_yl95bQpu6cVPT"
    "pK4Mqgkf1CXztLVBSt2Ks3oZwbuwXPXLWyouBWLVWGNWQexSgSxsj_Qulcy4a-fN"
)


def sign_jwt(claims, key, **header):
    return jwt.encode(claims, jwt.Key.load(key, "ES256"), "ES256", header)


def test_decryption_matches_the_rfc_8291_example():
    plaintext = decrypt_message(RFC_MESSAGE, RFC_PRIVATE_KEY, RFC_AUTH_SECRET)

    assert plaintext == b"When I grow up, I want to be a watermelon"


def test_decryption_fails_with_the_wrong_auth_secret():
    with pytest.raises(InvalidTag):
        decrypt_message(RFC_MESSAGE, RFC_PRIVATE_KEY, bytes(16))


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"is_http2": False}, "HttpVersionNotSupported"),
        ({"key": OTHER_KEY}, "InvalidProviderToken"),
        ({"claims": {"iss": "OTHERTEAM1"}}, "InvalidProviderToken"),
        ({"claims": {"iat": 1}}, "ExpiredProviderToken"),
        ({"headers": {"apns-topic": "org.example.other"}}, "DeviceTokenNotForTopic"),
        ({"headers": {"apns-push-type": "voip"}}, "InvalidPushType"),
        ({"headers": {"apns-collapse-id": "a" * 65}}, "BadCollapseId"),
        ({"body": bytes(4097)}, "PayloadTooLarge"),
        ({}, "PayloadEmpty"),
    ],
)
def test_fake_apns_refuses(gateway, changes, expected_reason):
    claims = {"iss": apns.TEAM_ID, "iat": int(time.time())} | changes.get("claims", {})
    key = changes.get("key", load_key_file(PushSettings().apns_key_file))
    headers = {
        "authorization": f"bearer {sign_jwt(claims, key, kid=apns.KEY_ID)}",
        "apns-topic": apns.TOPIC,
        "apns-push-type": "alert",
    } | changes.get("headers", {})
    is_http2 = changes.get("is_http2", True)

    with httpx2.Client(http1=not is_http2, http2=is_http2, trust_env=False, timeout=60) as client:
        url = f"{gateway.origin}/3/device/{PHONE_ID}"
        response = client.post(url, headers=headers, content=changes.get("body"))

    assert response.json() == {"reason": expected_reason}


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"headers": {"authorization": ""}}, "MissingVapid"),
        ({"key": OTHER_KEY}, "BadSignature"),
        ({"claims": {"aud": "https://push.example.org"}}, "BadAudience"),
        ({"claims": {"exp": 1}}, "BadExpiration"),
        ({"claims": {"exp": 2**40}}, "BadExpiration"),
        ({"claims": {"sub": "operator"}}, "BadSubject"),
        ({"headers": {"ttl": ""}}, "BadTtl"),
        ({"headers": {"content-encoding": "aesgcm"}}, "BadContentEncoding"),
        ({"body": bytes(4097)}, "PayloadTooLarge"),
        ({"body": RFC_MESSAGE}, "Undecryptable"),
    ],
)
def test_fake_web_push_refuses(gateway, changes, expected_reason):
    claims = {"aud": gateway.origin, "exp": int(time.time()) + 3600, "sub": "mailto:a@example.org"}
    key = load_key_file(PushSettings().vapid_key_file)
    vapid_token = sign_jwt(claims | changes.get("claims", {}), changes.get("key", key))
    headers = {
        "authorization": f"vapid t={vapid_token}, k={format_public_key(key)}",
        "ttl": "60",
        "content-encoding": "aes128gcm",
    } | changes.get("headers", {})

    response = gateway.client.post(
        f"/webpush/{PHONE_ID}", headers=headers, content=changes.get("body")
    )

    assert response.json() == {"reason": expected_reason}
