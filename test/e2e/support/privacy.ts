import type { Page } from '@playwright/test';

import { signIn } from './signIn';
import type { TestAccount } from './testApi';

/** Signs in and opens "Ihre Daten" from Home. */
export async function openPrivacy(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account);
  await page.getByRole('button', { name: 'Ihre Daten' }).click();
  await page.getByRole('heading', { name: 'Ihre Rechte' }).waitFor();
}

/** Answers the stand-in for the phone's biometric prompt. */
export async function answerUnlockPrompt(page: Page, isConfirmed: boolean): Promise<void> {
  const prompt = page.getByRole('dialog', { name: 'Nahbei entsperren' });
  await prompt.getByRole('button', { name: isConfirmed ? 'Fingerabdruck verwenden' : 'Abbrechen' }).click();
}
