from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, Index
from sqlmodel import Field

from nahbei.core.columns import EncryptedText, Timestamp, create_enum_type
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)
from nahbei.providers.models import MAX_NAME_LENGTH, BillingMode, OfferUnit, ProviderCategory


class BookingState(StrEnum):
    REQUESTED = "requested"
    AWAITING_PAYMENT = "awaiting_payment"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


OPEN_STATES = (BookingState.REQUESTED, BookingState.AWAITING_PAYMENT, BookingState.CONFIRMED)


class BookingEvent(StrEnum):
    """What moves a booking to another state."""

    PROVIDER_CONFIRMED = "provider_confirmed"
    PROVIDER_QUOTED = "provider_quoted"
    PROVIDER_DECLINED = "provider_declined"
    PROVIDER_CANCELLED = "provider_cancelled"
    USER_CANCELLED = "user_cancelled"
    CHARGE_SUCCEEDED = "charge_succeeded"
    REQUEST_EXPIRED = "request_expired"
    PAYMENT_EXPIRED = "payment_expired"
    SLOT_DATE_ENDED = "slot_date_ended"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    FAILED = "failed"
    PAID = "paid"
    REFUND_PENDING = "refund_pending"
    REFUNDED = "refunded"


class Booking(TableModel, table=True):
    __table_args__ = create_table_args(
        Index(None, "user_id", "created_at"), Index(None, "provider_id", "created_at")
    )

    id: UUID = create_id_field()
    user_id: UUID = create_foreign_key_field("user.id")
    profile_id: UUID = create_foreign_key_field("care_profile.id", index=True)
    provider_id: UUID = create_foreign_key_field("provider.id", ondelete="RESTRICT")
    offer_id: UUID = create_foreign_key_field("offer.id", ondelete="RESTRICT", index=True)

    # Copied from the offer at the request, so that a later import changes no booking.
    offer_title: str = Field(max_length=MAX_NAME_LENGTH)
    category: ProviderCategory = Field(sa_type=create_enum_type(ProviderCategory))
    billing_mode: BillingMode = Field(sa_type=create_enum_type(BillingMode))
    unit: OfferUnit = Field(sa_type=create_enum_type(OfferUnit))
    unit_price_cents: int
    quantity: int
    # The list price times `quantity`, until the provider fixes the total of an in-app offer.
    amount_cents: int

    # ISO instants. They are alternatives, in the user's order of preference.
    slots: list[str] = Field(sa_type=JSON)
    confirmed_slot: datetime | None = Field(default=None, sa_type=Timestamp)

    contact_name: str = Field(sa_type=EncryptedText)
    contact_phone: str = Field(sa_type=EncryptedText)
    postcode: str | None = Field(max_length=5)
    note: str = Field(sa_type=EncryptedText)
    # From this instant the provider no longer sees the four fields above.
    contact_hidden_at: datetime | None = Field(default=None, sa_type=Timestamp)

    state: BookingState = Field(
        default=BookingState.REQUESTED, sa_type=create_enum_type(BookingState)
    )
    last_event: BookingEvent | None = Field(default=None, sa_type=create_enum_type(BookingEvent))
    # The provider's reason for declining or cancelling.
    provider_message: str | None = Field(default=None, sa_type=EncryptedText)
    # When the worker closes the booking. NULL once it is closed.
    expires_at: datetime | None = Field(sa_type=Timestamp, index=True)

    # Copied from the booking's payment, so that a list needs no join with it.
    payment_status: PaymentStatus | None = Field(
        default=None, sa_type=create_enum_type(PaymentStatus)
    )
    payment_ref: str | None = None
    paid_at: datetime | None = Field(default=None, sa_type=Timestamp)
    refunded_at: datetime | None = Field(default=None, sa_type=Timestamp)

    withdrawable_until: date | None = None
    withdrawn_at: datetime | None = Field(default=None, sa_type=Timestamp)
    accepted_at: datetime | None = Field(default=None, sa_type=Timestamp)
    closed_at: datetime | None = Field(default=None, sa_type=Timestamp)
    created_at: datetime = Field(sa_type=Timestamp)
    updated_at: datetime = Field(sa_type=Timestamp)


class Payment(TableModel, table=True):
    """One attempt to charge. Its id is the idempotency key.

    The row names no user, and outlives its booking as the record that tax law requires.
    """

    id: UUID = create_id_field()
    booking_id: UUID | None = create_foreign_key_field(
        "booking.id", ondelete="SET NULL", index=True
    )
    provider_id: UUID = create_foreign_key_field("provider.id", ondelete="RESTRICT", index=True)
    amount_cents: int
    status: PaymentStatus = Field(sa_type=create_enum_type(PaymentStatus))
    reference: str | None = None
    created_at: datetime = Field(sa_type=Timestamp)
    updated_at: datetime = Field(sa_type=Timestamp)
