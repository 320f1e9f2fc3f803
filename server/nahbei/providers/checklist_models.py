"""The questions for a visit, and what a profile's owner keeps about providers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON
from sqlmodel import Field

from nahbei.core.columns import EncryptedJson, EncryptedText, Timestamp, create_enum_type
from nahbei.core.tables import TableModel, create_foreign_key_field, create_table_args
from nahbei.providers.models import ProviderCategory


class ChecklistTemplate(TableModel, table=True):
    __table_args__ = create_table_args(
        comment="The questions for a visit and the client's rights, per provider category."
    )

    category: str = Field(primary_key=True, max_length=40)
    definition: dict[str, object] = Field(sa_type=JSON)


class ShortlistEntry(TableModel, table=True):
    profile_id: UUID = create_foreign_key_field("care_profile.id", primary_key=True)
    provider_id: UUID = create_foreign_key_field("provider.id", primary_key=True)
    created_at: datetime = Field(sa_type=Timestamp)


class ProviderChecklist(TableModel, table=True):
    """Ticks and notes about one provider. They outlast the provider's shortlist entry."""

    profile_id: UUID = create_foreign_key_field("care_profile.id", primary_key=True)
    provider_id: UUID = create_foreign_key_field("provider.id", primary_key=True)
    category: ProviderCategory = Field(sa_type=create_enum_type(ProviderCategory), primary_key=True)
    checked_codes: list[str] = Field(sa_type=EncryptedJson)
    note: str = Field(sa_type=EncryptedText)
