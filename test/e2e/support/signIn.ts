import { expect, type Page } from '@playwright/test';

import type { TestAccount } from './testApi';

/** Opens the app and signs in through its form. Resolves once the form has closed. */
export async function signIn(page: Page, { email, password }: TestAccount): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Anmelden', exact: true }).click();
  const passwordField = page.getByLabel('Passwort', { exact: true });
  await page.getByLabel('E-Mail-Adresse').fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Anmelden', exact: true }).last().click();
  await expect(passwordField).toBeHidden();
}
