"""Calls every operation of the OpenAPI file as every kind of caller.

A new operation goes into one list of OPERATIONS, and a new path parameter into `demo_ids`.
"""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from nahbei.profiles.models import CareProfile
from nahbei.provider_portal import router as portal_router
from nahbei.provider_portal.accounts import start_provider_session
from nahbei.provider_portal.models import ProviderAccount
from nahbei.provider_portal.pages import COOKIE_NAME

CALLERS = ("anonymous", "provider", "stranger", "removed", "viewer", "editor", "owner")
OK = "admitted"
EXPECTED_OUTCOMES = {
    "public": (OK, OK, OK, OK, OK, OK, OK),
    "signed_in": (401, 401, OK, OK, OK, OK, OK),
    "members": (401, 401, 404, 404, OK, OK, OK),
    "editors": (401, 401, 404, 404, 403, OK, OK),
    "owner_changes": (401, 401, 404, 404, 403, 403, OK),
    "owner_sees": (401, 401, 404, 404, 404, 404, OK),
}
OPERATIONS = {
    "public": """
        get_health get_operator sign_up sign_in refresh_tokens request_password_reset
        confirm_password_reset list_legal_parameters get_assessment_instrument list_letter_types
        list_benefits list_checklist_templates get_payment_configuration list_articles
        list_glossary_terms list_help_lines preview_invite
    """,
    "signed_in": """
        sign_out get_me update_me list_consents set_health_consent verify_email
        resend_verification_code correct_email set_push_token list_devices sign_out_other_devices
        change_password request_email_change confirm_email_change list_profiles create_profile
        list_provider_offers
        search_providers get_provider list_bookings list_payment_methods list_article_progress
        set_article_step set_article_bookmark get_data_summary delete_health_data download_export
        mail_export_link delete_account synchronize accept_invite
    """,
    "members": """
        get_care_timeline list_benefit_trackings get_sharing list_members list_log_entries
        create_care_diary
    """,
    "editors": "save_benefit_tracking",
    "owner_changes": """
        update_profile delete_profile save_care_application delete_care_application
        save_advice_visit remove_member update_member
    """,
    "owner_sees": """
        sign_out_device list_assessments save_estimate delete_estimate download_preparation_sheet
        save_assessor_report get_letter_context list_letters get_letter save_letter delete_letter
        get_letter_pdf mark_letter_sent list_expenses save_expense delete_expense list_shortlist
        add_to_shortlist remove_from_shortlist list_provider_checklists save_provider_checklist
        create_booking get_booking cancel_booking withdraw_booking pay_booking end_provider_access
        list_access_history list_invites send_invite create_invite_link resend_invite
        revoke_invite
    """,
}
RULES_BY_OPERATION = {name: rule for rule, names in OPERATIONS.items() for name in names.split()}


def list_operations(api):
    paths = api.openapi()["paths"]
    return [
        (operation["operationId"], method, path)
        for path, methods in paths.items()
        for method, operation in methods.items()
    ]


def get_outcome(response):
    """An empty body gets 422, but only after the route's dependencies have admitted the caller."""
    status = response.status_code
    return status if status in {401, 403, 404} or status >= 500 else OK


@pytest.fixture
def clients(app, demo_users, demo_ids, create_client, stranger_client, add_member, session, clock):
    owner_client = create_client(demo_users["Anna"])
    profile = session.get_one(CareProfile, demo_ids["profile_id"])
    removed_user = add_member(profile, "editor")
    owner_client.delete(f"/profiles/{profile.id}/members/{removed_user.id}").raise_for_status()
    accounts = select(ProviderAccount).filter_by(provider_id=demo_ids["provider_id"])
    token = start_provider_session(session, account=session.exec(accounts).one(), now=clock.now)
    session.commit()
    provider_headers = {"Authorization": f"Bearer {token}", "Cookie": f"{COOKIE_NAME}={token}"}
    return {
        "anonymous": TestClient(app),
        "provider": TestClient(app, headers=provider_headers),
        "stranger": stranger_client,
        "removed": create_client(removed_user),
        "viewer": create_client(demo_users["Maria"]),
        "editor": create_client(demo_users["Jonas"]),
        "owner": owner_client,
    }


@pytest.fixture
def bodies(demo_ids):
    """Valid bodies for the operations that check the access only after reading theirs."""
    return {
        "create_booking": {
            "id": str(uuid4()),
            "profileId": str(demo_ids["profile_id"]),
            "offerId": str(demo_ids["offer_id"]),
            "slots": ["2027-02-01T09:00:00Z"],
            "contactName": "Anna",
            "contactPhone": "+491713920099",
        },
        "pay_booking": {"paymentMethodToken": "test_success"},
    }


def test_every_operation_has_an_expectation(api):
    assert {name for name, _, _ in list_operations(api)} == set(RULES_BY_OPERATION)


def test_every_operation_admits_the_expected_callers(
    api, clients, demo_ids, bodies, discard_commits
):
    discard_commits()
    outcomes, expected_outcomes = {}, {}

    for name, method, path in list_operations(api):
        url, body = path.format(**demo_ids), bodies.get(name, {})
        responses = [clients[caller].request(method, url, json=body) for caller in CALLERS]
        outcomes[name] = tuple(map(get_outcome, responses))
        expected_outcomes[name] = EXPECTED_OUTCOMES.get(RULES_BY_OPERATION.get(name))

    assert outcomes == expected_outcomes


def test_provider_pages_admit_only_the_provider(clients, demo_ids):
    paths = [route.path for route in portal_router.router.routes if "GET" in route.methods]

    admitted_callers = {
        path: [
            caller
            for caller, client in clients.items()
            if client.get(path.format(**demo_ids), follow_redirects=False).status_code == 200
        ]
        for path in paths
    }

    assert paths
    assert admitted_callers == {path: ["provider"] for path in paths}
