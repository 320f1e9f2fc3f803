from sqlmodel import col, select

from nahbei.accounts.models import ConsentRecord
from tests.fixtures.family import set_health_consent


def list_health_records(session, user):
    records = session.exec(
        select(ConsentRecord)
        .where(ConsentRecord.user_id == user.id, ConsentRecord.kind == "health")
        .order_by(col(ConsentRecord.id))
    )
    return [(record.is_granted, record.text_version) for record in records]


def test_update_me_changes_only_the_given_fields(owner_client):
    owner_client.patch("/me", json={"language": "en", "pushEnabled": False})

    user = owner_client.get("/me").json()

    assert (user["language"], user["pushEnabled"], user["displayName"]) == ("en", False, "Anna")


def test_consent_changes_are_appended_with_their_text_version(owner, owner_client, session):
    set_health_consent(owner_client, False, "2027-02")
    set_health_consent(owner_client, True, "2027-03")

    expected = [(True, "2027-01"), (False, "2027-02"), (True, "2027-03")]
    assert list_health_records(session, owner) == expected


def test_repeated_consent_decision_adds_no_record(owner, owner_client, session):
    set_health_consent(owner_client, True)

    assert len(list_health_records(session, owner)) == 1


def test_members_see_that_the_owner_withdrew_consent(owner_client, viewer_client):
    set_health_consent(owner_client, False)

    [profile] = viewer_client.get("/profiles").json()

    assert profile["ownerHasHealthConsent"] is False


def test_a_members_withdrawal_raises_the_access_version(owner_client, editor_client):
    set_health_consent(editor_client, False)

    [profile] = owner_client.get("/profiles").json()

    assert profile["accessVersion"] == 1
