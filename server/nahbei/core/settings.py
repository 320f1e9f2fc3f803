"""Configuration, read from environment variables and the repository's `.env` file."""

import re
from pathlib import Path
from typing import Annotated, Self

from pydantic import Base64Bytes, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from nahbei.core.schemas import ApiModel

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

EncryptionKeyId = Annotated[int, Field(ge=1, le=255)]
EncryptionKey = Annotated[Base64Bytes, Field(min_length=32, max_length=32)]
OperatorDetail = Annotated[str, Field(min_length=1)]


class Operator(ApiModel):
    """The organisation that runs the service, as its imprint and privacy notice name it."""

    name: OperatorDetail
    street: OperatorDetail
    postcode: OperatorDetail
    city: OperatorDetail
    represented_by: OperatorDetail
    register_entry: OperatorDetail
    email: OperatorDetail
    phone: OperatorDetail
    privacy_email: OperatorDetail
    supervisory_authority: OperatorDetail


class DatabaseSettings(BaseSettings):
    """All that migrations and content commands need."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env",
        env_nested_delimiter="__",
        # A line that is left blank, such as `SMTP__USERNAME=`, sets nothing.
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        if not re.fullmatch(r"(mysql|mariadb)(\+pymysql)?://.*@[^/@:]+(:\d+)?/[^/?]+(\?.*)?", url):
            raise ValueError("must have the form mysql://user:password@host:3306/database")
        return url


class Settings(DatabaseSettings):
    """All that the API and the job handlers need."""

    public_url: str
    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: dict[EncryptionKeyId, EncryptionKey] = Field(repr=False)
    encryption_key_id: EncryptionKeyId = 1
    operator: Operator
    sign_in_rate_limit_per_ip: str = "60 per 10 minutes"
    # The argon2id parameters that the OWASP Password Storage Cheat Sheet recommends.
    argon2_memory_kib: int = 19_456
    argon2_iterations: int = 2

    @model_validator(mode="after")
    def check_encryption_key_id(self) -> Self:
        if self.encryption_key_id not in self.encryption_keys:
            raise ValueError(f"ENCRYPTION_KEYS has no key with id {self.encryption_key_id}")
        return self

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return self.public_url.rstrip("/") + path
