"""The provider directory. Rows are retired with `is_active`, because bookings refer to them."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, Double, Index, Text, UniqueConstraint
from sqlmodel import Field

from nahbei.accounts.models import MAX_EMAIL_LENGTH
from nahbei.core.columns import ExactString, create_enum_type
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)

MAX_EXTERNAL_ID_LENGTH = 40
MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 2000


class ProviderCategory(StrEnum):
    HOME_CARE = "home_care"
    DAY_CARE = "day_care"
    HOUSEHOLD_HELP = "household_help"
    EMERGENCY_CALL = "emergency_call"
    ASSISTIVE_DEVICE = "assistive_device"
    COUNSELLING = "counselling"


class Speciality(StrEnum):
    DEMENTIA = "dementia"
    TRANSPORT = "transport"
    NIGHT_AND_WEEKEND = "night_and_weekend"
    PALLIATIVE_CARE = "palliative_care"
    WOUND_CARE = "wound_care"
    CHILDREN = "children"
    BARRIER_FREE = "barrier_free"
    HOME_VISITS = "home_visits"


class SpokenLanguage(StrEnum):
    """ISO 639-1 codes."""

    GERMAN = "de"
    ENGLISH = "en"
    TURKISH = "tr"
    RUSSIAN = "ru"
    POLISH = "pl"
    UKRAINIAN = "uk"
    ARABIC = "ar"
    ROMANIAN = "ro"
    ITALIAN = "it"
    GREEK = "el"
    SPANISH = "es"
    FRENCH = "fr"
    CROATIAN = "hr"
    SERBIAN = "sr"
    PERSIAN = "fa"
    VIETNAMESE = "vi"


class Availability(StrEnum):
    AVAILABLE = "available"
    AVAILABLE_LATER = "available_later"
    WAITING_LIST = "waiting_list"
    UNKNOWN = "unknown"


class BillingMode(StrEnum):
    FREE = "free"
    # The provider bills the care fund and the family itself (§ 120 SGB XI).
    CARE_FUND = "care_fund"
    IN_APP = "in_app"


class OfferUnit(StrEnum):
    ONCE = "once"
    HOUR = "hour"
    DAY = "day"
    MONTH = "month"


class PostcodeCentroid(TableModel, table=True):
    __table_args__ = create_table_args(comment="Filled by `nahbei import-postcodes`.")

    postcode: str = Field(primary_key=True, max_length=5)
    lat: float = Field(sa_type=Double)
    lng: float = Field(sa_type=Double)


class Provider(TableModel, table=True):
    __table_args__ = create_table_args(
        Index(None, "lat", "lng"), comment="Filled by `nahbei import-providers`."
    )

    id: UUID = create_id_field()
    # The organisation's own key, by which a repeated import finds the row.
    external_id: str = Field(sa_type=ExactString(MAX_EXTERNAL_ID_LENGTH), unique=True)
    is_active: bool = True
    name: str = Field(max_length=MAX_NAME_LENGTH)
    description: str = Field(default="", sa_type=Text)
    # Values of `ProviderCategory`, `Speciality` and `SpokenLanguage`.
    categories: list[str] = Field(sa_type=JSON)
    specialities: list[str] = Field(default_factory=list, sa_type=JSON)
    languages: list[str] = Field(default_factory=list, sa_type=JSON)

    # The organisation's own badge. It says nothing about what the care fund pays.
    certified: bool = False
    # § 72 SGB XI, § 45a SGB XI, and a contract to supply aids.
    has_care_contract: bool = False
    is_recognized_support_service: bool = False
    has_supply_contract: bool = False

    street: str = Field(max_length=MAX_NAME_LENGTH)
    postcode: str = Field(max_length=5)
    city: str = Field(max_length=MAX_NAME_LENGTH)
    lat: float = Field(sa_type=Double)
    lng: float = Field(sa_type=Double)
    # E.164.
    phone: str = Field(max_length=20)
    email: str | None = Field(default=None, max_length=MAX_EMAIL_LENGTH)

    availability: Availability = Field(
        default=Availability.UNKNOWN, sa_type=create_enum_type(Availability)
    )
    # Set only with AVAILABLE_LATER.
    available_from: date | None = None
    availability_reported_on: date | None = None


class Offer(TableModel, table=True):
    __table_args__ = create_table_args(
        UniqueConstraint("provider_id", "title"),
        CheckConstraint("(billing_mode = 'free') = (price_cents IS NULL)", name="free_price"),
        CheckConstraint("price_cents > 0", name="price_cents"),
        CheckConstraint(
            "private_share_cents BETWEEN 0 AND COALESCE(price_cents, 0)", name="private_share"
        ),
        comment="Filled by `nahbei import-providers`.",
    )

    id: UUID = create_id_field()
    provider_id: UUID = create_foreign_key_field("provider.id")
    is_active: bool = True
    sort_index: int = 0
    title: str = Field(sa_type=ExactString(MAX_NAME_LENGTH))
    category: ProviderCategory = Field(sa_type=create_enum_type(ProviderCategory))
    billing_mode: BillingMode = Field(sa_type=create_enum_type(BillingMode))
    # Per `unit`. NULL is free.
    price_cents: int | None
    unit: OfferUnit = Field(sa_type=create_enum_type(OfferUnit))
    # The part of `price_cents` that the main benefit never covers, such as meals.
    private_share_cents: int = 0
    # The benefits that can pay for the offer, the main one first.
    benefit_codes: list[str] = Field(default_factory=list, sa_type=JSON)
    cover_note: str = Field(default="", sa_type=Text)
