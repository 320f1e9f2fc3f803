"""A downgrade, and the suspensive effect of an objection to it (§ 86a SGG)."""

import pytest

DOWNGRADE = {"kind": "reassessment", "noticeOn": "2026-12-21", "decidedCareLevel": 2}
KEPT = [("3", "2025-03-01")]
LOWERED = [*KEPT, ("2", "2026-12-21")]


@pytest.fixture
def profile(create_profile):
    return create_profile(care_level="3", care_level_start_date="2025-03-01")


def test_objection_restores_the_previous_level(save_application, get_history, profile):
    save_application(**DOWNGRADE, updatesProfile=True)

    response = save_application(objectionSentOn="2027-01-08")

    assert get_history(profile) == KEPT
    assert response.json()["applications"][0]["levelStatus"] == "suspended"


def test_late_objection_suspends_nothing(save_application, get_history, profile):
    save_application(**{**DOWNGRADE, "noticeOn": "2026-10-01"}, updatesProfile=True)

    save_application(objectionSentOn="2027-01-08")

    assert get_history(profile) == [*KEPT, ("2", "2026-10-01")]


def test_removed_objection_lowers_the_level_again(save_application, get_history, profile):
    save_application(**DOWNGRADE, objectionSentOn="2027-01-08", updatesProfile=True)

    save_application(objectionSentOn=None)

    assert get_history(profile) == LOWERED


def test_rejection_ends_the_suspension(save_application, get_history, profile):
    save_application(**DOWNGRADE, objectionSentOn="2026-12-28", updatesProfile=True)

    save_application(answerOn="2027-01-08", answeredCareLevel=2, updatesProfile=True)

    assert get_history(profile) == LOWERED


def test_future_downgrade_applies_from_its_start(
    save_application, get_history, profile, clock, run_scheduled_tasks
):
    save_application(**DOWNGRADE, levelStartsOn="2027-01-11", updatesProfile=True)
    run_scheduled_tasks()
    assert get_history(profile) == KEPT

    clock.advance(days=1)
    run_scheduled_tasks()

    assert get_history(profile) == [*KEPT, ("2", "2027-01-11")]


def test_objection_holds_a_future_downgrade(
    save_application, get_history, profile, clock, run_scheduled_tasks
):
    save_application(**DOWNGRADE, levelStartsOn="2027-01-11", updatesProfile=True)
    save_application(objectionSentOn="2027-01-08")

    clock.advance(days=1)
    run_scheduled_tasks()

    assert get_history(profile) == KEPT


def test_start_corrected_into_the_future_restores_the_level(save_application, get_history, profile):
    save_application(**DOWNGRADE, updatesProfile=True)

    save_application(levelStartsOn="2027-02-01", updatesProfile=True)

    assert get_history(profile) == KEPT


def test_objection_restores_a_level_that_was_lowered_in_the_profile_first(
    owner_client, save_application, get_history, profile
):
    changes = {"careLevel": "2", "careLevelStartDate": "2026-12-21"}
    owner_client.patch(f"/profiles/{profile.id}", json=changes).raise_for_status()
    save_application(**DOWNGRADE, updatesProfile=True)

    save_application(objectionSentOn="2027-01-08")

    assert get_history(profile) == KEPT
