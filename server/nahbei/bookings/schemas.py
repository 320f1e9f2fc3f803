import unicodedata
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import phonenumbers
from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from nahbei.bookings.models import BookingEvent, BookingState, PaymentStatus
from nahbei.core.schemas import ApiModel, DisplayName, create_field_error
from nahbei.providers.models import BillingMode, OfferUnit, ProviderCategory

GERMAN_COUNTRY_CODE = 49
MAX_MESSAGE_LENGTH = 500
MAX_QUANTITY = 31


def normalize_german_phone(text: str) -> str:
    """Return the number in E.164 format."""
    try:
        number = phonenumbers.parse(text, "DE")
    except phonenumbers.NumberParseException:
        raise create_field_error("invalid_phone") from None
    if number.country_code != GERMAN_COUNTRY_CODE:
        raise create_field_error("foreign_phone")
    if not phonenumbers.is_valid_number(number):
        raise create_field_error("invalid_phone")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


GermanPhone = Annotated[
    str, StringConstraints(min_length=1, max_length=40), AfterValidator(normalize_german_phone)
]
Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH),
    AfterValidator(lambda text: unicodedata.normalize("NFC", text)),
]


class BookingCreate(ApiModel):
    id: UUID = Field(description="Created by the app, so that a retry books once.")
    profile_id: UUID
    offer_id: UUID
    quantity: int = Field(default=1, ge=1, le=MAX_QUANTITY)
    slots: list[AwareDatetime] = Field(min_length=1, max_length=3)
    contact_name: DisplayName
    contact_phone: GermanPhone
    note: Note = ""


class BookingPublic(ApiModel):
    id: UUID
    number: str
    profile_id: UUID
    provider_id: UUID
    provider_name: str
    provider_phone: str
    offer_id: UUID
    offer_title: str
    category: ProviderCategory
    billing_mode: BillingMode
    unit: OfferUnit
    unit_price_cents: int
    quantity: int
    amount_cents: int
    slots: list[datetime]
    confirmed_slot: datetime | None
    contact_name: str
    contact_phone: str
    postcode: str | None
    note: str
    contact_hidden_at: datetime | None
    state: BookingState
    last_event: BookingEvent | None
    provider_message: str | None
    cancellable_until: datetime | None = Field(
        description="Applies in the state `confirmed`. Before it, a user can always cancel."
    )
    payment_status: PaymentStatus | None
    payment_ref: str | None
    paid_at: datetime | None
    refunded_at: datetime | None
    withdrawable_until: date | None
    withdrawn_at: datetime | None
    accepted_at: datetime | None
    closed_at: datetime | None
    created_at: datetime
    updated_at: datetime


class BookingGroup(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class BookingQuery(ApiModel):
    group: BookingGroup | None = None
    cursor: UUID | None = None
    limit: int = Field(default=20, ge=1, le=100)


class BookingPage(ApiModel):
    items: list[BookingPublic]
    next_cursor: UUID | None


class PaymentRequest(ApiModel):
    payment_method_token: Annotated[str, StringConstraints(min_length=1, max_length=255)]


class PaymentConfiguration(ApiModel):
    is_configured: bool
    withdrawal_days: int


class PaymentMethodPublic(ApiModel):
    token: str
    label: str


class PaymentMethodList(ApiModel):
    items: list[PaymentMethodPublic]
    setup_url: str | None = Field(description="The payment service's page for adding a method.")
