import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_BADGES } from '@/components/providers/categoryBadges';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import type { Booking } from '@/lib/bookings/booking';
import { getCapabilities } from '@/lib/profiles/profile';

import { BookingStatusPill } from './BookingStatusPill';

export function BookingList({ bookings }: { bookings: readonly Booking[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSlotText } = useBookingTexts();
  const ownProfiles = (useProfiles().data ?? []).filter((profile) => getCapabilities(profile).canManage);

  return (
    <List>
      {bookings.map((booking) => {
        const profile = ownProfiles.length > 1 && ownProfiles.find(({ id }) => id === booking.profileId);
        return (
          <ListRow
            key={booking.id}
            title={booking.offerTitle}
            subtitle={booking.providerName}
            {...CATEGORY_BADGES[booking.category]}
            onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
          >
            <Text variant="secondary">{getSlotText(booking)}</Text>
            <Row gap="xs" isWrapping>
              <BookingStatusPill booking={booking} />
              {booking.paymentStatus === 'refund_pending' && (
                <Pill label={t('bookings.timeline.refunded_upcoming')} tint="task" />
              )}
              {profile && <Pill label={profile.displayName} icon="account-outline" tint="neutral" />}
            </Row>
          </ListRow>
        );
      })}
    </List>
  );
}
