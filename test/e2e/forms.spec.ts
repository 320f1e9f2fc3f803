import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

// About the space that a keyboard leaves on a small phone.
const SHORT_VIEWPORT = { width: 320, height: 340 };

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Konto anlegen' }).click();
});

test('the focused field stays above the footer when the window shrinks', async ({ page }) => {
  const password = page.getByLabel('Passwort', { exact: true });
  await password.click();

  await page.setViewportSize(SHORT_VIEWPORT);

  await expect(password).toBeInViewport({ ratio: 1 });
});

test('submitting scrolls to the error of a field that is no text input', async ({ page }) => {
  await page.getByLabel('Ihr Vorname').fill('Anna');
  await page.getByLabel('E-Mail-Adresse').fill('anna@example.org');
  await page.getByLabel('Passwort', { exact: true }).fill('Kaffee und Kuchen um drei');
  await page.getByRole('button', { name: 'Weiter' }).click();
  await page.setViewportSize(SHORT_VIEWPORT);

  await pressButton(page, 'Konto anlegen');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
