import type { Page } from '@playwright/test';

import type { CircleRole } from '@/services/api/generated/types.gen';

import type { Mailbox } from './mailbox';
import type { TestAccount, TestApi } from './testApi';

const INVITE_PATH_PATTERN = /\/invite\/[\w-]+/;

/** Returns the path of the newest invite link mailed to `email`. The preview opens it like the app link. */
export function waitForInvitePath(mailbox: Mailbox, email: string): Promise<string> {
  return mailbox.waitForMatch(email, INVITE_PATH_PATTERN);
}

/** Creates Anna with the profile "Oma". */
export async function createCircle(api: TestApi) {
  const owner = await api.createAccount();
  const profile = await api.createProfile(owner, { careLevel: '3', postcode: '04109' });
  const profilePath = `/profiles/${profile.id}`;
  return {
    owner,
    profileId: profile.id,
    profilePath,
    sendInvite: (email: string) => api.send(owner, 'POST', `${profilePath}/invites`, { email }),
    createLink: () => api.send(owner, 'POST', `${profilePath}/invite-links`, {}),
  };
}

/** Creates an account that is a member of the circle of `profileId`. */
export async function addMember(
  api: TestApi,
  { owner, profileId }: { owner: TestAccount; profileId: string },
  { role = 'viewer' as CircleRole, displayName = 'Jonas' } = {},
) {
  const member = await api.createAccount({ displayName });
  const { token } = await api.send(owner, 'POST', `/profiles/${profileId}/invite-links`, {});
  await api.send(member, 'POST', '/invites/accept', { token });
  await api.send(owner, 'PATCH', `/profiles/${profileId}/members/${member.id}`, { role });
  return member;
}

export async function openCircle(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Pflegekreis', exact: true }).click();
  await page.getByRole('heading', { name: 'Wer dabei ist' }).waitFor();
}
