import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { EntryContent, LogEntry } from '@/lib/logbook/types';

import { fillFields, openTab, pressButton } from './controls';
import type { TestAccount, TestApi } from './testApi';

const MORNING = '2027-01-10T08:00:00Z';

export const getEntry = (page: Page, text: string | RegExp) => page.getByRole('button', { name: text });

export const selectChoice = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).last().click();

export async function openLogbook(page: Page): Promise<void> {
  await openTab(page, 'Tagebuch');
  await page.getByRole('radio', { name: 'Besuche' }).waitFor();
}

/** Opens the editor from the logbook and selects `choices`, the first of which is the type. */
export async function startEntry(page: Page, ...choices: string[]): Promise<void> {
  await pressButton(page, 'Neuer Eintrag');
  for (const choice of choices) await selectChoice(page, choice);
}

export async function saveEntry(page: Page, fields: Record<string, string> = {}): Promise<void> {
  await fillFields(page, fields);
  await pressButton(page, 'Speichern');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function sendEntry(
  api: TestApi,
  account: TestAccount,
  profileId: string,
  fields: Partial<EntryContent>,
  replacedEntry?: Pick<LogEntry, 'id' | 'version'>,
): Promise<void> {
  const emptyValues = {
    mood: null,
    healthKind: null,
    healthValue: null,
    visitor: null,
    dueAt: null,
    assigneeId: null,
  };
  const content = {
    ...emptyValues,
    type: 'note',
    occurredAt: MORNING,
    text: '',
    criterionNumber: null,
    visibility: 'circle',
    ...fields,
  };
  const change = {
    kind: 'save_entry',
    profileId,
    entryId: replacedEntry?.id ?? randomUUID(),
    baseVersion: replacedEntry?.version ?? null,
    content,
  };
  const mutations = [{ mutationId: randomUUID(), updatedAt: MORNING, change }];
  const { results } = await api.send(account, 'POST', '/sync', { sentAt: MORNING, mutations, cursors: [] });
  expect(results[0].errorCode).toBeNull();
}
