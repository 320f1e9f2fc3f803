import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';

import { test } from './fixtures';

/** Runs `startDownload` and returns the file's content. The file stays in the test's output directory. */
export async function downloadFile(page: Page, startDownload: () => Promise<unknown>): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return readFile(filePath);
}

/** Returns the text of the PDF that `startDownload` shares, with each run of whitespace as one space. */
export async function downloadPdfText(page: Page, startDownload: () => Promise<unknown>): Promise<string> {
  const content = await downloadFile(page, startDownload);
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
