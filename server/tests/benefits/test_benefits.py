import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from nahbei.benefits.content import load_benefits


def find_rows(client, code):
    return [row for row in client.get("/benefits").json() if row["code"] == code]


def execute(session, statement):
    session.exec(text(statement))
    session.commit()


def test_list_benefits_returns_rates_without_sign_in(client):
    (allowance,) = find_rows(client, "care_allowance")

    amounts = {rate["careLevel"]: rate["amountCents"] for rate in allowance["rates"]}
    assert amounts == {2: 34700, 3: 59900, 4: 80000, 5: 99000}


def test_list_benefits_includes_rows_that_ended_with_2026(client):
    rows = find_rows(client, "relief_amount")

    assert [(row["validTo"], row["period"], row["amountCents"]) for row in rows] == [
        ("2025-01-01", "month", 12500),
        ("2027-01-01", "month", 13100),
        (None, "quarter", 39300),
    ]


@pytest.mark.parametrize(
    "assignment",
    [
        """how_to = '[{"de": "Eins", "en": "One"}, {"de": "Nur Deutsch"}]'""",
        """name = '{"de": "Tagespflege", "en": ""}'""",
        "period = 'Month'",
    ],
)
def test_list_benefits_leaves_out_only_the_malformed_row(client, session, assignment):
    row_count = len(client.get("/benefits").json())

    execute(session, f"UPDATE benefit SET {assignment} WHERE code = 'day_night_care'")

    codes = [row["code"] for row in client.get("/benefits").json()]
    assert len(codes) == row_count - 1
    assert "day_night_care" not in codes


def test_list_benefits_runs_two_queries(client, record_queries):
    with record_queries() as queries:
        client.get("/benefits")

    assert len(queries) == 2


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE benefit SET valid_to = valid_from",
        "UPDATE benefit SET care_level_min = 6",
        "UPDATE benefit SET amount_cents = -1",
        "UPDATE benefit SET period = 'weekly'",
        "UPDATE benefit SET period = NULL",
        "UPDATE benefit SET payment_mode = 'cash'",
        "UPDATE benefit SET valid_from = '2020-01-01'",
        "UPDATE benefit SET id = '43' WHERE code = 'care_course'",
        """UPDATE benefit SET change_note = '{"de": "Nur Deutsch"}'""",
        """UPDATE benefit SET how_to = '"Ask the fund"'""",
        "UPDATE benefit_rate SET amount_cents = 360",
    ],
)
def test_database_refuses_impossible_content(session, statement):
    with pytest.raises(DBAPIError):
        execute(session, statement)


@pytest.mark.parametrize(("overwrite", "expected_cents"), [(False, 35000), (True, 34700)])
def test_load_benefits_replaces_an_edited_rate_only_with_overwrite(
    client, session, overwrite, expected_cents
):
    execute(session, "UPDATE benefit_rate SET amount_cents = 35000 WHERE amount_cents = 34700")

    load_benefits(session, overwrite=overwrite)
    session.commit()

    assert find_rows(client, "care_allowance")[0]["rates"][0]["amountCents"] == expected_cents


def test_load_benefits_adds_no_rates_to_an_edited_row(client, session):
    execute(session, "DELETE FROM benefit_rate")

    load_benefits(session, overwrite=False)
    session.commit()

    assert find_rows(client, "care_allowance")[0]["rates"] == []


def test_load_benefits_leaves_out_a_deleted_benefit(client, session):
    execute(session, "DELETE FROM benefit WHERE code = 'care_allowance'")

    load_benefits(session, overwrite=False)
    session.commit()

    assert find_rows(client, "care_allowance") == []
