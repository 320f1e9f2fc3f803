import type { AppFeature } from '@/app/navigation/types';

export type BookingsParamList = {
  BookingForm: { profileId: string; providerId: string; offerId?: string };
  Bookings: undefined;
  Booking: { bookingId: string };
};

export const bookingsFeature: AppFeature = { routes: {} };
