"""P-256 private keys in PEM files, which both APNs and VAPID use."""

import os
from pathlib import Path

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from jwt.utils import base64url_encode


class KeyFileError(Exception):
    pass


def create_key_file(path: Path) -> None:
    """Write a new key that only its owner can read. Raises `FileExistsError` for an old one."""
    pem = ec.generate_private_key(ec.SECP256R1()).private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    with open(path, "xb", opener=lambda name, flags: os.open(name, flags, 0o600)) as file:
        file.write(pem)


def load_key_file(path: Path) -> ec.EllipticCurvePrivateKey:
    message = f"{path} must hold an unencrypted P-256 private key in PEM format."
    try:
        key = serialization.load_pem_private_key(path.read_bytes(), password=None)
    except OSError as error:
        raise KeyFileError(f"Cannot read the key file {path}: {error.strerror}.") from None
    except (ValueError, TypeError):
        raise KeyFileError(message) from None
    if not isinstance(key, ec.EllipticCurvePrivateKey) or not isinstance(key.curve, ec.SECP256R1):
        raise KeyFileError(message)
    return key


def format_public_key(key: ec.EllipticCurvePrivateKey) -> str:
    """Return the uncompressed point as unpadded base64url, the format of VAPID_PUBLIC_KEY."""
    point = key.public_key().public_bytes(
        serialization.Encoding.X962, serialization.PublicFormat.UncompressedPoint
    )
    return base64url_encode(point).decode()
