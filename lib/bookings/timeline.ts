import { type Booking, getBookingStatus } from './booking';

export type TimelineStepKind =
  'requested' | 'accepted' | 'paid' | 'withdrawn' | 'declined' | 'cancelled' | 'refunded' | 'appointment';

export interface TimelineStep {
  kind: TimelineStepKind;
  /** Null for a step that is still to come. */
  reachedAt: string | null;
}

/** Returns what has happened, oldest first, and then what is still to come. */
export function listTimelineSteps(booking: Booking): TimelineStep[] {
  const { state, closedAt, confirmedSlot, paymentStatus } = booking;
  const isEndedEarly = state === 'declined' || state === 'cancelled';
  const isOngoing = closedAt === null;
  const isWithdrawn = getBookingStatus(booking) === 'withdrawal_pending';
  const candidates: (TimelineStep & { isExpected?: boolean })[] = [
    { kind: 'requested', reachedAt: booking.createdAt },
    { kind: 'accepted', reachedAt: booking.acceptedAt, isExpected: isOngoing },
    { kind: 'paid', reachedAt: booking.paidAt, isExpected: isOngoing && booking.billingMode === 'in_app' },
    { kind: 'withdrawn', reachedAt: booking.withdrawnAt },
    isEndedEarly
      ? { kind: state, reachedAt: closedAt }
      : { kind: 'appointment', reachedAt: isOngoing ? null : confirmedSlot, isExpected: !isWithdrawn },
    {
      kind: 'refunded',
      reachedAt: booking.refundedAt,
      isExpected: isWithdrawn || paymentStatus === 'refund_pending',
    },
  ];
  const getTime = ({ reachedAt }: TimelineStep) =>
    reachedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(reachedAt);
  return candidates
    .filter(({ reachedAt, isExpected }) => reachedAt !== null || isExpected)
    .map(({ kind, reachedAt }) => ({ kind, reachedAt }))
    .sort((first, second) => getTime(first) - getTime(second));
}
