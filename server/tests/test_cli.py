"""The `tamarack` command, run as an operator runs it."""

import os
import re
import subprocess
import sys
from pathlib import Path

import httpx2
import pytest
from websockets.sync.client import connect

from tamarack.database import get_database_url

# Poetry may give the script a relative shebang, so the interpreter is explicit.
COMMAND = [sys.executable, Path(sys.executable).with_name("tamarack")]


def run_command(*arguments, **variables):
    return subprocess.run(
        [*COMMAND, *arguments], env=os.environ | variables, capture_output=True, text=True
    )


def test_migrate_needs_only_the_database_url():
    result = run_command("migrate", SECRET_KEY="", TIME_ZONE="", MEDIA_DIRECTORY="")

    assert (result.returncode, result.stdout) == (0, "The database is up to date.\n")


def test_unusable_database_gets_a_message_without_a_traceback():
    url = get_database_url().set(database="tamarack_missing")

    result = run_command("migrate", DATABASE_URL=url.render_as_string(hide_password=False))

    assert result.returncode == 1
    assert result.stderr.startswith("Cannot use the database at DATABASE_URL")


def test_serve_names_each_missing_or_invalid_variable():
    result = run_command("serve", SECRET_KEY="", TIME_ZONE="Eastern")

    assert result.returncode == 1
    assert re.findall(r"^  (\w+):", result.stderr, re.MULTILINE) == ["SECRET_KEY", "TIME_ZONE"]


@pytest.fixture
def server_process():
    command = [*COMMAND, "serve", "--port", "0"]
    with subprocess.Popen(
        command, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True
    ) as process:
        yield process
        process.terminate()


def wait_for_address(process):
    for line in process.stdout:
        if match := re.search(r"running on http://(\S+)", line):
            return match[1]
    raise AssertionError("the server exited before it listened")


def test_server_logs_no_visitor_address_or_push_token(server_process):
    address = wait_for_address(server_process)

    httpx2.put(f"http://{address}/devices/apns.0123456789abcdef", json={}, trust_env=False)
    with connect(f"ws://{address}/content/revisions", proxy=None) as websocket:
        websocket.recv()
    server_process.terminate()

    log = server_process.stdout.read()
    assert "Finished server process" in log
    assert "127.0.0.1" not in log
    assert "0123456789abcdef" not in log
