import pytest
from fastapi import FastAPI
from sqlmodel import select

from nahbei.core.error_handlers import register_error_handlers
from nahbei.profiles.dependencies import (
    ConsentedProfile,
    EditorAccess,
    MemberAccess,
    OwnedProfile,
    OwnerAccess,
)
from nahbei.profiles.models import CircleMember, MemberStatus

DEPENDENCIES = {
    "member": MemberAccess,
    "editor": EditorAccess,
    "owner": OwnerAccess,
    "owned": OwnedProfile,
    "consented": ConsentedProfile,
}


@pytest.fixture(scope="module")
def api():
    """Replaces the product's routes with one route per access dependency."""
    api = FastAPI()
    register_error_handlers(api)
    for name, dependency in DEPENDENCIES.items():

        def read_nothing(access: dependency):
            return None

        api.get(f"/{{profile_id}}/{name}")(read_nothing)
    return api


def get_status_codes(client, profile):
    return [client.get(f"/{profile.id}/{name}").status_code for name in DEPENDENCIES]


@pytest.mark.parametrize(
    ("client_name", "expected_status_codes"),
    [
        ("owner_client", [200, 200, 200, 200, 200]),
        ("editor_client", [200, 200, 403, 404, 404]),
        ("viewer_client", [200, 403, 403, 404, 404]),
        ("stranger_client", [404, 404, 404, 404, 404]),
        ("client", [401, 401, 401, 401, 401]),
    ],
)
def test_access_depends_on_the_role(request, profile, client_name, expected_status_codes):
    client = request.getfixturevalue(client_name)

    assert get_status_codes(client, profile) == expected_status_codes


@pytest.mark.parametrize("status", [MemberStatus.INVITED, MemberStatus.REMOVED])
def test_inactive_member_sees_nothing(editor_client, profile, session, status):
    session.exec(select(CircleMember).where(CircleMember.role == "editor")).one().status = status
    session.commit()

    assert set(get_status_codes(editor_client, profile)) == {404}


def test_pending_deletion_of_the_owner_hides_the_profile(
    editor_client, profile, owner, session, clock
):
    owner.deletion_requested_at = clock.get_now()
    session.commit()

    assert set(get_status_codes(editor_client, profile)) == {404}


def test_health_data_needs_the_owners_consent(owner_client, profile, owner, session):
    owner.health_consent_at = None
    session.commit()

    response = owner_client.get(f"/{profile.id}/consented")

    assert (response.status_code, response.json()["code"]) == (403, "health_consent_required")
