import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { BenefitInformation } from '@/components/benefits/BenefitInformation';
import { EligibleBenefit } from '@/components/benefits/EligibleBenefit';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import { useEntitlements } from '@/hooks/benefits/useEntitlements';
import { useActiveProfile, useProfile } from '@/hooks/profiles/useProfiles';
import { useToday } from '@/hooks/useToday';
import { findBenefit } from '@/lib/benefits/rules';
import { getCareLevelNumber } from '@/lib/profiles/profile';

export function BenefitScreen({ route, navigation }: ScreenProps<'Benefit'>) {
  const { t } = useTranslation();
  const { code, profileId, careLevel: assumedCareLevel } = route.params;
  const activeProfile = useActiveProfile();
  const profile = useProfile(profileId ?? (assumedCareLevel ? undefined : activeProfile?.id));
  const today = useToday();
  const rulesQuery = useBenefitRules();
  const entitlements = useEntitlements(profile, assumedCareLevel).data ?? [];
  const benefit = rulesQuery.data && findBenefit(rulesQuery.data, code, today);

  if (!benefit) {
    return (
      <Screen title={t('benefits.detail.title')}>
        <QueryBoundary
          query={rulesQuery}
          skeleton={<Skeleton cardHeights={[148]} lineCount={5} rowCount={0} />}
        >
          {() => (
            <EmptyState
              icon="calendar-remove-outline"
              title={t('benefits.detail.goneTitle')}
              text={t('benefits.detail.goneText')}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  const entitlement = entitlements.find((candidate) => candidate.benefit.code === code);
  const openBenefit = (otherCode: string) => navigation.push('Benefit', { ...route.params, code: otherCode });
  if (profile && !assumedCareLevel && entitlement?.eligibility === 'eligible') {
    return (
      <EligibleBenefit
        profile={profile}
        entitlement={entitlement}
        entitlements={entitlements}
        onOpen={openBenefit}
      />
    );
  }
  return (
    <BenefitInformation
      benefit={benefit}
      entitlements={entitlements}
      profile={profile}
      careLevel={assumedCareLevel ?? getCareLevelNumber(profile?.careLevel ?? 'none')}
      onOpen={openBenefit}
    />
  );
}
