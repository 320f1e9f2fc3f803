from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nahbei.benefits.schemas import BenefitCode
from nahbei.core.schemas import ApiModel, Postcode
from nahbei.providers.models import (
    MAX_NAME_LENGTH,
    Availability,
    BillingMode,
    OfferUnit,
    ProviderCategory,
    Speciality,
    SpokenLanguage,
)


class OfferSummary(ApiModel):
    id: UUID
    title: str
    category: ProviderCategory
    billing_mode: BillingMode
    price_cents: int | None = Field(description="Per unit. Null is free.")
    unit: OfferUnit
    private_share_cents: int = Field(
        description="The part of the price that the main benefit never covers."
    )
    benefit_codes: list[str] = Field(description="The main benefit first.")


class OfferPublic(OfferSummary):
    cover_note: str


class ProviderFields(ApiModel):
    id: UUID
    name: str
    certified: bool
    categories: list[ProviderCategory]
    specialities: list[Speciality]
    postcode: str
    city: str
    lat: float
    lng: float
    availability: Availability = Field(description="As of today. An old report is `unknown`.")
    available_from: date | None
    availability_reported_on: date | None
    distance_meters: int | None = Field(description="Null without a known postcode.")


class ProviderSummary(ProviderFields):
    offers: list[OfferSummary] = Field(description="The offers that match the search.")


class ProviderPublic(ProviderFields):
    is_active: bool = Field(description="A retired provider has no offers.")
    description: str
    languages: list[SpokenLanguage]
    has_care_contract: bool
    is_recognized_support_service: bool
    has_supply_contract: bool
    street: str
    phone: str
    email: str | None
    offers: list[OfferPublic]


class PriceFilter(StrEnum):
    FREE = "free"
    PAID = "paid"


class ProviderSearch(ApiModel):
    postcode: Postcode | None = None
    radius_km: int = Field(default=10, ge=1, le=200)
    name: Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH)] = ""
    category: ProviderCategory | None = None
    price: PriceFilter | None = None
    benefit_code: BenefitCode | None = None
    is_covered: bool = Field(default=False, description="Only offers that a benefit can pay for.")
    is_available: bool = Field(default=False, description="Only providers with free places.")
    cursor: UUID | None = None
    limit: int = Field(default=20, ge=1, le=100)


class ProviderPage(ApiModel):
    items: list[ProviderSummary]
    next_cursor: UUID | None
    is_postcode_known: bool = Field(
        description="If false, the radius is ignored and the order is by name."
    )
