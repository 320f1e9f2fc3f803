import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/forms/useDraft';
import { getDraftKey } from '@/lib/letters/draft';
import { writeDraft } from '@/redux/draftsSlice';
import { createProfile } from '@/test/factories';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { useLetterFlow } from './useLetterFlow';

const CODE = 'relief_amount_claim';
const PROFILE_ID = createProfile().id;
const DRAFT_KEY = getDraftKey(PROFILE_ID, CODE);
const EXPENSE = { id: 'expense-1', serviceDate: '2027-01-05', amountCents: 6000 };

function ReceiptAmount() {
  const { values } = useLetterFlow({
    profileId: PROFILE_ID,
    letterType: { code: CODE, steps: [] },
    context: { facts: {}, knownValues: {} },
    prefill: {},
    claims: [{ letterType: CODE, benefit: { code: 'relief_amount' }, expenses: [EXPENSE] }],
  });
  return <Text testID="amount">{values.receipts[0].amountCents}</Text>;
}

function ResumedDraft() {
  return useDraft(DRAFT_KEY).draft ? <ReceiptAmount /> : null;
}

test('a resumed draft takes the present amount of its expense', async () => {
  createFakeApi();
  const { scope } = await renderWithProviders(<ResumedDraft />);
  const prefill = { receipts: [{ expenseId: EXPENSE.id, amountCents: 5000 }] };

  await act(() =>
    scope.store.dispatch(writeDraft(DRAFT_KEY, { letterId: 'l1', stepId: null, prefill, answers: prefill })),
  );

  expect(screen.getByTestId('amount')).toHaveTextContent('6000');
});
