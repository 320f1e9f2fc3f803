import { planNotifications } from '@/lib/reminders/planNotifications';
import {
  createApplication,
  createDeadline,
  createDecidedApplication,
  createRemedyDeadline,
  createTimeline,
} from '@/test/applicationFactories';

import { listTimelineReminders } from './reminders';

const listReminders = (timeline) =>
  listTimelineReminders(timeline, { profileId: 'profile-1', today: '2027-01-10' });
const listDueDates = (timeline) => listReminders(timeline).map(({ dueOn }) => dueOn);

function listTriggers(timeline, options = {}) {
  const planned = planNotifications(listReminders(timeline), {
    now: new Date('2027-01-10T09:00:00Z'),
    disabledKinds: [],
    ...options,
  });
  return planned.map(({ triggerAt }) => triggerAt.toISOString());
}

test('a deadline notifies 14, 7 and 2 days ahead and on the day, at nine in Berlin', () => {
  expect(listTriggers(createTimeline(createDecidedApplication()))).toEqual([
    '2027-01-11T08:00:00.000Z',
    '2027-01-18T08:00:00.000Z',
    '2027-01-23T08:00:00.000Z',
    '2027-01-25T08:00:00.000Z',
  ]);
});

test('notifications stay at nine across the clock change', () => {
  const timeline = createTimeline(createApplication({ visitOn: '2027-03-29' }));

  expect(listTriggers(timeline).slice(-2)).toEqual(['2027-03-27T08:00:00.000Z', '2027-03-29T07:00:00.000Z']);
});

test('notifications in the past are left out', () => {
  const now = new Date('2027-01-23T08:00:01Z');

  expect(listTriggers(createTimeline(createDecidedApplication()), { now })).toHaveLength(1);
});

test('a kind that is switched off notifies nothing', () => {
  expect(listTriggers(createTimeline(createDecidedApplication()), { disabledKinds: ['deadline'] })).toEqual(
    [],
  );
});

test.each([{ isAccepted: true }, { objectionSentOn: '2027-01-08' }])(
  '%j ends the objection reminders',
  (changes) => {
    expect(listDueDates(createTimeline(createDecidedApplication(changes)))).toEqual([]);
  },
);

test('a newer application keeps the objection reminder, which opens the earlier one', () => {
  const timeline = createTimeline(createApplication({ id: 'newer' }), createDecidedApplication());

  expect(listReminders(timeline)).toMatchObject([
    { dueOn: '2027-01-25', target: { screen: 'CareApplication' } },
  ]);
});

test('a time-limited level reminds while an upgrade request is pending', () => {
  const limited = createDecidedApplication({ isAccepted: true, deadlines: { levelEnd: '2027-11-30' } });

  expect(listDueDates(createTimeline(createApplication({ id: 'newer' }), limited))).toEqual(['2027-11-30']);
});

test('the advice visit reminds without any application', () => {
  const adviceVisit = {
    lastVisitOn: null,
    receivesCareAllowance: true,
    deadline: createDeadline('2027-06-30'),
  };

  expect(listDueDates({ ...createTimeline(), adviceVisit })).toEqual(['2027-06-30']);
});

test('an unsent first application reminds before the last working day of the month', () => {
  const options = { profileId: 'profile-1', today: '2027-01-10', hasUnsentApplication: true };

  expect(listTimelineReminders(createTimeline(), options)).toMatchObject([{ dueOn: '2027-01-29' }]);
});

test('a leftover draft gives no reminder while an application is pending', () => {
  const options = { profileId: 'profile-1', today: '2027-01-10', hasUnsentApplication: true };

  expect(listTimelineReminders(createTimeline(createApplication()), options)).toEqual([]);
});

test('a suspended decision reminds when the suspension ends', () => {
  const decision = { dueOn: null, isSuspended: true, suspensionEndsOn: '2027-04-30' };

  expect(listDueDates(createTimeline(createApplication({ deadlines: { decision } })))).toEqual([
    '2027-04-30',
  ]);
});

test('a newer application keeps the reminder of a notice that arrived late', () => {
  const objection = createRemedyDeadline('2027-01-04', { lateArrivalDueOn: '2027-01-18' });
  const earlier = createDecidedApplication({ deadlines: { objection } });

  expect(listDueDates(createTimeline(createApplication({ id: 'newer' }), earlier))).toEqual(['2027-01-18']);
});

test('a limit of the fund is not worded as the family’s deadline', () => {
  const timeline = createTimeline(
    createApplication({ deadlines: { decision: createDeadline('2027-02-15') } }),
  );

  expect(listReminders(timeline)).toMatchObject([{ isFundLimit: true, leadDays: [0] }]);
});
