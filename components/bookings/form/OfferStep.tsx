import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OwnShareEstimate } from '@/components/providers/OwnShareEstimate';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Stepper } from '@/components/ui/Stepper';
import type { BookingForm } from '@/hooks/bookings/useBookingForm';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import { hasQuantity, MAX_QUANTITY } from '@/lib/bookings/bookingForm';
import type { Profile } from '@/lib/profiles/profile';
import type { Offer } from '@/lib/providers/types';

interface Props {
  form: BookingForm;
  providerName: string;
  offers: Offer[];
  offer: Offer | undefined;
  profiles: Profile[];
  profile: Profile;
}

export function OfferStep({ form: { control }, providerName, offers, offer, profiles, profile }: Props) {
  const { t } = useTranslation();
  const { getPriceText } = useProviderTexts();
  const { field: quantity } = useController({ control, name: 'quantity' });

  return (
    <>
      <Heading title={t('bookings.form.offer.title')} description={providerName} />
      {profiles.length > 1 && (
        <ChoiceField
          control={control}
          name="profileId"
          label={t('bookings.form.offer.profile')}
          layout="chips"
          choices={profiles.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        />
      )}
      <ChoiceField
        control={control}
        name="offerId"
        label={t('bookings.shared.offer')}
        choices={offers.map((item) => ({
          value: item.id,
          label: item.title,
          description: getPriceText(item),
        }))}
      />
      {offer && hasQuantity(offer) && (
        <Stepper
          label={t(`bookings.form.offer.${offer.unit === 'hour' ? 'hourCount' : 'dayCount'}`)}
          value={quantity.value}
          min={1}
          max={MAX_QUANTITY}
          onChange={quantity.onChange}
        />
      )}
      {offer && offer.priceCents !== null && (
        <Card>
          <OwnShareEstimate
            profile={profile}
            offer={offer}
            quantity={hasQuantity(offer) ? quantity.value : 1}
          />
        </Card>
      )}
    </>
  );
}
