import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { useClosedBookings, useOpenBookings } from '@/hooks/bookings/useBookings';
import { useOpenTarget } from '@/hooks/useOpenTarget';

import { BookingList } from './BookingList';

const OPEN_STATES = ['awaiting_payment', 'requested', 'confirmed'] as const;

export function OpenBookings() {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useOpenBookings()}>
      {(bookings) =>
        bookings.length === 0 ? (
          <NoBookings group="open" />
        ) : (
          OPEN_STATES.filter((state) => bookings.some((booking) => booking.state === state)).map((state) => (
            <Section key={state} title={t(`bookings.list.sections.${state}`)}>
              <BookingList bookings={bookings.filter((booking) => booking.state === state)} />
            </Section>
          ))
        )
      }
    </QueryBoundary>
  );
}

export function ClosedBookings() {
  const { t } = useTranslation();
  const { hasNextPage, loadMore, ...query } = useClosedBookings();
  return (
    <QueryBoundary query={query}>
      {(bookings) => (
        <>
          {bookings.length === 0 ? <NoBookings group="closed" /> : <BookingList bookings={bookings} />}
          {hasNextPage && (
            <Button
              label={t('bookings.list.loadMore')}
              variant="tonal"
              isLoading={loadMore.isPending}
              onPress={loadMore.run}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

function NoBookings({ group }: { group: 'open' | 'closed' }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  return (
    <EmptyState
      icon="calendar-check-outline"
      title={t(`bookings.list.${group}.emptyTitle`)}
      text={t(`bookings.list.${group}.emptyText`)}
      action={{
        label: t('providers.findProviders'),
        onPress: () => openTarget({ screen: 'Main', params: { screen: 'Providers' } }),
      }}
    />
  );
}
