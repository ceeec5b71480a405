import subprocess
import sys
from pathlib import Path

import pytest
from dev.push import apns
from dev.push.keys import APNS_KEY_NAME, VAPID_KEY_NAME, create_development_keys

from tamarack.push.settings import get_push_settings
from tests.factories import create_property
from tests.push.support import PLATFORMS, Gateway, run_gateway, wait_until


@pytest.fixture(scope="session")
def key_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("push_keys")
    create_development_keys(directory)
    return directory


@pytest.fixture(scope="session")
def gateway_origin(key_directory):
    with run_gateway(key_directory) as port:
        yield f"http://127.0.0.1:{port}"


@pytest.fixture(autouse=True)
def push_environment(monkeypatch, gateway_origin, key_directory):
    """Points both senders at the fake gateways, so that no test can reach a real one."""
    environment = {
        "APNS_KEY_FILE": str(key_directory / APNS_KEY_NAME),
        "APNS_KEY_ID": apns.KEY_ID,
        "APNS_TEAM_ID": apns.TEAM_ID,
        "APNS_URL": gateway_origin,
        "VAPID_KEY_FILE": str(key_directory / VAPID_KEY_NAME),
        "VAPID_SUBJECT": "mailto:operator@example.org",
        "WEB_PUSH_ALLOWED_ORIGINS": gateway_origin,
        "PUSH_TIMEOUT_SECONDS": "60",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    get_push_settings.cache_clear()
    yield
    get_push_settings.cache_clear()


@pytest.fixture
def without_apns(monkeypatch):
    for name in ("APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID"):
        monkeypatch.delenv(name)


@pytest.fixture
def without_credentials(monkeypatch, without_apns):
    for name in ("VAPID_KEY_FILE", "VAPID_SUBJECT"):
        monkeypatch.delenv(name)


@pytest.fixture
def gateway(gateway_origin):
    gateway = Gateway(gateway_origin)
    yield gateway
    gateway.release_responses()
    gateway.client.delete("/requests")
    gateway.client.close()


@pytest.fixture(params=PLATFORMS)
def platform(request):
    return request.param


@pytest.fixture
def park():
    return create_property(name="Cedar Falls State Park")


@pytest.fixture
def start_worker(tmp_path):
    """Starts `tamarack worker` processes, and returns each once it is running."""
    processes = []

    def start_process():
        log_path = tmp_path / f"worker{len(processes)}.log"
        with log_path.open("w") as log:
            command = [sys.executable, Path(sys.executable).with_name("tamarack"), "worker"]
            process = subprocess.Popen(command, stderr=log)
        processes.append(process)
        process.read_log = log_path.read_text
        wait_until(lambda: "tamarack.push.worker" in process.read_log() or process.poll())
        assert process.poll() is None, process.read_log()
        return process

    yield start_process
    for process in processes:
        process.kill()
        process.wait()
