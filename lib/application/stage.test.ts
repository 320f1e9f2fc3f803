import {
  createApplication,
  createDecidedApplication,
  createRemedyDeadline,
} from '@/test/applicationFactories';

import { getStageActions } from './actions';
import { findFollowUpDate, getCurrentStep, listStepNotes } from './currentStep';
import { listApplicationEntries } from './deadlineEntries';
import { noticeSchema, parsePoints } from './forms';
import { getStage } from './stage';

const OBJECTED = { objectionSentOn: '2027-01-08' };
const ANSWERED = {
  ...OBJECTED,
  answerOn: '2027-03-01',
  deadlines: { courtAction: createRemedyDeadline('2027-04-05') },
};

test.each([
  ['sent', '2027-01-10', createApplication()],
  ['visitScheduled', '2027-01-10', createApplication({ visitOn: '2027-01-10' })],
  ['visitDone', '2027-01-11', createApplication({ visitOn: '2027-01-10' })],
  ['decided', '2027-01-25', createDecidedApplication()],
  ['objectionMissed', '2027-01-26', createDecidedApplication()],
  ['decidedPrivately', '2027-06-01', createDecidedApplication({ deadlines: { objection: null } })],
  ['objected', '2027-01-26', createDecidedApplication(OBJECTED)],
  ['answered', '2027-04-05', createDecidedApplication(ANSWERED)],
  ['closed', '2027-04-06', createDecidedApplication(ANSWERED)],
  ['closed', '2027-01-10', createDecidedApplication({ isAccepted: true })],
])('the stage is %s on %s', (expected, today, application) => {
  expect(getStage(application, today)).toBe(expected);
});

test('private insurance is offered no objection', () => {
  const { main, further } = getStageActions(
    createDecidedApplication({ deadlines: { objection: null } }),
    '2027-01-10',
  );

  expect([...main, ...further]).not.toContain('writeObjection');
});

test('an accepted notice can be reopened', () => {
  expect(getStageActions(createDecidedApplication({ isAccepted: true }), '2027-01-10').further).toContain(
    'reopen',
  );
});

test('a notice that arrived late can be contested after the safe date', () => {
  const objection = createRemedyDeadline('2027-01-25', { lateArrivalDueOn: '2027-01-29' });

  const step = getCurrentStep(createDecidedApplication({ deadlines: { objection } }), '2027-01-27');

  expect(step).toMatchObject({ variant: 'lateArrival', date: '2027-01-29' });
});

test('an objection sent after the deadline is pointed out', () => {
  const application = createDecidedApplication({ objectionSentOn: '2027-01-26' });

  expect(getCurrentStep(application, '2027-01-26').variant).toBe('lateObjection');
});

test.each([
  ['2027-01-08', '2027-01-08'],
  ['2026-10-01', undefined],
])('a follow-up letter of %s shows as %s', (sentOn, expected) => {
  expect(findFollowUpDate(createApplication(), [{ letterType: 'overdue_decision_reminder', sentOn }])).toBe(
    expected,
  );
});

test('a missed objection deadline is no longer listed', () => {
  expect(listApplicationEntries(createDecidedApplication(), '2027-01-26')).toEqual([]);
});

test('an expired level offers a new application', () => {
  const application = createDecidedApplication({ isAccepted: true, deadlines: { levelEnd: '2027-01-09' } });

  expect(getStageActions(application, '2027-01-10').main[0]).toBe('reapply');
});

test.each([
  [['canSuspend'], {}],
  [['suspended', 'arrivalCheck'], { ...OBJECTED, levelStatus: 'suspended' }],
  [['notSuspended'], ANSWERED],
])('a downgrade has the notes %j', (expected, fields) => {
  const application = createDecidedApplication({ previousCareLevel: 3, ...fields });

  expect(listStepNotes(application, '2027-01-10')).toEqual(expected);
});

test.each([
  ['upgrade', 'sentOn'],
  ['reassessment', 'visitOn'],
])('a notice of the kind %s requires %s', (kind, field) => {
  const dates = { sentOn: '', visitOn: '', noticeReceivedOn: '', levelStartsOn: '', levelEndsOn: '' };
  const notice = {
    noticeOn: '21.12.2024',
    decidedCareLevel: 2,
    decidedPoints: '',
    hasRemedyInstruction: true,
  };

  const { error } = noticeSchema.safeParse({ ...dates, ...notice, kind });

  expect(error.issues).toMatchObject([{ path: [field], message: 'required' }]);
});

test.each([
  ['41,25', 41.25],
  [' 41.25 Punkte', 41.25],
  ['0', 0],
  ['4125', undefined],
  ['100,01', undefined],
  ['viel', undefined],
])('the points %j are read as %s', (text, expected) => {
  expect(parsePoints(text).value).toBe(expected);
});
