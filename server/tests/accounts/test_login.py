from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from sqlalchemy import select

from tamarack.accounts.models import AttemptCounter
from tamarack.database import open_transaction
from tests.accounts.helpers import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    advance_clock,
    create_account,
    is_signed_in,
    sign_in,
)


@pytest.fixture(autouse=True)
def account(use_fast_hashing):
    return create_account()


def fail_logins(client, count, email=EMAIL):
    return [sign_in(client, email, "wrong password").status_code for _ in range(count)]


def build_cookie_header(token):
    return {"Cookie": f"tamarack_login={token}"}


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/admin/auth/password", json=body)


def test_signing_in_identifies_the_user(client, account):
    sign_in(client)

    assert client.get("/admin/auth/login").json() == {
        "user": {"id": account.id, "name": "Test editor", "email": EMAIL, "role": "editor"}
    }


def test_an_anonymous_caller_has_no_user(client):
    assert client.get("/admin/auth/login").json() == {"user": None}


def test_the_email_ignores_case_and_outer_spaces(client):
    assert sign_in(client, " Ranger@Example.ORG ").status_code == 200


def test_the_cookie_is_http_only_secure_and_same_site(client):
    attributes = sign_in(client).headers["set-cookie"].lower().split("; ")

    assert {"httponly", "secure", "samesite=strict", "path=/admin"} <= set(attributes)


def test_development_can_turn_off_the_secure_attribute(client, monkeypatch):
    monkeypatch.setenv("SECURE_COOKIE", "false")

    assert "secure" not in sign_in(client).headers["set-cookie"].lower().split("; ")


def test_a_wrong_password_and_an_unknown_email_get_the_same_answer(client):
    wrong_password = sign_in(client, password="wrong password")
    unknown_email = sign_in(client, "nobody@example.org")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


@pytest.mark.parametrize(
    ("stored", "typed", "expected_status"),
    [
        ("x" * 72 + "a", "x" * 72 + "b", 401),
        (" spaces are kept ", "spaces are kept", 401),
        ("cr\u00e8me de la cr\u00e8me", "cre\u0300me de la cre\u0300me", 200),
        (PASSWORD, PASSWORD + "\x00", 401),
    ],
)
def test_the_whole_password_is_compared_as_unicode_text(client, stored, typed, expected_status):
    create_account("other@example.org", password=stored)

    assert sign_in(client, "other@example.org", typed).status_code == expected_status


def test_a_token_expires_after_14_days(client):
    headers = build_cookie_header(sign_in(client).cookies["tamarack_login"])

    with advance_clock(days=14, minutes=1):
        assert client.get("/admin/overview", headers=headers).status_code == 401


def test_a_token_signed_with_another_key_is_refused(client):
    token = sign_in(client).cookies["tamarack_login"]
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = build_cookie_header(jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256"))

    assert client.get("/admin/overview", headers=headers).status_code == 401


def test_signing_out_invalidates_the_token(client):
    headers = build_cookie_header(sign_in(client).cookies["tamarack_login"])

    client.delete("/admin/auth/login")

    assert client.get("/admin/overview", headers=headers).status_code == 401


def test_signing_out_leaves_other_browsers_signed_in(client, create_browser):
    phone = create_browser()
    sign_in(phone)
    sign_in(client)

    client.delete("/admin/auth/login")

    assert is_signed_in(phone)


def test_a_password_change_ends_every_other_login(client, create_browser):
    phone = create_browser()
    sign_in(phone)
    sign_in(client)

    change_password(client)

    assert (is_signed_in(client), is_signed_in(phone)) == (True, False)


def test_a_password_change_needs_the_current_password(client):
    sign_in(client)

    assert list(change_password(client, "wrong").json()["fieldErrors"]) == ["currentPassword"]


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
def test_the_eleventh_failure_is_rate_limited(client, email):
    assert fail_logins(client, 11, email) == [401] * 10 + [429]


def test_the_limit_refuses_the_right_password_and_names_itself(client):
    fail_logins(client, 10)

    response = sign_in(client)

    assert response.status_code == 429
    assert "10 wrong passwords in 15 minutes" in response.json()["message"]


def test_parallel_attempts_cannot_exceed_the_limit(client):
    with ThreadPoolExecutor(8) as executor:
        statuses = list(executor.map(lambda _: fail_logins(client, 1)[0], range(24)))

    assert sorted(statuses) == [401] * 10 + [429] * 14


def test_the_limit_ends_after_15_minutes(client):
    fail_logins(client, 11)

    with advance_clock(minutes=15, seconds=1):
        assert sign_in(client).status_code == 200


def test_failures_from_one_address_do_not_lock_out_another(create_browser):
    fail_logins(create_browser("192.0.2.1"), 11)

    assert sign_in(create_browser("192.0.2.2")).status_code == 200


def test_a_successful_login_resets_the_count(client):
    fail_logins(client, 9)
    sign_in(client)

    assert fail_logins(client, 10) == [401] * 10


def test_the_limiter_stores_neither_ip_nor_email_address(create_browser):
    fail_logins(create_browser("192.0.2.77"), 1)

    with open_transaction() as session:
        stored_row = str(session.execute(select(AttemptCounter.__table__)).one())
    assert "192.0.2.77" not in stored_row
    assert "ranger" not in stored_row


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [
        ({"Sec-Fetch-Site": "same-origin"}, 201),
        ({"Origin": "https://testserver"}, 201),
        ({"Sec-Fetch-Site": "cross-site"}, 403),
        ({"Sec-Fetch-Site": "same-site"}, 403),
        ({"Origin": "https://other.example.org"}, 403),
        ({"Origin": "null"}, 403),
    ],
)
def test_a_write_must_come_from_the_same_origin(client, headers, expected_status):
    sign_in(client)

    response = client.post("/admin/regions", json={"name": "Lakes"}, headers=headers)

    assert response.status_code == expected_status


def test_another_origin_cannot_sign_a_browser_in(client):
    client.headers["Sec-Fetch-Site"] = "cross-site"

    assert sign_in(client).status_code == 403
