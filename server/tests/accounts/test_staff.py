from concurrent.futures import ThreadPoolExecutor

import pytest
from typer.testing import CliRunner

from tamarack.accounts.staff import delete_user
from tamarack.cli import app as cli
from tamarack.database import open_transaction
from tamarack.errors import ConflictError
from tests.accounts.helpers import (
    ADMIN_EMAIL,
    EMAIL,
    PASSWORD,
    advance_clock,
    confirm_link,
    create_account,
    is_signed_in,
    request_reset,
    sign_in,
    update_member,
)


def invite(client, email=EMAIL, role="editor"):
    return client.post("/admin/staff", json={"email": email, "name": "Zoë", "role": role})


def get_own_id(client):
    return client.get("/admin/auth/login").json()["user"]["id"]


def list_emails(client, **query):
    return [item["email"] for item in client.get("/admin/staff", params=query).json()["items"]]


def run_create_admin(password):
    arguments = ["create-admin", "--email", ADMIN_EMAIL, "--name", "First Admin"]
    return CliRunner().invoke(cli, arguments, input=f"{password}\n{password}\n")


def test_create_admin_makes_an_account_that_can_sign_in(client):
    run_create_admin(PASSWORD)

    assert sign_in(client, ADMIN_EMAIL).json()["user"]["role"] == "admin"


def test_create_admin_refuses_a_short_password():
    result = run_create_admin("short")

    assert result.exit_code == 2
    assert "12" in result.output


def test_create_admin_does_not_overwrite_an_account(client):
    create_account(ADMIN_EMAIL)

    assert run_create_admin("some other password").exit_code == 2
    assert sign_in(client, ADMIN_EMAIL).json()["user"]["role"] == "editor"


def test_an_invitation_link_signs_the_new_member_in(admin_client, client, mailbox):
    invite(admin_client)

    user = confirm_link(client, mailbox.get_last_token()).json()["user"]

    assert (user["name"], user["role"]) == ("Zoë", "editor")
    assert is_signed_in(client)


@pytest.mark.usefixtures("mailbox")
def test_an_invited_member_cannot_sign_in_before_accepting(admin_client, client):
    invite(admin_client)

    assert sign_in(client).status_code == 401


def test_an_invitation_expires_after_7_days(admin_client, client, mailbox):
    invite(admin_client)

    with advance_clock(days=7, seconds=1):
        assert confirm_link(client, mailbox.get_last_token()).status_code == 410


def test_an_invitation_can_be_sent_again(admin_client, client, mailbox):
    member_id = invite(admin_client).json()["id"]

    admin_client.post(f"/admin/staff/{member_id}/invitation")

    assert len(mailbox.messages) == 2
    assert confirm_link(client, mailbox.get_last_token()).status_code == 200


def test_a_refused_mail_creates_no_account(admin_client, mailbox):
    mailbox.reply = "554 Refused"

    assert invite(admin_client).status_code == 503
    assert list_emails(admin_client) == [ADMIN_EMAIL]


@pytest.mark.parametrize("email", ["ADMIN@example.org", "no-at-sign", "a@example.org\nBcc: b"])
def test_a_duplicate_or_invalid_email_is_a_field_error(admin_client, email):
    assert list(invite(admin_client, email).json()["fieldErrors"]) == ["email"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("POST", ""),
        ("GET", "/1"),
        ("PUT", "/1"),
        ("DELETE", "/1"),
        ("POST", "/1/invitation"),
    ],
)
def test_an_editor_cannot_manage_staff(client, method, path):
    create_account()
    sign_in(client)

    assert client.request(method, f"/admin/staff{path}").status_code == 403


def test_staff_can_be_searched(admin_client):
    create_account()

    assert list_emails(admin_client, search="RANGER") == [EMAIL]


def test_deactivation_ends_logins_for_good(admin_client, client):
    member = create_account()
    sign_in(client)

    update_member(admin_client, member.id, isActive=False)
    update_member(admin_client, member.id, isActive=True)

    assert not is_signed_in(client)


def test_a_deactivated_member_can_neither_sign_in_nor_reset(admin_client, client, mailbox):
    update_member(admin_client, create_account().id, isActive=False)

    request_reset(client)

    assert sign_in(client).status_code == 401
    assert mailbox.messages == []


def test_a_demotion_applies_to_an_existing_login(admin_client, client):
    member = create_account(role="admin")
    sign_in(client)

    update_member(admin_client, member.id, role="editor")

    assert client.get("/admin/staff").status_code == 403


def test_a_stale_update_is_refused(admin_client):
    member = create_account()
    update_member(admin_client, member.id, name="First edit")

    assert update_member(admin_client, member.id, name="Second", version=1).status_code == 409


def test_history_keeps_the_name_of_a_removed_member(admin_client, client):
    member = create_account()
    sign_in(client)
    client.post("/admin/regions", json={"name": "Lakes"})

    admin_client.delete(f"/admin/staff/{member.id}")

    assert not is_signed_in(client)
    assert admin_client.get("/admin/history").json()["items"][0]["authorName"] == "Test editor"


@pytest.mark.parametrize("changes", [{"role": "editor"}, {"isActive": False}])
def test_the_last_admin_cannot_step_down(admin_client, changes):
    assert update_member(admin_client, get_own_id(admin_client), **changes).status_code == 409


@pytest.mark.usefixtures("mailbox")
def test_an_open_invitation_does_not_replace_the_last_admin(admin_client):
    invite(admin_client, role="admin")

    assert admin_client.delete(f"/admin/staff/{get_own_id(admin_client)}").status_code == 409


def test_two_admins_cannot_both_leave_at_once():
    admin_ids = [create_account(email, role="admin").id for email in (ADMIN_EMAIL, EMAIL)]

    def remove_admin(admin_id):
        try:
            with open_transaction() as session:
                delete_user(session, admin_id)
        except ConflictError:
            return "refused"
        return "removed"

    with ThreadPoolExecutor(2) as executor:
        assert sorted(executor.map(remove_admin, admin_ids)) == ["refused", "removed"]
