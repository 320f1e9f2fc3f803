import type { Page } from '@playwright/test';

export async function searchGuidance(page: Page, query: string): Promise<void> {
  await page.getByRole('tab', { name: 'Ratgeber' }).click();
  await page.getByRole('searchbox', { name: 'Im Ratgeber suchen' }).fill(query);
}

export async function openArticle(page: Page, title: string): Promise<void> {
  await searchGuidance(page, title);
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function getStep(page: Page, stepNumber: number) {
  return page.getByRole('checkbox', { name: `Schritt ${stepNumber}:` });
}
