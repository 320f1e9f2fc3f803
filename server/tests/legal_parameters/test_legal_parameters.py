from datetime import date

import pytest
from sqlmodel import delete

from nahbei.core.content import ContentError
from nahbei.legal_parameters import content
from nahbei.legal_parameters.checks import check_legal_parameters
from nahbei.legal_parameters.models import LegalParameter
from nahbei.legal_parameters.service import (
    LegalParameterMissingError,
    get_legal_parameters,
    list_parameter_rows,
)

FILE_TEMPLATE = """
- {{code: test_days, value: 3, valid_from: 2020-01-01, valid_to: {first_valid_to}, {source}}}
- {{code: test_days, value: 4, valid_from: 2025-01-01, {source}}}
"""


@pytest.fixture
def load(session, tmp_path, monkeypatch):
    """Loads two rows from `file_name`, in place of the real content."""
    session.exec(delete(LegalParameter))
    monkeypatch.setattr(content, "CONTENT_DIRECTORY", tmp_path)
    (tmp_path / "legal_parameters").mkdir()

    def load_file(file_name="test.yaml", first_valid_to="2025-01-01", overwrite=False):
        source = "legal_basis: § 1, reviewed_on: 2027-01-01"
        text = FILE_TEMPLATE.format(first_valid_to=first_valid_to, source=source)
        (tmp_path / "legal_parameters" / file_name).write_text(text, encoding="utf-8")
        content.load_legal_parameters(session, overwrite=overwrite)
        session.commit()

    return load_file


@pytest.mark.parametrize(
    ("day", "expected"), [(date(2024, 12, 31), 3), (date(2025, 1, 1), 4), (date(2099, 1, 1), 4)]
)
def test_get_value_selects_the_row_by_date(load, session, day, expected):
    load()

    assert get_legal_parameters(session).get_value("test_days", on=day) == expected


def test_get_value_prefers_the_newer_of_overlapping_rows(load, session):
    load(first_valid_to="null")

    assert get_legal_parameters(session).get_value("test_days", on=date(2027, 1, 1)) == 4


def test_get_value_names_a_date_without_a_row(load, session):
    load()

    with pytest.raises(LegalParameterMissingError, match="'test_days' is valid on 2019-12-31"):
        get_legal_parameters(session).get_value("test_days", on=date(2019, 12, 31))


def test_list_is_public_and_includes_ended_rows(load, client):
    load()

    rows = client.get("/legal-parameters").json()

    assert [(row["value"], row["validTo"]) for row in rows] == [(3, "2025-01-01"), (4, None)]


@pytest.mark.parametrize(("overwrite", "expected"), [(False, 9), (True, 4)])
def test_an_editors_change_is_replaced_only_with_overwrite(load, session, overwrite, expected):
    load()
    session.get(LegalParameter, ("test_days", date(2025, 1, 1))).value = 9

    load(overwrite=overwrite)

    assert get_legal_parameters(session).get_value("test_days", on=date(2027, 1, 1)) == expected


@pytest.mark.parametrize(("overwrite", "expected_row_count"), [(False, 0), (True, 2)])
def test_deleted_rows_return_only_with_overwrite(load, session, overwrite, expected_row_count):
    load()
    session.exec(delete(LegalParameter))

    load(overwrite=overwrite)

    assert len(list_parameter_rows(session)) == expected_row_count


def test_row_in_two_files_is_refused(load):
    load("first.yaml")

    with pytest.raises(ContentError, match="test_days"):
        load("second.yaml")


@pytest.mark.parametrize(
    ("first_valid_to", "today", "expected_text"),
    [
        ("2024-12-31", date(2027, 1, 10), "leaves a gap"),
        ("2025-01-02", date(2027, 1, 10), "overlaps"),
        ("null", date(2027, 1, 10), "overlaps"),
        ("2025-01-01", date(2028, 1, 2), "overdue"),
    ],
)
def test_check_names_the_problem(load, session, first_valid_to, today, expected_text):
    load(first_valid_to=first_valid_to)

    [problem] = check_legal_parameters(session, today)

    assert expected_text in problem


@pytest.mark.parametrize(
    ("change", "expected_text"),
    [
        ({"value": 40}, "implausible change from 3 to 40"),
        ({"valid_to": date(2028, 1, 1)}, "needs a last row whose valid_to is NULL"),
    ],
)
def test_check_names_a_mistake_in_the_last_row(load, session, change, expected_text):
    load()
    session.get(LegalParameter, ("test_days", date(2025, 1, 1))).sqlmodel_update(change)

    [problem] = check_legal_parameters(session, date(2027, 1, 10))

    assert expected_text in problem
