import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/List';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFunding } from '@/hooks/providers/useFunding';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/lib/profiles/profile';
import { estimateOwnShare, type PricedOffer } from '@/lib/providers/ownShare';

import { OwnShareNotes } from './OwnShareNotes';

interface Props {
  profile: Profile;
  offer: PricedOffer;
  quantity: number;
  /** Replaces "Kosten" in the first row. */
  totalLabel?: string;
}

/** What `quantity` units of `offer` cost, what the fund pays and what is left. Nothing for a free offer. */
export function OwnShareEstimate({ profile, offer, quantity, totalLabel }: Props) {
  const { t } = useTranslation();
  const fundingQuery = useFunding(profile);
  if (offer.priceCents === null) return null;

  return (
    <QueryBoundary query={fundingQuery} skeleton={<Skeleton cardHeights={[96]} rowCount={0} />}>
      {(funding) => {
        const estimate = estimateOwnShare(offer, quantity, funding);
        return (
          <Stack gap="sm">
            <AmountRow
              label={totalLabel ?? t('providers.totalLabels.once')}
              cents={estimate.totalCents}
              isResult={!estimate.mainSource}
            />
            {estimate.mainSource && (
              <>
                <AmountRow label={t('providers.ownShare.covered')} cents={estimate.coveredCents} />
                <Divider />
                <AmountRow
                  label={t('providers.ownShare.estimated')}
                  cents={estimate.ownShareCents}
                  isResult
                />
              </>
            )}
            <OwnShareNotes profile={profile} funding={funding} columns={[{ estimate }]} />
          </Stack>
        );
      }}
    </QueryBoundary>
  );
}

function AmountRow({ label, cents, isResult }: { label: string; cents: number; isResult?: boolean }) {
  const amount = useFormat().formatEuro(cents);
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? View : Row;
  return (
    <Layout accessible role="group" aria-label={`${label}: ${amount}`}>
      <Text
        variant={isResult ? 'bodyStrong' : 'body'}
        color={isResult ? 'onSurface' : 'onSurfaceVariant'}
        style={!isLargeText && styles.label}
      >
        {label}
      </Text>
      <Text variant={isResult ? 'headline' : 'bodyStrong'} color={isResult ? 'primary' : 'onSurface'}>
        {amount}
      </Text>
    </Layout>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
