import type { ScreenProps } from '@/app/navigation/types';
import { BookingBoundary } from '@/components/bookings/BookingBoundary';
import { BookingConfirmation } from '@/components/bookings/BookingConfirmation';

export function BookingConfirmationScreen({ route }: ScreenProps<'BookingConfirmation'>) {
  return (
    <BookingBoundary bookingId={route.params.bookingId}>
      {(booking) => <BookingConfirmation booking={booking} />}
    </BookingBoundary>
  );
}
