"""Creating, changing and removing accounts."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tamarack.accounts.logins import revoke_access
from tamarack.accounts.models import Role, User
from tamarack.accounts.passwords import hash_password
from tamarack.accounts.schemas import NewAccount, StaffInvitation, StaffQuery, StaffUpdate
from tamarack.editing.listing import RecordPage, fetch_page, matches_search
from tamarack.errors import STALE_VERSION_MESSAGE, ConflictError, FieldError, NotFoundError


def list_users(session: Session, query: StaffQuery) -> RecordPage[User]:
    statement = select(User).where(matches_search(query.search, User.name, User.email))
    return fetch_page(session, statement, query)


def get_user(session: Session, user_id: str) -> User:
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        raise NotFoundError("This account no longer exists. Someone may have removed it.")
    return user


def create_user(session: Session, details: StaffInvitation) -> User:
    """Create an account with no password."""
    user = session.scalar(
        insert(User)
        .values(email=details.email, name=details.name, role=details.role)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise FieldError("email", "Someone on the staff already has this address.")
    return user


def create_user_with_password(session: Session, account: NewAccount) -> User:
    user = create_user(session, account)
    user.password_hash = hash_password(account.password)
    return user


def require_other_admin(session: Session, user_id: str) -> None:
    """Refuse if `user_id` is the only admin who can sign in.

    The row locks stop two admins from removing each other at the same moment.
    """
    admin_ids = session.scalars(
        select(User.id)
        .where(User.role == Role.ADMIN, User.is_active, User.password_hash.is_not(None))
        .order_by(User.id)
        .with_for_update()
    ).all()
    if list(admin_ids) == [user_id]:
        raise ConflictError("This is the only admin. Make someone else an admin first.")


def update_user(session: Session, user_id: str, update: StaffUpdate) -> User:
    if update.role != Role.ADMIN or not update.is_active:
        require_other_admin(session, user_id)
    user = get_user(session, user_id)
    if user.version != update.version:
        raise ConflictError(STALE_VERSION_MESSAGE)
    user.name = update.name
    user.role = update.role
    user.is_active = update.is_active
    user.version += 1
    if not user.is_active:
        revoke_access(session, user)
    return user


def delete_user(session: Session, user_id: str) -> None:
    """History keeps the name of the deleted user."""
    require_other_admin(session, user_id)
    session.delete(get_user(session, user_id))
