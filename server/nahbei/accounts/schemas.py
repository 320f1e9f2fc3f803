from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints, field_validator

from nahbei.accounts.models import MAX_EMAIL_LENGTH, ConsentKind
from nahbei.core.schemas import ApiModel, DisplayName, Language, create_field_error


def normalize_email(text: str) -> str:
    try:
        return validate_email(text, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise create_field_error("invalid_email") from None


def normalize_code(text: str) -> str:
    return "".join(text.replace("-", " ").split())


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=128)]
Code = Annotated[
    str, StringConstraints(min_length=1, max_length=32), AfterValidator(normalize_code)
]
ConsentVersion = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9.-]{1,40}$")]


class Device(ApiModel):
    # Random, created on the app's first start and kept across sign-outs.
    installation_id: UUID
    device_name: DisplayName


class SignUpRequest(Device):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language
    privacy_consent: bool
    health_consent: bool
    # The version of the consent texts that the app showed.
    consent_version: ConsentVersion

    @field_validator("privacy_consent")
    @classmethod
    def require_privacy_consent(cls, is_granted: bool) -> bool:
        if not is_granted:
            raise create_field_error("required")
        return is_granted


class SignInRequest(Device):
    email: Email
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Annotated[str, StringConstraints(min_length=1, max_length=200)]


class PasswordResetRequest(ApiModel):
    email: Email
    installation_id: UUID


class PasswordResetConfirmation(Device):
    email: Email
    code: Code
    password: NewPassword


class EmailVerificationRequest(ApiModel):
    code: Code


class EmailCorrectionRequest(ApiModel):
    email: Email


class PasswordConfirmation(ApiModel):
    password: Password


class PasswordChangeRequest(PasswordConfirmation):
    new_password: NewPassword


class EmailChangeRequest(PasswordConfirmation):
    email: Email


class EmailChangeConfirmation(ApiModel):
    email: Email
    code: Code


class UserUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    display_name: DisplayName | None = None
    language: Language | None = None
    push_enabled: bool | None = None


class ConsentUpdate(ApiModel):
    is_granted: bool
    consent_version: ConsentVersion


class PushTokenUpdate(ApiModel):
    token: Annotated[str, StringConstraints(min_length=1, max_length=4096)]


class UserPublic(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: Language
    push_enabled: bool
    email_verified_at: datetime | None
    health_consent_at: datetime | None
    created_at: datetime


class ConsentRecordPublic(ApiModel):
    kind: ConsentKind
    is_granted: bool
    text_version: str
    recorded_at: datetime


class DevicePublic(ApiModel):
    id: UUID
    device_name: str
    is_current: bool
    signed_in_at: datetime
    last_used_at: datetime


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    user: UserPublic
