import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useMe } from '@/hooks/account/useMe';
import { useDraftActions } from '@/hooks/forms/useDraft';
import { type DraftForm, useDraftForm } from '@/hooks/forms/useDraftForm';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useAdapters } from '@/hooks/useAdapters';
import type { Booking } from '@/lib/bookings/booking';
import {
  type BookingFormValues,
  type BookingRequest,
  createBookingSchema,
  EMPTY_SLOT,
  getStepFields,
  listBookingSteps,
} from '@/lib/bookings/bookingForm';
import { formatPhoneNumber } from '@/lib/format/phoneNumber';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { Offer } from '@/lib/providers/types';
import { ApiError, isRefusal } from '@/services/api/errors';
import { createBooking } from '@/services/api/generated/sdk.gen';

import { useBookingWrite, useClosedBookings, useOpenBookings } from './useBookings';

export type BookingForm = DraftForm<BookingFormValues, BookingRequest>;

export interface BookingFormOptions {
  profile: Profile;
  providerId: string;
  /** The offers that can be booked. */
  offers: Offer[];
  offerId?: string;
  onSent: (booking: Booking) => void;
}

/** The server names a slot as one field, and the form has a date and a time for it. */
function renameSlotFields(error: unknown): unknown {
  if (!isRefusal(error)) return error;
  const entries = Object.entries(error.fields).map(([name, code]) => [
    name.replace(/^slots\.\d$/, '$&.date'),
    code,
  ]);
  return new ApiError(error.code, error.status, Object.fromEntries(entries));
}

/** Sends a request under an id that stays the same for the same values, so that a retry books once. */
function useSendRequest(draftKey: string): (request: BookingRequest) => Promise<Booking> {
  const { createUuid } = useAdapters();
  const writeBooking = useBookingWrite();
  const attempt = useDraftActions<{ id: string; requestJson: string }>(`${draftKey}/attempt`);

  return async (request) => {
    const requestJson = JSON.stringify(request);
    const previous = attempt.getDraft();
    const id = previous?.requestJson === requestJson ? previous.id : createUuid();
    await attempt.saveDraft({ id, requestJson });
    try {
      const booking = await writeBooking(createBooking({ body: { id, ...request } }));
      await attempt.clearDraft();
      return booking;
    } catch (error) {
      throw renameSlotFields(error);
    }
  };
}

function useDefaultContact(): Pick<BookingFormValues, 'contactName' | 'contactPhone'> {
  const userName = useMe().data?.displayName ?? '';
  const [latest] = [...(useOpenBookings().data ?? []), ...(useClosedBookings().data ?? [])].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return {
    contactName: latest?.contactName ?? userName,
    contactPhone: latest ? formatPhoneNumber(latest.contactPhone) : '',
  };
}

export function useBookingForm({ profile, providerId, offers, offerId, onSent }: BookingFormOptions) {
  const profiles = (useProfiles().data ?? []).filter(
    (candidate) =>
      getCapabilities(candidate).canManage && (!candidate.archived || candidate.id === profile.id),
  );
  const draftKey = `booking/${profile.id}/${offerId ?? providerId}`;
  const sendRequest = useSendRequest(draftKey);
  const schema = createBookingSchema(
    offers,
    profiles.map(({ id }) => id),
  );
  const form: BookingForm = useDraftForm({
    draftKey,
    schema,
    defaultValues: {
      profileId: profile.id,
      offerId: offerId ?? offers[0]?.id ?? '',
      quantity: 1,
      slots: [EMPTY_SLOT],
      note: '',
      ...useDefaultContact(),
    },
    onSubmit: async (request) => onSent(await sendRequest(request)),
  });

  const values = useWatch({ control: form.control });
  const offer = offers.find(({ id }) => id === values.offerId);
  const steps = listBookingSteps(offer);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex] ?? 'review';

  // Sending can refuse a field of an earlier step, such as a slot that has passed meanwhile.
  const { errors } = form.formState;
  const invalidStepIndex = steps.findIndex((name) => getStepFields(name).some((field) => errors[field]));
  if (invalidStepIndex >= 0 && invalidStepIndex < stepIndex) setStepIndex(invalidStepIndex);

  const isLastStep = stepIndex >= steps.length - 1;
  async function goForward() {
    if (isLastStep) return form.submit();
    const fields = steps.slice(0, stepIndex + 1).flatMap(getStepFields);
    if (await form.trigger(fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return {
    form,
    offer,
    profiles,
    selectedProfile: profiles.find(({ id }) => id === values.profileId) ?? profile,
    /** The canonical values, once every field is valid. */
    request: schema.safeParse(values).data,
    step,
    stepIndex,
    stepCount: steps.length,
    isLastStep,
    goForward,
    goBack: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined,
  };
}
