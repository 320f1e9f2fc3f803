from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from nahbei.accounts.models import MAX_EMAIL_LENGTH
from nahbei.core.columns import ExactString, Timestamp
from nahbei.core.tables import TableModel, create_foreign_key_field, create_id_field
from nahbei.core.tokens import TOKEN_HASH_LENGTH


class ProviderAccount(TableModel, table=True):
    """The login of one of a provider's staff. It has nothing to do with the app's users."""

    id: UUID = create_id_field()
    provider_id: UUID = create_foreign_key_field("provider.id", index=True)
    email: str = Field(sa_type=ExactString(MAX_EMAIL_LENGTH), unique=True)
    # NULL until the first mailed link is used.
    password_hash: str | None = None
    password_token_hash: str | None = Field(
        default=None, sa_type=ExactString(TOKEN_HASH_LENGTH), unique=True
    )
    password_token_expires_at: datetime | None = Field(default=None, sa_type=Timestamp)
    created_at: datetime = Field(sa_type=Timestamp)


class ProviderSession(TableModel, table=True):
    """A sign-in in one browser. Deleting the row ends it."""

    token_hash: str = Field(primary_key=True, sa_type=ExactString(TOKEN_HASH_LENGTH))
    account_id: UUID = create_foreign_key_field("provider_account.id", index=True)
    expires_at: datetime = Field(sa_type=Timestamp, index=True)
