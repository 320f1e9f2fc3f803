import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { getCostCents, type Settlement } from '@/lib/benefits/budgets';
import type { ClaimStatus } from '@/lib/benefits/claims';

import { useBenefitBadge } from './benefitBadges';

const STATUS_STYLES = {
  claimed: { icon: 'check' },
  unclaimed: { tint: 'task' },
  expired: { tint: 'error' },
} as const;

interface Props {
  settlement: Settlement;
  claimStatus: ClaimStatus | null;
  onPress: () => void;
}

export function ExpenseRow({ settlement, claimStatus, onPress }: Props) {
  const { t } = useTranslation();
  const { localize, formatEuro, formatDate } = useFormat();
  const { expense, benefit, ownShareCents } = settlement;
  const badge = useBenefitBadge(expense.benefitCode);
  const date = formatDate(expense.serviceDate);
  return (
    <ListRow
      {...badge}
      title={expense.providerName}
      subtitle={benefit ? `${date} · ${localize(benefit.name)}` : date}
      value={<Text variant="button">{formatEuro(getCostCents(expense))}</Text>}
      onPress={onPress}
    >
      <Row gap="xs" isWrapping>
        {claimStatus && (
          <Pill label={t(`benefits.expenses.${claimStatus}`)} {...STATUS_STYLES[claimStatus]} />
        )}
        {ownShareCents > 0 && (
          <Pill tint="error" label={t('benefits.expenses.ownShare', { amount: formatEuro(ownShareCents) })} />
        )}
      </Row>
    </ListRow>
  );
}
