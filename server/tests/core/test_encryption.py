import pytest
from cryptography.exceptions import InvalidTag

from nahbei.core.encryption import Keyring, get_key_id

OLD_KEY, NEW_KEY = b"1" * 32, b"2" * 32


@pytest.fixture
def keyring():
    return Keyring({1: OLD_KEY}, active_key_id=1)


def test_personal_columns_hold_no_plaintext(create_profile, session):
    create_profile(display_name="MARKER", birth_date="1941-03-02", topics=["dementia"])

    row = str(session.connection().exec_driver_sql("SELECT * FROM care_profile").one())

    assert [text for text in ("MARKER", "1941-03-02", "dementia") if text in row] == []


def test_equal_values_have_different_ciphertexts(keyring):
    assert keyring.encrypt(b"Oma") != keyring.encrypt(b"Oma")


def test_rotated_keyring_reads_old_values_and_writes_with_the_new_key(keyring):
    rotated_keyring = Keyring({1: OLD_KEY, 2: NEW_KEY}, active_key_id=2)

    assert rotated_keyring.decrypt(keyring.encrypt(b"Oma")) == b"Oma"
    assert get_key_id(rotated_keyring.encrypt(b"Oma")) == 2


def test_missing_key_is_named(keyring):
    with pytest.raises(LookupError, match="no key with id 1"):
        Keyring({2: NEW_KEY}, active_key_id=2).decrypt(keyring.encrypt(b"Oma"))


def test_altered_value_is_refused(keyring):
    stored_value = bytearray(keyring.encrypt(b"Oma"))
    stored_value[-1] ^= 1

    with pytest.raises(InvalidTag):
        keyring.decrypt(bytes(stored_value))
