"""Random tokens that are stored only as a hash, such as refresh tokens and invite links."""

import hashlib
import secrets

TOKEN_HASH_LENGTH = 64


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Return the SHA-256 of `token` in hex. A random 256-bit token needs no slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()
