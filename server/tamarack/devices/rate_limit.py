"""Limits registrations per client address. Addresses stay in this process's memory."""

from fastapi import HTTPException
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from tamarack.accounts.dependencies import ClientAddress

REGISTRATION_LIMIT = RateLimitItemPerMinute(600)

limiter = FixedWindowRateLimiter(MemoryStorage())


async def limit_registrations(address: ClientAddress) -> None:
    if not limiter.hit(REGISTRATION_LIMIT, address):
        raise HTTPException(
            429,
            f"The limit is {REGISTRATION_LIMIT.amount} registrations a minute from one address.",
            headers={"Retry-After": str(REGISTRATION_LIMIT.get_expiry())},
        )
