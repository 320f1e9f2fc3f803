import { createField } from '@/test/letterFactories';

import { createInputs } from './inputs';
import { parseStep } from './parseStep';

function parseInput(options, input, scope = {}) {
  return parseStep([createField('answer', options)], { answer: input }, scope);
}

test.each([
  ['date', '1941-03-02'],
  ['euro', 123456],
  ['euro', 123400],
  ['decimal', 41.25],
  ['number', 0],
  ['iban', 'DE79000000001234567890'],
  ['phone', '+493411234567'],
  ['yes_no', false],
  ['multiple_choice', ['mail']],
])('a stored %s value %j survives its form unchanged', (kind, answer) => {
  const fields = [createField('answer', { kind })];

  expect(parseStep(fields, createInputs(fields, { answer }), {})).toEqual({ values: { answer }, errors: {} });
});

test.each([
  [{}, '  ', 'required'],
  [{ maxLength: 3 }, 'abcd', 'too_long'],
  [{ kind: 'choice' }, null, 'choice_required'],
  [{ kind: 'multiple_choice' }, [], 'choice_required'],
  [{ kind: 'number' }, '2,5', 'invalid_whole_number'],
  [{ kind: 'number', maximum: 10 }, '11', 'too_large'],
  [{ kind: 'euro', minimum: 1 }, '0', 'too_small'],
  [{ kind: 'insurance_number' }, 'A123456781', 'insurance_number_check_digit'],
  [{ kind: 'date', dateRange: 'past' }, '1.1.2999', 'date_in_future'],
  [{ kind: 'date', notBefore: 'noticeOn' }, '20.12.2026', 'date_before_noticeOn'],
  [{ kind: 'date', notAfter: 'noticeOn' }, '22.12.2026', 'date_after_noticeOn'],
])('the field %j refuses %j', (options, input, expectedCode) => {
  expect(parseInput(options, input, { noticeOn: '2026-12-21' }).errors).toEqual({ answer: expectedCode });
});

test('an optional field that is left empty gives null', () => {
  expect(parseInput({ isOptional: true }, '').values).toEqual({ answer: null });
});

test('a hidden field is neither checked nor returned', () => {
  const options = { kind: 'insurance_number', when: { insuranceType: ['statutory'] } };

  expect(parseInput(options, 'KV 12', { insuranceType: 'private' })).toEqual({ values: {}, errors: {} });
});

test("an error in a list names its item, and the items' references are kept", () => {
  const fields = [createField('expenseId', { kind: 'reference', isOptional: true }), createField('provider')];
  const items = [
    { expenseId: 'e1', provider: 'Hilfe' },
    { expenseId: '', provider: '' },
  ];

  const { values, errors } = parseInput({ kind: 'list', fields }, items);

  expect(values.answer[0]).toEqual(items[0]);
  expect(errors).toEqual({ 'answer.1.provider': 'required' });
});
