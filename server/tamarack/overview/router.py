from fastapi import APIRouter

from tamarack.database import DatabaseSession
from tamarack.overview.schemas import ConsoleConfig, Overview
from tamarack.overview.service import build_overview
from tamarack.settings import get_settings

router = APIRouter(tags=["overview"])


@router.get("/overview")
def get_overview(session: DatabaseSession) -> Overview:
    return build_overview(session)


@router.get("/config")
def get_console_config() -> ConsoleConfig:
    settings = get_settings()
    return ConsoleConfig(
        time_zone=settings.time_zone,
        tile_url=settings.console_tile_url,
        tile_attribution=settings.console_tile_attribution,
    )
