from uuid import uuid4

import pytest
from sqlmodel import text

from nahbei.applications import service

NOTICE = {
    "sentOn": "2026-11-16",
    "receivedOn": "2026-11-16",
    "noticeOn": "2026-12-21",
    "decidedCareLevel": 2,
}


def get_deadlines(response):
    return response.json()["applications"][0]["deadlines"]


def get_profile(client, profile):
    return next(row for row in client.get("/profiles").json() if row["id"] == str(profile.id))


def test_joining_with_a_notice_gives_the_objection_deadline(save_application):
    assert get_deadlines(save_application(**NOTICE))["objection"]["dueOn"] == "2027-01-25"


def test_correcting_one_date_keeps_the_others_and_moves_the_deadline(save_application):
    save_application(**NOTICE)

    application = save_application(noticeOn="2027-01-05").json()["applications"][0]

    assert application["sentOn"] == "2026-11-16"
    assert application["deadlines"]["objection"]["dueOn"] == "2027-02-09"


def test_repeated_request_creates_one_application(save_application, list_applications):
    save_application(**NOTICE)
    save_application(**NOTICE)

    assert len(list_applications()) == 1


def test_earlier_applications_stay_listed_after_the_newest(save_application, list_applications):
    save_application(kind="upgrade", sentOn="2027-01-04")
    save_application(application_id=uuid4(), **NOTICE)

    assert [row["kind"] for row in list_applications()] == ["upgrade", "initial"]


def test_confirmed_receipt_replaces_the_sending_date(save_application):
    response = save_application(sentOn="2026-12-30", receivedOn="2027-01-04")

    assert response.json()["applications"][0]["appliedOn"] == "2027-01-04"


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"noticeOn": "2026-11-15"}, {"noticeOn": "date_before_application"}),
        ({"levelStartsOn": "2028-02-01"}, {"levelStartsOn": "date_too_far_ahead"}),
        ({"sentOn": "2026-12-22", "receivedOn": None}, {"sentOn": "date_after_notice"}),
        ({"noticeOn": "2027-01-11"}, {"noticeOn": "date_in_future"}),
        ({"sentOn": "2062-11-16"}, {"sentOn": "date_in_future"}),
        ({"sentOn": "0026-11-16"}, {"sentOn": "date_before_deadline_rules"}),
        ({"visitOn": "2026-11-01"}, {"visitOn": "date_before_application"}),
        ({"visitOn": "9999-12-31"}, {"visitOn": "date_too_far_ahead"}),
        ({"levelEndsOn": "2030-06-30"}, {"levelEndsOn": "date_too_far_ahead"}),
        ({"objectionSentOn": "2026-12-20"}, {"objectionSentOn": "date_before_notice"}),
        ({"answerOn": "2027-01-08"}, {"objectionSentOn": "required"}),
        ({"noticeOn": None}, {"noticeOn": "required"}),
    ],
)
def test_impossible_date_is_refused_at_its_field(save_application, changes, expected):
    save_application(**NOTICE)

    response = save_application(**changes)

    assert (response.status_code, response.json()["fields"]) == (422, expected)


def test_refused_application_is_not_stored(save_application, list_applications):
    save_application(sentOn="2027-01-11")

    assert list_applications() == []


@pytest.mark.parametrize(
    ("fields", "expected_cents"),
    [
        ({"sentOn": "2026-11-02"}, 35000),
        ({"sentOn": "2026-11-02", "noticeOn": "2026-12-14"}, 7000),
        (
            {"sentOn": "2026-11-02", "noticeOn": "2026-12-14", "noticeReceivedOn": "2026-12-16"},
            14000,
        ),
        ({"sentOn": "2026-11-30"}, None),
        ({"sentOn": "2026-11-30", "isUrgent": True}, 7000),
        ({"sentOn": "2026-12-14", "shortLimitReason": "care_leave"}, 14000),
        ({"sentOn": "2026-12-14", "shortLimitReason": "hospital", "visitOn": "2026-12-21"}, None),
        ({"sentOn": "2026-12-14", "shortLimitReason": "hospital", "noticeOn": "2027-01-08"}, None),
    ],
)
def test_late_payment_is_shown_only_where_owed(save_application, fields, expected_cents):
    payment = get_deadlines(save_application(**fields, receivedOn=fields["sentOn"]))["latePayment"]

    assert (payment and payment["amountCents"]) == expected_cents


@pytest.mark.parametrize(("care_level", "is_owed"), [("1", True), ("2", False)])
def test_late_payment_excludes_residents_from_level_2(
    save_application, create_profile, care_level, is_owed
):
    resident = create_profile(care_level=care_level, living_situation="facility")

    response = save_application(profile=resident, kind="upgrade", sentOn="2026-11-02")

    assert (get_deadlines(response)["latePayment"] is not None) == is_owed


def test_corrected_kind_applies_the_exclusion_of_residents(save_application, create_profile):
    resident = create_profile(care_level="2", living_situation="facility")
    save_application(profile=resident, sentOn="2026-11-02")

    assert get_deadlines(save_application(profile=resident, kind="upgrade"))["latePayment"] is None


def test_private_insurance_has_no_objection_deadline(save_application, create_profile):
    response = save_application(profile=create_profile(insurance_type="private"), **NOTICE)

    assert get_deadlines(response)["objection"] is None


def test_unanswered_objection_allows_an_action_three_months_after_its_arrival(save_application):
    response = save_application(**NOTICE, objectionSentOn="2027-01-08")

    assert get_deadlines(response)["inactivityAction"]["dueOn"] == "2027-04-12"


def test_answer_starts_the_period_for_a_court_action(save_application):
    response = save_application(**NOTICE, objectionSentOn="2026-12-28", answerOn="2027-01-05")

    assert get_deadlines(response)["courtAction"]["dueOn"] == "2027-02-09"


def test_sent_application_marks_the_profile_as_applied(save_application, owner_client, profile):
    save_application(sentOn="2027-01-04")

    assert get_profile(owner_client, profile)["careLevel"] == "applied"


def test_decision_without_confirmation_keeps_the_level(save_application, owner_client, profile):
    save_application(**NOTICE)

    assert get_profile(owner_client, profile)["careLevel"] == "none"


def test_confirmed_decision_starts_the_level_with_the_benefits(
    save_application, get_history, profile
):
    save_application(**NOTICE, needStartedOn="2026-10-01", updatesProfile=True)

    assert get_history(profile) == [("2", "2026-11-01")]


def test_corrected_start_moves_the_history_entry(save_application, get_history, profile):
    save_application(**NOTICE, updatesProfile=True)

    save_application(levelStartsOn="2026-12-01", updatesProfile=True)

    assert get_history(profile) == [("2", "2026-12-01")]


@pytest.mark.parametrize(
    ("entered_start", "expected_start"), [(None, "2026-11-16"), ("2026-11-01", "2026-11-01")]
)
def test_notice_dates_a_known_level_only_if_its_start_is_unknown(
    save_application, create_profile, get_history, entered_start, expected_start
):
    profile = create_profile(care_level="2", care_level_start_date=entered_start)

    save_application(profile=profile, updatesProfile=True, **NOTICE)

    assert get_history(profile) == [("2", expected_start)]


def test_successful_objection_replaces_the_level(save_application, get_history, profile):
    save_application(**NOTICE, objectionSentOn="2026-12-28", updatesProfile=True)

    save_application(answerOn="2027-01-08", answeredCareLevel=3, updatesProfile=True)

    assert get_history(profile) == [("3", "2026-11-16")]


@pytest.mark.parametrize(
    ("decided_level", "expected"),
    [(2, [("2", "2025-03-01")]), (3, [("2", "2025-03-01"), ("3", "2026-11-01")])],
)
def test_upgrade_keeps_the_earlier_history(
    save_application, create_profile, get_history, decided_level, expected
):
    profile = create_profile(care_level="2", care_level_start_date="2025-03-01")
    notice = {**NOTICE, "decidedCareLevel": decided_level, "levelStartsOn": "2026-11-01"}

    save_application(profile=profile, kind="upgrade", updatesProfile=True, **notice)

    assert get_history(profile) == expected


def test_deleting_the_open_application_resets_the_profile(save_application, owner_client, profile):
    url = save_application(sentOn="2027-01-04").url

    assert owner_client.delete(url).json()["applications"] == []
    assert get_profile(owner_client, profile)["careLevel"] == "none"


def test_viewer_reads_the_timeline(save_application, viewer_client, profile):
    save_application(**NOTICE)

    assert (
        len(viewer_client.get(f"/profiles/{profile.id}/care-timeline").json()["applications"]) == 1
    )


def test_editor_cannot_change_the_timeline(save_application, editor_client):
    assert save_application(client=editor_client, **NOTICE).status_code == 403


def test_stranger_cannot_read_the_timeline(stranger_client, profile):
    assert stranger_client.get(f"/profiles/{profile.id}/care-timeline").status_code == 404


def test_application_is_not_reachable_through_another_profile(save_application, create_profile):
    save_application(**NOTICE)

    assert save_application(profile=create_profile(), isAccepted=True).status_code == 404


def test_application_beyond_the_limit_is_refused(save_application, monkeypatch):
    monkeypatch.setattr(service, "MAX_APPLICATIONS_PER_PROFILE", 1)
    save_application(**NOTICE)

    response = save_application(application_id=uuid4(), sentOn="2027-01-04")

    assert response.json()["code"] == "application_limit_reached"


def test_query_count_does_not_grow_with_applications(
    save_application, list_applications, record_queries
):
    query_counts = set()
    for _ in range(3):
        save_application(application_id=uuid4(), **NOTICE)
        with record_queries() as queries:
            list_applications()
        query_counts.add(len(queries))

    assert len(query_counts) == 1


def test_only_the_owner_gets_the_reason_for_a_shortened_limit(
    save_application, list_applications, viewer_client, profile
):
    save_application(sentOn="2027-01-04", shortLimitReason="palliative_care")

    [shared] = viewer_client.get(f"/profiles/{profile.id}/care-timeline").json()["applications"]

    [own] = list_applications()
    assert own["shortLimitReason"] == "palliative_care"
    assert shared == {**own, "shortLimitReason": "none"}


def test_reason_for_a_shortened_limit_is_encrypted_in_the_database(save_application, session):
    save_application(sentOn="2027-01-04", shortLimitReason="palliative_care")

    [row] = session.execute(text("SELECT * FROM care_application"))

    assert "palliative_care" not in str(row)


def test_only_the_owner_gets_the_points(save_application, viewer_client, profile):
    save_application(noticeOn="2027-01-04", decidedCareLevel=2, decidedPoints=41.25)

    [shared] = viewer_client.get(f"/profiles/{profile.id}/care-timeline").json()["applications"]

    assert (shared["decidedCareLevel"], shared["decidedPoints"]) == (2, None)
