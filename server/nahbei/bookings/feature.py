from nahbei.bookings.charges import RECONCILE_PAYMENT_JOB, reconcile_payment
from nahbei.bookings.commands import refund_withdrawal
from nahbei.bookings.payment_records import delete_expired_payments
from nahbei.bookings.refunds import REFUND_PAYMENT_JOB, refund_payment
from nahbei.bookings.router import router
from nahbei.bookings.transitions import close_expired_bookings
from nahbei.core.feature import Feature

feature = Feature(
    routers=[router],
    job_handlers={RECONCILE_PAYMENT_JOB: reconcile_payment, REFUND_PAYMENT_JOB: refund_payment},
    scheduled_tasks=[close_expired_bookings, delete_expired_payments],
    commands=[refund_withdrawal],
)
