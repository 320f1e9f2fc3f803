import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { getCostCents, type Settlement } from '@/lib/benefits/budgets';
import { isClaimable } from '@/lib/benefits/claims';

import { getBenefitBadge } from './benefitBadges';

export function ExpenseRow({ settlement, onPress }: { settlement: Settlement; onPress: () => void }) {
  const { t } = useTranslation();
  const { localize, formatEuro, formatDate } = useFormat();
  const { expense, benefit, coveredCents, ownShareCents } = settlement;
  const date = formatDate(expense.serviceDate, 'numeric');
  return (
    <ListRow
      {...getBenefitBadge({ code: expense.benefitCode })}
      title={expense.providerName}
      subtitle={benefit ? `${date} · ${localize(benefit.name)}` : date}
      value={<Text variant="button">{formatEuro(getCostCents(expense))}</Text>}
      onPress={onPress}
    >
      <Row gap="xs" isWrapping>
        {expense.isClaimed && <Pill icon="check" label={t('benefits.expenses.claimed')} />}
        {!expense.isClaimed && isClaimable(benefit) && coveredCents > 0 && (
          <Pill tint="task" label={t('benefits.expenses.unclaimed')} />
        )}
        {ownShareCents > 0 && (
          <Pill tint="error" label={t('benefits.expenses.ownShare', { amount: formatEuro(ownShareCents) })} />
        )}
      </Row>
    </ListRow>
  );
}
