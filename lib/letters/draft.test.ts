import { applyPrefill, getDraftKey, getResumableDraft } from './draft';

const draft = {
  letterId: 'l1',
  stepId: 'bank',
  prefill: { ownPoints: 50 },
  answers: { ownPoints: 52, noticeOn: '2026-12-21' },
};

test("opening a draft with the same prefill keeps the user's corrections and position", () => {
  expect(applyPrefill(draft, { ownPoints: 50 })).toEqual(draft);
});

test('a changed prefill replaces only its own answers, and restarts the review', () => {
  expect(applyPrefill(draft, { ownPoints: 55 })).toEqual({
    letterId: 'l1',
    stepId: null,
    prefill: { ownPoints: 55 },
    answers: { noticeOn: '2026-12-21' },
  });
});

test("deleting by a type's draft key spares a type whose code begins the same", () => {
  expect(getDraftKey('p1', 'objection_reasons')).not.toContain(getDraftKey('p1', 'objection'));
});

test.each([
  [null, draft],
  ['2027-01-10', undefined],
])('a draft whose saved letter has sentOn=%s resumes as %j', (sentOn, expected) => {
  expect(getResumableDraft(draft, [{ id: 'l1', sentOn }])).toEqual(expected);
});
