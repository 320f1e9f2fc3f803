import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { BookingFlow } from '@/components/bookings/form/BookingFlow';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useIsPaymentConfigured } from '@/hooks/bookings/usePaymentConfiguration';
import { useProvider } from '@/hooks/providers/useProvider';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { listBookableOffers } from '@/lib/bookings/bookingForm';

export function BookingFormScreen({ route, navigation }: ScreenProps<'BookingForm'>) {
  const { t } = useTranslation();
  const { profileId, providerId, offerId } = route.params;
  const { callPhoneNumber } = useExternalLinks();
  const query = useProvider(providerId);
  const provider = query.data;
  const offers = listBookableOffers(provider?.offers ?? [], useIsPaymentConfigured());

  if (!provider || offers.length === 0) {
    return (
      <Screen title={t('bookings.form.title')}>
        <QueryBoundary query={query}>
          {({ phone }) => (
            <EmptyState
              icon="phone-outline"
              title={t('bookings.form.unavailable.title')}
              text={t('bookings.form.unavailable.text')}
              action={{ label: t('bookings.detail.call'), onPress: () => callPhoneNumber(phone) }}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => (
        <BookingFlow
          profile={profile}
          providerId={providerId}
          providerName={provider.name}
          offers={offers}
          offerId={offerId}
          onSent={({ id }) => navigation.replace('BookingConfirmation', { bookingId: id })}
        />
      )}
    </ProfileBoundary>
  );
}
