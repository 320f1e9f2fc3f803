"""Password hashing with argon2id."""

import unicodedata
from functools import cache

from passlib.context import CryptContext

from nahbei.core.settings import Settings


def hash_password(password: str, *, settings: Settings) -> str:
    return _get_hasher(settings).hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None, *, settings: Settings) -> bool:
    """Return whether `password` matches. Without a hash it takes as long and returns False."""
    return _get_hasher(settings).verify(_normalize_password(password), password_hash)


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether "ü" is one code point or two.
    return unicodedata.normalize("NFKC", password)


def _get_hasher(settings: Settings) -> CryptContext:
    return _create_hasher(settings.argon2_memory_kib, settings.argon2_iterations)


@cache
def _create_hasher(memory_kib: int, iterations: int) -> CryptContext:
    return CryptContext(
        schemes=["argon2"],
        argon2__type="ID",
        argon2__memory_cost=memory_kib,
        argon2__rounds=iterations,
        argon2__parallelism=1,
    )
