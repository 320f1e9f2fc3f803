import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/lib/profiles/profile';
import { type Funding, getBudgetPeriod } from '@/lib/providers/funding';
import { estimateOwnShare, type OwnShare } from '@/lib/providers/ownShare';
import type { OfferSummary, ProviderSummary } from '@/lib/providers/types';

import { CATEGORY_BADGES } from './categoryBadges';
import { ProviderPills } from './ProviderPills';
import { ShortlistButton } from './ShortlistButton';

const MAX_SPECIALITY_COUNT = 2;

interface Props {
  profile: Profile;
  provider: ProviderSummary;
  funding: Funding | undefined;
  /** Names the category in the subtitle, for a list of several categories. */
  showsCategory?: boolean;
}

export function ProviderRow({ profile, provider, funding, showsCategory }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { getLocationText } = useProviderTexts();
  const { id: providerId, distanceMeters, specialities } = provider;
  const [offer] = provider.offers;
  const category = offer?.category ?? provider.categories[0];
  const details = [
    getLocationText(provider),
    ...(showsCategory && category ? [t(`providers.categories.${category}`)] : []),
    ...specialities.map((speciality) => t(`providers.specialities.${speciality}`)),
  ].slice(0, 1 + MAX_SPECIALITY_COUNT);

  return (
    <View>
      <Touchable
        onPress={() => navigation.navigate('Provider', { profileId: profile.id, providerId, distanceMeters })}
        style={styles.row}
      >
        {category && !isLargeText && <IconBadge {...CATEGORY_BADGES[category]} />}
        <Stack gap="xs" style={styles.texts}>
          <View style={styles.titles}>
            <Text variant="row">{provider.name}</Text>
            <Text variant="secondary" color="onSurfaceVariant">
              {details.join(' · ')}
            </Text>
          </View>
          <ProviderPills provider={provider} />
          {offer ? (
            <CostLine offer={offer} funding={funding} />
          ) : (
            <Text color="onSurfaceVariant">{t('providers.detail.retiredTitle')}</Text>
          )}
        </Stack>
      </Touchable>
      <View style={styles.bookmark}>
        <ShortlistButton profile={profile} provider={provider} isPlain />
      </View>
    </View>
  );
}

function CostLine({ offer, funding }: { offer: OfferSummary; funding: Funding | undefined }) {
  const { t } = useTranslation();
  const { getPriceText, getUnitAmountText } = useProviderTexts();
  const estimate = funding && estimateOwnShare(offer, 1, funding);
  const hint = estimate && findCostHint(estimate);

  return (
    <View>
      {estimate?.coveredCents && estimate.ownShareCents > 0 ? (
        <Text>
          {t('providers.ownShare.rowLabel')}{' '}
          <Text variant="bodyStrong">
            {t('providers.ownShare.about', { amount: getUnitAmountText(estimate.ownShareCents, offer.unit) })}
          </Text>
        </Text>
      ) : (
        <Text variant="bodyStrong">
          {estimate?.coveredCents ? t('providers.ownShare.rowCovered') : getPriceText(offer)}
        </Text>
      )}
      {hint && (
        <Text variant="secondary" color="onSurfaceVariant">
          {t(`providers.ownShare.${hint}`)}
        </Text>
      )}
    </View>
  );
}

/** Names the fact without which the row's amount would mislead. */
function findCostHint({ totalCents, coveredCents, allowanceLossCents, mainSource, relief }: OwnShare) {
  if (allowanceLossCents > 0) return 'rowAllowanceLoss';
  if (coveredCents > 0 && mainSource && !getBudgetPeriod(mainSource)) return 'rowApproval';
  return totalCents > 0 && coveredCents === 0 && relief?.availableCents ? 'rowRelief' : undefined;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  titles: { paddingRight: size.touchTarget - spacing.md },
  bookmark: { position: 'absolute', top: 0, right: -spacing.md },
});
