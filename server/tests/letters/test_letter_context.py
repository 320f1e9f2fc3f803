"""Which letters are offered, and what need not be asked again."""

from datetime import date
from uuid import uuid4

import pytest
from sqlmodel import update

from nahbei.benefits.models import Benefit


@pytest.mark.parametrize(
    ("letter_type", "profile_fields", "is_offered"),
    [
        ("initial_application", {}, True),
        ("initial_application", {"care_level": "2"}, False),
        ("upgrade_request", {"care_level": "5"}, False),
        ("overdue_decision_reminder", {}, False),
        ("objection", {}, True),
        ("objection", {"insurance_type": "private"}, False),
        ("substitute_care_claim", {"care_level": "1"}, False),
        ("substitute_care_claim", {"care_level": "3", "living_situation": "facility"}, False),
        ("employer_leave_notice", {"relation": "self"}, False),
        ("consumable_aids_application", {"care_level": "2", "birth_date": "2002-01-11"}, True),
        ("consumable_aids_application", {"care_level": "2", "birth_date": "2002-01-10"}, False),
        ("consumable_aids_application", {"care_level": "2", "relation": "parent"}, False),
        ("relief_amount_claim", {"care_level": "1", "care_level_start_date": "2026-12-31"}, True),
        ("relief_amount_claim", {"care_level": "1", "care_level_start_date": "2027-01-01"}, False),
    ],
)
def test_type_is_offered_where_it_applies(
    letter_type, profile_fields, is_offered, create_profile, get_context
):
    context = get_context(create_profile(**profile_fields))

    assert (letter_type in context["offeredTypes"]) is is_offered


def test_type_that_the_answers_rule_out_is_refused(save_letter):
    response = save_letter("objection", insuranceType="private")

    assert response.json()["code"] == "letter_type_not_applicable"


def test_details_are_remembered_and_the_letters_own_answers_are_not(
    save_letter, get_context, profile
):
    save_letter("initial_application", fundStreet=None)

    known_values = get_context(profile)["knownValues"]

    assert known_values.items() >= {"insuredName": "Erika Muster", "fundStreet": None}.items()
    assert "doctor" not in known_values


def test_details_reach_the_profile(save_letter, session, profile):
    save_letter("initial_application", hasBeihilfe=True)

    session.refresh(profile)
    assert profile.birth_date == date(1941, 3, 2)
    assert (profile.insurance_type, profile.has_beihilfe) == ("statutory", True)


def test_later_change_of_the_profile_wins(save_letter, owner_client, get_context, profile):
    save_letter("initial_application")
    owner_client.patch(f"/profiles/{profile.id}", json={"birthDate": "1941-02-03"})

    assert get_context(profile)["knownValues"]["birthDate"] == "1941-02-03"


def test_recorded_notice_fills_in_and_suggests_the_objection(owner_client, get_context, profile):
    owner_client.patch(
        f"/profiles/{profile.id}/care-applications/{uuid4()}",
        json={"noticeOn": "2026-12-21", "decidedCareLevel": 2},
    )

    context = get_context(profile)

    assert context["knownValues"]["noticeOn"] == "2026-12-21"
    assert "objection" in context["suggestedTypes"]
    assert "overdue_decision_reminder" not in context["offeredTypes"]


def test_empty_iban_is_asked_again(save_letter, get_context, profile):
    save_letter("initial_application", iban=None)

    assert "iban" not in get_context(profile)["knownValues"]


@pytest.mark.parametrize(
    ("notice_on", "expected_reference"), [("2026-12-21", "PV-4711"), ("2027-01-08", None)]
)
def test_reference_is_reused_only_for_the_same_notice(
    notice_on, expected_reference, save_letter, owner_client, get_context, profile
):
    save_letter("objection")
    owner_client.patch(
        f"/profiles/{profile.id}/care-applications/{uuid4()}",
        json={"noticeOn": notice_on, "decidedCareLevel": 2},
    )

    assert get_context(profile)["knownValues"].get("noticeReference") == expected_reference


def test_objection_to_an_earlier_notice_without_instruction_has_a_year(
    save_letter, owner_client, profile
):
    for fields in (
        {"noticeOn": "2026-12-21", "hasRemedyInstruction": False},
        {"kind": "upgrade", "sentOn": "2027-01-04"},
    ):
        owner_client.patch(f"/profiles/{profile.id}/care-applications/{uuid4()}", json=fields)

    assert save_letter("objection").json()["arriveBy"] == "2027-12-27"


def test_pending_upgrade_leaves_the_dates_of_the_notice(owner_client, get_context, profile):
    notice = {"noticeOn": "2026-12-21", "objectionSentOn": "2026-12-28"}
    for fields in ({"sentOn": "2026-11-16", **notice}, {"kind": "upgrade", "sentOn": "2027-01-04"}):
        owner_client.patch(f"/profiles/{profile.id}/care-applications/{uuid4()}", json=fields)

    expected = {**notice, "appliedOn": "2026-11-16"}
    assert get_context(profile)["knownValues"].items() >= expected.items()


def test_sending_date_is_no_default_for_the_receipt(owner_client, get_context, profile):
    owner_client.patch(
        f"/profiles/{profile.id}/care-applications/{uuid4()}", json={"sentOn": "2027-01-04"}
    )

    assert "receivedOn" not in get_context(profile)["knownValues"]


def test_age_limit_follows_the_benefit(create_profile, get_context, session):
    session.exec(update(Benefit).where(Benefit.age_limit == 25).values(age_limit=27))
    session.commit()

    context = get_context(create_profile(care_level="2", birth_date="2001-01-10"))

    assert "consumable_aids_application" in context["offeredTypes"]
