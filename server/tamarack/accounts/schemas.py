from typing import Annotated, Literal

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from tamarack.accounts.models import Role
from tamarack.editing.schemas import ListQuery, Versioned
from tamarack.schemas import ApiModel, Instant, Name

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200


def normalize_email(text: str) -> str:
    try:
        address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address such as name@example.org.") from error
    return str(address.ascii_email).lower()


Email = Annotated[
    str, StringConstraints(min_length=1, max_length=254), AfterValidator(normalize_email)
]
Password = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=1, max_length=MAX_PASSWORD_LENGTH)
]
NewPassword = Annotated[
    str,
    StringConstraints(
        strip_whitespace=False, min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH
    ),
]


class SignedInUser(ApiModel):
    id: str
    name: str
    email: str
    role: Role


class LoginState(ApiModel):
    user: SignedInUser | None


class Credentials(ApiModel):
    email: Email
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordLinkToken(ApiModel):
    token: str = Field(max_length=200)


class PasswordLinkConfirmation(PasswordLinkToken):
    password: NewPassword


class PasswordLinkOwner(ApiModel):
    name: str
    email: str
    has_password: bool = Field(description="False for an invitation.")


class StaffMember(SignedInUser):
    is_active: bool
    has_password: bool = Field(description="False until the invitation is accepted.")
    last_signed_in_at: Instant | None
    version: int


class StaffInvitation(ApiModel):
    email: Email
    name: Name
    role: Role


class NewAccount(StaffInvitation):
    password: NewPassword


class StaffUpdate(Versioned):
    name: Name
    role: Role
    is_active: bool


class StaffQuery(ListQuery):
    sort: Literal["name", "email", "role", "lastSignedInAt"] = "name"
