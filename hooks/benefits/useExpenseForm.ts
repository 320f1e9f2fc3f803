import { useWatch } from 'react-hook-form';

import { useDraft } from '@/hooks/forms/useDraft';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { findExpenseEntitlement } from '@/lib/benefits/entitlements';
import { createExpenseSchema, getExpenseFormValues, listExpenseBenefits } from '@/lib/benefits/expenseForm';
import { getCareFacts } from '@/lib/benefits/facts';
import { findBenefit } from '@/lib/benefits/rules';
import type { BenefitRules, Expense } from '@/lib/benefits/types';
import { parseDate } from '@/lib/input/parsers';
import type { Profile } from '@/lib/profiles/profile';

import { useExpenseActions } from './useExpenses';

/** Edits `expense` if it has an id. Otherwise its fields are the defaults of a new one. */
export function useExpenseForm(
  profile: Profile,
  rules: BenefitRules,
  expense: Partial<Expense>,
  onSaved: () => void,
) {
  const { createUuid } = useAdapters();
  const { localize } = useFormat();
  const { saveExpense } = useExpenseActions(profile.id);
  const today = useToday();
  const facts = getCareFacts(profile);
  const currentBenefits = listExpenseBenefits(rules, facts, today);
  const draftKey = `expense/${profile.id}/${expense.id ?? expense.benefitCode ?? 'new'}`;
  // Stored before the first attempt, so that a retry after a lost response saves the expense once.
  const idDraft = useDraft<string>(`${draftKey}/id`);

  const form = useDraftForm({
    draftKey,
    schema: createExpenseSchema(rules, facts),
    defaultValues: getExpenseFormValues({
      benefitCode: currentBenefits[0]?.code,
      serviceDate: today,
      ...expense,
    }),
    async onSubmit(values) {
      const expenseId = expense.id ?? idDraft.getDraft() ?? createUuid();
      await idDraft.saveDraft(expenseId);
      await saveExpense(expenseId, values);
      await idDraft.clearDraft();
      onSaved();
    },
  });

  const [benefitCode, serviceDateText, substituteKind] = useWatch({
    control: form.control,
    name: ['benefitCode', 'serviceDate', 'substituteKind'],
  });
  const serviceDate = parseDate(serviceDateText).value ?? today;
  const datedBenefits = listExpenseBenefits(rules, facts, serviceDate);
  const benefit =
    findExpenseEntitlement(rules, facts, { benefitCode, serviceDate })?.benefit ??
    findBenefit(rules, benefitCode, serviceDate);
  // The choice stays selected when another date swaps the regular and the transitional relief amount.
  const benefitChoices = (datedBenefits.length > 0 ? datedBenefits : currentBenefits).map(
    ({ code, name, summary }) => ({
      value: code === benefit?.code ? benefitCode : code,
      label: localize(name),
      description: localize(summary),
    }),
  );
  return { form, benefitChoices, benefit, substituteKind };
}
