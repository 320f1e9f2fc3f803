"""How corrections and later decisions change the profile's level history."""

from uuid import uuid4

import pytest

NOTICE = {
    "sentOn": "2026-11-16",
    "receivedOn": "2026-11-16",
    "noticeOn": "2026-12-21",
    "decidedCareLevel": 2,
}
OBJECTED = {
    "sentOn": "2026-08-03",
    "receivedOn": "2026-08-03",
    "noticeOn": "2026-09-01",
    "objectionSentOn": "2026-09-10",
}


@pytest.mark.parametrize(
    ("changes", "expected_start"),
    [({"receivedOn": "2026-12-01"}, "2026-12-01"), ({"needStartedOn": "2026-10-01"}, "2026-11-01")],
)
def test_corrected_application_date_moves_the_calculated_start(
    save_application, get_history, profile, changes, expected_start
):
    save_application(**NOTICE, updatesProfile=True)

    save_application(**changes)

    assert get_history(profile) == [("2", expected_start)]


def test_corrected_application_date_keeps_a_start_from_the_profile_form(
    save_application, create_profile, get_history
):
    profile = create_profile(care_level="2", care_level_start_date="2026-11-01")
    save_application(profile=profile, updatesProfile=True, **NOTICE)

    save_application(profile=profile, receivedOn="2026-12-01")

    assert get_history(profile) == [("2", "2026-11-01")]


def test_corrected_level_with_a_later_start_leaves_no_period_of_the_wrong_level(
    save_application, get_history, profile
):
    save_application(**NOTICE, updatesProfile=True)

    save_application(decidedCareLevel=1, levelStartsOn="2026-12-01")
    save_application(updatesProfile=True)

    assert get_history(profile) == [("1", "2026-12-01")]


def test_downgrade_starts_with_the_notice(save_application, create_profile, get_history):
    profile = create_profile(care_level="3", care_level_start_date="2025-03-01")

    save_application(profile=profile, kind="upgrade", updatesProfile=True, **NOTICE)

    assert get_history(profile) == [("3", "2025-03-01"), ("2", "2026-12-21")]


def test_upheld_objection_to_a_downgrade_restores_the_history(
    save_application, create_profile, get_history
):
    profile = create_profile(care_level="3", care_level_start_date="2025-03-01")
    save_application(profile=profile, kind="upgrade", updatesProfile=True, **NOTICE)

    answer = {"objectionSentOn": "2026-12-28", "answerOn": "2027-01-08", "answeredCareLevel": 3}
    save_application(profile=profile, **answer)
    save_application(profile=profile, updatesProfile=True)

    assert get_history(profile) == [("3", "2025-03-01")]


@pytest.mark.parametrize(
    ("upgrade_level", "answered_level", "expected"),
    [
        (2, 3, [("3", "2026-08-03")]),
        (3, 3, [("3", "2026-08-03")]),
        (4, 3, [("3", "2026-08-03"), ("4", "2026-11-16")]),
        (3, 2, [("2", "2026-08-03"), ("3", "2026-11-16")]),
    ],
)
def test_answer_after_a_later_decision_keeps_the_higher_level(
    save_application, get_history, profile, upgrade_level, answered_level, expected
):
    save_application(**OBJECTED, decidedCareLevel=2, updatesProfile=True)
    upgrade = {**NOTICE, "kind": "upgrade", "decidedCareLevel": upgrade_level}
    save_application(application_id=uuid4(), updatesProfile=True, **upgrade)

    save_application(answerOn="2027-01-08", answeredCareLevel=answered_level, updatesProfile=True)

    assert get_history(profile) == expected


def test_refused_upgrade_has_no_benefit_start(save_application, create_profile):
    response = save_application(profile=create_profile(care_level="2"), kind="upgrade", **NOTICE)

    assert response.json()["applications"][0]["deadlines"]["benefitStart"] is None
