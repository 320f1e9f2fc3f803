import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/List';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import type { Profile } from '@/lib/profiles/profile';
import {
  DEFAULT_WEEKLY_COUNT,
  getMonthlyQuantity,
  isWeeklyUnit,
  WEEKLY_COUNTS,
} from '@/lib/providers/quantity';
import type { Offer, Provider } from '@/lib/providers/types';

import { OwnShareEstimate } from '../OwnShareEstimate';
import { RequestButton } from '../RequestButton';

interface Props {
  profile: Profile;
  provider: Provider;
  offer: Offer;
}

export function OfferCard({ profile, provider, offer }: Props) {
  const { t } = useTranslation();
  const { getPriceText } = useProviderTexts();
  const [weeklyCount, setWeeklyCount] = useState(DEFAULT_WEEKLY_COUNT);
  const { unit } = offer;
  const quantity = getMonthlyQuantity(unit, weeklyCount);

  return (
    <Card>
      <View>
        <Text role="heading" aria-level={3} variant="row">
          {offer.title}
        </Text>
        <Text variant="bodyStrong" color="primary">
          {getPriceText(offer)}
        </Text>
      </View>
      {offer.coverNote ? <Text color="onSurfaceVariant">{offer.coverNote}</Text> : null}
      {offer.priceCents !== null && (
        <>
          <Divider />
          {isWeeklyUnit(unit) && (
            <Stepper
              label={t(`providers.weeklyLabels.${unit}`)}
              value={weeklyCount}
              min={1}
              max={WEEKLY_COUNTS[unit].max}
              onChange={setWeeklyCount}
            />
          )}
          <OwnShareEstimate
            profile={profile}
            offer={offer}
            quantity={quantity}
            totalLabel={t(`providers.totalLabels.${unit}`, { quantity })}
          />
        </>
      )}
      <RequestButton
        profile={profile}
        provider={provider}
        offer={offer}
        variant={offer === provider.offers[0] ? 'primary' : 'tonal'}
      />
    </Card>
  );
}
