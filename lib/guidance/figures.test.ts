import { readArticles } from '@/test/articles';
import { ruleSets } from '@/test/assessment/content';
import { rules } from '@/test/benefitContent';

import { fillFigures } from './figures';

const rows = { ...rules, ruleSets };
const format = {
  formatNumber: String,
  formatMonths: (count) => `${count} months`,
  formatDate: String,
  missingText: '<missing>',
};

test.each([
  ['{{points:2}}', '2027-01-10', '30'],
  ['{{points:2}}', '2026-12-31', '27'],
  ['{{points:3:rules_2026}}', '2027-01-10', '47.5'],
  ['{{points:3:rules_1999}}', '2027-01-10', '<missing>'],
  ['{{months:uninstructed_objection_months}}', '2027-01-10', '12 months'],
  ['{{age:consumable_aids}}', '2027-01-10', '25'],
  ['{{age:consumable_aids}}', '2026-12-31', '<missing>'],
  ['{{until:decision_suspension}}', '2027-06-01', '2027-04-30'],
  ['{{until:objection_months}}', '2027-01-10', '<missing>'],
  ['{{benefit:relief_amount}}', '2027-01-10', '{{benefit:relief_amount}}'],
])('%s on %s is %s', (text, date, expected) => {
  expect(fillFigures(text, rows, date, format)).toBe(expected);
});

test('every figure of the shipped articles has a row', () => {
  const bodies = readArticles().flatMap(({ bodyMarkdown }) => Object.values(bodyMarkdown));

  expect(fillFigures(bodies.join('\n'), rows, '2027-01-10', format)).not.toContain('<missing>');
});
