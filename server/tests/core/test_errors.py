import json
import logging

import pytest

from nahbei.main import MAX_REQUEST_BYTES
from nahbei.production.logs import RedactingFormatter

JSON_HEADERS = {"Content-Type": "application/json"}


def test_validation_error_echoes_no_input(owner_client):
    body = {"id": "MARKER", "displayName": "MARKER" * 20, "topics": ["MARKER"]}

    response = owner_client.post("/profiles", json=body)

    expected_fields = {"id": "invalid", "displayName": "too_long", "topics.0": "invalid"}
    assert response.json()["fields"] == expected_fields
    assert "MARKER" not in response.text


@pytest.mark.parametrize("content", ['{"email": "MARKER', '["MARKER"]'])
def test_malformed_body_is_invalid_input(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["fields"]) == (422, {"body": "invalid"})


def test_unpaired_surrogate_is_invalid_input(owner_client):
    content = json.dumps({"displayName": "\ud83d"})

    response = owner_client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.json()["fields"] == {"displayName": "invalid"}


def test_unknown_route_has_the_common_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("wrap_content", [bytes, lambda content: iter([content])])
def test_oversized_body_is_refused_with_or_without_content_length(client, wrap_content):
    content = wrap_content(b" " * (MAX_REQUEST_BYTES + 1))

    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_production_log_names_an_exception_without_its_message():
    with pytest.raises(ValueError, match="MARKER") as raised:
        int("marker".upper())
    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})

    line = RedactingFormatter().format(record)

    assert "builtins.ValueError" in line
    assert "MARKER" not in line
