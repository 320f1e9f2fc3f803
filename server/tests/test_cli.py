import json
from datetime import date

import pytest
from sqlalchemy import make_url

from nahbei.legal_parameters.models import LegalParameter


def test_migrate_is_repeatable(run_command):
    assert run_command("migrate").exit_code == 0


def test_load_content_is_repeatable(run_command):
    assert run_command("load-content").output == "Wrote 0 rows.\n"


def test_load_content_before_migrate_gets_one_line(run_command, empty_database_url):
    result = run_command("load-content", url=make_url(empty_database_url))

    [line] = result.output.splitlines()
    assert line.endswith("Run: nahbei migrate")


def test_shipped_content_has_no_problems(run_command):
    assert run_command("check-content").output == "The content has no problems.\n"


def test_check_content_fails_and_names_the_row(run_command, session):
    day = date(2020, 1, 1)
    session.add(
        LegalParameter(code="old_days", valid_from=day, value=1, legal_basis="§ 1", reviewed_on=day)
    )
    session.commit()

    result = run_command("check-content")

    assert (result.exit_code, "old_days" in result.output) == (1, True)


def test_export_openapi_needs_no_database(run_command, engine, tmp_path):
    output_path = tmp_path / "openapi.json"

    run_command(
        "export-openapi", "--output", str(output_path), url=engine.url.set(drivername="none")
    )

    assert "/auth/signup" in json.loads(output_path.read_text(encoding="utf-8"))["paths"]


@pytest.mark.parametrize(
    ("url_change", "expected_text"),
    [
        ({"database": "nahbei_missing"}, "does not exist"),
        ({"password": "wrong"}, "refused the login"),
        ({"drivername": "postgresql"}, "must have the form mysql://"),
    ],
)
def test_unusable_database_url_gets_one_line(run_command, engine, url_change, expected_text):
    result = run_command("migrate", url=engine.url.set(**url_change))

    [line] = result.output.splitlines()
    assert expected_text in line


def test_unreachable_database_gets_one_line(run_command, engine, refusing_port):
    result = run_command("migrate", url=engine.url.set(host="127.0.0.1", port=refusing_port))

    [line] = result.output.splitlines()
    assert f"not reachable at 127.0.0.1:{refusing_port}" in line
