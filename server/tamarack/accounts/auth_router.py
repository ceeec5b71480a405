"""Signing in and setting a password. Only `change_password` needs a login."""

from fastapi import APIRouter, BackgroundTasks, Depends, HTTPException, Response
from sqlalchemy.orm import Session

from tamarack.accounts import links, logins
from tamarack.accounts.cookies import reject_cross_origin_write, set_login_cookie
from tamarack.accounts.dependencies import ClientAddress, CurrentUser, LoginId, OptionalUser
from tamarack.accounts.models import User
from tamarack.accounts.rate_limits import RESET_REQUEST_LIMIT
from tamarack.accounts.schemas import (
    Credentials,
    LoginState,
    PasswordChange,
    PasswordLinkConfirmation,
    PasswordLinkOwner,
    PasswordLinkToken,
    PasswordResetRequest,
    SignedInUser,
)
from tamarack.database import DatabaseSession
from tamarack.errors import FieldError

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(reject_cross_origin_write)])


def start_login(session: Session, response: Response, user: User) -> LoginState:
    set_login_cookie(response, logins.create_login(session, user))
    return LoginState(user=SignedInUser.model_validate(user))


@router.get("/login")
async def get_login(user: OptionalUser) -> LoginState:
    """Who is signed in, if anyone."""
    return LoginState(user=user)


@router.post("/login")
def sign_in(
    session: DatabaseSession, response: Response, address: ClientAddress, body: Credentials
) -> LoginState:
    user = logins.authenticate_user(session, body, address)
    if user is None:
        raise HTTPException(401, "The email or password is incorrect.")
    return start_login(session, response, user)


@router.delete("/login", status_code=204)
def sign_out(session: DatabaseSession, response: Response, login_id: LoginId) -> None:
    if login_id:
        logins.delete_login(session, login_id)
    set_login_cookie(response, None)


@router.put("/password")
def change_password(
    current_user: CurrentUser,
    session: DatabaseSession,
    response: Response,
    address: ClientAddress,
    body: PasswordChange,
) -> LoginState:
    """End every login of the account, and start a new one for the caller."""
    credentials = Credentials(email=current_user.email, password=body.current_password)
    user = logins.authenticate_user(session, credentials, address)
    if user is None:
        raise FieldError("currentPassword", "This isn’t your current password.")
    logins.set_password(session, user, body.new_password)
    return start_login(session, response, user)


@router.post("/password-reset", status_code=204)
def request_password_reset(background_tasks: BackgroundTasks, body: PasswordResetRequest) -> None:
    """Mail a link if the address has an account. The answer is the same if it has none."""
    links.require_mail()
    RESET_REQUEST_LIMIT.count_attempt(body.email)
    background_tasks.add_task(links.send_reset_link, body.email)


@router.post("/password-reset/check", response_model=PasswordLinkOwner)
def check_password_link(session: DatabaseSession, body: PasswordLinkToken) -> User:
    """Whose invitation or reset link this is. The link stays usable."""
    return links.get_link_owner(session, body.token)


@router.post("/password-reset/confirm")
def confirm_password_link(
    session: DatabaseSession, response: Response, body: PasswordLinkConfirmation
) -> LoginState:
    """Use an invitation or reset link to set the password, and sign in."""
    user = links.get_link_owner(session, body.token)
    logins.set_password(session, user, body.password)
    return start_login(session, response, user)
