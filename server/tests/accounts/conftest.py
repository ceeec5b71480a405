import re
import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from tamarack.accounts.cookies import get_cookie_settings
from tamarack.accounts.passwords import PASSWORD_CONTEXT
from tamarack.mail.settings import get_mail_settings
from tests.accounts.helpers import ADMIN_EMAIL, create_account, sign_in


class Mailbox:
    """An aiosmtpd handler that keeps what it receives."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    def get_last_token(self):
        return re.search(r"#(\S+)", self.messages[-1].get_content())[1]


@pytest.fixture(autouse=True)
def use_fast_hashing():
    configuration = PASSWORD_CONTEXT.to_dict()
    PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)
    yield
    PASSWORD_CONTEXT.load(configuration)


@pytest.fixture(autouse=True)
def reset_account_settings(monkeypatch):
    for name in ("SMTP_HOST", "SECURE_COOKIE"):
        monkeypatch.delenv(name, raising=False)
    get_mail_settings.cache_clear()
    get_cookie_settings.cache_clear()
    yield
    get_mail_settings.cache_clear()
    get_cookie_settings.cache_clear()


@pytest.fixture
def mailbox(monkeypatch, reset_account_settings):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=port, ready_timeout=60)
    controller.start()
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(port))
    monkeypatch.setenv("SMTP_SECURITY", "none")
    monkeypatch.setenv("MAIL_FROM", "Tamarack <tamarack@example.org>")
    monkeypatch.setenv("CONSOLE_URL", "https://parks.example.org/console/")
    yield mailbox
    controller.stop()


@pytest.fixture
def create_browser(app, client):
    """Returns a factory of clients with their own cookies. `client` runs the app's lifespan."""

    def create_client(address="192.0.2.1"):
        return TestClient(app, base_url="https://testserver", client=(address, 50000))

    return create_client


@pytest.fixture
def admin_client(create_browser):
    create_account(ADMIN_EMAIL, role="admin")
    browser = create_browser()
    sign_in(browser, ADMIN_EMAIL)
    return browser
