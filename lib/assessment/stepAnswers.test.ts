import { modules } from '@/test/assessment/content';

import { EMPTY_ANSWERS, setAnswer, setCondition, toggleChecklistItem } from './answers';
import { answerStepAsUnknown, canSkipModule, isStepAnswered, resolveStep } from './stepAnswers';

function createStep(criterionNumber) {
  return resolveStep(modules, {
    kind: 'criterion',
    moduleNumber: parseInt(criterionNumber, 10),
    criterionNumber,
  });
}

test('"I don\'t know" on a checklist keeps the ticked items', () => {
  const step = resolveStep(modules, { kind: 'checklist', moduleNumber: 3 });

  const answers = answerStepAsUnknown(step, toggleChecklistItem(EMPTY_ANSWERS, '3.2'));

  expect(answers.criteria).toMatchObject({ '3.1': 'unknown', '3.2': 'pending_frequency' });
});

test('"I don\'t know" keeps a confirmed incontinence', () => {
  const answers = answerStepAsUnknown(
    createStep('4.11'),
    setCondition(EMPTY_ANSWERS, 'urinary_incontinence', true),
  );

  expect(answers).toEqual({ criteria: { '4.11': 'unknown' }, conditions: { urinary_incontinence: true } });
});

test.each([
  [false, true],
  [true, false],
])('the incontinence answer %s alone answers the step: %s', (hasIncontinence, expected) => {
  const answers = setCondition(EMPTY_ANSWERS, 'urinary_incontinence', hasIncontinence);

  expect(isStepAnswered(createStep('4.11'), answers)).toBe(expected);
});

test('a module cannot be skipped once another of its answers states a need', () => {
  expect(canSkipModule(createStep('1.1'), setAnswer(EMPTY_ANSWERS, '1.4', 2))).toBe(false);
});
