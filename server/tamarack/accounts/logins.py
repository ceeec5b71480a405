"""Password checks and login tokens."""

from datetime import timedelta

import jwt
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tamarack.accounts.models import Login, PasswordLink, User
from tamarack.accounts.passwords import hash_password, verify_password
from tamarack.accounts.rate_limits import FAILED_LOGIN_LIMIT
from tamarack.accounts.schemas import Credentials
from tamarack.clock import get_current_time
from tamarack.settings import get_settings

LOGIN_LIFETIME = timedelta(days=14)
JWT_ALGORITHM = "HS256"


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def find_active_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email, User.is_active))


def authenticate_user(session: Session, credentials: Credentials, address: str) -> User | None:
    """Return the user, locked, if `credentials` are right. Failures count against the limit."""
    subject = f"{credentials.email} {address}"
    FAILED_LOGIN_LIMIT.count_attempt(subject)
    user = find_active_user(session, credentials.email)
    password_hash = user.password_hash if user else None
    if not verify_password(credentials.password, password_hash):
        return None
    FAILED_LOGIN_LIMIT.clear_attempts(session, subject)
    # The account may have changed during the slow verification. Locking it earlier would
    # make parallel attempts slower for an existing address than for an unknown one.
    return session.scalar(
        select(User)
        .where(User.email == credentials.email, User.password_hash == password_hash, User.is_active)
        .with_for_update()
    )


def create_login(session: Session, user: User) -> str:
    """Return the token of a new login."""
    now = get_current_time()
    session.execute(delete(Login).where(Login.user_id == user.id, Login.expires_at <= now))
    login = Login(user_id=user.id, expires_at=now + LOGIN_LIFETIME)
    session.add(login)
    user.last_signed_in_at = now
    session.flush()
    claims = {"sub": user.id, "jti": login.id, "exp": login.expires_at}
    return jwt.encode(claims, get_signing_key(), JWT_ALGORITHM)


def decode_login_id(token: str | None) -> str | None:
    """Return None for a missing, expired or forged `token`."""
    if token is None:
        return None
    try:
        claims = jwt.decode(
            token, get_signing_key(), [JWT_ALGORITHM], options={"require": ["exp", "jti"]}
        )
    except jwt.InvalidTokenError:
        return None
    return str(claims["jti"])


def find_login_user(session: Session, login_id: str) -> User | None:
    return session.scalar(select(User).join(Login).where(Login.id == login_id, User.is_active))


def delete_login(session: Session, login_id: str) -> None:
    session.execute(delete(Login).where(Login.id == login_id))


def revoke_access(session: Session, user: User) -> None:
    """End every login of `user` and invalidate the links that were mailed to them."""
    session.execute(delete(Login).where(Login.user_id == user.id))
    session.execute(delete(PasswordLink).where(PasswordLink.user_id == user.id))


def set_password(session: Session, user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    revoke_access(session, user)
