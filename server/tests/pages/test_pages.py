import re

import pytest
from fastapi.testclient import TestClient

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}


def test_every_asset_of_a_page_is_served(client):
    page = client.get("/invite/unknown").text
    paths = re.findall(r'href="(/static/[\w.]+)', page)
    paths += re.findall(r"url\('(.+?)'\)", client.get(paths[0]).text)

    assert [client.get(path).status_code for path in paths] == [200] * 5


@pytest.mark.parametrize(
    ("accept_language", "expected_heading"),
    [
        ("de-DE,en;q=0.8", "Diese Seite gibt es nicht"),
        ("tr-TR, en-GB;q=0.8, de;q=0.5", "This page does not exist"),
        ("tr-TR", "Diese Seite gibt es nicht"),
    ],
)
def test_unknown_path_is_a_page_in_the_browser_language(client, accept_language, expected_heading):
    response = client.get(
        "/invite", headers={**BROWSER_HEADERS, "Accept-Language": accept_language}
    )

    assert response.status_code == 404
    assert f"<h1>{expected_heading}</h1>" in response.text


def test_server_error_is_a_page_with_the_security_headers(app, monkeypatch):
    def raise_error(*args, **kwargs):
        raise RuntimeError("MARKER")

    monkeypatch.setattr("nahbei.circle.page_router.build_invite_preview", raise_error)
    browser = TestClient(app, headers=BROWSER_HEADERS, raise_server_exceptions=False)

    response = browser.get("/invite/unknown")

    assert (response.status_code, response.headers["Referrer-Policy"]) == (500, "no-referrer")
    assert "Der Fehler liegt bei uns" in response.text
