from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from nahbei.circle.schemas import MemberPublic
from nahbei.core.schemas import ApiModel
from nahbei.privacy.models import AccessKind, DeletionStatus
from nahbei.profiles.models import CircleRole


class AccessEventPublic(ApiModel):
    id: int
    kind: AccessKind
    member_id: UUID | None
    name: str | None = Field(description="Of the member or provider. Null once they are deleted.")
    role: CircleRole | None
    occurred_at: datetime


class AccessEventPage(ApiModel):
    items: list[AccessEventPublic]
    next_cursor: int | None


class SharingProvider(ApiModel):
    provider_id: UUID
    name: str
    visible_until: datetime | None = Field(description="Null while a booking is open.")


class ProfileSharing(ApiModel):
    """Who sees something of a profile. Members get the members only."""

    members: list[MemberPublic]
    providers: list[SharingProvider]
    last_visit: AccessEventPublic | None


class DataCategory(StrEnum):
    PROFILES = "profiles"
    APPLICATIONS = "applications"
    ASSESSMENTS = "assessments"
    LETTERS = "letters"
    BENEFITS = "benefits"
    LOG_ENTRIES = "logEntries"
    PROVIDER_NOTES = "providerNotes"
    BOOKINGS = "bookings"
    ARTICLES = "articles"
    ACCESS_HISTORY = "accessHistory"
    DEVICES = "devices"


class CategoryCount(ApiModel):
    category: DataCategory
    count: int


class DataSummary(ApiModel):
    categories: list[CategoryCount]
    health_item_count: int = Field(description="What a withdrawal of the health consent hides.")


class DeletionRequestPublic(ApiModel):
    status: DeletionStatus
    requested_at: datetime
