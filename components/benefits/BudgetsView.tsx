import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { List } from '@/components/ui/List';
import { Note } from '@/components/ui/Note';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import type { Balance, Settlement } from '@/lib/benefits/budgets';
import { type Claim, getClaimStatus } from '@/lib/benefits/claims';
import { selectRootBalances } from '@/lib/benefits/overview';
import type { Expense } from '@/lib/benefits/types';
import type { Profile } from '@/lib/profiles/profile';

import { BalanceCard } from './BalanceCard';
import { InsuranceNote } from './BenefitNotes';
import { ClaimNotices } from './ClaimNotices';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSheet } from './ExpenseSheet';

const EXPENSE_PAGE_SIZE = 20;

export function BudgetsView({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const query = useBudgets(profile);
  const [openExpense, setOpenExpense] = useState<Partial<Expense> | null>(null);
  const hasBudgets = Boolean(query.data?.balances.length);

  return (
    <Screen
      title={t('benefits.budgets.title')}
      isRefreshable
      footer={
        hasBudgets && (
          <Button icon="plus" label={t('benefits.expenses.add')} onPress={() => setOpenExpense({})} />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[96, 96, 96, 96]} rowCount={0} />}>
        {({ balances, claims, settlements }) => (
          <>
            <ClaimNotices profileId={profile.id} claims={claims} />
            <Balances profileId={profile.id} balances={balances} />
            <InsuranceNote profile={profile} />
            <Expenses settlements={settlements} claims={claims} onOpen={setOpenExpense} />
            {hasBudgets && <BalanceNotes profileId={profile.id} />}
          </>
        )}
      </QueryBoundary>
      {openExpense && (
        <ExpenseSheet profile={profile} expense={openExpense} onClose={() => setOpenExpense(null)} />
      )}
    </Screen>
  );
}

function Balances({ profileId, balances }: { profileId: string; balances: readonly Balance[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (balances.length === 0) return <Note text={t('benefits.budgets.none')} />;
  return (
    <Stack>
      {selectRootBalances(balances).map((balance) => (
        <BalanceCard
          key={balance.benefit.code}
          balance={balance}
          parts={balances.filter((part) => part.benefit.budgetCode === balance.benefit.code)}
          onPress={() => navigation.navigate('Benefit', { code: balance.benefit.code, profileId })}
        />
      ))}
    </Stack>
  );
}

function BalanceNotes({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack>
      <PermissionNotice kind="benefit" />
      <Note text={t('benefits.budgets.note')} />
      <LinkButton
        icon="file-document-edit-outline"
        label={t('benefits.budgets.requestStatement')}
        onPress={() => navigation.navigate('Letter', { profileId, letterType: 'benefit_statement_request' })}
      />
    </Stack>
  );
}

interface ExpensesProps {
  settlements: readonly Settlement[];
  claims: readonly Claim[];
  onOpen: (expense: Expense) => void;
}

function Expenses({ settlements, claims, onOpen }: ExpensesProps) {
  const { t } = useTranslation();
  const newestFirst = [...settlements].reverse();
  const { visibleItems, showMore } = useVisibleItems(newestFirst, {
    initialCount: EXPENSE_PAGE_SIZE,
    pageSize: EXPENSE_PAGE_SIZE,
  });
  if (settlements.length === 0) {
    return (
      <EmptyState
        icon="receipt-text-outline"
        title={t('benefits.expenses.emptyTitle')}
        text={t('benefits.expenses.emptyText')}
      />
    );
  }
  return (
    <Section title={t('benefits.expenses.title')}>
      <List>
        {visibleItems.map((settlement) => (
          <ExpenseRow
            key={settlement.expense.id}
            settlement={settlement}
            claimStatus={getClaimStatus(settlement, claims)}
            onPress={() => onOpen(settlement.expense)}
          />
        ))}
      </List>
      {showMore && (
        <LinkButton icon="chevron-down" label={t('benefits.expenses.showOlder')} onPress={showMore} />
      )}
    </Section>
  );
}
