from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tamarack.accounts import staff
from tamarack.accounts.dependencies import CurrentUser, require_admin
from tamarack.accounts.links import send_invitation
from tamarack.accounts.models import User
from tamarack.accounts.schemas import StaffInvitation, StaffMember, StaffQuery, StaffUpdate
from tamarack.database import DatabaseSession
from tamarack.editing.listing import RecordPage
from tamarack.editing.schemas import Page
from tamarack.errors import ConflictError
from tamarack.schemas import RecordId

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(require_admin)])


@router.get("", response_model=Page[StaffMember])
def list_staff(session: DatabaseSession, query: Annotated[StaffQuery, Query()]) -> RecordPage[User]:
    return staff.list_users(session, query)


@router.post("", response_model=StaffMember, status_code=201)
def invite_staff_member(
    session: DatabaseSession, admin: CurrentUser, body: StaffInvitation
) -> User:
    """Create the account and mail its invitation. If the mail fails, nothing is created."""
    user = staff.create_user(session, body)
    send_invitation(session, user, admin.name)
    return user


@router.get("/{id}", response_model=StaffMember)
def get_staff_member(session: DatabaseSession, id: RecordId) -> User:
    return staff.get_user(session, id)


@router.put("/{id}", response_model=StaffMember)
def update_staff_member(session: DatabaseSession, id: RecordId, body: StaffUpdate) -> User:
    return staff.update_user(session, id, body)


@router.delete("/{id}", status_code=204)
def delete_staff_member(session: DatabaseSession, id: RecordId) -> None:
    staff.delete_user(session, id)


@router.post("/{id}/invitation", status_code=204)
def resend_invitation(session: DatabaseSession, admin: CurrentUser, id: RecordId) -> None:
    user = staff.get_user(session, id)
    if user.has_password or not user.is_active:
        raise ConflictError("This account has no open invitation.")
    send_invitation(session, user, admin.name)
