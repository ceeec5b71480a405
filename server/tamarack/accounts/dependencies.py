"""Route dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, HTTPException, Request

from tamarack.accounts.cookies import login_cookie, reject_cross_origin_write
from tamarack.accounts.logins import decode_login_id, find_login_user
from tamarack.accounts.models import Role
from tamarack.accounts.schemas import SignedInUser
from tamarack.database import open_transaction


async def get_login_id(
    token: Annotated[str | None, Depends(login_cookie)],
    _: Annotated[None, Depends(reject_cross_origin_write)],
) -> str | None:
    return decode_login_id(token)


LoginId = Annotated[str | None, Depends(get_login_id)]


def find_current_user(login_id: LoginId) -> SignedInUser | None:
    """Uses its own short transaction, so that a long upload holds no connection."""
    if login_id is None:
        return None
    with open_transaction() as session:
        user = find_login_user(session, login_id)
        return SignedInUser.model_validate(user) if user else None


OptionalUser = Annotated[SignedInUser | None, Depends(find_current_user)]


async def get_current_user(user: OptionalUser) -> SignedInUser:
    if user is None:
        raise HTTPException(401, "Sign in to continue.")
    return user


CurrentUser = Annotated[SignedInUser, Depends(get_current_user)]


async def require_admin(user: CurrentUser) -> None:
    if user.role != Role.ADMIN:
        raise HTTPException(403, "Only an admin can manage staff.")


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
