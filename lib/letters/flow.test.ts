import { createField, createStep } from '@/test/letterFactories';

import { findStepOfField, getAskedSteps, getEditableValues, resolveFlow } from './flow';

const letterType = {
  steps: [
    createStep('fund', [createField('fundName'), createField('fundStreet', { isOptional: true })], {
      skipWhenKnown: true,
    }),
    createStep('need', [createField('livingSituation')]),
    createStep('benefit', [createField('benefitType')], { when: { livingSituation: ['home'] } }),
    createStep('bank', [createField('iban')], { when: { benefitType: ['care_allowance'] } }),
  ],
};

const getIds = (steps) => steps.map(({ step }) => step.id);

test('a step counts while the answer that it depends on is open', () => {
  expect(getIds(resolveFlow(letterType, {}, {}).steps)).toEqual(['fund', 'need', 'benefit', 'bank']);
});

test('a hidden answer is dropped, and hides the steps that depend on it', () => {
  const flow = resolveFlow(
    letterType,
    {},
    { livingSituation: 'facility', benefitType: 'care_allowance', iban: 'DE79' },
  );

  expect(getIds(flow.steps)).toEqual(['fund', 'need']);
  expect(flow.answers).toEqual({ livingSituation: 'facility' });
});

test.each([
  [{ fundName: 'AOK', fundStreet: null }, false],
  [{ fundName: 'AOK' }, true],
  [{ fundName: null, fundStreet: null }, true],
])('with the known values %j, asking the step again is %s', (knownValues, isAsked) => {
  const steps = getAskedSteps(resolveFlow(letterType, {}, knownValues), knownValues);

  expect(getIds(steps).includes('fund')).toBe(isAsked);
});

test("a letter's own question is asked even when it has a default", () => {
  const knownValues = { livingSituation: 'home' };

  expect(getIds(getAskedSteps(resolveFlow(letterType, {}, knownValues), knownValues))).toContain('need');
});

test("the path of a list's item leads to the list's step", () => {
  expect(findStepOfField(resolveFlow(letterType, {}, {}), 'iban.0.holder').step.id).toBe('bank');
});

test('editing an older letter keeps its answers and takes the corrected details', () => {
  const knownValues = { fundName: 'Neu', livingSituation: 'facility' };

  const values = getEditableValues(letterType, { knownValues }, { fundName: 'Alt', livingSituation: 'home' });

  expect(values).toEqual({ fundName: 'Neu', livingSituation: 'home' });
});
