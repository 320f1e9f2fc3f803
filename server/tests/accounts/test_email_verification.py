import pytest


def verify(phone, code):
    return phone.send("POST", "/me/email/verify", {"code": code})


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("de", "Ihr Bestätigungscode für Nahbei"), ("en", "Your confirmation code for Nahbei")],
)
def test_sign_up_mails_a_code_in_the_users_language(
    phone, run_jobs, mailbox, language, expected_subject
):
    phone.sign_up(language=language)

    run_jobs()

    [message] = mailbox.messages
    assert (message.to, message.subject) == ("anna@example.org", expected_subject)


def test_code_typed_with_spaces_verifies_the_address(phone, read_code):
    phone.sign_up()
    code = read_code()

    response = verify(phone, f" {code[:4]} {code[4:]} ")

    assert response.json()["emailVerifiedAt"] == "2027-01-10T09:00:00Z"


def test_repeated_verification_succeeds(phone, read_code):
    phone.sign_up()
    code = read_code()
    verify(phone, code)

    assert verify(phone, code).status_code == 200


def test_right_code_is_refused_after_five_wrong_ones(phone, read_code):
    phone.sign_up()
    for _ in range(5):
        verify(phone, "wrong")

    response = verify(phone, read_code())

    assert (response.status_code, response.json()["fields"]) == (422, {"code": "invalid_code"})


def test_resent_code_replaces_the_previous_one(phone, read_code):
    phone.sign_up()
    first_code = read_code()

    phone.send("POST", "/me/email/resend")

    assert verify(phone, first_code).status_code == 422
    assert verify(phone, read_code()).status_code == 200


def test_resending_is_rate_limited(phone):
    phone.sign_up()

    status_codes = [phone.send("POST", "/me/email/resend").status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_corrected_address_receives_a_new_code(phone, read_code, mailbox):
    phone.sign_up(email="ana@example.org")
    read_code()

    phone.send("POST", "/me/email/correct", {"email": "anna@example.org"})

    assert verify(phone, read_code()).json()["email"] == "anna@example.org"
    assert mailbox.messages[-1].to == "anna@example.org"


def test_correction_to_a_taken_address_is_refused(phone, owner):
    phone.sign_up(email="ana@example.org")

    response = phone.send("POST", "/me/email/correct", {"email": owner.email})

    assert response.json()["fields"] == {"email": "email_taken"}


def test_verified_address_cannot_be_corrected(owner_client):
    response = owner_client.post("/me/email/correct", json={"email": "new@example.org"})

    assert response.json()["code"] == "email_already_verified"
