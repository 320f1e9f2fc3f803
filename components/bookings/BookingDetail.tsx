import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_BADGES } from '@/components/providers/categoryBadges';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { type Booking, getBookingStatus, isContactVisible, isOpen } from '@/lib/bookings/booking';
import { formatPhoneNumber } from '@/lib/format/phoneNumber';

import { BookingCosts } from './BookingCosts';
import { BookingEndActions } from './BookingEndActions';
import { BookingHero } from './BookingHero';
import { BookingTimeline } from './BookingTimeline';
import { ReimbursementNotice } from './ReimbursementNotice';
import { SharedDetails } from './SharedDetails';

export function BookingDetail({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhoneNumber } = useExternalLinks();
  const { id: bookingId, profileId, providerId } = booking;
  const sharing = isContactVisible(booking, new Date()) ? 'visible' : 'hidden';
  const profile = useProfiles().data?.find(({ id }) => id === profileId);
  const isPaid = booking.paymentStatus === 'paid';
  const status = getBookingStatus(booking);
  const isPayable = status === 'awaiting_payment';

  function renderFooter() {
    if (isPayable) {
      return (
        <Button
          label={t('bookings.payment.open')}
          trailingIcon="arrow-right"
          onPress={() => navigation.navigate('BookingPayment', { bookingId })}
        />
      );
    }
    return isOpen(booking) ? undefined : <FollowUpActions booking={booking} />;
  }

  return (
    <Screen
      title={t('bookings.detail.numberedTitle', { number: booking.number })}
      contentKey={status}
      isRefreshable
      footer={renderFooter()}
    >
      <BookingHero booking={booking} />
      {booking.providerMessage !== null && (
        <Notice
          icon="message-text-outline"
          tint="neutral"
          title={t('bookings.detail.providerMessage')}
          text={booking.providerMessage}
        />
      )}
      {isPayable && booking.paymentStatus === 'failed' && <Notice text={t('bookings.detail.chargeFailed')} />}
      <List>
        <ListRow
          title={booking.providerName}
          {...CATEGORY_BADGES[booking.category]}
          onPress={() => navigation.navigate('Provider', { providerId, profileId })}
        />
        <ListRow
          icon="phone-outline"
          tint="visit"
          title={t('bookings.detail.call')}
          subtitle={formatPhoneNumber(booking.providerPhone)}
          onPress={() => callPhoneNumber(booking.providerPhone)}
        />
        <BookingCosts booking={booking} />
      </List>
      {isPaid && booking.withdrawnAt === null && profile && (
        <ReimbursementNotice profile={profile} booking={booking} />
      )}
      <Section title={t('bookings.detail.timeline')} gap="md">
        <BookingTimeline booking={booking} />
      </Section>
      <BookingEndActions booking={booking} />
      <Section
        title={t(`bookings.shared.${sharing}.title`)}
        description={t(`bookings.shared.${sharing}.text`)}
        gap="md"
      >
        <SharedDetails details={booking} />
      </Section>
    </Screen>
  );
}

function FollowUpActions({
  booking: { profileId, providerId, offerId, category, state, lastEvent },
}: {
  booking: Booking;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  return (
    <>
      <Button
        label={t('bookings.detail.bookAgain')}
        onPress={() => navigation.navigate('BookingForm', { profileId, providerId, offerId })}
      />
      {(state === 'declined' || lastEvent === 'provider_cancelled') && (
        <Button
          label={t('bookings.detail.findOthers')}
          variant="text"
          onPress={() =>
            openTarget({ screen: 'Main', params: { screen: 'Providers', params: { category } } })
          }
        />
      )}
    </>
  );
}
