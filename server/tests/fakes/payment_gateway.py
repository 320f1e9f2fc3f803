"""A payment service in memory, for the tests and the development server."""

from dataclasses import dataclass, field
from uuid import UUID

from nahbei.core.payment_gateway import Charge, ChargeStatus, PaymentGatewayError, PaymentMethod

SUCCESS_TOKEN = "test_success"
DECLINE_TOKEN = "test_decline"
# The card is charged, and then the call times out.
TIMEOUT_TOKEN = "test_timeout"

TEST_CARDS = [
    PaymentMethod(SUCCESS_TOKEN, "Testkarte: Zahlung gelingt"),
    PaymentMethod(DECLINE_TOKEN, "Testkarte: wird abgelehnt"),
    PaymentMethod(TIMEOUT_TOKEN, "Testkarte: antwortet zu spät"),
]


@dataclass
class FakePaymentGateway:
    is_reachable: bool = True
    setup_url: str | None = None
    charges: dict[UUID, Charge] = field(default_factory=dict)
    charged_amounts: list[int] = field(default_factory=list)
    refunded_references: list[str] = field(default_factory=list)

    def list_payment_methods(self, user_id: UUID) -> list[PaymentMethod]:
        self._require_reachable()
        return TEST_CARDS

    def get_setup_url(self, user_id: UUID) -> str | None:
        return self.setup_url

    def create_charge(
        self, *, idempotency_key: UUID, user_id: UUID, payment_method_token: str, amount_cents: int
    ) -> Charge:
        self._require_reachable()
        if idempotency_key not in self.charges:
            is_accepted = payment_method_token in (SUCCESS_TOKEN, TIMEOUT_TOKEN)
            status = ChargeStatus.SUCCEEDED if is_accepted else ChargeStatus.DECLINED
            self.charges[idempotency_key] = Charge(status, f"test_{idempotency_key.hex[:12]}")
            if is_accepted:
                self.charged_amounts.append(amount_cents)
        if payment_method_token == TIMEOUT_TOKEN:
            raise PaymentGatewayError("The charge timed out")
        return self.charges[idempotency_key]

    def find_charge(self, *, idempotency_key: UUID) -> Charge | None:
        self._require_reachable()
        return self.charges.get(idempotency_key)

    def refund_charge(self, *, reference: str) -> None:
        self._require_reachable()
        self.refunded_references.append(reference)

    def _require_reachable(self) -> None:
        if not self.is_reachable:
            raise PaymentGatewayError("The payment service is unreachable")
