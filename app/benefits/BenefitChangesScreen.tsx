import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { getBenefitBadge } from '@/components/benefits/benefitBadges';
import { InsuranceNote } from '@/components/benefits/BenefitNotes';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEntitlements } from '@/hooks/benefits/useEntitlements';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { listChangedEntitlements } from '@/lib/benefits/entitlements';

export function BenefitChangesScreen({ route, navigation }: ScreenProps<'BenefitChanges'>) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const fillPlaceholders = usePlaceholderFiller();
  const today = useToday();
  const { profileId } = route.params;
  const profile = useProfile(profileId);
  const query = useEntitlements(profile);

  return (
    <Screen title={t('benefits.changes.title', { year: today.slice(0, 4) })}>
      <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[180, 180, 180]} rowCount={0} />}>
        {(entitlements) => {
          const changes = listChangedEntitlements(entitlements, today);
          if (changes.length === 0) return <EmptyState icon="check" title={t('benefits.changes.none')} />;
          return changes.map(({ benefit }) => (
            <Card
              key={benefit.code}
              onPress={() => navigation.navigate('Benefit', { code: benefit.code, profileId })}
            >
              <Stack gap="xs">
                <ListRow
                  {...getBenefitBadge(benefit)}
                  title={localize(benefit.name)}
                  action={<Icon name="chevron-right" color="outline" />}
                />
                <Text>{benefit.changeNote && fillPlaceholders(localize(benefit.changeNote))}</Text>
              </Stack>
            </Card>
          ));
        }}
      </QueryBoundary>
      <InsuranceNote profile={profile} hasFullAmounts />
    </Screen>
  );
}
