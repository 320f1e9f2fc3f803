from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from nahbei.accounts.models import OneTimeCode


@pytest.fixture
def reset_code(owner, phone, read_code):
    phone.request_reset()
    return read_code()


def test_reset_replaces_the_password(phone, reset_code):
    phone.confirm_reset(reset_code, password="a new password")

    assert phone.sign_in().status_code == 403
    assert phone.sign_in(password="a new password").status_code == 200


def test_reset_ends_earlier_sign_ins_and_starts_a_new_one(phone, other_phone, reset_code):
    other_phone.sign_in()

    phone.confirm_reset(reset_code)

    assert (phone.is_signed_in(), other_phone.is_signed_in()) == (True, False)


def test_reset_is_confirmed_by_mail(phone, reset_code, run_jobs, mailbox):
    phone.confirm_reset(reset_code)

    run_jobs()

    assert mailbox.messages[-1].subject == "Ihr Passwort für Nahbei wurde geändert"


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_right_code_is_refused_after_five_wrong_ones(
    phone, reset_code, wrong_count, expected_status
):
    for _ in range(wrong_count):
        phone.confirm_reset("wrong")

    assert phone.confirm_reset(reset_code).status_code == expected_status


def test_parallel_wrong_codes_are_all_counted(phone, reset_code):
    with ThreadPoolExecutor(5) as pool:
        list(pool.map(phone.confirm_reset, ["wrong"] * 5))

    assert phone.confirm_reset(reset_code).status_code == 422


def test_code_expires_after_15_minutes(phone, reset_code, clock):
    clock.advance(minutes=15)

    assert phone.confirm_reset(reset_code).json()["code"] == "invalid_code"


def test_expired_codes_are_deleted(reset_code, clock, run_scheduled_tasks, session):
    clock.advance(minutes=15)

    run_scheduled_tasks()

    assert session.exec(select(OneTimeCode)).all() == []


def test_code_is_single_use(phone, reset_code):
    phone.confirm_reset(reset_code)

    assert phone.confirm_reset(reset_code).status_code == 422


def test_too_short_password_does_not_use_up_the_code(phone, reset_code):
    assert phone.confirm_reset(reset_code, password="short").status_code == 422
    assert phone.confirm_reset(reset_code).status_code == 200


def test_unknown_address_gets_the_same_responses(phone, owner):
    def get_responses(email):
        responses = [phone.request_reset(email), phone.confirm_reset("wrong", email=email)]
        return [(response.status_code, response.text) for response in responses]

    assert get_responses("nobody@example.org") == get_responses(owner.email)


def test_reset_requests_are_rate_limited(phone, owner):
    assert [phone.request_reset().status_code for _ in range(6)] == [204] * 5 + [429]


def test_unverified_address_gets_no_code_for_an_unknown_phone(
    phone, other_phone, run_jobs, mailbox
):
    phone.sign_up()

    other_phone.request_reset()
    run_jobs()

    assert [message.subject for message in mailbox.messages] == ["Ihr Bestätigungscode für Nahbei"]


def test_unverified_address_is_reset_only_from_a_known_phone(phone, other_phone, read_code):
    phone.sign_up()
    read_code()
    phone.send("POST", "/auth/logout")
    phone.request_reset()
    code = read_code()

    assert other_phone.confirm_reset(code).status_code == 422
    assert phone.confirm_reset(code).status_code == 200


def test_verification_code_resets_no_password(phone, read_code):
    phone.sign_up()

    assert phone.confirm_reset(read_code()).status_code == 422


def test_code_for_the_previous_address_is_refused(phone, read_code):
    phone.sign_up(email="ana@example.org")
    read_code()
    phone.request_reset("ana@example.org")
    code = read_code()

    phone.send("POST", "/me/email/correct", {"email": "anna@example.org"})

    assert phone.confirm_reset(code, email="anna@example.org").status_code == 422
