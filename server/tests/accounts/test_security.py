import pytest

from dev.factories import PASSWORD

NEW_EMAIL = "anna.neu@example.org"
NEW_PASSWORD = "Kaffee und Kuchen um drei"


@pytest.fixture(autouse=True)
def sign_in_both_phones(owner, phone, other_phone):
    other_phone.sign_in()
    phone.sign_in()


def change_password(phone, password=PASSWORD):
    return phone.send("PUT", "/me/password", {"password": password, "newPassword": NEW_PASSWORD})


def request_email_change(phone, email=NEW_EMAIL, password=PASSWORD):
    return phone.send("POST", "/me/email/change", {"email": email, "password": password})


def confirm_email_change(phone, code, email=NEW_EMAIL):
    return phone.send("POST", "/me/email/change/confirm", {"email": email, "code": code})


def test_devices_are_listed_with_the_calling_one_first(phone):
    devices = phone.send("GET", "/me/devices").json()

    assert [device["isCurrent"] for device in devices] == [True, False]


def test_one_device_can_be_signed_out(phone, other_phone):
    other_id = phone.send("GET", "/me/devices").json()[1]["id"]

    phone.send("DELETE", f"/me/devices/{other_id}")

    assert (phone.is_signed_in(), other_phone.is_signed_in()) == (True, False)


def test_all_other_devices_can_be_signed_out(phone, other_phone, stranger_client):
    phone.send("DELETE", "/me/devices")

    assert (phone.is_signed_in(), other_phone.is_signed_in()) == (True, False)
    assert stranger_client.get("/me").is_success


def test_password_change_replaces_the_password(phone, other_phone):
    change_password(phone)

    assert other_phone.sign_in().status_code == 403
    assert other_phone.sign_in(password=NEW_PASSWORD).is_success


def test_password_change_signs_out_the_other_devices(phone, other_phone):
    change_password(phone)

    assert (phone.is_signed_in(), other_phone.is_signed_in()) == (True, False)


@pytest.mark.parametrize("change", [change_password, request_email_change])
def test_change_needs_the_current_password(phone, change):
    assert change(phone, password="not it").json()["fields"] == {"password": "wrong_password"}


def test_password_guesses_are_rate_limited(phone):
    for _ in range(10):
        change_password(phone, password="not it")

    assert change_password(phone).status_code == 429


def test_address_changes_only_with_the_code(phone, read_code):
    request_email_change(phone)
    email_before_code = phone.send("GET", "/me").json()["email"]

    response = confirm_email_change(phone, read_code())

    assert (email_before_code, response.json()["email"]) == ("anna@example.org", NEW_EMAIL)


def test_code_works_only_for_the_address_that_received_it(phone, read_code):
    request_email_change(phone)

    response = confirm_email_change(phone, read_code(), email="someone.else@example.org")

    assert response.json()["code"] == "invalid_code"


def test_previous_address_is_told_of_the_change(phone, read_code, run_jobs, mailbox):
    request_email_change(phone)

    confirm_email_change(phone, read_code())
    run_jobs()

    assert [mail.to for mail in mailbox.messages] == [NEW_EMAIL, "anna@example.org"]


def test_address_of_another_account_is_refused(phone, create_user):
    create_user(email=NEW_EMAIL)

    assert request_email_change(phone).json()["fields"] == {"email": "email_taken"}


def test_consent_decisions_are_listed_newest_first(phone):
    phone.send("PUT", "/me/health-consent", {"isGranted": False, "consentVersion": "2027-02"})

    records = phone.send("GET", "/me/consents").json()

    assert [(record["kind"], record["isGranted"], record["textVersion"]) for record in records] == [
        ("health", False, "2027-02"),
        ("health", True, "2027-01"),
        ("privacy", True, "2027-01"),
    ]
