"""The interface to a payment service. Card numbers never reach this server, only tokens."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PaymentMethod:
    token: str
    # What the user recognises the method by, such as "Visa •••• 4242".
    label: str


class ChargeStatus(StrEnum):
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    PROCESSING = "processing"


@dataclass(frozen=True)
class Charge:
    status: ChargeStatus
    # The payment service's own id of the charge.
    reference: str


class PaymentGatewayError(Exception):
    """The call timed out or failed. It may still have taken effect."""


class PaymentGateway(Protocol):
    """Each call returns or raises `PaymentGatewayError` within 10 seconds."""

    def list_payment_methods(self, user_id: UUID) -> Sequence[PaymentMethod]:
        """Return the methods that the payment service holds for `user_id`."""

    def get_setup_url(self, user_id: UUID) -> str | None:
        """Return the payment service's page on which `user_id` adds a method, if it has one."""

    def create_charge(
        self, *, idempotency_key: UUID, user_id: UUID, payment_method_token: str, amount_cents: int
    ) -> Charge:
        """Charge at most once per `idempotency_key`. Decline a token that is not the user's."""

    def find_charge(self, *, idempotency_key: UUID) -> Charge | None:
        """Return the charge of `idempotency_key`, or None if the service never received it."""

    def refund_charge(self, *, reference: str) -> None:
        """Refund the charge `reference` in full. A repeated call has no further effect."""
