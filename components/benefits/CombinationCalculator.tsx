import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { Note } from '@/components/ui/Note';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useEntitlements } from '@/hooks/benefits/useEntitlements';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useFormat } from '@/hooks/useFormat';
import {
  calculateCombination,
  findCombinationLimits,
  getSwitchPrefill,
  SWITCH_LETTER_TYPE,
} from '@/lib/benefits/combination';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { InsuranceNote } from './BenefitNotes';
import { CombinationChart } from './CombinationChart';
import { CostSlider, parseCost } from './CostSlider';
import { HeroAmount } from './HeroAmount';

export function CombinationCalculator({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { formatEuro, localize } = useFormat();
  const navigation = useNavigation();
  const fillPlaceholders = usePlaceholderFiller();
  // The user enters whole invoices, so the limits are the whole benefits too.
  const query = useEntitlements({ ...profile, hasBeihilfe: false });
  const [serviceText, setServiceText] = useState('');
  const [supportText, setSupportText] = useState('');
  const limits = findCombinationLimits(query.data ?? []);
  const title = t('benefits.combination.title');

  if (!limits) {
    return (
      <Screen title={title}>
        <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[120, 56, 170]} rowCount={0} />}>
          {() => (
            <EmptyState
              icon="scale-balance"
              title={t('benefits.combination.unavailableTitle')}
              text={t('benefits.combination.unavailableText')}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  const careServiceCents = parseCost(serviceText).value ?? 0;
  const everydaySupportCents = parseCost(supportText).value ?? 0;
  const combination = calculateCombination({ ...limits, careServiceCents, everydaySupportCents });
  const rule = query.data?.find(({ benefit }) => benefit.code === 'combination_benefit')?.benefit;
  const openLetter = () =>
    navigation.navigate('Letter', {
      profileId: profile.id,
      letterType: SWITCH_LETTER_TYPE,
      prefill: getSwitchPrefill(careServiceCents, limits),
    });

  return (
    <Screen
      title={title}
      footer={
        getCapabilities(profile).canManage && (
          <Button label={t('benefits.combination.change')} trailingIcon="arrow-right" onPress={openLetter} />
        )
      }
    >
      <HeroCard>
        <HeroAmount
          label={t('benefits.combination.remainingAllowance')}
          amount={formatEuro(combination.allowanceCents)}
          caption={t('benefits.combination.ofFullAllowance', {
            amount: formatEuro(limits.fullAllowanceCents),
          })}
          ringFraction={combination.allowanceCents / limits.fullAllowanceCents}
        />
      </HeroCard>
      <InsuranceNote profile={profile} hasFullAmounts />
      <CostSlider
        label={t('benefits.combination.careServiceCost')}
        hint={t('benefits.combination.careServiceHint', { amount: formatEuro(limits.inKindLimitCents) })}
        maximumCents={limits.inKindLimitCents}
        text={serviceText}
        onChangeText={setServiceText}
      />
      <CombinationChart combination={combination} limits={limits} />
      <CostSlider
        label={t('benefits.combination.everydaySupportCost')}
        hint={t('benefits.combination.everydaySupportHint', {
          amount: formatEuro(limits.conversionLimitCents),
        })}
        maximumCents={limits.conversionLimitCents}
        text={supportText}
        onChangeText={setSupportText}
      />
      {rule && (
        <Note
          icon="scale-balance"
          text={`${fillPlaceholders(localize(rule.conditions))} ${rule.legalBasis.replaceAll(' ', '\u00a0')}`}
        />
      )}
    </Screen>
  );
}
