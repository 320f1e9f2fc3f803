import type { Page } from '@playwright/test';

import { fillFields, openTab, pressButton } from './controls';

const selectRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).last().click();

export async function openLetters(page: Page): Promise<void> {
  await openTab(page, 'Ansprüche');
  await openTab(page, 'Briefe');
}

/** Waits for the question `title`, runs `answer` and presses the main button. */
export async function answerStep(
  page: Page,
  title: string | RegExp,
  answer?: () => Promise<unknown>,
): Promise<void> {
  await page.getByRole('heading', { name: title }).last().waitFor();
  await answer?.();
  await pressButton(page, /^(Weiter|Brief erstellen|Übernehmen)$/);
}

type StepCallback = (stepId: string) => Promise<void>;

async function answerSteps(
  page: Page,
  beforeSubmit: StepCallback | undefined,
  steps: Record<string, [title: string | RegExp, answer: () => Promise<void>]>,
): Promise<void> {
  for (const [stepId, [title, answer]] of Object.entries(steps)) {
    await answerStep(page, title, async () => {
      await answer();
      await beforeSubmit?.(stepId);
    });
  }
}

/** Answers the questions that a profile's first letter asks once: Anna signs for Erika Muster. */
export async function answerDetails(page: Page, beforeSubmit?: StepCallback): Promise<void> {
  await answerSteps(page, beforeSubmit, {
    signer: ['Wer unterschreibt?', () => selectRadio(page, /^Ich mit Vollmacht/)],
    insured: [
      /mit vollem Namen/,
      () => fillFields(page, { 'Vor- und Nachname': 'Erika Muster', Geburtsdatum: '2.3.1941' }),
    ],
    insuredAddress: [
      /^Wo wohnt/,
      () =>
        fillFields(page, {
          'Straße und Hausnummer': 'Lindenstraße 12',
          Postleitzahl: '04109',
          Ort: 'Leipzig',
        }),
    ],
    insurance: [
      /versichert\?/,
      async () => {
        await selectRadio(page, /^Gesetzlich/);
        await fillFields(page, { Versichertennummer: 'a 123 456 780' });
      },
    ],
    fund: [
      /An welche Pflegekasse/,
      () =>
        fillFields(page, {
          'Name der Pflegekasse': 'Pflegekasse Muster',
          'Straße oder Postfach': 'Beispielweg 1',
          Postleitzahl: '04109',
          Ort: 'Leipzig',
        }),
    ],
    caregiver: [
      /selbst zu erreichen/,
      () =>
        fillFields(page, {
          'Vor- und Nachname': 'Anna Muster',
          'Straße und Hausnummer': 'Am Park 3',
          Postleitzahl: '04229',
          Ort: 'Leipzig',
          Telefon: '0341/1234567',
        }),
    ],
  });
}

/** Answers the first application's own questions, and ends on the finished letter. */
export async function answerFirstApplication(page: Page, beforeSubmit?: StepCallback): Promise<void> {
  await answerSteps(page, beforeSubmit, {
    need: ['Seit wann ist Hilfe nötig?', () => fillFields(page, { 'Hilfe nötig seit': '15.11.2026' })],
    benefitType: ['Wer soll zu Hause pflegen?', () => selectRadio(page, /^Familie oder Freunde/)],
    caregivers: [
      'Wer hilft regelmäßig?',
      async () => {
        await pressButton(page, 'Pflegeperson hinzufügen');
        await fillFields(page, {
          'Vor- und Nachname': 'Ayşe Yılmaz',
          'Stunden pro Woche': '14',
          'Tage pro Woche': '5',
        });
      },
    ],
    contacts: [
      'Wen darf die Kasse ansprechen?',
      () => fillFields(page, { Hausarztpraxis: 'Dr. <b>Beispiel' }),
    ],
    urgency: [
      'Muss es besonders schnell gehen?',
      async () => {
        await selectRadio(page, /^Im Krankenhaus/);
        await selectRadio(page, 'Nein');
      },
    ],
    bank: [/Auf welches Konto/, () => fillFields(page, { IBAN: 'de79 0000 0000 1234 5678 90' })],
  });
}

export async function markLetterSent(page: Page): Promise<void> {
  await pressButton(page, 'Ich habe ihn abgeschickt');
  await pressButton(page, 'Als abgeschickt merken');
  await page.getByRole('heading', { name: /der Brief ist abgeschickt/ }).waitFor();
}
