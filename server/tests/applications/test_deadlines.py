import json
from datetime import date
from pathlib import Path

import pytest
from dateutil.easter import easter
from hypothesis import given
from hypothesis import strategies as st

from nahbei.applications import deadlines
from nahbei.applications.working_days import get_nationwide_holidays, is_working_day
from nahbei.core.database import create_session
from nahbei.legal_parameters.service import get_legal_parameters

VECTOR_DIRECTORY = Path(__file__).parent.parent / "vectors"

parse_date = date.fromisoformat


def load_vectors(name):
    return json.loads((VECTOR_DIRECTORY / name).read_text())


@pytest.fixture(scope="module")
def parameters(database_snapshot):
    with create_session(database_snapshot.engine) as session:
        return get_legal_parameters(session)


def calculate_objection(parameters, notice_on, **options):
    options.setdefault("has_remedy_instruction", True)
    return deadlines.calculate_objection_deadline(
        parameters, notice_on=parse_date(notice_on), **options
    )


@pytest.mark.parametrize("case", load_vectors("objection-deadlines.json"), ids=str)
def test_objection_deadline_matches_vector(parameters, case):
    deadline = calculate_objection(
        parameters, case["noticeDate"], has_remedy_instruction=case["hasRemedyInstruction"]
    )

    assert deadline.due_on == parse_date(case["expected"]["dueOn"])


@pytest.mark.parametrize("case", load_vectors("decision-deadlines.json"), ids=str)
def test_decision_deadline_matches_vector(parameters, case):
    deadline = deadlines.calculate_decision_deadline(
        parameters, received_on=parse_date(case["receivedOn"]), is_urgent=case["isUrgent"]
    )

    assert deadline.model_dump(mode="json", include={"is_suspended", "due_on"}) == case["expected"]


@pytest.mark.parametrize(
    ("notice_on", "notified_on", "period_ends_on"),
    [
        ("2027-01-05", "2027-01-09", "2027-02-09"),
        ("2026-12-21", "2026-12-25", "2027-01-25"),
        ("2027-01-27", "2027-01-31", "2027-02-28"),
        ("2027-02-22", "2027-02-26", "2027-03-26"),
        ("2024-12-30", "2025-01-02", "2025-02-02"),
    ],
)
def test_objection_deadline_names_its_intermediate_dates(
    parameters, notice_on, notified_on, period_ends_on
):
    deadline = calculate_objection(parameters, notice_on)

    assert deadline.notified_on == parse_date(notified_on)
    assert deadline.period_ends_on == parse_date(period_ends_on)


def test_late_arrival_keeps_the_safe_date_and_adds_a_later_one(parameters):
    deadline = calculate_objection(parameters, "2026-12-21", received_on=date(2026, 12, 29))

    assert (deadline.due_on, deadline.late_arrival_due_on) == (date(2027, 1, 25), date(2027, 1, 29))


def test_early_arrival_changes_nothing(parameters):
    deadline = calculate_objection(parameters, "2026-12-21", received_on=date(2026, 12, 22))

    assert deadline == calculate_objection(parameters, "2026-12-21")


@given(notice_on=st.dates(date(2025, 1, 1), date(2035, 12, 31)))
def test_objection_deadline_is_a_working_day_about_a_month_later(parameters, notice_on):
    due_on = calculate_objection(parameters, notice_on.isoformat()).due_on

    assert is_working_day(due_on)
    assert 32 <= (due_on - notice_on).days <= 39


@pytest.mark.parametrize(
    ("received_on", "expected"),
    [
        ("2026-11-02", ["2026-11-09", "2026-11-16", "2026-12-07"]),
        ("2026-12-14", ["2026-12-21", "2026-12-29", "2027-01-20"]),
        ("2027-01-11", ["2027-01-18", "2027-01-25", "2027-02-15"]),
        ("2027-05-03", ["2027-05-11", "2027-05-19", "2027-06-09"]),
        ("2027-06-01", ["2027-06-08", "2027-06-15", "2027-07-06"]),
    ],
)
def test_working_day_limits_skip_weekends_and_holidays(parameters, received_on, expected):
    due_dates = [
        deadlines.calculate_working_day_deadline(
            parameters, code=f"{name}_working_days", starts_on=parse_date(received_on)
        ).due_on.isoformat()
        for name in ("inpatient_assessment", "care_leave_assessment", "decision")
    ]

    assert due_dates == expected


@pytest.mark.parametrize(
    ("received_on", "expected_due_on"),
    [(date(2026, 11, 24), date(2026, 12, 30)), (date(2026, 11, 25), None)],
)
def test_suspension_spares_only_limits_exceeded_before_it(parameters, received_on, expected_due_on):
    deadline = deadlines.calculate_decision_deadline(
        parameters, received_on=received_on, is_urgent=False
    )

    assert deadline.due_on == expected_due_on


@pytest.mark.parametrize(
    ("due_on", "notice_received_on", "expected_cents"),
    [
        ("2027-07-06", "2027-07-06", 0),
        ("2027-07-06", "2027-07-07", 7000),
        ("2027-07-06", "2027-07-13", 7000),
        ("2027-07-06", "2027-07-14", 14000),
        ("2026-12-07", "2027-01-08", 35000),
    ],
)
def test_late_payment_counts_begun_weeks(parameters, due_on, notice_received_on, expected_cents):
    delay = (parse_date(due_on), parse_date(notice_received_on))

    payment = deadlines.calculate_late_payment(parameters, delays=[delay])

    assert (payment.amount_cents if payment else 0) == expected_cents


def test_late_payment_counts_overlapping_delays_once(parameters):
    delays = [(date(2027, 7, 6), date(2027, 7, 13)), (date(2027, 7, 8), date(2027, 7, 13))]

    assert deadlines.calculate_late_payment(parameters, delays=delays).week_count == 1


@pytest.mark.parametrize(
    ("need_started_on", "received_on", "expected"),
    [
        ("2026-11-01", "2027-01-29", "2027-01-01"),
        ("2026-11-01", "2027-02-01", "2027-02-01"),
        ("2027-01-12", "2027-01-20", "2027-01-20"),
        ("2027-01-25", "2027-01-20", "2027-01-25"),
        (None, "2027-01-20", "2027-01-20"),
    ],
)
def test_benefits_start_with_the_month_only_after_an_earlier_need(
    need_started_on, received_on, expected
):
    start = deadlines.calculate_benefit_start(
        received_on=parse_date(received_on),
        need_started_on=need_started_on and parse_date(need_started_on),
    )

    assert start.starts_on == parse_date(expected)


@pytest.mark.parametrize(
    ("today", "last_visit_on", "expected"),
    [
        (date(2027, 1, 10), None, date(2027, 6, 30)),
        (date(2027, 1, 10), date(2026, 12, 31), date(2027, 6, 30)),
        (date(2027, 1, 10), date(2027, 1, 1), date(2027, 12, 31)),
        (date(2027, 7, 1), date(2027, 6, 30), date(2027, 12, 31)),
        (date(2028, 3, 1), date(2028, 2, 1), None),
        (date(2028, 7, 1), None, None),
    ],
)
def test_advice_visit_is_due_each_half_year_until_its_repeal(
    parameters, today, last_visit_on, expected
):
    deadline = deadlines.calculate_advice_visit_deadline(
        parameters, today=today, last_visit_on=last_visit_on
    )

    assert (deadline and deadline.due_on) == expected


@pytest.mark.parametrize(
    ("code", "arose_on", "expected"),
    [
        ("substitute_care_claim_years", date(2025, 6, 1), date(2026, 12, 31)),
        ("substitute_care_claim_years", date(2026, 6, 1), date(2027, 12, 31)),
        ("substitute_care_claim_years", date(2027, 1, 1), date(2028, 12, 31)),
        ("benefit_claim_years", date(2027, 1, 1), date(2031, 12, 31)),
    ],
)
def test_claims_expire_at_the_end_of_a_year(parameters, code, arose_on, expected):
    assert deadlines.calculate_claim_deadline(parameters, code=code, arose_on=arose_on) == expected


@pytest.mark.parametrize(
    ("today", "expected"),
    [("2027-01-10", "2027-01-29"), ("2027-01-30", "2027-01-30"), ("2027-03-01", "2027-03-31")],
)
def test_application_should_arrive_by_the_last_working_day_of_the_month(today, expected):
    assert deadlines.calculate_apply_by_date(parse_date(today)) == parse_date(expected)


@pytest.mark.parametrize("year", range(2026, 2031))
def test_holidays_are_the_nine_nationwide_ones(year):
    easter_ordinal = easter(year).toordinal()
    movable = {date.fromordinal(easter_ordinal + offset) for offset in (-2, 1, 39, 50)}
    fixed = {date(year, *day) for day in ((1, 1), (5, 1), (10, 3), (12, 25), (12, 26))}

    assert get_nationwide_holidays(year) == movable | fixed
