import { listHealthDraftKeys } from './healthDrafts';

test.each([
  ['an estimate', 'estimate/profile', {}],
  ['a new health entry', 'entry/profile/health', { text: 'dizzy' }],
  ['a note turned into a health entry', 'entry/profile/note', { type: 'health' }],
  ['a corrected measurement', 'entry/profile/entry-id', { healthValue: '120/80' }],
])('the draft of %s is health data', (_, key, draft) => {
  expect(listHealthDraftKeys({ [key]: draft })).toEqual([key]);
});

test('the drafts of a note and a booking are kept', () => {
  expect(listHealthDraftKeys({ 'entry/profile/note': { text: 'Call' }, 'booking/profile': {} })).toEqual([]);
});
