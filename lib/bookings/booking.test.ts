import { createBooking } from '@/test/bookingFactories';

import { getBookingStatus, isCancellable, isWithdrawable, sortOpenBookings } from './booking';
import { listTimelineSteps } from './timeline';

const PAID = {
  state: 'confirmed',
  paymentStatus: 'paid',
  confirmedSlot: '2027-01-18T09:00:00Z',
  cancellableUntil: '2027-01-16T09:00:00Z',
  withdrawableUntil: '2027-01-26',
  acceptedAt: '2027-01-11T09:00:00Z',
  paidAt: '2027-01-12T09:00:00Z',
};
const CLOSED_AT = '2027-01-13T09:00:00Z';

test.each([
  ['confirmed', '2027-01-16T09:00:00Z', true],
  ['confirmed', '2027-01-16T09:00:01Z', false],
  ['awaiting_payment', '2027-01-18T08:00:00Z', true],
])('a booking in state %s at %s is cancellable: %s', (state, now, expected) => {
  expect(isCancellable(createBooking({ ...PAID, state }), new Date(now))).toBe(expected);
});

test.each([
  ['2027-01-26T22:59:00Z', true],
  ['2027-01-26T23:00:00Z', false],
])('the withdrawal period ends at midnight in Berlin: %s', (now, expected) => {
  expect(isWithdrawable(createBooking(PAID), new Date(now))).toBe(expected);
});

test('a booking that awaits payment is listed first, and the others by date', () => {
  const bookings = [
    createBooking({ id: 'later', slots: ['2027-02-01T09:00:00Z'] }),
    createBooking({ id: 'sooner' }),
    createBooking({ id: 'unpaid', state: 'awaiting_payment', confirmedSlot: '2027-03-01T09:00:00Z' }),
  ];

  expect(sortOpenBookings(bookings).map(({ id }) => id)).toEqual(['unpaid', 'sooner', 'later']);
});

test.each([
  ['a free request', { billingMode: 'free' }, ['requested'], ['accepted', 'appointment']],
  ['an in-app request', {}, ['requested'], ['accepted', 'paid', 'appointment']],
  ['a declined request', { state: 'declined', closedAt: CLOSED_AT }, ['requested', 'declined'], []],
  [
    'a charge that succeeded after the cancellation',
    { ...PAID, state: 'cancelled', closedAt: '2027-01-12T08:59:00Z', paymentStatus: 'refund_pending' },
    ['requested', 'accepted', 'cancelled', 'paid'],
    ['refunded'],
  ],
  [
    'a completed booking',
    { ...PAID, state: 'completed', closedAt: '2027-01-18T23:00:00Z' },
    ['requested', 'accepted', 'paid', 'appointment'],
    [],
  ],
])('the timeline of %s', (_name, fields, reachedKinds, upcomingKinds) => {
  const steps = listTimelineSteps(createBooking(fields));

  expect(steps.map(({ kind, reachedAt }) => [kind, reachedAt !== null])).toEqual([
    ...reachedKinds.map((kind) => [kind, true]),
    ...upcomingKinds.map((kind) => [kind, false]),
  ]);
});

test('a withdrawn booking no longer counts as confirmed while its refund is open', () => {
  const booking = createBooking({
    state: 'confirmed',
    paymentStatus: 'paid',
    withdrawnAt: '2027-01-10T10:00:00Z',
  });

  expect(getBookingStatus(booking)).toBe('withdrawal_pending');
});

test('after a withdrawal the next step is the refund, not the appointment', () => {
  const paidAt = '2027-01-10T10:00:00Z';
  const booking = createBooking({
    state: 'confirmed',
    paymentStatus: 'paid',
    acceptedAt: paidAt,
    paidAt,
    withdrawnAt: paidAt,
  });

  expect(listTimelineSteps(booking).filter(({ reachedAt }) => reachedAt === null)).toEqual([
    { kind: 'refunded', reachedAt: null },
  ]);
});
