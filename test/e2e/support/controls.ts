import type { Page } from '@playwright/test';

/** Presses the last match, because earlier screens of the stack stay in the page. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Fills each text field whose label is a key of `texts`. */
export async function fillFields(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }
}

/** Opens a tab of the tab bar or of a segmented control. */
export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
