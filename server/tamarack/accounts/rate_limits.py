"""Fixed-window limits, counted in PostgreSQL so that they hold across processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from fastapi import HTTPException
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tamarack.accounts.models import AttemptCounter
from tamarack.clock import get_current_time
from tamarack.database import open_transaction
from tamarack.settings import get_settings

WINDOW_MINUTES = 15


@dataclass(frozen=True)
class RateLimit:
    max_attempts: int
    plural_noun: str

    def build_key(self, subject: str) -> str:
        secret = get_settings().secret_key.get_secret_value().encode()
        return hmac.new(secret, f"{self.plural_noun} {subject}".encode(), "sha256").hexdigest()

    def count_attempt(self, subject: str) -> None:
        """Count an attempt before it runs, so that parallel ones cannot exceed the limit.

        Raises 429 past the limit. Commits by itself, since a failed request rolls back.
        """
        now = get_current_time()
        with open_transaction() as session:
            session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
            attempt_count, expires_at = session.execute(
                insert(AttemptCounter)
                .values(
                    key=self.build_key(subject),
                    attempt_count=1,
                    expires_at=now + timedelta(minutes=WINDOW_MINUTES),
                )
                .on_conflict_do_update(
                    index_elements=[AttemptCounter.key],
                    set_={"attempt_count": AttemptCounter.attempt_count + 1},
                )
                .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
            ).one()
        if attempt_count > self.max_attempts:
            seconds = math.ceil((expires_at - now).total_seconds())
            raise HTTPException(
                429,
                f"The limit is {self.max_attempts} {self.plural_noun} in {WINDOW_MINUTES} minutes. "
                f"Try again in {math.ceil(seconds / 60)} min.",
                headers={"Retry-After": str(seconds)},
            )

    def clear_attempts(self, session: Session, subject: str) -> None:
        session.execute(delete(AttemptCounter).where(AttemptCounter.key == self.build_key(subject)))


FAILED_LOGIN_LIMIT = RateLimit(10, "wrong passwords")
RESET_REQUEST_LIMIT = RateLimit(5, "reset requests")
