import pytest

from tests.fixtures.family import set_health_consent

HEALTH_FIELDS = {"type": "health", "health_kind": "weight", "health_value": "62"}


def count_health_items(client):
    return client.get("/me/data-summary").json()["healthItemCount"]


@pytest.fixture
def anna_client(demo_users, create_client):
    return create_client(demo_users["Anna"])


def test_deletion_removes_the_health_data_and_nothing_else(anna_client):
    before = anna_client.post("/me/export").json()
    set_health_consent(anna_client, False)

    anna_client.delete("/me/health-data")
    set_health_consent(anna_client, True)

    after = anna_client.post("/me/export").json()
    assert (before["assessments"] != [], after["assessments"]) == (True, [])
    assert after["letters"] == [row for row in before["letters"] if not row["hasHealthDetails"]]
    kept_entry_ids = {row["id"] for row in before["logEntries"] if not row["healthKind"]}
    assert {row["id"] for row in after["logEntries"]} == kept_entry_ids
    assert count_health_items(anna_client) == 0


def test_withdrawal_alone_deletes_nothing(owner_client, owner, create_entry, list_entry_texts):
    create_entry(owner, text="nüchtern", **HEALTH_FIELDS)

    set_health_consent(owner_client, False)
    hidden_texts, hidden_count = list_entry_texts(owner_client), count_health_items(owner_client)
    set_health_consent(owner_client, True)

    assert (hidden_texts, hidden_count, list_entry_texts(owner_client)) == ([], 1, ["nüchtern"])


def test_deletion_by_a_member_keeps_the_owners_health_data(
    owner_client, owner, editor, editor_client, create_entry, list_entry_texts
):
    create_entry(owner, text="of the owner", **HEALTH_FIELDS)
    create_entry(editor, text="of the member", **HEALTH_FIELDS)
    set_health_consent(editor_client, False)

    editor_client.delete("/me/health-data")
    set_health_consent(editor_client, True)

    assert list_entry_texts(owner_client) == ["of the owner"]


def test_deletion_needs_the_withdrawal_first(owner_client):
    assert owner_client.delete("/me/health-data").status_code == 409
