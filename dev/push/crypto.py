"""The receiving side of ES256 and RFC 8291, sharing no code with the senders or their libraries."""

import base64
import hmac
import json
from functools import lru_cache
from typing import Any

from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.asymmetric.utils import encode_dss_signature
from cryptography.hazmat.primitives.ciphers.aead import AESGCM


def encode_base64url(data: bytes) -> str:
    return base64.urlsafe_b64encode(data).decode().rstrip("=")


def decode_base64url(text: str) -> bytes:
    return base64.urlsafe_b64decode(text + "=" * (-len(text) % 4))


def encode_public_key(key: ec.EllipticCurvePrivateKey) -> bytes:
    return key.public_key().public_bytes(
        serialization.Encoding.X962, serialization.PublicFormat.UncompressedPoint
    )


def decode_public_key(point: bytes) -> ec.EllipticCurvePublicKey:
    return ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), point)


@lru_cache
def verify_jwt(token: str, public_key: bytes) -> tuple[dict[str, Any], dict[str, Any]]:
    """Return the header and the claims. Raises `InvalidSignature` or `ValueError`."""
    header_text, claims_text, signature_text = token.split(".")
    header = json.loads(decode_base64url(header_text))
    signature = decode_base64url(signature_text)
    if header.get("alg") != "ES256" or len(signature) != 64:
        raise ValueError("the token is not signed with ES256")
    decode_public_key(public_key).verify(
        encode_dss_signature(int.from_bytes(signature[:32]), int.from_bytes(signature[32:])),
        f"{header_text}.{claims_text}".encode(),
        ec.ECDSA(hashes.SHA256()),
    )
    return header, json.loads(decode_base64url(claims_text))


def derive_key(salt: bytes, secret: bytes, info: bytes, size: int) -> bytes:
    """HKDF-SHA-256, for a `size` of at most 32 bytes."""
    pseudorandom_key = hmac.digest(salt, secret, "sha256")
    return hmac.digest(pseudorandom_key, info + b"\x01", "sha256")[:size]


def decrypt_message(
    message: bytes, private_key: ec.EllipticCurvePrivateKey, auth_secret: bytes
) -> bytes:
    """Decrypt a single aes128gcm record. Raises `InvalidTag` or `ValueError`."""
    salt, record_size = message[:16], int.from_bytes(message[16:20])
    key_size, sender_key, record = message[20:21], message[21:86], message[86:]
    if key_size != bytes([65]) or len(record) > record_size:
        raise ValueError("the message must have a 65-byte key id and one record")

    shared_secret = private_key.exchange(ec.ECDH(), decode_public_key(sender_key))
    key_info = b"WebPush: info\0" + encode_public_key(private_key) + sender_key
    input_key = derive_key(auth_secret, shared_secret, key_info, 32)
    content_key = derive_key(salt, input_key, b"Content-Encoding: aes128gcm\0", 16)
    nonce = derive_key(salt, input_key, b"Content-Encoding: nonce\0", 12)

    padded = AESGCM(content_key).decrypt(nonce, record, None).rstrip(b"\0")
    if not padded.endswith(b"\x02"):
        raise ValueError("the last record must end with the delimiter 2")
    return padded[:-1]
