"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter, HTTPException
from sqlalchemy.exc import ProgrammingError

from tamarack.content.revisions import SELECT_LATEST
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
    """Answers 503 while the database is unreachable or has no tables."""
    try:
        async with engine.connect() as connection:
            await connection.execute(SELECT_LATEST)
    except ProgrammingError as error:
        raise HTTPException(503, "The database has no tables. Run `tamarack migrate`.") from error
    return Health(status="ok")
