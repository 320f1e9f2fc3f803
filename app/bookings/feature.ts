import type { AppFeature } from '@/app/navigation/types';
import { useBookingUpdates, useClosedBookings } from '@/hooks/bookings/useBookings';
import { usePaymentConfiguration } from '@/hooks/bookings/usePaymentConfiguration';

import { BookingConfirmationScreen } from './BookingConfirmationScreen';
import { BookingFormScreen } from './BookingFormScreen';
import { BookingPaymentScreen } from './BookingPaymentScreen';
import { BookingScreen } from './BookingScreen';
import { BookingsScreen } from './BookingsScreen';

export type BookingsParamList = {
  BookingForm: { profileId: string; providerId: string; offerId?: string };
  BookingConfirmation: { bookingId: string };
  BookingPayment: { bookingId: string };
  Bookings: undefined;
  Booking: { bookingId: string };
};

/** Keeps the lists current and available offline. The reminders load the open bookings. */
function BookingsBackground() {
  useBookingUpdates();
  useClosedBookings();
  usePaymentConfiguration();
  return null;
}

export const bookingsFeature: AppFeature<keyof BookingsParamList> = {
  routes: {
    BookingForm: { component: BookingFormScreen },
    BookingConfirmation: { component: BookingConfirmationScreen },
    BookingPayment: { component: BookingPaymentScreen },
    Bookings: { component: BookingsScreen, path: 'bookings' },
    Booking: { component: BookingScreen, path: 'bookings/:bookingId' },
  },
  Background: BookingsBackground,
};
