import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBooking } from '@/hooks/bookings/useBookings';
import type { Booking } from '@/lib/bookings/booking';

interface Props {
  bookingId: string;
  children: (booking: Booking) => ReactNode;
}

/** Renders a screen for `bookingId`, or one with its loading or error state. */
export function BookingBoundary({ bookingId, children }: Props) {
  const { t } = useTranslation();
  const query = useBooking(bookingId);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('bookings.detail.title')}>
      <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[170]} />}>
        {children}
      </QueryBoundary>
    </Screen>
  );
}
