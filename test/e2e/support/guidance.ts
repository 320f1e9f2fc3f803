import type { Page } from '@playwright/test';

import { openTab } from './controls';

export async function searchGuidance(page: Page, query: string): Promise<void> {
  await openTab(page, 'Ratgeber');
  await page.getByRole('searchbox', { name: 'Im Ratgeber suchen' }).fill(query);
}

export async function openArticle(page: Page, title: string): Promise<void> {
  await searchGuidance(page, title);
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function getStep(page: Page, stepNumber: number) {
  return page.getByRole('checkbox', { name: `Schritt ${stepNumber}:` });
}
