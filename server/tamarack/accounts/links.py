"""Single-use links that set a password: invitations and resets."""

import hashlib
import secrets
from contextlib import suppress
from datetime import timedelta

from fastapi import HTTPException
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tamarack.accounts.logins import find_active_user
from tamarack.accounts.models import PasswordLink, User
from tamarack.clock import get_current_time
from tamarack.database import open_transaction
from tamarack.errors import ConflictError
from tamarack.mail.sender import MailDeliveryError, send_mail
from tamarack.mail.settings import get_mail_settings

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)

INVITATION_BODY = """Hello {name},

{inviter_name} invited you to the Tamarack staff console, where you can publish
park information and alerts. Choose your password here:

{url}

The link works once, for 7 days.
"""

RESET_BODY = """Hello {name},

Choose a new password for the Tamarack staff console here:

{url}

The link works once, for one hour. If you didn’t ask for it, ignore this
message: your password stays as it is.
"""


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def require_mail() -> None:
    if not get_mail_settings().is_configured:
        raise ConflictError(
            "This server can’t send email yet. "
            "Ask whoever runs it to set SMTP_HOST, MAIL_FROM and CONSOLE_URL."
        )


def create_link(session: Session, user: User, lifetime: timedelta) -> str:
    """Return the URL of a new link. Only its hash is stored."""
    now = get_current_time()
    token = secrets.token_urlsafe(32)
    session.execute(
        delete(PasswordLink).where(PasswordLink.user_id == user.id, PasswordLink.expires_at <= now)
    )
    session.add(
        PasswordLink(token_hash=hash_token(token), user_id=user.id, expires_at=now + lifetime)
    )
    console_url = str(get_mail_settings().console_url).rstrip("/")
    # Browsers send a fragment to no server, so the token stays out of proxy logs.
    return f"{console_url}/set-password#{token}"


def send_invitation(session: Session, user: User, inviter_name: str) -> None:
    require_mail()
    url = create_link(session, user, INVITATION_LIFETIME)
    body = INVITATION_BODY.format(name=user.name, inviter_name=inviter_name, url=url)
    try:
        send_mail(user.email, "Your invitation to Tamarack", body)
    except MailDeliveryError as error:
        raise HTTPException(
            503, "The invitation couldn’t be sent. Check the address and try again."
        ) from error


def send_reset_link(email: str) -> None:
    """Runs after the response, whose content and timing must not depend on the account."""
    with open_transaction() as session:
        user = find_active_user(session, email)
        if user is None:
            return
        body = RESET_BODY.format(name=user.name, url=create_link(session, user, RESET_LIFETIME))
    # `send_mail` logs the failure, and no caller is left to report it to.
    with suppress(MailDeliveryError):
        send_mail(email, "Reset your Tamarack password", body)


def get_link_owner(session: Session, token: str) -> User:
    """Lock the link and its user, so that only one of two parallel requests can use it."""
    user = session.scalar(
        select(User)
        .join(PasswordLink)
        .where(
            PasswordLink.token_hash == hash_token(token),
            PasswordLink.expires_at > get_current_time(),
            User.is_active,
        )
        .with_for_update()
    )
    if user is None:
        raise HTTPException(410, "This link has expired or was already used.")
    return user
