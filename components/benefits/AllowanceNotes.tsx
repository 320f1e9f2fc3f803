import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import {
  findCombinedAllowanceCents,
  findDailyAllowance,
  findLevelChangeDate,
  findPartMonth,
} from '@/lib/benefits/allowance';
import { SUBSTITUTE_CARE_CODE } from '@/lib/benefits/budgets';
import { getCareFacts } from '@/lib/benefits/facts';
import { ALLOWANCE_CODE, IN_KIND_CODE } from '@/lib/benefits/rules';
import type { Profile } from '@/lib/profiles/profile';

const HALVING_CODES = [SUBSTITUTE_CARE_CODE, 'short_term_care'];

interface Props {
  profile: Profile;
  benefitCode: string;
}

/** Says where less than the monthly care allowance is paid, on the pages of the benefits concerned. */
export function AllowanceNotes({ profile, benefitCode }: Props) {
  const { t } = useTranslation();
  const { formatEuro, formatDate } = useFormat();
  const today = useToday();
  const rules = useBenefitRules().data;
  const balances = useBudgets(profile).data?.balances ?? [];
  if (!rules) return null;

  const facts = getCareFacts(profile);
  const partMonth = benefitCode === ALLOWANCE_CODE && findPartMonth(rules, facts, today);
  const changeDate = benefitCode === ALLOWANCE_CODE && !partMonth && findLevelChangeDate(facts, today);
  const daily = HALVING_CODES.includes(benefitCode) && findDailyAllowance(rules, facts, today);
  const combinedCents = [ALLOWANCE_CODE, IN_KIND_CODE].includes(benefitCode)
    ? findCombinedAllowanceCents(rules, facts, balances, today)
    : null;

  return (
    <>
      {partMonth && (
        <Note
          icon="calendar-start-outline"
          text={t('benefits.allowance.partMonth', {
            date: formatDate(partMonth.startDate, 'dayMonth'),
            count: partMonth.dayCount,
            amount: formatEuro(partMonth.amountCents),
          })}
        />
      )}
      {changeDate && (
        <Note
          icon="calendar-start-outline"
          text={t('benefits.allowance.levelChange', { date: formatDate(changeDate, 'dayMonth') })}
        />
      )}
      {combinedCents !== null && (
        <Note
          icon="cash-minus"
          text={t('benefits.allowance.combined', { amount: formatEuro(combinedCents) })}
        />
      )}
      {daily && (
        <Note
          icon="cash-minus"
          text={t('benefits.allowance.halved', {
            reduced: formatEuro(daily.reducedCents),
            full: formatEuro(daily.fullCents),
          })}
        />
      )}
    </>
  );
}
