from datetime import UTC, datetime, timedelta

import time_machine

from tamarack.accounts.schemas import NewAccount
from tamarack.accounts.staff import create_user_with_password
from tamarack.database import open_transaction

ADMIN_EMAIL = "admin@example.org"
EMAIL = "ranger@example.org"
PASSWORD = "correct horse battery"
NEW_PASSWORD = "a different passphrase"


def create_account(email=EMAIL, role="editor", password=PASSWORD):
    account = NewAccount(email=email, name=f"Test {role}", role=role, password=password)
    with open_transaction() as session:
        return create_user_with_password(session, account)


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/admin/auth/login", json={"email": email, "password": password})


def is_signed_in(client):
    return client.get("/admin/overview").status_code == 200


def request_reset(client, email=EMAIL):
    return client.post("/admin/auth/password-reset", json={"email": email})


def confirm_link(client, token, password=NEW_PASSWORD):
    body = {"token": token, "password": password}
    return client.post("/admin/auth/password-reset/confirm", json=body)


def update_member(client, member_id, **changes):
    member = client.get(f"/admin/staff/{member_id}").json()
    return client.put(f"/admin/staff/{member_id}", json=member | changes)


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))
