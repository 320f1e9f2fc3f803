import pytest
from fastapi.testclient import TestClient

from nahbei.accounts import me_router
from nahbei.core.error_handlers import SECURITY_HEADERS
from nahbei.main import PUBLIC_CONTENT_PATHS


def get_security_headers(response):
    return {name: response.headers.get(name) for name in SECURITY_HEADERS}


@pytest.mark.parametrize("path", ["/me", "/unknown", "/export/unknown"])
def test_response_has_the_security_headers(owner_client, path):
    assert get_security_headers(owner_client.get(path)) == SECURITY_HEADERS


def test_server_error_has_the_security_headers(app, owner_client, monkeypatch):
    monkeypatch.setattr(me_router, "UserPublic", None)

    response = TestClient(app, raise_server_exceptions=False).get("/me", auth=owner_client.auth)

    assert (response.status_code, get_security_headers(response)) == (500, SECURITY_HEADERS)


def test_personal_response_is_neither_stored_nor_compressed(owner_client, profile):
    headers = owner_client.post("/me/export").headers

    assert (headers["Cache-Control"], headers.get("Content-Encoding")) == ("no-store", None)


def test_only_routes_without_a_sign_in_are_cacheable(api):
    paths = api.openapi()["paths"]

    assert [path for path in PUBLIC_CONTENT_PATHS if "security" in paths[path]["get"]] == []


def test_public_content_is_compressed(client):
    response = client.get("/articles")

    assert int(response.headers["Content-Length"]) < len(response.content) / 2


def test_unchanged_content_is_not_sent_again(client):
    etag = client.get("/help-lines").headers["ETag"]

    response = client.get("/help-lines", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_changed_content_is_sent_again(client, engine):
    etag = client.get("/help-lines").headers["ETag"]
    with engine.begin() as connection:
        connection.exec_driver_sql("UPDATE help_line SET phone_number = '116117'")

    assert client.get("/help-lines", headers={"If-None-Match": etag}).status_code == 200
