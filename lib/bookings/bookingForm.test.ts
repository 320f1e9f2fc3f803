import { createBookingSchema, listBookableOffers } from './bookingForm';

const OFFERS = [
  { id: 'hourly', billingMode: 'in_app', unit: 'hour', priceCents: 3400 },
  { id: 'free', billingMode: 'free', unit: 'once', priceCents: null },
];
const SLOT = { date: '29.3.2027', time: '10 Uhr' };

function parseForm(changes = {}) {
  return createBookingSchema(OFFERS, ['profile']).safeParse({
    profileId: 'profile',
    offerId: 'hourly',
    quantity: 3,
    slots: [SLOT],
    contactName: ' Anna Berger ',
    contactPhone: '0341 / 123 45 67',
    note: ' ',
    ...changes,
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('typed values become the canonical request, with the slot in Berlin time', () => {
  expect(parseForm().data).toEqual({
    profileId: 'profile',
    offerId: 'hourly',
    quantity: 3,
    slots: ['2027-03-29T08:00:00.000Z'],
    contactName: 'Anna Berger',
    contactPhone: '+493411234567',
    note: '',
  });
});

test('a quantity left over from another offer is not sent', () => {
  expect(parseForm({ offerId: 'free' }).data.quantity).toBe(1);
});

test.each([
  ['slots.0.date', 'slot_in_past', { slots: [{ date: '09.01.2027', time: '12' }] }],
  ['slots.0.time', 'slot_in_past', { slots: [{ date: '10.01.2027', time: '9:59' }] }],
  ['slots.0.date', 'slot_too_far', { slots: [{ date: '11.01.2028', time: '12' }] }],
  ['slots.1.time', 'duplicate_slot', { slots: [SLOT, { date: '29.03.2027', time: '10:00' }] }],
  ['contactPhone', 'foreign_phone', { contactPhone: '+43 1 1234567' }],
  ['note', 'too_long', { note: 'x'.repeat(501) }],
  ['offerId', 'required', { offerId: 'retired' }],
])('%s is refused with %s', (field, code, changes) => {
  const issues = parseForm(changes).error.issues.map(({ path, message }) => [path.join('.'), message]);

  expect(issues).toEqual([[field, code]]);
});

test('an in-app offer cannot be booked without a payment gateway', () => {
  expect(listBookableOffers(OFFERS, false).map(({ id }) => id)).toEqual(['free']);
});
