import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { useOpenBookings } from '@/hooks/bookings/useBookings';
import type { Profile } from '@/lib/profiles/profile';

import { BookingList } from './BookingList';

const MAX_ROW_COUNT = 3;

/** Home's section of open bookings. Nothing is shown without one. */
export function PendingBookingsSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookings = (useOpenBookings().data ?? []).filter(({ profileId }) => profileId === profile.id);
  if (bookings.length === 0) return null;

  return (
    <Section
      title={t('bookings.list.homeTitle')}
      action={{
        label: t('common.all'),
        accessibilityLabel: t('bookings.list.showAll'),
        onPress: () => navigation.navigate('Bookings'),
      }}
    >
      <BookingList bookings={bookings.slice(0, MAX_ROW_COUNT)} />
    </Section>
  );
}
