from dataclasses import replace

import pytest

from dev.factories import PASSWORD


def test_sign_in_accepts_the_address_as_typed(phone, owner):
    response = phone.sign_in(email=" Anna@Example.ORG ")

    assert response.json()["user"]["id"] == str(owner.id)


def test_sign_in_accepts_either_unicode_form_of_the_password(phone):
    phone.sign_up(password="Grüße aus Köln")

    assert phone.sign_in(password="Gru\u0308ße aus Ko\u0308ln").status_code == 200


def test_wrong_password_and_unknown_address_get_the_same_response(phone, owner):
    wrong_password = phone.sign_in(password="wrong password")
    unknown_address = phone.sign_in(email="nobody@example.org")

    assert wrong_password.json()["code"] == "invalid_credentials"
    assert wrong_password.json() == unknown_address.json()


def test_sign_in_is_refused_while_deletion_is_pending(phone, owner, session, clock):
    owner.deletion_requested_at = clock.get_now()
    session.commit()

    assert phone.sign_in().json()["code"] == "invalid_credentials"


def test_ten_failed_sign_ins_delay_the_next_one(phone, owner):
    for _ in range(10):
        phone.sign_in(password="wrong password")

    response = phone.sign_in(password=PASSWORD)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_successful_sign_ins_do_not_count_towards_the_limit(phone, owner):
    assert {phone.sign_in().status_code for _ in range(12)} == {200}


def test_guesses_from_another_phone_do_not_lock_out_a_known_phone(phone, other_phone):
    phone.sign_up()
    for _ in range(11):
        other_phone.sign_in(password="wrong password")

    assert phone.sign_in().status_code == 200


def test_one_ip_address_is_limited_across_accounts(app, context, phone):
    settings = context.settings.model_copy(update={"sign_in_rate_limit_per_ip": "2 per minute"})
    app.state.context = replace(context, settings=settings)

    responses = [phone.sign_in(email=f"user{index}@example.org") for index in range(3)]

    assert [response.status_code for response in responses] == [403, 403, 429]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_is_unauthorized(client, headers):
    response = client.get("/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
