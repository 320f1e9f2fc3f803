"""Invite tokens, which are short enough to type from another screen or to read out."""

import secrets
from textwrap import wrap

from nahbei.core.tokens import hash_token

# Crockford's Base32 leaves out the letters that look like digits. 16 characters hold 80 bits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
TOKEN_LENGTH = 16
GROUP_LENGTH = 4
SUBSTITUTIONS = str.maketrans("OIL", "011", "- ")


def generate_invite_token() -> str:
    return format_invite_token("".join(secrets.choice(ALPHABET) for _ in range(TOKEN_LENGTH)))


def format_invite_token(token: str) -> str:
    """Return `token` in upper case and in groups, such as K7QM-2XWD-9RTB-4HNF."""
    return "-".join(wrap(token.upper().translate(SUBSTITUTIONS), GROUP_LENGTH))


def hash_invite_token(token: str) -> str:
    return hash_token(format_invite_token(token))
