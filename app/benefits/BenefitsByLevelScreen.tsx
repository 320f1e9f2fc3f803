import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { BenefitGroup, FurtherBenefitGroups } from '@/components/benefits/BenefitGroups';
import type { RowDetails } from '@/components/benefits/BenefitList';
import { InsuranceNote, ReviewNote } from '@/components/benefits/BenefitNotes';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Heading } from '@/components/ui/Heading';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useEntitlements } from '@/hooks/benefits/useEntitlements';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useFormat } from '@/hooks/useFormat';
import type { Entitlement } from '@/lib/benefits/entitlements';
import { CARE_LEVELS } from '@/lib/benefits/rules';

export function BenefitsByLevelScreen({ route, navigation }: ScreenProps<'BenefitsByLevel'>) {
  const { t } = useTranslation();
  const { formatEuro } = useFormat();
  const { careLevel, profileId } = route.params;
  const profile = useProfile(profileId);
  const query = useEntitlements(profile, careLevel);
  const currentEntitlements = useEntitlements(profile).data ?? [];

  function getRowDetails({ benefit, amountCents }: Entitlement): RowDetails {
    const currentCents = currentEntitlements.find(
      (current) => current.benefit.code === benefit.code,
    )?.amountCents;
    if (!currentCents || !amountCents || amountCents === currentCents) return {};
    const amount = formatEuro(Math.abs(amountCents - currentCents));
    const isMore = amountCents > currentCents;
    const label = t(isMore ? 'benefits.byLevel.more' : 'benefits.byLevel.less', { amount });
    return { pill: <Pill label={label} tint={isMore ? 'primary' : 'neutral'} /> };
  }

  const openBenefit = (code: string) => navigation.navigate('Benefit', { code, careLevel, profileId });

  return (
    <Screen title={t('benefits.byLevel.title')} isRefreshable>
      <Heading title={t('common.careLevel', { level: careLevel })} />
      <ChoiceGroup
        label={t('benefits.byLevel.label')}
        layout="chips"
        choices={CARE_LEVELS.map((value) => ({ value, label: String(value) }))}
        value={careLevel}
        onChange={(value) => navigation.setParams({ careLevel: value })}
      />
      <InsuranceNote profile={profile} />
      <QueryBoundary query={query}>
        {(entitlements) => {
          const listProps = { entitlements, getRowDetails, onOpen: openBenefit };
          return (
            <>
              <BenefitGroup groupKey="main" {...listProps} />
              <BenefitGroup groupKey="featured" {...listProps} />
              <BenefitGroup groupKey="additional" {...listProps} />
              <FurtherBenefitGroups {...listProps} />
              <ReviewNote entitlements={entitlements} />
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
