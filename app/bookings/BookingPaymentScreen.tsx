import type { ScreenProps } from '@/app/navigation/types';
import { BookingBoundary } from '@/components/bookings/BookingBoundary';
import { BookingConfirmation } from '@/components/bookings/BookingConfirmation';
import { PaymentForm } from '@/components/bookings/PaymentForm';

export function BookingPaymentScreen({ route }: ScreenProps<'BookingPayment'>) {
  return (
    <BookingBoundary bookingId={route.params.bookingId}>
      {(booking) =>
        booking.state === 'awaiting_payment' ? (
          <PaymentForm booking={booking} />
        ) : (
          <BookingConfirmation booking={booking} />
        )
      }
    </BookingBoundary>
  );
}
