from datetime import date

import pytest
from sqlalchemy import text

from nahbei.benefits.checks import check_benefits

TODAY = date(2027, 1, 10)
OLD_RELIEF_ROW = "code = 'relief_amount' AND valid_from = '2025-01-01'"
NEW_RELIEF_ROW = "code = 'relief_amount' AND valid_from = '2027-01-01'"


def test_shipped_content_has_no_problems(session):
    assert check_benefits(session, TODAY) == []


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        (
            f"UPDATE benefit SET valid_to = '2026-12-31' WHERE {OLD_RELIEF_ROW}",
            "'relief_amount' from 2027-01-01: leaves a gap after the row that ends on 2026-12-31",
        ),
        (
            f"UPDATE benefit SET valid_to = NULL WHERE {OLD_RELIEF_ROW}",
            "'relief_amount' from 2027-01-01: overlaps the row from 2025-01-01",
        ),
        (
            "DELETE FROM benefit_rate WHERE amount_cents = 59900",
            "'care_allowance' from 2025-01-01: no amount for care level 3",
        ),
        (
            "UPDATE benefit SET care_level_min = 3 WHERE code = 'day_night_care'",
            "has a rate for care level 2, which it does not cover",
        ),
        (
            "UPDATE benefit_rate SET amount_cents = 3470000 WHERE amount_cents = 34700",
            "implausible amount of 3470000 cents",
        ),
        (
            "UPDATE benefit_rate SET amount_cents = 9900 WHERE amount_cents = 99000",
            "care level 5 gets less than 4",
        ),
        (
            f"UPDATE benefit SET amount_cents = 393000 WHERE {NEW_RELIEF_ROW}",
            "implausible change from 13100 to 393000 cents",
        ),
        (
            "UPDATE benefit SET budget_code = 'bridging' WHERE code = 'acute_home_care'",
            "budget_code 'bridging' is no benefit",
        ),
        (
            "UPDATE benefit SET letter_type = 'claim' WHERE code = 'care_course'",
            "letter_type 'claim' is no letter",
        ),
        (
            "UPDATE benefit SET how_to = JSON_SET(how_to, '$[1]', 1) WHERE code = 'care_course'",
            "'care_course' from 2025-01-01: malformed how_to",
        ),
        (
            "UPDATE benefit SET budget_code = 'relief_amount' WHERE code = 'day_night_care'",
            "'day_night_care' is paid from it and needs a new row from the same day",
        ),
        (
            """UPDATE benefit SET conditions = '{"de": "Bis 42 €", "en": "x"}'""",
            "a text contains an amount",
        ),
        (
            """UPDATE benefit SET conditions = '{"de": "{{benefit:care_course}}", "en": "x"}'""",
            "unknown placeholder {{benefit:care_course}}",
        ),
    ],
)
def test_check_benefits_names_the_problem(session, statement, expected):
    session.exec(text(statement))

    assert expected in "\n".join(check_benefits(session, TODAY))


def test_check_benefits_reports_current_rows_when_the_amendments_take_effect(session):
    problems = "\n".join(check_benefits(session, date(2027, 7, 1)))

    assert "'relief_amount' from 2027-01-01: the review due on 2027-07-01 is overdue" in problems
    assert "'relief_amount' from 2025-01-01" not in problems
