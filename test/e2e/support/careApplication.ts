import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { CareApplicationChanges, ProfileCreate } from '@/services/api/generated/types.gen';

import { openTab } from './controls';
import { signIn } from './signIn';
import type { TestApi } from './testApi';

export const DECEMBER_NOTICE = { sentOn: '2026-11-16', noticeOn: '2026-12-21', decidedCareLevel: 2 };

export async function openTimeline(page: Page): Promise<void> {
  await openTab(page, 'Ansprüche');
  await openTab(page, 'Pflegegrad');
}

/** Signs in to a new account whose profile "Mama" has `applications`, and opens its timeline. */
export async function startOnTimeline(
  page: Page,
  api: TestApi,
  {
    applications = [],
    ...profileFields
  }: Partial<ProfileCreate> & { applications?: CareApplicationChanges[] } = {},
) {
  const account = await api.createAccount();
  const profile = await api.createProfile(account, {
    displayName: 'Mama',
    relation: 'parent',
    ...profileFields,
  });
  for (const application of applications) {
    await api.send(
      account,
      'PATCH',
      `/profiles/${profile.id}/care-applications/${randomUUID()}`,
      application,
    );
  }
  await signIn(page, account);
  await openTimeline(page);
  return { account, profile };
}
