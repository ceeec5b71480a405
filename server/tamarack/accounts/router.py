from fastapi import APIRouter

from tamarack.accounts import auth_router, staff_router
from tamarack.security import ADMIN_PREFIX

router = APIRouter(prefix=ADMIN_PREFIX)
router.include_router(auth_router.router)
router.include_router(staff_router.router)
