from unicodedata import normalize

from passlib.context import CryptContext

# Plain bcrypt reads only the first 72 bytes of a password.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    # Keyboards differ in whether they send "é" as one code point or as two.
    return str(PASSWORD_CONTEXT.hash(normalize("NFKC", password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """For a `password_hash` of None, passlib verifies a dummy, which takes the same time."""
    return bool(PASSWORD_CONTEXT.verify(normalize("NFKC", password), password_hash))
