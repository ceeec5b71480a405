"""The content routes of the editor API. Every one requires a signed-in user."""

from fastapi import APIRouter, Depends

from tamarack.accounts.dependencies import get_current_user
from tamarack.alerts.router import router as alerts_router
from tamarack.amenities.router import router as amenities_router
from tamarack.editing.router import router as editing_router
from tamarack.events.router import router as events_router
from tamarack.history.router import router as history_router
from tamarack.map_features.router import router as map_features_router
from tamarack.media.router import admin_router as images_router
from tamarack.must_sees.router import router as must_sees_router
from tamarack.overview.router import router as overview_router
from tamarack.properties.router import router as properties_router
from tamarack.regions.router import router as regions_router
from tamarack.security import ADMIN_PREFIX
from tamarack.shop_categories.router import router as shop_categories_router
from tamarack.trails.router import router as trails_router

router = APIRouter(prefix=ADMIN_PREFIX, dependencies=[Depends(get_current_user)])
router.include_router(overview_router)
router.include_router(regions_router)
router.include_router(amenities_router)
router.include_router(properties_router)
router.include_router(trails_router)
router.include_router(map_features_router)
router.include_router(must_sees_router)
router.include_router(events_router)
router.include_router(alerts_router)
router.include_router(shop_categories_router)
router.include_router(editing_router)
router.include_router(history_router)
router.include_router(images_router)
