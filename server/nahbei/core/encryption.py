"""AES-GCM for column values. A stored value is: key id (1 byte), nonce, ciphertext, tag."""

import secrets
from collections.abc import Mapping
from weakref import WeakKeyDictionary

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from sqlalchemy import Dialect, Engine

NONCE_LENGTH = 12


class Keyring:
    """Encrypts with the active key and decrypts with the key that a value names."""

    def __init__(self, keys: Mapping[int, bytes], *, active_key_id: int) -> None:
        self.active_key_id = active_key_id
        self._ciphers = {key_id: AESGCM(key) for key_id, key in keys.items()}

    def encrypt(self, plaintext: bytes) -> bytes:
        nonce = secrets.token_bytes(NONCE_LENGTH)
        ciphertext = self._ciphers[self.active_key_id].encrypt(nonce, plaintext, None)
        return bytes([self.active_key_id]) + nonce + ciphertext

    def decrypt(self, stored_value: bytes) -> bytes:
        key_id = get_key_id(stored_value)
        if key_id not in self._ciphers:
            raise LookupError(f"ENCRYPTION_KEYS has no key with id {key_id}")
        nonce, ciphertext = stored_value[1 : 1 + NONCE_LENGTH], stored_value[1 + NONCE_LENGTH :]
        return self._ciphers[key_id].decrypt(nonce, ciphertext, None)


def get_key_id(stored_value: bytes) -> int:
    return stored_value[0]


# A column type sees only the dialect, of which each engine has its own instance.
_keyrings: WeakKeyDictionary[Dialect, Keyring] = WeakKeyDictionary()


def attach_keyring(engine: Engine, keyring: Keyring) -> None:
    """Make the encrypted columns of `engine` use `keyring`."""
    _keyrings[engine.dialect] = keyring


def get_keyring(dialect: Dialect) -> Keyring:
    keyring = _keyrings.get(dialect)
    if keyring is None:
        raise LookupError("This engine has no keyring; call attach_keyring first")
    return keyring
