import { rules } from '@/test/benefitContent';

import { fillPlaceholders } from './placeholders';

const format = {
  formatCents: (cents) => `${cents / 100} €`,
  formatRange: (lowest, highest) => `${lowest} bis ${highest}`,
  missingText: '?',
};

test.each([
  ['{{benefit:care_allowance:3}}', '2027-01-10', '599 €'],
  ['{{benefit:care_allowance}}', '2027-01-10', '347 € bis 990 €'],
  ['{{benefit:relief_amount}}', '2027-01-10', '393 €'],
  ['{{benefit:relief_amount}}', '2026-12-31', '131 €'],
  ['{{benefit:care_allowance:1}}', '2027-01-10', '?'],
  ['{{benefit:acute_home_care}}', '2028-01-01', '?'],
  ['{{number:unknown_days}}', '2027-01-10', '?'],
  [
    '{{number:technical_aid_copayment_percent}} %, {{euro:technical_aid_copayment_max_cents}}',
    '2027-01-10',
    '10 %, 25 €',
  ],
])('%s on %s is %s', (text, date, expected) => {
  expect(fillPlaceholders(text, rules, date, format)).toBe(expected);
});
