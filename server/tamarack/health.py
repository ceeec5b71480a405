"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tamarack.database import AsyncReadEngine
from tamarack.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    """Answers while the process runs, whatever the state of the database."""
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(engine: AsyncReadEngine) -> Health:
    """Answers 503 while the database is unreachable."""
    async with engine.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
