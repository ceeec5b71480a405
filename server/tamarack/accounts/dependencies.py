from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, HTTPException


@dataclass(frozen=True)
class SignedInUser:
    id: str
    name: str
    email: str
    role: str


def get_current_user() -> SignedInUser:
    raise HTTPException(401, "Sign in to continue.")


CurrentUser = Annotated[SignedInUser, Depends(get_current_user)]
