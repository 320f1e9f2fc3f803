import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/sheets/CheckboxField';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { PastDateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { SelectField } from '@/components/sheets/SelectField';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useExpenseForm } from '@/hooks/benefits/useExpenseForm';
import { useExpenseActions } from '@/hooks/benefits/useExpenses';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useToast } from '@/hooks/useToast';
import { getCostCents, isCloseRelative, SUBSTITUTE_CARE_CODE } from '@/lib/benefits/budgets';
import { isClaimable } from '@/lib/benefits/claims';
import {
  listRecentProviders,
  needsServiceType,
  SERVICE_TYPES,
  SUBSTITUTE_KINDS,
} from '@/lib/benefits/expenseForm';
import type { BenefitRules, Expense } from '@/lib/benefits/types';
import type { Profile } from '@/lib/profiles/profile';

import { getBenefitBadge } from './benefitBadges';

interface Props {
  profile: Profile;
  /** A saved expense, or the defaults of a new one. */
  expense: Partial<Expense>;
  onClose: () => void;
}

export function ExpenseSheet(props: Props) {
  const rules = useBenefitRules().data;
  return rules ? <ExpenseForm {...props} rules={rules} /> : null;
}

function ExpenseForm({ profile, expense, rules, onClose }: Props & { rules: BenefitRules }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { form, benefitChoices, benefit, substituteKind } = useExpenseForm(profile, rules, expense, () => {
    showToast(t('common.saved'));
    onClose();
  });
  const { control } = form;
  const savedExpenses = (useBudgets(profile).data?.settlements ?? []).map((settlement) => settlement.expense);
  const recentProviders = benefit && !expense.id ? listRecentProviders(savedExpenses, benefit.code) : [];
  const savedExpense = savedExpenses.find(({ id }) => id === expense.id);
  const isSubstituteCare = benefit?.code === SUBSTITUTE_CARE_CODE;

  function copyProvider(recent: Expense): void {
    form.setValue('providerName', recent.providerName, { shouldValidate: true });
    form.setValue('substituteKind', recent.substituteKind);
    if (recent.serviceType) form.setValue('serviceType', recent.serviceType);
  }

  return (
    <FormSheet
      title={t(expense.id ? 'benefits.expenses.edit' : 'benefits.expenses.add')}
      form={form}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="benefitCode"
        label={t('benefits.expenses.benefit')}
        choices={benefitChoices.map((choice) => ({ ...choice, ...getBenefitBadge({ code: choice.value }) }))}
      />
      <TextField control={control} name="providerName" kind="name" label={t('benefits.expenses.provider')} />
      {recentProviders.length > 0 && (
        <Row isWrapping>
          {recentProviders.map((recent) => (
            <Chip
              key={recent.id}
              role="button"
              icon="history"
              label={recent.providerName}
              onPress={() => copyProvider(recent)}
            />
          ))}
        </Row>
      )}
      <TextField
        control={control}
        name="amountCents"
        kind="decimal"
        label={t('benefits.expenses.amount')}
        hint={benefit?.paymentMode === 'provider_billed' ? t('benefits.expenses.careCostsOnly') : undefined}
      />
      <PastDateField
        control={control}
        name="serviceDate"
        label={t('benefits.expenses.serviceDate')}
        hint={t('benefits.expenses.serviceDateHint')}
      />
      {needsServiceType(benefit) && (
        <ChoiceField
          control={control}
          name="serviceType"
          label={t('benefits.expenses.serviceType')}
          layout="chips"
          choices={SERVICE_TYPES.map((value) => ({
            value,
            label: t(`benefits.expenses.serviceTypes.${value}`),
          }))}
        />
      )}
      {isSubstituteCare && (
        <ChoiceField
          control={control}
          name="substituteKind"
          label={t('benefits.expenses.substituteKind')}
          hint={t('benefits.expenses.substituteKindHint')}
          layout="chips"
          choices={SUBSTITUTE_KINDS.map((value) => ({
            value,
            label: t(`benefits.expenses.substituteKinds.${value}`),
          }))}
        />
      )}
      {isSubstituteCare && isCloseRelative({ substituteKind }) && (
        <TextField
          control={control}
          name="extraExpensesCents"
          kind="decimal"
          label={t('benefits.expenses.extraExpenses')}
          hint={t('benefits.expenses.extraExpensesHint')}
          isOptional
        />
      )}
      {isClaimable(benefit) && (
        <CheckboxField
          control={control}
          name="isClaimed"
          label={t('benefits.expenses.isClaimed')}
          description={expense.isClaimed ? t('benefits.expenses.claimedHint') : undefined}
        />
      )}
      {savedExpense && (
        <DeleteButton
          profileId={profile.id}
          expense={savedExpense}
          onDeleted={() => {
            form.discardDraft();
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}

function DeleteButton({
  profileId,
  expense,
  onDeleted,
}: {
  profileId: string;
  expense: Expense;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const { formatEuro } = useFormat();
  const confirm = useConfirm();
  const { deleteExpense } = useExpenseActions(profileId);
  const deletion = useAction(async () => {
    await deleteExpense(expense.id);
    onDeleted();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('benefits.expenses.deleteTitle'),
      text: t('benefits.expenses.deleteText', {
        amount: formatEuro(getCostCents(expense)),
        provider: expense.providerName,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={t('benefits.expenses.delete')}
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
