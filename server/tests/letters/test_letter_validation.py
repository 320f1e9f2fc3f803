import pytest

from dev.letter_examples import ANSWERS

PERIOD = ANSWERS["substitute_care_claim"]["periods"][0]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"insuredName": "  "}, "required"),
        ({"insuredName": "x" * 101}, "too_long"),
        ({"insuredName": "Erika 🌷"}, "unprintable_character:1F337"),
        ({"insuredName": "Erika 李"}, "unprintable_character:674E"),
        ({"insuredName": ["Erika"]}, "invalid"),
        ({"birthDate": "2027-01-11"}, "date_in_future"),
        ({"birthDate": "1941-02-31"}, "invalid_date"),
        ({"birthDate": "1841-03-02"}, "date_too_early"),
        ({"needStartedOn": "1940-01-01"}, "date_before_birthDate"),
        ({"insuranceNumber": "A123456781"}, "invalid_insurance_number"),
        ({"iban": "DE78000000001234567890"}, "invalid_iban"),
        ({"fundPostcode": "4109"}, "invalid_postcode"),
        ({"caregiverPhone": "+4311234567"}, "invalid_phone"),
        ({"benefitType": "other"}, "invalid"),
        ({"hasBeihilfe": "no"}, "invalid"),
        ({"caregivers": [{}] * 65}, "too_long"),
        ({"caregivers": ["Anna"]}, "invalid"),
    ],
)
def test_bad_answer_is_refused_by_field(changes, expected_code, save_letter):
    response = save_letter("initial_application", **changes)

    assert response.status_code == 422
    assert response.json()["fields"] == dict.fromkeys(changes, expected_code)


@pytest.mark.parametrize("number", ["A000500015", "C000500021", "Z000000017", "M987654323", None])
def test_insurance_number_is_accepted(number, save_letter):
    assert save_letter("objection", insuranceNumber=number).status_code == 200


def test_private_policy_number_has_no_check_digit(save_letter):
    response = save_letter("initial_application", insuranceType="private", policyNumber="KV 12/34")

    references = response.json()["document"]["references"]
    assert {"label": "Versicherungsnr.", "text": "KV 12/34"} in references


def test_pasted_text_loses_its_invisible_characters(save_letter):
    response = save_letter("objection", insuredName="\u202aErika\u00a0 Mus\u00adter\n")

    assert response.json()["values"]["insuredName"] == "Erika Muster"


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"endDate": "2027-01-01"}, {"periods.1.endDate": "date_before_startDate"}),
        ({"hoursPerDay": 25}, {"periods.1.hoursPerDay": "too_large"}),
        ({"amountCents": 12.5}, {"periods.1.amountCents": "invalid"}),
        ({"startDate": "2025-12-30"}, {"periods.1.startDate": "claim_expired"}),
        ({"startDate": "2001-12-30"}, {"periods.1.startDate": "claim_expired"}),
    ],
)
def test_bad_list_item_is_refused_by_path(changes, expected_fields, save_letter, create_profile):
    response = save_letter(
        "substitute_care_claim",
        profile=create_profile(care_level="2"),
        periods=[PERIOD, {**PERIOD, **changes}],
    )

    assert response.json()["fields"] == expected_fields


def test_application_after_its_notice_is_refused(save_letter):
    response = save_letter("objection_reasons", appliedOn="2026-12-22")

    assert response.json()["fields"] == {"appliedOn": "date_after_noticeOn"}


def test_notice_older_than_the_stored_rules_is_refused(save_letter):
    response = save_letter("objection", noticeOn="2006-12-21")

    assert response.json()["fields"] == {"noticeOn": "date_too_early"}


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"appliedOn": "2016-11-16"}, "appliedOn"),
        (
            {"noticeOn": "2016-12-21", "appliedOn": None, "objectionSentOn": "2027-01-04"},
            "noticeOn",
        ),
    ],
)
def test_objection_reasons_refuse_a_date_before_the_legal_parameters(
    save_letter, changes, field_name
):
    response = save_letter("objection_reasons", **changes)

    assert response.json()["fields"] == {field_name: "date_too_early"}
