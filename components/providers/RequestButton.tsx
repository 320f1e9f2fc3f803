import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsPaymentConfigured } from '@/hooks/bookings/usePaymentConfiguration';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { formatPhoneNumber } from '@/lib/format/phoneNumber';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { Offer, Provider } from '@/lib/providers/types';

interface Props {
  profile: Profile;
  provider: Provider;
  offer: Offer;
  variant?: ButtonProps['variant'];
}

/** Opens the booking form, or calls the provider if the app cannot take the offer's payment. */
export function RequestButton({ profile, provider, offer, variant = 'tonal' }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhoneNumber } = useExternalLinks();
  const isPaymentConfigured = useIsPaymentConfigured();

  if (!getCapabilities(profile).canManage) return null;
  if (offer.billingMode === 'in_app' && !isPaymentConfigured) {
    return (
      <Button
        icon="phone"
        label={formatPhoneNumber(provider.phone)}
        variant={variant}
        onPress={() => callPhoneNumber(provider.phone)}
      />
    );
  }
  return (
    <Button
      label={t('providers.request.label')}
      accessibilityLabel={t('providers.request.accessibilityLabel', {
        offer: offer.title,
        name: provider.name,
      })}
      variant={variant}
      onPress={() =>
        navigation.navigate('BookingForm', {
          profileId: profile.id,
          providerId: provider.id,
          offerId: offer.id,
        })
      }
    />
  );
}
