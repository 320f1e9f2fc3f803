import {
  createApplication,
  createDeadline,
  createDecidedApplication,
  createRemedyDeadline,
} from '@/test/applicationFactories';
import { createGermanWording } from '@/test/wording';

import { listApplicationEntries } from './deadlineEntries';
import { describeDueDate, explainDeadline } from './explanations';

const wording = createGermanWording();
const DECISION = {
  ...createDeadline('2027-02-15'),
  periodLength: 25,
  isSuspended: false,
  suspensionEndsOn: '2027-04-30',
};

function explainFirstEntry(application) {
  const [entry] = listApplicationEntries(application, '2027-01-10');
  return [describeDueDate(entry, wording), ...explainDeadline(entry, wording).paragraphs].join('\n');
}

test('the objection deadline names the day of notification', () => {
  expect(explainFirstEntry(createDecidedApplication())).toContain(
    '4 Tage später als angekommen, also am 25. Dezember 2026',
  );
});

test('a deadline that moved past a weekend says so', () => {
  const objection = createRemedyDeadline('2027-03-01', { periodEndsOn: '2027-02-28' });

  expect(explainFirstEntry(createDecidedApplication({ deadlines: { objection } }))).toContain(
    'erst am Montag, 1. März 2027',
  );
});

test('a suspended limit shows the end of the suspension and no due date', () => {
  const decision = { ...DECISION, dueOn: null, isSuspended: true };

  expect(explainFirstEntry(createApplication({ deadlines: { decision } }))).toMatch(
    /^Zurzeit ohne feste Frist\n.*bis zum 30. April 2027 aus/,
  );
});

test('an urgent case is told that the fund judges the urgency', () => {
  expect(explainFirstEntry(createApplication({ deadlines: { decision: DECISION } }))).toContain(
    'beurteilt die Kasse',
  );
});
