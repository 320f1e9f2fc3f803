"""Every table with personal data, and which of its rows and columns belong in a user's export.

A test fails for a table that refers to a user or a profile and is in neither list.
"""

from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from nahbei.accounts.models import (
    AuthSession,
    ConsentRecord,
    KnownInstallation,
    OneTimeCode,
    RefreshToken,
    User,
)
from nahbei.applications.models import AdviceVisitStatus, CareApplication
from nahbei.assessments.models import Assessment
from nahbei.benefits.profile_models import BenefitTracking, Expense
from nahbei.bookings.models import Booking, Payment
from nahbei.core.tables import TableModel
from nahbei.guidance.models import Article, ArticleProgress
from nahbei.letters.models import Letter, LetterDetails
from nahbei.logbook.models import LogEntry
from nahbei.logbook.privacy import build_export_condition
from nahbei.privacy.models import AccessEvent, DeletionRequest, ExportLink
from nahbei.privacy.schemas import DataCategory
from nahbei.profiles.models import CareLevelPeriod, CareProfile, CircleMember
from nahbei.providers.checklist_models import ProviderChecklist, ShortlistEntry
from nahbei.providers.models import Provider
from nahbei.sync.models import MutationReceipt

# Receives the id of the exporting user.
ConditionBuilder = Callable[[UUID], ColumnElement[bool]]


@dataclass(frozen=True)
class PersonalTable:
    # The key in the export file.
    name: str
    model: type[TableModel]
    build_condition: ConditionBuilder
    # Where the app's "What is stored" counts the rows.
    category: DataCategory | None = None
    # Secrets, other people's addresses, and counters that would reveal private entries.
    omitted_columns: Collection[str] = ()
    # Values from other tables that make an id readable.
    lookups: Mapping[str, ColumnElement[Any]] = field(default_factory=dict)


def match_user(column: Any) -> ConditionBuilder:
    return lambda user_id: col(column) == user_id


def match_owned_profile(column: Any) -> ConditionBuilder:
    return lambda user_id: col(column).in_(
        select(CareProfile.id)
        .where(CareProfile.owner_id == user_id, col(CareProfile.deletion_requested_at).is_(None))
        .correlate(None)
    )


def match_any(first: ConditionBuilder, second: ConditionBuilder) -> ConditionBuilder:
    return lambda user_id: first(user_id) | second(user_id)


def match_own_payment(user_id: UUID) -> ColumnElement[bool]:
    return col(Payment.booking_id).in_(select(Booking.id).where(Booking.user_id == user_id))


def select_user_name(id_column: Any) -> ColumnElement[Any]:
    is_listed = col(User.deletion_requested_at).is_(None)
    return select(User.display_name).where(User.id == id_column, is_listed).scalar_subquery()


def select_provider_name(id_column: Any) -> ColumnElement[Any]:
    return select(Provider.name).where(Provider.id == id_column).scalar_subquery()


def create_profile_table(
    name: str, model: Any, category: DataCategory | None = None
) -> PersonalTable:
    """Describe a table whose rows belong to the owner of their `profile_id`."""
    has_provider = "provider_id" in model.model_fields
    lookups = {"provider_name": select_provider_name(model.provider_id)} if has_provider else {}
    return PersonalTable(
        name, model, match_owned_profile(model.profile_id), category, lookups=lookups
    )


EXPORTED_TABLES = (
    PersonalTable(
        "account", User, match_user(User.id), omitted_columns={"auth_uid", "password_hash"}
    ),
    PersonalTable("consents", ConsentRecord, match_user(ConsentRecord.user_id)),
    PersonalTable(
        "devices",
        AuthSession,
        match_user(AuthSession.user_id),
        DataCategory.DEVICES,
        omitted_columns={"push_token", "last_used_token_hash"},
    ),
    PersonalTable(
        "profiles",
        CareProfile,
        match_owned_profile(CareProfile.id),
        DataCategory.PROFILES,
        omitted_columns={"sync_counter", "access_version"},
    ),
    create_profile_table("careLevels", CareLevelPeriod),
    PersonalTable(
        "circleMembers",
        CircleMember,
        match_any(match_user(CircleMember.user_id), match_owned_profile(CircleMember.profile_id)),
        omitted_columns={"invite_email", "invite_token_hash"},
        lookups={"display_name": select_user_name(CircleMember.user_id)},
    ),
    create_profile_table("careApplications", CareApplication, DataCategory.APPLICATIONS),
    create_profile_table("adviceVisits", AdviceVisitStatus),
    create_profile_table("assessments", Assessment, DataCategory.ASSESSMENTS),
    create_profile_table("letters", Letter, DataCategory.LETTERS),
    create_profile_table("letterDetails", LetterDetails),
    create_profile_table("benefitTracking", BenefitTracking, DataCategory.BENEFITS),
    create_profile_table("expenses", Expense, DataCategory.BENEFITS),
    PersonalTable(
        "logEntries",
        LogEntry,
        build_export_condition,
        DataCategory.LOG_ENTRIES,
        omitted_columns={"created_sequence", "sync_sequence", "version"},
        lookups={"author_name": select_user_name(LogEntry.author_id)},
    ),
    create_profile_table("shortlist", ShortlistEntry, DataCategory.PROVIDER_NOTES),
    create_profile_table("providerChecklists", ProviderChecklist, DataCategory.PROVIDER_NOTES),
    create_profile_table("bookings", Booking, DataCategory.BOOKINGS),
    PersonalTable("payments", Payment, match_own_payment),
    PersonalTable(
        "articleProgress",
        ArticleProgress,
        match_user(ArticleProgress.user_id),
        DataCategory.ARTICLES,
        lookups={
            "article": select(Article.slug)
            .where(Article.id == ArticleProgress.article_id)
            .scalar_subquery()
        },
    ),
    PersonalTable(
        "accessHistory",
        AccessEvent,
        match_any(match_user(AccessEvent.member_id), match_owned_profile(AccessEvent.profile_id)),
        DataCategory.ACCESS_HISTORY,
        lookups={
            "member_name": select_user_name(AccessEvent.member_id),
            "provider_name": select_provider_name(AccessEvent.provider_id),
        },
    ),
)

UNEXPORTED_MODELS = (
    # These hold only hashes of secrets, or the ids of requests.
    RefreshToken,
    KnownInstallation,
    OneTimeCode,
    ExportLink,
    MutationReceipt,
    # It exists only once its user can no longer ask for an export.
    DeletionRequest,
)
