"""Settings, keys and the commands that an operator uses."""

import pytest
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from dev.push.crypto import encode_base64url, encode_public_key
from pydantic import ValidationError
from typer.testing import CliRunner

from tamarack.cli import app
from tamarack.push.settings import PushSettings


def run_command(*arguments):
    return CliRunner().invoke(app, [str(argument) for argument in arguments])


def test_create_vapid_key_prints_the_public_key_of_a_private_file(tmp_path):
    path = tmp_path / "vapid.pem"

    result = run_command("create-vapid-key", path)

    point = encode_public_key(load_pem_private_key(path.read_bytes(), None))
    assert result.output == f"VAPID_PUBLIC_KEY={encode_base64url(point)}\n"
    assert path.stat().st_mode & 0o777 == 0o600


def test_create_vapid_key_keeps_an_existing_key(tmp_path):
    outputs = [run_command("create-vapid-key", tmp_path / "vapid.pem").output for _ in range(2)]

    assert outputs[0] == outputs[1]


@pytest.mark.parametrize(
    ("content", "expected_message"), [(None, "No such file"), ("not a key", "P-256 private key")]
)
def test_the_worker_names_an_unusable_key_file(monkeypatch, tmp_path, content, expected_message):
    path = tmp_path / "AuthKey.p8"
    if content:
        path.write_text(content)
    monkeypatch.setenv("APNS_KEY_FILE", str(path))

    result = run_command("worker")

    assert result.exit_code == 1
    assert str(path) in result.output
    assert expected_message in result.output


@pytest.mark.parametrize(
    "variable", ["APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "VAPID_KEY_FILE", "VAPID_SUBJECT"]
)
def test_incomplete_credentials_are_refused(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match="must be set together with"):
        PushSettings()


def test_allowed_origins_are_split_and_normalized(monkeypatch):
    monkeypatch.setenv(
        "WEB_PUSH_ALLOWED_ORIGINS", "https://Push.Example.org/, https://b.example:443"
    )

    assert PushSettings().web_push_allowed_origins == (
        "https://push.example.org",
        "https://b.example",
    )


@pytest.mark.parametrize(
    "origin", ["push.example.org", "http://push.example.org", "https://push.example.org/send"]
)
def test_an_origin_must_be_https_without_a_path(monkeypatch, origin):
    monkeypatch.setenv("WEB_PUSH_ALLOWED_ORIGINS", origin)

    with pytest.raises(ValidationError, match="web_push_allowed_origins"):
        PushSettings()
