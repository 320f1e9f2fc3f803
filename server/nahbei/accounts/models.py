from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from nahbei.core.columns import EncryptedText, ExactString, Timestamp, create_enum_type
from nahbei.core.schemas import Language
from nahbei.core.tables import TableModel, create_foreign_key_field, create_id_field
from nahbei.core.tokens import TOKEN_HASH_LENGTH, generate_token

MAX_EMAIL_LENGTH = 254


class ConsentKind(StrEnum):
    PRIVACY = "privacy"
    HEALTH = "health"


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    EMAIL_CHANGE = "email_change"
    PASSWORD_RESET = "password_reset"


class User(TableModel, table=True):
    id: UUID = create_id_field()
    # The subject of the user's access tokens.
    auth_uid: str = Field(default_factory=generate_token, sa_type=ExactString(64), unique=True)
    email: str = Field(sa_type=ExactString(MAX_EMAIL_LENGTH), unique=True)
    password_hash: str
    # Encrypted, because a user who cares for themselves is the person in care.
    display_name: str = Field(sa_type=EncryptedText)
    language: Language = Field(sa_type=create_enum_type(Language))
    push_enabled: bool = True
    email_verified_at: datetime | None = Field(default=None, sa_type=Timestamp)
    health_consent_at: datetime | None = Field(default=None, sa_type=Timestamp)
    # From this instant the user cannot sign in, and their profiles are hidden from members.
    deletion_requested_at: datetime | None = Field(default=None, sa_type=Timestamp)
    created_at: datetime = Field(sa_type=Timestamp)


class ConsentRecord(TableModel, table=True):
    """One decision about a consent. Rows are only ever added."""

    id: int | None = Field(default=None, primary_key=True)
    user_id: UUID = create_foreign_key_field("user.id", index=True)
    kind: ConsentKind = Field(sa_type=create_enum_type(ConsentKind))
    is_granted: bool
    text_version: str = Field(max_length=40)
    recorded_at: datetime = Field(sa_type=Timestamp)


class AuthSession(TableModel, table=True):
    """A sign-in on one device. Deleting the row ends it."""

    id: UUID = create_id_field()
    user_id: UUID = create_foreign_key_field("user.id", index=True)
    device_name: str = Field(sa_type=EncryptedText)
    push_token: str | None = Field(default=None, sa_type=EncryptedText)
    last_used_token_hash: str | None = Field(default=None, sa_type=ExactString(TOKEN_HASH_LENGTH))
    created_at: datetime = Field(sa_type=Timestamp)
    refreshed_at: datetime = Field(sa_type=Timestamp, index=True)


class RefreshToken(TableModel, table=True):
    """An issued refresh token. Superseded ones are kept so that their reuse is detected."""

    token_hash: str = Field(primary_key=True, sa_type=ExactString(TOKEN_HASH_LENGTH))
    auth_session_id: UUID = create_foreign_key_field("auth_session.id", index=True)
    predecessor_hash: str | None = Field(sa_type=ExactString(TOKEN_HASH_LENGTH))
    created_at: datetime = Field(sa_type=Timestamp, index=True)


class KnownInstallation(TableModel, table=True):
    """An installation of the app on which the user has signed in."""

    user_id: UUID = create_foreign_key_field("user.id", primary_key=True)
    installation_hash: str = Field(primary_key=True, sa_type=ExactString(TOKEN_HASH_LENGTH))


class OneTimeCode(TableModel, table=True):
    """The code that was last mailed to a user for one purpose."""

    user_id: UUID = create_foreign_key_field("user.id", primary_key=True)
    purpose: CodePurpose = Field(primary_key=True, sa_type=create_enum_type(CodePurpose))
    code_hash: str = Field(sa_type=ExactString(TOKEN_HASH_LENGTH))
    attempt_count: int = 0
    expires_at: datetime = Field(sa_type=Timestamp, index=True)
