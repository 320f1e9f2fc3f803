import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotAssessedState } from '@/components/application/NotAssessedState';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useBenefitTrackings } from '@/hooks/benefits/useBenefitTracking';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useEntitlements } from '@/hooks/benefits/useEntitlements';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { findCombinedAllowanceCents, findLevelChangeDate } from '@/lib/benefits/allowance';
import { findCombinationLimits } from '@/lib/benefits/combination';
import type { Entitlement } from '@/lib/benefits/entitlements';
import { getCareFacts } from '@/lib/benefits/facts';
import { findFeaturedEntitlement } from '@/lib/benefits/grouping';
import { findBalance } from '@/lib/benefits/overview';
import { ALLOWANCE_CODE } from '@/lib/benefits/rules';
import { getTrackingStatus } from '@/lib/benefits/tracking';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import { BenefitGroup, FurtherBenefitGroups } from './BenefitGroups';
import type { RowDetails } from './BenefitList';
import { InsuranceNote, ReviewNote } from './BenefitNotes';
import { BenefitTools } from './BenefitTools';
import { ClaimNotices } from './ClaimNotices';
import { FeaturedBenefit } from './FeaturedBenefit';
import { MissingFactNotice } from './MissingFactNotice';
import { StatusPill } from './StatusPill';

export function BenefitsSegment({ profile }: { profile: Profile }) {
  const query = useEntitlements(profile);
  return (
    <>
      {getCareLevelNumber(profile.careLevel) === null && <NotAssessedState profile={profile} />}
      <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[176]} rowCount={4} />}>
        {(entitlements) => <BenefitOverview profile={profile} entitlements={entitlements} />}
      </QueryBoundary>
    </>
  );
}

function BenefitOverview({ profile, entitlements }: { profile: Profile; entitlements: Entitlement[] }) {
  const { t } = useTranslation();
  const { formatEuro, localize } = useFormat();
  const { getReasonText } = useBenefitTexts();
  const navigation = useNavigation();
  const today = useToday();
  const trackings = useBenefitTrackings(profile.id);
  const { balances = [], claims = [], settlements = [] } = useBudgets(profile).data ?? {};
  const profileId = profile.id;
  const featured = findFeaturedEntitlement(entitlements);
  const rules = useBenefitRules().data;
  const facts = getCareFacts(profile);
  const combinedAllowanceCents = rules ? findCombinedAllowanceCents(rules, facts, balances, today) : null;
  const openBenefit = (code: string) => navigation.navigate('Benefit', { code, profileId });

  function getRowDetails(entitlement: Entitlement): RowDetails {
    const { benefit, isAmountShared } = entitlement;
    if (entitlement.eligibility === 'unknown') {
      return { pill: <Pill tint="task" label={t(`benefits.missingFact.${entitlement.missingFact}.pill`)} /> };
    }
    if (benefit.code === ALLOWANCE_CODE && findLevelChangeDate(facts, today)) {
      return { subtitle: t('benefits.allowance.prorated') };
    }
    if (benefit.code === ALLOWANCE_CODE && combinedAllowanceCents !== null) {
      return { subtitle: t('benefits.allowance.thisMonth', { amount: formatEuro(combinedAllowanceCents) }) };
    }
    const balance = findBalance(balances, benefit.code);
    if (balance && !isAmountShared && balance.remainingCents < balance.limitCents) {
      return { subtitle: t('benefits.budgets.remaining', { amount: formatEuro(balance.remainingCents) }) };
    }
    const status = getTrackingStatus(trackings, benefit, today);
    if (status !== 'open') return { pill: <StatusPill status={status} /> };
    const isUnusedExtra = balance && benefit.section === 'additional' && benefit.acceptsExpenses;
    return isUnusedExtra ? { subtitle: t('benefits.list.notUsedYet') } : {};
  }

  const rowEntitlements = entitlements.filter((entitlement) => entitlement !== featured);
  const listProps = { entitlements: rowEntitlements, getRowDetails, onOpen: openBenefit };
  const combineAction = {
    label: t('benefits.list.combine'),
    onPress: () => navigation.navigate('Combination', { profileId }),
  };

  return (
    <>
      {featured?.eligibility === 'unknown' && (
        <MissingFactNotice profile={profile} benefit={featured.benefit} fact={featured.missingFact} />
      )}
      {featured?.eligibility === 'ineligible' && (
        <Notice
          tint="neutral"
          title={t('benefits.ineligible.named', { name: localize(featured.benefit.name) })}
          text={getReasonText(featured.benefit, featured.reason)}
          action={{ label: t('benefits.detail.open'), onPress: () => openBenefit(featured.benefit.code) }}
        />
      )}
      {featured?.eligibility === 'eligible' && (
        <FeaturedBenefit
          benefit={featured.benefit}
          amountCents={featured.amountCents ?? 0}
          balance={findBalance(balances, featured.benefit.code)}
          status={getTrackingStatus(trackings, featured.benefit, today)}
          onOpen={() => openBenefit(featured.benefit.code)}
        />
      )}
      <InsuranceNote profile={profile} />
      <BenefitGroup
        groupKey="main"
        action={findCombinationLimits(entitlements) ? combineAction : undefined}
        {...listProps}
      />
      <BenefitGroup groupKey="additional" {...listProps} />
      <ClaimNotices profileId={profileId} claims={claims} />
      <BenefitTools profile={profile} entitlements={entitlements} hasExpenses={settlements.length > 0} />
      <FurtherBenefitGroups {...listProps} />
      <ReviewNote entitlements={entitlements} />
    </>
  );
}
