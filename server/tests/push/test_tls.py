"""The other tests use cleartext. Real gateways are reached through TLS, and APNs through ALPN."""

from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization

from tamarack.push.keys import create_key_file, load_key_file
from tests.push.support import PLATFORMS, Gateway, get_counts, post_alert, run_gateway, wait_until


@pytest.fixture(scope="module")
def tls_file(tmp_path_factory):
    """A key and its self-signed certificate for 127.0.0.1."""
    path = tmp_path_factory.mktemp("tls") / "gateway.pem"
    create_key_file(path)
    key = load_key_file(path)
    name = x509.Name.from_rfc4514_string("CN=Fake gateway")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    path.write_bytes(path.read_bytes() + certificate.public_bytes(serialization.Encoding.PEM))
    return path


@pytest.fixture(scope="module")
def gateway_origin(key_directory, tls_file):
    with run_gateway(key_directory, "--tls-file", tls_file) as port:
        yield f"https://127.0.0.1:{port}"


@pytest.fixture
def group(gateway_origin, editor_client, park):
    """An alert with one follower on each platform."""
    for platform in PLATFORMS:
        Gateway(gateway_origin).register_phone(platform, park.id)
    return post_alert(editor_client, park.id)


def test_a_trusted_gateway_is_reached(editor_client, group, tls_file, start_worker, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tls_file))

    start_worker()

    wait_until(lambda: get_counts(editor_client, group)["queued"] == 0)
    assert get_counts(editor_client, group) == {"queued": 0, "sent": 2, "failed": 0}


def test_an_untrusted_certificate_is_refused(editor_client, group, start_worker):
    worker = start_worker()

    wait_until(lambda: all(f"{platform}: 1 ×" in worker.read_log() for platform in PLATFORMS))

    assert get_counts(editor_client, group) == {"queued": 2, "sent": 0, "failed": 0}
