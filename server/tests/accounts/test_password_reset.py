from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from tamarack.accounts.models import PasswordLink
from tamarack.database import open_transaction
from tests.accounts.helpers import (
    EMAIL,
    NEW_PASSWORD,
    advance_clock,
    confirm_link,
    create_account,
    is_signed_in,
    request_reset,
    sign_in,
)


@pytest.fixture(autouse=True)
def account(use_fast_hashing):
    return create_account()


@pytest.fixture
def token(client, mailbox):
    request_reset(client)
    return mailbox.get_last_token()


def test_the_link_is_mailed_with_the_configured_console_url(mailbox, token):
    (message,) = mailbox.messages

    assert message["To"] == EMAIL
    assert f"https://parks.example.org/console/set-password#{token}" in message.get_content()


def test_the_link_replaces_the_password(client, token):
    confirm_link(client, token)

    assert sign_in(client).status_code == 401
    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_a_reset_ends_existing_logins(client, create_browser, token):
    phone = create_browser()
    sign_in(phone)

    confirm_link(client, token)

    assert (is_signed_in(client), is_signed_in(phone)) == (True, False)


def test_the_link_works_once_even_in_parallel(client, token):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: confirm_link(client, token), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_using_a_link_invalidates_the_others(client, mailbox, token):
    request_reset(client)
    confirm_link(client, mailbox.get_last_token())

    assert confirm_link(client, token).status_code == 410


def test_the_link_expires_after_an_hour(client, token):
    with advance_clock(hours=1, seconds=1):
        assert confirm_link(client, token).status_code == 410


def test_checking_a_link_does_not_use_it(client, token):
    owner = client.post("/admin/auth/password-reset/check", json={"token": token}).json()

    assert owner == {"name": "Test editor", "email": EMAIL, "hasPassword": True}
    assert confirm_link(client, token).status_code == 200


def test_a_short_password_is_refused_and_the_link_stays_usable(client, token):
    field_errors = confirm_link(client, token, "eleven char").json()["fieldErrors"]

    assert field_errors == {"password": "Use at least 12 characters."}
    assert confirm_link(client, token).status_code == 200


def test_the_database_does_not_hold_the_token(token):
    with open_transaction() as session:
        assert token not in str(session.execute(select(PasswordLink.__table__)).one())


def test_an_unknown_email_gets_the_same_answer_and_no_mail(client, mailbox):
    assert request_reset(client, "nobody@example.org").status_code == 204
    assert mailbox.messages == []


def test_a_mail_failure_does_not_reveal_the_account(client, mailbox):
    mailbox.reply = "554 Refused"

    assert request_reset(client).status_code == 204


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
@pytest.mark.usefixtures("mailbox")
def test_the_sixth_request_is_rate_limited(client, email):
    assert [request_reset(client, email).status_code for _ in range(6)] == [204] * 5 + [429]


def test_a_server_without_mail_names_the_missing_settings(client):
    assert "SMTP_HOST" in request_reset(client).json()["message"]


def test_mail_is_not_sent_in_plain_text_when_starttls_is_unavailable(client, mailbox, monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    request_reset(client)

    assert mailbox.messages == []
