import re
from urllib.parse import urlsplit

from pydantic import BaseModel, EmailStr, Field, SecretStr, field_validator

from nahbei.core.engine import DEFAULT_TIMEOUT_SECONDS
from nahbei.core.settings import Operator, Settings

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
PLACEHOLDER_PATTERN = re.compile(
    r"example\.(com|net|org)|beispiel|muster(mann|frau|stra|stadt)|placeholder|\btodo\b|xxx",
    re.IGNORECASE,
)
MIN_DISTINCT_KEY_BYTES = 10


class SmtpSettings(BaseModel):
    host: str = Field(min_length=1)
    port: int = 587
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr


class ProductionSettings(Settings):
    database_timeout_seconds: int = Field(default=DEFAULT_TIMEOUT_SECONDS, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    # Separates installations that share one Redis.
    redis_key_prefix: str = "nahbei"
    smtp: SmtpSettings

    @field_validator("public_url")
    @classmethod
    def require_https(cls, url: str) -> str:
        parts = urlsplit(url)
        if parts.scheme != "https" and parts.hostname not in LOOPBACK_HOSTS:
            raise ValueError("must start with https://")
        return url

    @field_validator("operator")
    @classmethod
    def refuse_placeholder_details(cls, operator: Operator) -> Operator:
        names = [name.upper() for name, value in operator if PLACEHOLDER_PATTERN.search(value)]
        if names:
            raise ValueError(f"has placeholders in {', '.join(names)}")
        return operator

    @field_validator("secret_key")
    @classmethod
    def refuse_guessable_secret(cls, secret_key: SecretStr) -> SecretStr:
        _check_key_is_random(secret_key.get_secret_value().encode())
        return secret_key

    @field_validator("encryption_keys")
    @classmethod
    def refuse_guessable_keys(cls, keys: dict[int, bytes]) -> dict[int, bytes]:
        for key in keys.values():
            _check_key_is_random(key)
        return keys


def _check_key_is_random(key: bytes) -> None:
    if key.startswith(b"development") or len(set(key)) < MIN_DISTINCT_KEY_BYTES:
        raise ValueError("must be random; create it with `openssl rand -base64 32`")
