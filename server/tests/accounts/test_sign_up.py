from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from nahbei.accounts.models import ConsentRecord, User


def test_sign_up_signs_in_with_an_empty_account(phone):
    response = phone.sign_up()

    assert response.status_code == 201
    assert phone.send("GET", "/profiles").json() == []


def test_sign_up_records_both_consent_decisions(phone, session):
    user = phone.sign_up(healthConsent=False).json()["user"]

    records = session.exec(select(ConsentRecord)).all()
    assert user["healthConsentAt"] is None
    assert {(record.kind, record.is_granted, record.text_version) for record in records} == {
        ("privacy", True, "2027-01"),
        ("health", False, "2027-01"),
    }


def test_sign_up_stores_an_argon2id_hash(phone, session):
    phone.sign_up()

    assert session.exec(select(User.password_hash)).one().startswith("$argon2id$")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("privacyConsent", False, "required"),
        ("email", "", "required"),
        ("email", "anna@", "invalid_email"),
        ("email", "anna@example.org\r\nBcc: x@example.org", "invalid_email"),
        ("password", "x" * 9, "too_short"),
        ("password", "x" * 129, "too_long"),
        ("language", "fr", "invalid"),
    ],
)
def test_sign_up_names_the_invalid_field(phone, field, value, expected_code):
    response = phone.sign_up(**{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


@pytest.mark.parametrize("password", ["x" * 10, "🙂" * 128, "with\x00a null byte", "\ufdfa" * 128])
def test_any_password_of_valid_length_works(phone, password):
    phone.sign_up(password=password)

    assert phone.sign_in(password=password).status_code == 200


def test_sign_up_refuses_a_taken_address_in_any_letter_case(phone, owner):
    response = phone.sign_up(email=" ANNA@Example.org ")

    assert (response.status_code, response.json()["fields"]) == (409, {"email": "email_taken"})


def test_addresses_that_differ_in_an_umlaut_are_different_accounts(phone):
    phone.sign_up(email="anna@muller.example.org")

    assert phone.sign_up(email="anna@müller.example.org").status_code == 201


def test_parallel_sign_ups_create_one_account(phone):
    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: phone.sign_up(), range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
