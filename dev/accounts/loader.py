"""Creates the test logins of logins.json."""

import json
from pathlib import Path

from sqlalchemy import exists, select

from tamarack.accounts.models import User
from tamarack.accounts.schemas import NewAccount
from tamarack.accounts.staff import create_user_with_password
from tamarack.database import open_transaction

LOGINS_PATH = Path(__file__).with_name("logins.json")


def load_test_logins() -> None:
    """Does nothing if the database has any account, so a real one never gains these."""
    with open_transaction() as session:
        if session.scalar(select(exists(User.id))):
            return
        for login in json.loads(LOGINS_PATH.read_text()).values():
            create_user_with_password(session, NewAccount.model_validate(login))
