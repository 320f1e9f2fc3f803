import { z } from 'zod';

import { addCalendarDays, createBerlinInstant, getToday } from '@/lib/dates/berlin';
import { parseDate, parsePhone, parseTime } from '@/lib/input/parsers';
import {
  createOptionalSchema,
  createRequiredSchema,
  createTextParser,
  displayNameSchema,
} from '@/lib/input/schemas';
import type { Offer } from '@/lib/providers/types';

export const MAX_SLOT_COUNT = 3;
export const MAX_QUANTITY = 31;
const MAX_NOTE_LENGTH = 500;
const MAX_LEAD_DAYS = 365;

export const EMPTY_SLOT = { date: '', time: '' };

export function getLastBookableDate(): string {
  return addCalendarDays(getToday(), MAX_LEAD_DAYS);
}

/** Other offers are booked as one unit. */
export function hasQuantity({ unit, priceCents }: Pick<Offer, 'unit' | 'priceCents'>): boolean {
  return priceCents !== null && (unit === 'hour' || unit === 'day');
}

export function listBookableOffers(offers: readonly Offer[], isPaymentConfigured: boolean): Offer[] {
  return offers.filter((offer) => offer.billingMode !== 'in_app' || isPaymentConfigured);
}

const slotSchema = z
  .object({ date: createRequiredSchema(parseDate), time: createRequiredSchema(parseTime) })
  .transform(({ date, time }, context) => {
    const instant = createBerlinInstant(date, time);
    if (date > getLastBookableDate()) {
      context.addIssue({ code: 'custom', message: 'slot_too_far', path: ['date'] });
    } else if (instant <= new Date()) {
      const path = [date === getToday() ? 'time' : 'date'];
      context.addIssue({ code: 'custom', message: 'slot_in_past', path });
    }
    return instant.toISOString();
  });

const slotsSchema = z.array(slotSchema).superRefine((slots, context) =>
  slots.forEach((slot, index) => {
    if (slots.indexOf(slot) === index) return;
    context.addIssue({ code: 'custom', message: 'duplicate_slot', path: [index, 'time'] });
  }),
);

export function createBookingSchema(offers: readonly Offer[], profileIds: readonly string[]) {
  return z
    .object({
      profileId: z.string().refine((id) => profileIds.includes(id), 'required'),
      offerId: z.string().refine((id) => offers.some((offer) => offer.id === id), 'required'),
      quantity: z.number(),
      slots: slotsSchema,
      contactName: displayNameSchema,
      contactPhone: createRequiredSchema(parsePhone),
      note: createOptionalSchema(createTextParser(MAX_NOTE_LENGTH)).transform((note) => note ?? ''),
    })
    .transform((request) => {
      const isCounted = offers.some((offer) => offer.id === request.offerId && hasQuantity(offer));
      return { ...request, quantity: isCounted ? request.quantity : 1 };
    });
}

export type BookingFormValues = z.input<ReturnType<typeof createBookingSchema>>;
export type BookingRequest = z.output<ReturnType<typeof createBookingSchema>>;

const FIELDS_BY_STEP = {
  offer: ['profileId', 'offerId', 'quantity'],
  slots: ['slots'],
  contact: ['contactName', 'contactPhone', 'note'],
  review: [],
  payment: [],
} satisfies Record<string, (keyof BookingFormValues)[]>;

export type BookingStep = keyof typeof FIELDS_BY_STEP;

export function listBookingSteps(offer: Offer | undefined): BookingStep[] {
  const steps: BookingStep[] = ['offer', 'slots', 'contact', 'review'];
  return offer?.billingMode === 'in_app' ? [...steps, 'payment'] : steps;
}

export function getStepFields(step: BookingStep): (keyof BookingFormValues)[] {
  return FIELDS_BY_STEP[step];
}
