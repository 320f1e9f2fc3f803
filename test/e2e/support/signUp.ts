import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import { createEmailAddress, type TestAccount } from './testApi';

/** Creates an account through the form, starting on Welcome. */
export async function signUp(
  page: Page,
  { email = createEmailAddress(), hasHealthConsent = true } = {},
): Promise<TestAccount> {
  const account = { email, password: 'Kaffee und Kuchen um drei' };
  await pressButton(page, 'Konto anlegen');
  await page.getByLabel('Ihr Vorname').fill('Anna');
  await page.getByLabel('E-Mail-Adresse').fill(account.email);
  await page.getByLabel('Passwort', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Weiter' }).click();
  await page.getByRole('checkbox', { name: /Datenschutzhinweise/ }).click();
  if (hasHealthConsent) await page.getByRole('checkbox', { name: /Gesundheitsdaten/ }).click();
  await pressButton(page, 'Konto anlegen');
  return account;
}

/** Answers the onboarding for a parent who lives at home. */
export async function completeOnboarding(page: Page, { name = 'Oma', careLevel = 'Kein Pflegegrad' } = {}) {
  const goForward = () => page.getByRole('button', { name: 'Weiter' }).click();
  await page.getByRole('radio', { name: 'Mutter oder Vater' }).click();
  await goForward();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await goForward();
  await page.getByRole('radio', { name: careLevel }).click();
  await goForward();
  await page.getByLabel('Postleitzahl').fill('04109');
  await goForward();
  await page.getByRole('radio', { name: /Zu Hause/ }).click();
  await page.getByRole('button', { name: 'Profil anlegen' }).click();
}
