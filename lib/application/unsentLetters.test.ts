import { createDecidedApplication } from '@/test/applicationFactories';

import { findReadyLetter } from './unsentLetters';

const OBJECTION = {
  letterType: 'objection',
  arriveBy: '2027-01-25',
  sentOn: null,
  updatedAt: '2027-01-10T09:00:00Z',
};

test.each([
  ['a finished objection', true, {}],
  ['reasons that lodge the objection', true, { letterType: 'objection_reasons' }],
  ['reasons for a lodged objection', false, { letterType: 'objection_reasons', arriveBy: null }],
  ['a sent objection', false, { sentOn: '2027-01-10' }],
  ['an objection written before the notice', false, { updatedAt: '2026-09-10T09:00:00Z' }],
])('%s is the objection to send: %s', (_, isFound, fields) => {
  const letter = findReadyLetter([{ ...OBJECTION, ...fields }], 'objection', [createDecidedApplication()]);

  expect(letter !== undefined).toBe(isFound);
});
