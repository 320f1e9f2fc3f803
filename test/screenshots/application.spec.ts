import { captureScreen } from './support/captureScreen';
import { DECEMBER_NOTICE, openTimeline, startOnTimeline } from '../e2e/support/careApplication';
import { pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { signIn } from '../e2e/support/signIn';

const OLD_NOTICE = {
  sentOn: '2026-08-03',
  visitOn: '2026-08-20',
  noticeOn: '2026-08-31',
  decidedCareLevel: 2,
};
const OBJECTION = { ...OLD_NOTICE, objectionSentOn: '2026-09-14', objectionReasonsSentOn: '2026-09-28' };
const DOWNGRADE = {
  kind: 'reassessment',
  visitOn: '2026-12-08',
  noticeOn: '2026-12-21',
  decidedCareLevel: 2,
  updatesProfile: true,
};

const STATES = {
  '10-not-assessed': {},
  '11-applied': { careLevel: 'applied' },
  '12-known-level': { careLevel: '3' },
  '13-suspended': {
    applications: [{ sentOn: '2027-01-04', needStartedOn: '2026-12-01', shortLimitReason: 'hospital' }],
  },
  '14-visit-scheduled': { applications: [{ sentOn: '2027-01-04', visitOn: '2027-01-19', isUrgent: true }] },
  '15-overdue': { applications: [{ sentOn: '2026-11-02', visitOn: '2026-11-24' }] },
  '16-missed': { careLevel: '2', applications: [OLD_NOTICE] },
  '17-private': {
    careLevel: '2',
    insuranceType: 'private',
    hasBeihilfe: true,
    applications: [DECEMBER_NOTICE],
  },
  '18-objected': { careLevel: '2', applications: [{ ...DECEMBER_NOTICE, objectionSentOn: '2027-01-08' }] },
  '19-answered': {
    careLevel: '2',
    applications: [{ ...OBJECTION, answerOn: '2027-01-04', answeredCareLevel: 2 }],
  },
  '20-closed': {
    careLevel: '2',
    applications: [
      { ...OLD_NOTICE, decidedCareLevel: 1 },
      { ...DECEMBER_NOTICE, kind: 'upgrade', levelEndsOn: '2027-11-30', isAccepted: true },
    ],
  },
  '21-receipt-question': { applications: [{ sentOn: '2026-12-29', needStartedOn: '2026-11-01' }] },
  '22-upheld': {
    applications: [{ ...OBJECTION, answerOn: '2027-01-04', answeredCareLevel: 3, updatesProfile: true }],
  },
  '23-downgrade': { careLevel: '3', applications: [{ ...DOWNGRADE, levelStartsOn: '2027-02-01' }] },
  '24-downgrade-suspended': {
    careLevel: '3',
    applications: [{ ...DOWNGRADE, objectionSentOn: '2027-01-08' }],
  },
  '25-level-ended': { applications: [{ ...OLD_NOTICE, levelEndsOn: '2026-12-31', updatesProfile: true }] },
};

test('the demo family’s timeline and its sheets', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await openTimeline(page);
  await page.getByText('Es gelten die Regeln').waitFor();
  await captureScreen(page, '01-notice');
  for (const [name, button] of [
    ['02-why-this-date', 'Warum dieses Datum?'],
    ['03-application-sheet', /^Antrag gestellt/],
    ['04-advice-visit', /^Beratungsbesuch/],
  ] as const) {
    await pressButton(page, button);
    await captureScreen(page, name);
    await pressButton(page, 'Schließen');
  }
  await pressButton(page, /^Bescheid: Pflegegrad 2/);
  await page.getByLabel('Datum des Bescheids').fill('1.11.2026');
  await pressButton(page, 'Speichern');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, '05-impossible-date');
  await pressButton(page, 'Schließen');
  await pressButton(page, /^Neuen Bescheid eintragen/);
  await captureScreen(page, '09-new-notice');
  await pressButton(page, 'Schließen');
  await goOffline(page);
  await captureScreen(page, '06-offline');
});

test('a member’s timeline', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount('viewer'));
  await openTimeline(page);
  await page.getByText('Sie können hier mitlesen').waitFor();
  await captureScreen(page, '07-read-only');
});

test('notification settings', async ({ page, api }) => {
  await signIn(page, await api.getDemoAccount());
  await pressButton(page, 'Einstellungen');
  await pressButton(page, /^Mitteilungen/);
  await page.getByRole('switch', { name: /Fristen/ }).waitFor();
  await captureScreen(page, '08-notification-settings');
});

for (const [name, state] of Object.entries(STATES)) {
  test(name, async ({ page, api }) => {
    await startOnTimeline(page, api, state);
    await page.getByText('ersetzt keine Rechtsberatung').waitFor();
    await captureScreen(page, name);
  });
}
