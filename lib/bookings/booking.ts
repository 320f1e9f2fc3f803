import { getBerlinDate } from '@/lib/dates/berlin';
import type { BookingPublic, BookingState } from '@/services/api/generated/types.gen';

export type Booking = BookingPublic;

/** The state as the user sees it: they wait for the outcome of a charge, or for the refund after a withdrawal. */
export type BookingStatus = BookingState | 'payment_pending' | 'withdrawal_pending';

/** The order in which open bookings are listed: first what the user must do. */
const OPEN_STATUSES = [
  'awaiting_payment',
  'payment_pending',
  'requested',
  'confirmed',
  'withdrawal_pending',
] as const;

export function getBookingStatus({ state, paymentStatus, withdrawnAt }: Booking): BookingStatus {
  if (withdrawnAt !== null && paymentStatus === 'paid') return 'withdrawal_pending';
  return state === 'awaiting_payment' && paymentStatus === 'pending' ? 'payment_pending' : state;
}

export function isOpen({ closedAt }: Booking): boolean {
  return closedAt === null;
}

/** The confirmed slot, or else the preferred one. */
export function getMainSlot({ confirmedSlot, slots, createdAt }: Booking): string {
  return confirmedSlot ?? slots[0] ?? createdAt;
}

export function sortOpenBookings(bookings: readonly Booking[]): Booking[] {
  const getRank = (booking: Booking) =>
    OPEN_STATUSES.findIndex((status) => status === getBookingStatus(booking));
  return [...bookings].sort(
    (first, second) =>
      getRank(first) - getRank(second) || Date.parse(getMainSlot(first)) - Date.parse(getMainSlot(second)),
  );
}

export function hasCancellationDeadlinePassed({ cancellableUntil }: Booking, now: Date): boolean {
  return cancellableUntil !== null && now > new Date(cancellableUntil);
}

export function isCancellable(booking: Booking, now: Date): boolean {
  return booking.state === 'confirmed' ? !hasCancellationDeadlinePassed(booking, now) : isOpen(booking);
}

export function isWithdrawable(
  { paymentStatus, withdrawnAt, withdrawableUntil }: Booking,
  now: Date,
): boolean {
  return (
    paymentStatus === 'paid' &&
    withdrawnAt === null &&
    withdrawableUntil !== null &&
    getBerlinDate(now) <= withdrawableUntil
  );
}

export function isContactVisible({ contactHiddenAt }: Booking, now: Date): boolean {
  return contactHiddenAt === null || now < new Date(contactHiddenAt);
}
