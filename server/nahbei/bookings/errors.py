from uuid import UUID

from nahbei.bookings.models import Booking
from nahbei.core.errors import AppError, ConflictError


class InvalidTransitionError(ConflictError):
    code = "invalid_booking_transition"

    def __init__(self, booking: Booking, action: str) -> None:
        super().__init__(f"Booking {booking.id} in state {booking.state} does not allow {action}")


class CancellationWindowClosedError(ConflictError):
    code = "cancellation_window_closed"

    def __init__(self, booking_id: UUID) -> None:
        super().__init__(f"The confirmed slot of booking {booking_id} is too near to cancel")


class WithdrawalUnavailableError(ConflictError):
    code = "withdrawal_unavailable"

    def __init__(self, booking_id: UUID) -> None:
        super().__init__(f"Booking {booking_id} is not paid, or its withdrawal period has ended")


class OfferUnavailableError(ConflictError):
    code = "offer_unavailable"

    def __init__(self, offer_id: UUID) -> None:
        super().__init__(f"Offer {offer_id} or its provider is retired")


class BookingLimitReachedError(ConflictError):
    code = "booking_limit_reached"

    def __init__(self, max_count: int) -> None:
        super().__init__(f"A user can have at most {max_count} open bookings")


class PaymentNotConfiguredError(ConflictError):
    code = "payment_not_configured"

    def __init__(self) -> None:
        super().__init__("Adapters.payment_gateway is not set")


class PaymentServiceUnavailableError(AppError):
    status_code = 503
    code = "payment_service_unavailable"

    def __init__(self) -> None:
        super().__init__("The payment gateway did not answer")
