"""Schemathesis sends generated requests to the application in this process."""

import os

import schemathesis
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

# Raise it for a longer search: FUZZING_EXAMPLE_COUNT=200 pytest tests/privacy/test_fuzzing.py
EXAMPLE_COUNT = int(os.environ.get("FUZZING_EXAMPLE_COUNT", "4"))


def find_server_errors(operation, client, path_values):
    failures = []
    has_input = any(operation.body) or any(operation.query)
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]

    @seed(2027)
    @settings(
        max_examples=EXAMPLE_COUNT if has_input else 1,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of([operation.as_strategy(generation_mode=mode) for mode in modes]))
    def send_case(case):
        request = case.as_transport_kwargs(base_url=str(client.base_url))
        # Generated ids would end every request with 404 before it reaches the handler.
        response = client.request(
            operation.method,
            operation.path.format(**path_values),
            params=request.get("params"),
            json=request.get("json"),
        )
        if response.status_code >= 500:
            failures.append((operation.label, case.query, case.body))

    send_case()
    return failures


def test_no_generated_request_causes_a_server_error(
    app, demo_users, demo_ids, create_client, discard_commits
):
    client = TestClient(app, raise_server_exceptions=False)
    client.auth = create_client(demo_users["Anna"]).auth
    operations = schemathesis.openapi.from_dict(app.openapi()).get_all_operations()
    discard_commits()

    failures = [
        failure
        for result in operations
        for failure in find_server_errors(result.ok(), client, demo_ids)
    ]

    assert failures == []
