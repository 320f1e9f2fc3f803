import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import type { Booking } from '@/lib/bookings/booking';
import { ApiError } from '@/services/api/errors';
import { listPaymentMethodsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { payBooking } from '@/services/api/generated/sdk.gen';
import { TRANSIENT_QUERY } from '@/services/api/queryCache';

import { useBookingWrite } from './useBookings';

const paymentSchema = z.object({ paymentMethodToken: z.string().min(1, 'payment_method_required') });

/** Always stale, so that a method added on the payment service's page appears on return. */
export function usePaymentMethods() {
  return useQuery({ ...listPaymentMethodsOptions(), ...TRANSIENT_QUERY, staleTime: 0 });
}

export function usePaymentForm(booking: Booking) {
  const writeBooking = useBookingWrite();
  return useDraftForm({
    draftKey: `payment/${booking.profileId}/${booking.id}`,
    schema: paymentSchema,
    defaultValues: { paymentMethodToken: '' },
    secretFields: ['paymentMethodToken'],
    errorFields: { payment_declined: 'paymentMethodToken' },
    async onSubmit(body) {
      const { paymentStatus } = await writeBooking(payBooking({ path: { booking_id: booking.id }, body }));
      if (paymentStatus === 'failed') throw new ApiError('payment_declined');
    },
  });
}
