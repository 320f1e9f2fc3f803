import { getRules } from '@/test/assessment/content';

import { EMPTY_ANSWERS, completeChecklist, setAnswer, setNoHelpNeeded, toggleChecklistItem } from './answers';
import { moveBack, moveForward, skipModule, startAtCriterion, startQuestionnaire } from './questionnaire';

const rules = getRules();
const [mobility, , , , treatment] = rules.modules;
const getStep = (position) => position.steps[position.stepIndex];
const start = startQuestionnaire(rules, EMPTY_ANSWERS, 'all');

test('there is no going back from the first screen', () => {
  expect(moveBack(start)).toBeNull();
});

test('going forward after going back shows the answered screens again', () => {
  const firstAnswered = setAnswer(EMPTY_ANSWERS, '1.1', 1);
  const secondAnswered = setAnswer(firstAnswered, '1.2', 1);
  const third = moveForward(rules, secondAnswered, moveForward(rules, firstAnswered, start));

  const position = moveForward(rules, secondAnswered, moveBack(moveBack(third)));

  expect(getStep(position).criterionNumber).toBe('1.2');
});

test('skipping a module passes over its screens seen before', () => {
  const second = moveForward(rules, setAnswer(EMPTY_ANSWERS, '1.1', 1), start);

  const position = skipModule(rules, setNoHelpNeeded(EMPTY_ANSWERS, mobility), moveBack(second));

  expect(getStep(position).moduleNumber).not.toBe(1);
});

test('unticking an item drops its frequency prompt', () => {
  const mobilityAnswered = setNoHelpNeeded(EMPTY_ANSWERS, mobility);
  const checklist = startQuestionnaire(rules, mobilityAnswered, 'all');
  const ticked = completeChecklist(toggleChecklistItem(mobilityAnswered, '5.1'), treatment, 'no_help');
  const prompt = moveForward(rules, ticked, checklist);
  const unticked = completeChecklist(toggleChecklistItem(ticked, '5.1'), treatment, 'no_help');

  const position = moveForward(rules, unticked, moveBack(prompt));

  expect(position.steps).not.toContainEqual(getStep(prompt));
});

test('changing a checklist item leads from its checklist to its frequency', () => {
  const answers = setAnswer(EMPTY_ANSWERS, '3.2', 2);

  const checklist = startAtCriterion(rules.modules, '3.2');

  expect(getStep(checklist).kind).toBe('checklist');
  expect(getStep(moveForward(rules, answers, checklist)).criterionNumber).toBe('3.2');
});
