from uuid import uuid4

import pytest

from dev.letter_examples import get_example_values

NOTICE = {"sentOn": "2026-11-16", "noticeOn": "2026-12-21", "decidedCareLevel": 2}


@pytest.fixture
def send_letter(owner_client, profile):
    def send(letter_type, **values):
        url = f"/profiles/{profile.id}/letters/{uuid4()}"
        body = {"letterType": letter_type, "values": {**get_example_values(letter_type), **values}}
        owner_client.put(url, json=body).raise_for_status()
        owner_client.put(f"{url}/sending", json={"sentOn": "2027-01-10"}).raise_for_status()

    return send


def test_sent_application_starts_the_timeline_with_its_answers(send_letter, list_applications):
    send_letter("initial_application", needStartedOn="2026-11-15", shortLimitReason="hospital")

    [application] = list_applications()
    assert application["deadlines"]["benefitStart"]["startsOn"] == "2027-01-01"
    assert application["deadlines"]["assessment"]["dueOn"] == "2027-01-15"


def test_letter_after_a_phone_call_keeps_the_earlier_date(
    save_application, send_letter, list_applications
):
    save_application(sentOn="2026-12-30")

    send_letter("initial_application")

    assert [row["sentOn"] for row in list_applications()] == ["2026-12-30"]


def test_sent_upgrade_request_follows_the_decided_application(
    save_application, send_letter, list_applications
):
    save_application(**NOTICE, updatesProfile=True)

    send_letter("upgrade_request")

    assert [row["kind"] for row in list_applications()] == ["upgrade", "initial"]


def test_sent_objection_reopens_an_accepted_notice(
    save_application, send_letter, list_applications
):
    save_application(**NOTICE, isAccepted=True)

    send_letter("objection")

    [application] = list_applications()
    assert (application["objectionSentOn"], application["isAccepted"]) == ("2027-01-10", False)


def test_sent_objection_adds_a_notice_that_was_never_recorded(send_letter, list_applications):
    send_letter("objection")

    [application] = list_applications()
    assert (application["sentOn"], application["noticeOn"]) == (None, "2026-12-21")


def test_sent_objection_skips_an_application_made_after_the_notice(
    save_application, send_letter, list_applications
):
    save_application(**NOTICE)
    save_application(application_id=uuid4(), kind="upgrade", sentOn="2027-01-04")

    send_letter("objection")

    assert [row["objectionSentOn"] for row in list_applications()] == [None, "2027-01-10"]


def test_sent_reasons_keep_the_date_of_the_objection(
    save_application, send_letter, list_applications
):
    save_application(**NOTICE, objectionSentOn="2026-12-28", updatesProfile=True)

    send_letter("objection_reasons")

    [application] = list_applications()
    assert application["objectionSentOn"] == "2026-12-28"
    assert application["objectionReasonsSentOn"] == "2027-01-10"


def test_other_letters_leave_the_timeline_alone(send_letter, list_applications):
    send_letter("power_of_attorney")

    assert list_applications() == []


def test_upgrade_request_does_not_join_a_first_application_without_a_notice(
    save_application, send_letter, list_applications, owner_client, profile
):
    save_application(sentOn="2026-08-03")
    owner_client.patch(f"/profiles/{profile.id}", json={"careLevel": "2"})

    send_letter("upgrade_request")

    assert [row["sentOn"] for row in list_applications()] == ["2027-01-10", "2026-08-03"]


def test_letter_marked_sent_after_its_refusal_starts_no_application(
    save_application, owner_client, list_applications, profile, clock
):
    url = f"/profiles/{profile.id}/letters/{uuid4()}"
    values = get_example_values("initial_application")
    owner_client.put(url, json={"letterType": "initial_application", "values": values})
    clock.advance(days=40)
    save_application(
        sentOn="2027-01-10", noticeOn="2027-02-15", decidedCareLevel=0, updatesProfile=True
    ).raise_for_status()

    owner_client.put(f"{url}/sending", json={"sentOn": "2027-01-10"}).raise_for_status()

    assert len(list_applications()) == 1
    assert owner_client.get("/profiles").json()[0]["careLevel"] == "none"


@pytest.mark.parametrize(
    ("recorded_notice_on", "expected"),
    [("2026-03-02", ["2027-01-10", None]), ("2026-12-18", ["2027-01-10"])],
)
def test_objection_joins_another_notice_only_if_the_dates_are_close(
    save_application, send_letter, list_applications, recorded_notice_on, expected
):
    save_application(sentOn="2026-02-02", noticeOn=recorded_notice_on, decidedCareLevel=2)

    send_letter("objection")

    assert [row["objectionSentOn"] for row in list_applications()] == expected
