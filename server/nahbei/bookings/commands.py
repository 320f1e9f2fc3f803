from uuid import UUID

import typer

from nahbei.bookings.queries import lock_booking
from nahbei.bookings.withdrawal import is_withdrawal_pending, settle_withdrawal
from nahbei.core.clock import SystemClock
from nahbei.core.commands import load_settings, open_personal_data_transaction
from nahbei.core.errors import NotFoundError
from nahbei.core.formatting import format_euro
from nahbei.core.settings import Settings


def refund_withdrawal(booking_id: UUID) -> None:
    """Refund a withdrawn booking in full, and cancel it if its appointment has not ended."""
    with open_personal_data_transaction(load_settings(Settings)) as session:
        try:
            booking = lock_booking(session, booking_id=booking_id)
        except NotFoundError:
            raise SystemExit(f"No booking has the id {booking_id}.") from None
        if not is_withdrawal_pending(booking):
            raise SystemExit(f"The booking {booking_id} is not withdrawn, or is already refunded.")
        settle_withdrawal(session, booking=booking, now=SystemClock().get_now())
    typer.echo(f"The worker will refund {format_euro(booking.amount_cents)} and tell the user.")
