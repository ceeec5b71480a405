"""Input far past each limit is refused by a server that lacks the memory to hold it."""

import json
import socket
from http.client import HTTPResponse
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from PIL import Image

from tamarack.body_limits import MEGABYTE
from tests.faults.support import create_credentials, register_device, run_server, sign_in
from tests.push.support import WAIT_TIMEOUT_SECONDS, wait_until

MEMORY_CAP_MEGABYTES = 500
OVERSIZED_MEGABYTES = 600
BODY_LIMITS = [
    ("/admin/regions", "application/json", "1 MB"),
    ("/admin/trails", "application/json", "10 MB"),
    ("/admin/images", "multipart/form-data; boundary=boundary", "20 MB"),
    ("/admin/imports?fileName=trails.csv&kind=trails", "application/octet-stream", "250 MB"),
]
MULTIPART_HEAD = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    directory = tmp_path_factory.mktemp("capped_server")
    # NumPy would otherwise reserve memory for every core of the machine.
    with run_server(directory, MEMORY_CAP_MEGABYTES, OPENBLAS_NUM_THREADS="1") as server:
        yield server


@pytest.fixture
def visitor(server):
    with server.create_client() as client:
        yield client


@pytest.fixture
def editor(visitor):
    sign_in(visitor)
    return visitor


def generate_oversized_body():
    yield MULTIPART_HEAD
    yield from [bytes(MEGABYTE)] * OVERSIZED_MEGABYTES


@pytest.mark.parametrize(("path", "content_type", "limit"), BODY_LIMITS)
def test_declared_length_is_refused_before_the_body_arrives(
    server, editor, path, content_type, limit
):
    request = editor.build_request("POST", path, headers={"Content-Type": content_type})
    request.headers["Content-Length"] = str(OVERSIZED_MEGABYTES * MEGABYTE)
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())

    with socket.create_connection(("127.0.0.1", server.port), WAIT_TIMEOUT_SECONDS) as connection:
        connection.sendall(f"POST {path} HTTP/1.1\r\n{header_lines}\r\n".encode() + MULTIPART_HEAD)
        with HTTPResponse(connection) as response:
            response.begin()
            message = json.load(response)["message"]

    assert (response.status, f"limit is {limit}" in message) == (413, True)


@pytest.mark.parametrize(("path", "content_type", "limit"), BODY_LIMITS)
def test_body_of_undeclared_length_is_refused(editor, path, content_type, limit):
    response = editor.post(
        path, content=generate_oversized_body(), headers={"Content-Type": content_type}
    )

    assert response.status_code == 413
    assert f"limit is {limit}" in response.json()["message"]


def test_image_of_169_megapixels_is_refused(editor):
    file = BytesIO()
    Image.new("1", (13_000, 13_000)).save(file, "PNG", transparency=0)

    response = editor.post("/admin/images", files={"file": file.getvalue()})

    assert "limit is 50 megapixels" in response.json()["fieldErrors"]["file"]


def build_large_archive():
    file = BytesIO()
    with (
        ZipFile(file, "w", ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("trails.kml", "w") as member,
    ):
        member.writelines(generate_oversized_body())
    return file.getvalue()


def build_long_table():
    return b"Name,Property\n" + b"Trail,Park\n" * 3_000_000


def build_many_features():
    feature = b'{"type":"Feature","geometry":null,"properties":{}}'
    return b'{"type":"FeatureCollection","features":[%b]}' % b",".join([feature] * 1_500_000)


def build_long_geojson_line():
    return b'{"type":"LineString","coordinates":[%b[1.5,1.5]]}' % (b"[1.5,1.5]," * 5_500_000)


def build_long_kml_line():
    line = b"<LineString><coordinates>%b</coordinates></LineString>" % (b"1.5,1.5 " * 5_500_000)
    return b"<kml><Placemark>%b</Placemark></kml>" % line


@pytest.mark.parametrize(
    ("build_file", "limit"),
    [
        (build_large_archive, "500 MB"),
        (build_long_table, "200,000"),
        (build_many_features, "200,000"),
        (build_long_geojson_line, "5,000,000"),
        (build_long_kml_line, "5,000,000"),
    ],
)
def test_import_past_a_limit_is_refused(editor, build_file, limit):
    params = {"fileName": "trails", "kind": "trails"}
    job = editor.post("/admin/imports", params=params, content=build_file()).json()
    path = f"/admin/imports/{job['id']}"

    wait_until(lambda: editor.get(path).json()["status"] != "previewing")

    assert f"limit is {limit}" in editor.get(path).json()["error"]


@pytest.mark.parametrize(
    ("token", "property_ids", "limit"),
    [(f"apns.{'0a' * 32}", ["a"] * 150_000, "1,000"), (f"apns.{'0a' * 20_000}", ["a"], "2,000")],
    ids=["favorites", "token"],
)
def test_registration_past_a_limit_is_refused(visitor, token, property_ids, limit):
    response = register_device(visitor, token, property_ids)

    assert response.status_code == 422
    assert limit in response.text


def test_registrations_are_counted_by_the_forwarded_address(server):
    with (
        server.create_client(headers={"X-Forwarded-For": "192.0.2.1"}) as busy_client,
        server.create_client(headers={"X-Forwarded-For": "192.0.2.2"}) as other_client,
    ):
        # More than 600, because the one-minute window can end on a slow machine.
        responses = (register_device(busy_client, "apns.0a", []) for _ in range(3000))
        refusal = next(response for response in responses if response.is_error)

        assert "limit is 600" in refusal.json()["message"]
        assert register_device(other_client, "apns.0a", []).status_code == 204


def test_failed_logins_are_counted_by_the_forwarded_address(server):
    credentials = create_credentials()
    with (
        server.create_client(headers={"X-Forwarded-For": "192.0.2.1"}) as guessing_client,
        server.create_client(headers={"X-Forwarded-For": "192.0.2.2"}) as owner_client,
    ):
        for _ in range(10):
            guessing_client.post("/admin/auth/login", json=credentials | {"password": "wrong"})

        status_codes = [
            client.post("/admin/auth/login", json=credentials).status_code
            for client in (guessing_client, owner_client)
        ]

    assert status_codes == [429, 200]
