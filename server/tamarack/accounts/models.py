from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tamarack.content.models import generate_id
from tamarack.database import Base


class Role(StrEnum):
    ADMIN = "admin"
    EDITOR = "editor"


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    # Stored in lowercase.
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role]
    # Null until the invitation is accepted.
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    last_signed_in_at: Mapped[datetime | None]
    # Counts edits by admins only, so that a sign-in does not make an open form stale.
    version: Mapped[int] = mapped_column(default=1)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class Login(Base):
    """One signed-in browser. A token is valid only while its row exists."""

    __tablename__ = "logins"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class PasswordLink(Base):
    """An unused invitation or reset link."""

    __tablename__ = "password_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """A rate limit's window. `key` is an HMAC, so the table holds no IP or email address."""

    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
