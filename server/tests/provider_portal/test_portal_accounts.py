import re
from datetime import UTC, datetime

import pytest

from dev.provider_factories import create_provider
from nahbei.provider_portal import accounts

EMAIL = "leitung@anbieter.example.org"
PASSWORD = "Tee um halb vier"


@pytest.fixture
def receive_password_path(run_jobs, mailbox):
    def receive():
        run_jobs()
        return re.search(r"/provider/password/\S+", mailbox.messages[-1].text)[0]

    return receive


@pytest.fixture
def invitation_path(session, booked_provider, clock, settings, receive_password_path):
    accounts.create_account(
        session, provider=booked_provider, email=EMAIL, now=clock.get_now(), settings=settings
    )
    session.commit()
    return receive_password_path()


@pytest.fixture
def account(session, invitation_path, settings):
    account = accounts.find_account(session, email=EMAIL)
    accounts.set_password(session, account=account, password=PASSWORD, settings=settings)
    session.commit()
    return account


def sign_in(browser, password=PASSWORD, path="/provider/sign-in"):
    return browser.submit_form(path, email=f" {EMAIL.upper()}", password=password)


def is_signed_in(browser):
    return browser.get("/provider").url.path == "/provider"


def test_command_mails_a_link_that_sets_the_password(
    run_command, booked_provider, clock, receive_password_path, portal_browser
):
    run_command("create-provider-account", booked_provider.external_id, EMAIL)
    # The command reads the system clock.
    clock.set_now(datetime.now(UTC))

    portal_browser.submit_form(receive_password_path(), password=PASSWORD)

    assert is_signed_in(portal_browser)


@pytest.mark.parametrize(("stored_id", "typed_id"), [("L-002", "l-002"), ("17", "0017")])
def test_command_reads_the_id_as_the_import_does(run_command, session, stored_id, typed_id):
    create_provider(session, external_id=stored_id)
    session.commit()

    assert run_command("create-provider-account", typed_id, EMAIL).exit_code == 0


def test_command_names_an_unknown_provider(run_command):
    assert "No provider has the id 'x'" in run_command("create-provider-account", "x", EMAIL).output


def test_command_refuses_the_address_of_another_provider(run_command, account, session):
    other = create_provider(session)
    session.commit()

    result = run_command("create-provider-account", other.external_id, EMAIL)

    assert "is the login of another provider" in result.output


def test_deleting_the_account_ends_its_sign_in(run_command, account, portal_browser):
    sign_in(portal_browser)

    run_command("delete-provider-account", EMAIL)

    assert not is_signed_in(portal_browser)


def test_link_survives_opening_and_works_once(portal_browser, invitation_path):
    responses = [
        portal_browser.get(invitation_path),
        portal_browser.submit_form(invitation_path, password="zu kurz"),
        portal_browser.submit_form(invitation_path, password=PASSWORD),
        portal_browser.submit_form(invitation_path, password=PASSWORD),
    ]

    assert [response.status_code for response in responses] == [200, 422, 200, 410]


def test_invitation_expires_after_seven_days(portal_browser, invitation_path, clock):
    clock.advance(days=7)

    assert portal_browser.get(invitation_path).status_code == 410


def test_account_without_a_password_cannot_sign_in(portal_browser, invitation_path):
    assert sign_in(portal_browser).status_code == 422


def test_sign_in_returns_to_the_linked_booking(portal_browser, account, create_booking):
    booking_path = f"/provider/bookings/{create_booking().id}"
    sign_in_url = str(portal_browser.get(booking_path).url)

    assert sign_in(portal_browser, path=sign_in_url).url.path == booking_path


def test_sign_in_replaces_the_cookie_with_a_protected_one(portal_browser, account):
    anonymous_cookie = portal_browser.get("/provider/sign-in").headers["set-cookie"]

    cookie = sign_in(portal_browser).history[0].headers["set-cookie"]

    assert cookie != anonymous_cookie
    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/provider"} <= set(cookie.split("; "))


def test_wrong_passwords_are_rate_limited(portal_browser, account):
    status_codes = [sign_in(portal_browser, "falsch").status_code for _ in range(11)]

    assert status_codes == [422] * 10 + [429]


def test_sign_in_ends_after_twelve_hours(provider_browser, clock):
    clock.advance(hours=12)

    assert not is_signed_in(provider_browser)


def test_sign_out_ends_the_sign_in(provider_browser):
    provider_browser.submit_form("/provider/sign-out")

    assert not is_signed_in(provider_browser)


def test_app_user_is_not_signed_in(owner_client):
    assert not is_signed_in(owner_client)


def test_reset_ends_other_sign_ins(provider_browser, portal_browser, receive_password_path):
    portal_browser.submit_form("/provider/reset", email="team@anbieter.example.org")

    portal_browser.submit_form(receive_password_path(), password=PASSWORD)

    assert (is_signed_in(portal_browser), is_signed_in(provider_browser)) == (True, False)


def test_reset_answers_alike_for_an_unknown_address(portal_browser, account):
    known, unknown = (
        portal_browser.submit_form("/provider/reset", email=email).text
        for email in (EMAIL, "niemand@example.org")
    )

    assert known == unknown
