"""Authentication of the editor API, CORS, security headers, and serving the console."""

import re

import pytest
from fastapi.testclient import TestClient

from tamarack.app import create_app
from tamarack.settings import get_settings

ORIGIN = {"Origin": "https://other.example.org"}
HTML = {"Accept": "text/html"}

ANONYMOUS_OPERATIONS = {
    "GET /admin/auth/login",
    "POST /admin/auth/login",
    "DELETE /admin/auth/login",
    "POST /admin/auth/password-reset",
    "POST /admin/auth/password-reset/check",
    "POST /admin/auth/password-reset/confirm",
}


def test_every_admin_route_refuses_an_anonymous_caller(client):
    reachable_operations = {
        f"{method.upper()} {path}"
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
        if path.startswith("/admin")
        and client.request(method, re.sub(r"{\w+}", "1", path)).status_code != 401
    }

    assert reachable_operations == ANONYMOUS_OPERATIONS


def test_public_reads_allow_any_origin(client):
    assert client.get("/content", headers=ORIGIN).headers["Access-Control-Allow-Origin"] == "*"


@pytest.mark.parametrize("method", ["GET", "OPTIONS"])
def test_editor_api_allows_no_other_origin(editor_client, method):
    headers = ORIGIN | {"Access-Control-Request-Method": "GET"}

    response = editor_client.request(method, "/admin/regions", headers=headers)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_editor_api_is_never_cached(editor_client):
    assert editor_client.get("/admin/regions").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/content", "/admin/regions", "/unknown"])
def test_api_responses_cannot_run_as_a_page(client, path):
    headers = client.get(path).headers

    assert headers["Content-Security-Policy"] == "default-src 'none'; frame-ancestors 'none'"
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.fixture
def console_client(tmp_path, monkeypatch):
    (tmp_path / "index.html").write_text("<title>Console</title>")
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1a2b.js").write_text("// A comment.\n" * 1000)
    monkeypatch.setenv("CONSOLE_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("CONSOLE_TILE_URL", "https://{s}.tiles.example.org/{z}/{x}/{y}.png")
    get_settings.cache_clear()
    return TestClient(create_app())


@pytest.mark.parametrize("path", ["/", "/console", "/console/", "/console/properties/42"])
def test_console_page_is_served_for_each_of_its_routes(console_client, path):
    assert console_client.get(path, headers=HTML).text == "<title>Console</title>"


def test_missing_console_asset_gives_404(console_client):
    assert console_client.get("/console/assets/old.js").status_code == 404


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/console/", "no-cache"),
        ("/console/assets/index-1a2b.js", "public, max-age=31536000, immutable"),
        ("/console/assets/old.js", "no-cache"),
    ],
)
def test_only_existing_console_assets_are_cached(console_client, path, expected):
    assert console_client.get(path).headers["Cache-Control"] == expected


def test_console_assets_are_compressed(console_client):
    response = console_client.get("/console/assets/index-1a2b.js")

    assert response.headers["Content-Encoding"] == "gzip"


def test_console_policy_allows_only_its_own_scripts_and_the_tile_host(console_client):
    policy = console_client.get("/console/").headers["Content-Security-Policy"].split("; ")

    assert "default-src 'self'" in policy
    assert "img-src 'self' data: blob: https://*.tiles.example.org" in policy
