import {
  createApplication,
  createDeadline,
  createDecidedApplication,
  createTimeline,
} from '@/test/applicationFactories';
import { createProfile } from '@/test/factories';
import { createGermanWording } from '@/test/wording';

import { listCareSteps } from './careSteps';
import { chooseNextStep } from './nextStep';

const UNASSESSED = { profile: createProfile({ careLevel: 'none' }) };
const APPLIED = { profile: createProfile({ careLevel: 'applied' }) };
const SUSPENDED = createApplication({
  deadlines: { decision: { dueOn: null, isSuspended: true, suspensionEndsOn: '2027-04-30' } },
});
const DECIDED = { timeline: createTimeline(createDecidedApplication()) };
const adviceVisit = {
  lastVisitOn: null,
  receivesCareAllowance: true,
  deadline: createDeadline('2027-06-30'),
};
const stubLetter =
  (readyType, arriveBy = '2027-01-29') =>
  (letterType) => ({
    status: letterType === readyType ? 'ready' : 'none',
    arriveBy,
    target: { screen: 'Letter' },
  });

function createAnsweredFacts(answeredCareLevel) {
  const deadlines = { courtAction: createDeadline('2027-02-12') };
  return {
    timeline: createTimeline(
      createDecidedApplication({ answerOn: '2027-01-08', answeredCareLevel, deadlines }),
    ),
  };
}

function findNextStep(facts) {
  return chooseNextStep(
    listCareSteps({
      ...createGermanWording(),
      profile: createProfile(),
      timeline: createTimeline(),
      today: '2027-01-10',
      estimateStatus: 'none',
      hasReportComparison: false,
      getUnsentLetter: stubLetter(null),
      ...facts,
    }),
  );
}

test.each([
  ['startEstimate', UNASSESSED],
  ['finishEstimate', { ...UNASSESSED, estimateStatus: 'unfinished' }],
  ['writeApplication', { ...UNASSESSED, estimateStatus: 'finished' }],
  ['writeApplication', { ...UNASSESSED, estimateStatus: 'unfinished', today: '2027-01-25' }],
  [
    'sendApplication',
    { ...UNASSESSED, estimateStatus: 'finished', getUnsentLetter: stubLetter('initial_application') },
  ],
  [
    'sendApplicationNow',
    { ...UNASSESSED, estimateStatus: 'finished', getUnsentLetter: stubLetter('initial_application', null) },
  ],
  ['sendApplicationNow', { getUnsentLetter: stubLetter('upgrade_request', null) }],
  ['notApplied', { profile: createProfile({ careLevel: 'none', role: 'viewer' }) }],
  ['recordApplication', { profile: createProfile({ careLevel: 'applied' }) }],
  ['awaitVisit', { ...APPLIED, timeline: createTimeline(createApplication()) }],
  ['prepareVisit', { ...APPLIED, timeline: createTimeline(createApplication({ visitOn: '2027-01-20' })) }],
  ['awaitNotice', { ...APPLIED, timeline: createTimeline(createApplication({ visitOn: '2027-01-08' })) }],
  [
    'overdueDecision',
    {
      ...APPLIED,
      timeline: createTimeline(createApplication({ deadlines: { decision: { dueOn: '2026-12-21' } } })),
    },
  ],
  [
    'overdueAssessment',
    {
      ...APPLIED,
      timeline: createTimeline(
        createApplication({ deadlines: { assessment: createDeadline('2027-01-08') } }),
      ),
    },
  ],
  ['recordNotice', { timeline: createTimeline(createApplication()) }],
  ['askAfterSuspension', { ...APPLIED, timeline: createTimeline(SUSPENDED), today: '2027-05-01' }],
  ['awaitVisit', { ...APPLIED, timeline: createTimeline(SUSPENDED), today: '2027-04-30' }],
  ['recordLevel', { ...APPLIED, timeline: createTimeline(createDecidedApplication({ isAccepted: true })) }],
  [
    'levelEnded',
    {
      ...UNASSESSED,
      timeline: createTimeline(
        createDecidedApplication({ isAccepted: true, deadlines: { levelEnd: '2027-01-09' } }),
      ),
    },
  ],
  ['compareReport', { ...DECIDED, estimateStatus: 'unfinished' }],
  ['decideOnObjection', { ...DECIDED, hasReportComparison: true }],
  ['decideOnObjection', { ...DECIDED, today: '2027-01-20' }],
  [
    'decideOnObjection',
    { timeline: createTimeline(createApplication({ id: 'newer' }), createDecidedApplication()) },
  ],
  ['sendObjection', { ...DECIDED, getUnsentLetter: stubLetter('objection') }],
  ['objectionMissed', { ...DECIDED, today: '2027-01-26' }],
  [undefined, { ...DECIDED, today: '2027-03-01' }],
  ['courtAction', createAnsweredFacts(2)],
  ['objectionUpheld', createAnsweredFacts(3)],
  ['giveReasons', { timeline: createTimeline(createDecidedApplication({ objectionSentOn: '2027-01-08' })) }],
  ['adviceVisit', { timeline: { ...createTimeline(), adviceVisit }, today: '2027-05-15' }],
  [undefined, { timeline: { ...createTimeline(), adviceVisit } }],
])('the next step is %s (case %#)', (expectedId, facts) => {
  expect(findNextStep(facts)?.id).toBe(expectedId);
});

test('the objection step counts the remaining days', () => {
  expect(findNextStep(DECIDED).title).toBe('Bescheid prüfen: Noch 15 Tage für einen Widerspruch');
});

test('a member is led to the timeline instead of the owner’s screens', () => {
  expect(findNextStep({ ...DECIDED, profile: createProfile({ role: 'viewer' }) }).target.screen).toBe('Main');
});

test('of two urgent steps the earlier one wins', () => {
  const steps = [
    { id: 'undated', priority: 'urgent' },
    { id: 'later', priority: 'urgent', dueOn: '2027-01-25' },
    { id: 'earlier', priority: 'urgent', dueOn: '2027-01-20' },
    { id: 'notUrgent', priority: 'upcoming', dueOn: '2027-01-11' },
  ];

  expect(chooseNextStep(steps).id).toBe('earlier');
});

test('a member is not asked to record the notice', () => {
  const facts = { timeline: createTimeline(createApplication()), profile: createProfile({ role: 'viewer' }) };

  expect(findNextStep(facts).title).toBe('Der Bescheid ist noch nicht eingetragen');
});
