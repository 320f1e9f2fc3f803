import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithProviders } from '@/test/render';

import { SelectField } from './SelectField';

const CHOICES = [
  { value: 'relief_amount', label: 'Entlastungsbetrag' },
  { value: 'day_night_care', label: 'Tagespflege' },
];

function BudgetForm({ benefitCode }: { benefitCode: string }) {
  const { control } = useForm({ defaultValues: { benefitCode } });
  return <SelectField control={control} name="benefitCode" label="Topf" choices={CHOICES} />;
}

test('collapses to the new choice after a selection', async () => {
  await renderWithProviders(<BudgetForm benefitCode="relief_amount" />);

  fireEvent.press(screen.getByRole('button', { name: 'Entlastungsbetrag' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Tagespflege' }));

  expect(await screen.findByRole('button', { name: 'Tagespflege' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('lists all choices when the value is none of them', async () => {
  await renderWithProviders(<BudgetForm benefitCode="short_term_care" />);

  expect(screen.getAllByRole('radio')).toHaveLength(CHOICES.length);
});
