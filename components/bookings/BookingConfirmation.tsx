import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { type Booking, getBookingStatus } from '@/lib/bookings/booking';

import { STATUS_BADGES } from './BookingStatusPill';
import { FactCard } from './FactCard';

/** Ends the booking form and the payment. It follows the booking, so a late outcome appears by itself. */
export function BookingConfirmation({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { getSlotText, getExplanation } = useBookingTexts();
  const status = getBookingStatus(booking);

  return (
    <Screen
      title={t('bookings.confirmation.title')}
      backButton="close"
      isRefreshable
      footer={
        <>
          <Button
            label={t('bookings.confirmation.showBooking')}
            onPress={() => navigation.dispatch(StackActions.popTo('Booking', { bookingId: booking.id }))}
          />
          <Button label={t('common.done')} variant="text" onPress={() => openTarget({ screen: 'Main' })} />
        </>
      }
    >
      <EmptyState
        icon={STATUS_BADGES[status].icon}
        title={t(`bookings.confirmation.headings.${status}`)}
        text={getExplanation(booking)}
      />
      <FactCard
        facts={[
          { label: booking.providerName, value: booking.offerTitle },
          { label: t('bookings.slot'), value: getSlotText(booking) },
          { label: t('bookings.confirmation.number'), value: booking.number },
        ]}
      />
    </Screen>
  );
}
