import type { ScreenProps } from '@/app/navigation/types';
import { BookingBoundary } from '@/components/bookings/BookingBoundary';
import { BookingDetail } from '@/components/bookings/BookingDetail';

export function BookingScreen({ route }: ScreenProps<'Booking'>) {
  return (
    <BookingBoundary bookingId={route.params.bookingId}>
      {(booking) => <BookingDetail booking={booking} />}
    </BookingBoundary>
  );
}
