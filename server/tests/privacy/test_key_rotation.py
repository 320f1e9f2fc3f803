import secrets

import pytest
from sqlalchemy import event

from nahbei.core.encryption import Keyring, attach_keyring, get_keyring
from nahbei.privacy import key_rotation
from nahbei.privacy.key_rotation import list_encrypted_columns, reencrypt_column
from nahbei.profiles.models import CareProfile

NEW_KEY = {2: secrets.token_bytes(32)}
NAME_COLUMN = CareProfile.__table__.c.display_name


@pytest.fixture
def use_keys(engine):
    original_keyring = get_keyring(engine.dialect)
    yield lambda keys: attach_keyring(engine, Keyring(keys, active_key_id=2))
    attach_keyring(engine, original_keyring)


def test_old_key_is_unneeded_after_the_rotation(
    demo_users, create_client, engine, settings, use_keys, monkeypatch
):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 2)
    client = create_client(demo_users["Anna"])
    before = client.post("/me/export").json()

    use_keys(settings.encryption_keys | NEW_KEY)
    for column in list_encrypted_columns():
        reencrypt_column(engine, column)
    use_keys(NEW_KEY)

    after = client.post("/me/export").json()
    assert {**after, "accessHistory": None} == {**before, "accessHistory": None}


def test_rerun_rewrites_nothing(profile, engine, settings, use_keys):
    use_keys(settings.encryption_keys | NEW_KEY)

    assert [reencrypt_column(engine, NAME_COLUMN) for _ in range(2)] == [1, 0]


def test_edit_during_the_rotation_is_kept(owner_client, profile, engine, settings, use_keys):
    use_keys(settings.encryption_keys | NEW_KEY)
    pending_names = ["Omi"]

    def edit_before_update(connection, cursor, statement, *arguments):
        if statement.startswith("UPDATE") and pending_names:
            owner_client.patch(f"/profiles/{profile.id}", json={"displayName": pending_names.pop()})

    event.listen(engine, "before_cursor_execute", edit_before_update)
    reencrypt_column(engine, NAME_COLUMN)
    event.remove(engine, "before_cursor_execute", edit_before_update)

    assert owner_client.get("/profiles").json()[0]["displayName"] == "Omi"
