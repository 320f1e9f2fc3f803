"""The end of a time-limited level (§ 33(1) SGB XI)."""

from uuid import uuid4

import pytest

NOTICE = {"noticeOn": "2026-07-01", "decidedCareLevel": 2, "levelStartsOn": "2026-06-01"}
GRANTED = [("2", "2026-06-01")]


@pytest.fixture
def advance_day(clock, run_scheduled_tasks):
    def advance():
        clock.advance(days=1)
        run_scheduled_tasks()

    return advance


def test_level_ends_after_its_last_day(save_application, get_history, profile, advance_day):
    save_application(**NOTICE, levelEndsOn="2027-01-11", updatesProfile=True)
    advance_day()
    assert get_history(profile) == GRANTED

    advance_day()

    assert get_history(profile) == [*GRANTED, ("none", "2027-01-12")]


def test_past_limit_ends_the_level_at_once(save_application, get_history, profile):
    save_application(**NOTICE, levelEndsOn="2026-12-31", updatesProfile=True)

    assert get_history(profile) == [*GRANTED, ("none", "2027-01-01")]


def test_extended_limit_restores_the_level(save_application, get_history, profile):
    save_application(**NOTICE, levelEndsOn="2026-12-31", updatesProfile=True)

    save_application(levelEndsOn="2027-12-31", updatesProfile=True)

    assert get_history(profile) == GRANTED


def test_level_entered_after_the_end_stays(
    save_application, owner_client, get_history, profile, advance_day
):
    save_application(**NOTICE, levelEndsOn="2026-12-31", updatesProfile=True)
    owner_client.patch(f"/profiles/{profile.id}", json={"careLevel": "2"})

    advance_day()

    assert get_history(profile) == GRANTED


@pytest.mark.parametrize(
    ("kind", "level", "is_limited"),
    [("upgrade", 2, True), ("upgrade", 3, False), ("reassessment", 2, False)],
)
def test_newer_notice_lifts_the_limit_unless_it_refuses_an_upgrade(
    save_application, list_applications, get_history, profile, advance_day, kind, level, is_limited
):
    save_application(**NOTICE, levelEndsOn="2027-01-10", updatesProfile=True)
    newer = {"kind": kind, "noticeOn": "2026-12-21", "decidedCareLevel": level}
    save_application(application_id=uuid4(), **newer, updatesProfile=True)

    advance_day()

    assert (list_applications()[1]["deadlines"]["levelEnd"] is not None) is is_limited
    assert (get_history(profile)[-1][0] == "none") is is_limited
