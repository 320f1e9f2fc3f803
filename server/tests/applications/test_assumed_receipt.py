"""Which figures an application gives while its receipt by the fund is unconfirmed."""

import pytest

MONTH_END = {"sentOn": "2026-11-27", "needStartedOn": "2026-10-01"}


@pytest.fixture
def get_deadlines(save_application):
    return lambda **fields: save_application(**fields).json()["applications"][0]["deadlines"]


@pytest.mark.parametrize(
    ("fields", "expected_start"),
    [
        ({}, "2026-12-01"),
        ({"receivedOn": "2026-11-30"}, "2026-11-01"),
        ({"visitOn": "2026-11-30"}, "2026-11-01"),
    ],
)
def test_benefit_start_allows_for_the_post(get_deadlines, fields, expected_start):
    assert get_deadlines(**MONTH_END, **fields)["benefitStart"]["startsOn"] == expected_start


def test_level_history_allows_for_the_post(save_application, get_history, profile):
    save_application(**MONTH_END, noticeOn="2026-12-21", decidedCareLevel=2, updatesProfile=True)

    assert get_history(profile) == [("2", "2026-12-01")]


@pytest.mark.parametrize(
    ("sent_on", "expected_cents"), [("2026-11-04", 28000), ("2026-11-23", None)]
)
def test_late_payment_allows_for_the_post(get_deadlines, sent_on, expected_cents):
    payment = get_deadlines(sentOn=sent_on)["latePayment"]

    assert (payment and payment["amountCents"]) == expected_cents


def test_decision_limit_counts_from_the_sending(get_deadlines):
    assert get_deadlines(sentOn="2026-11-02")["decision"]["dueOn"] == "2026-12-07"


@pytest.mark.parametrize(
    ("fields", "is_decisive"),
    [
        ({"sentOn": "2027-01-04"}, False),
        ({"sentOn": "2026-12-29"}, True),
        ({"sentOn": "2026-11-27", "levelStartsOn": "2026-11-01"}, False),
        ({"sentOn": "2026-12-29", "levelStartsOn": "2026-12-01"}, True),
        ({"sentOn": "2026-11-23"}, True),
    ],
)
def test_receipt_is_asked_for_where_it_changes_money(get_deadlines, fields, is_decisive):
    assert get_deadlines(**fields)["assumedReceipt"]["isDecisive"] is is_decisive
