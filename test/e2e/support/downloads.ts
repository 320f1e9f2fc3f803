import { type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { startServerCommand, waitForSuccess } from '@/dev/launcher/processes';

// pypdf comes with the server's tests, so the app needs no PDF library of its own.
const PRINT_PDF_TEXT_SCRIPT = `
import sys, pypdf
for page in pypdf.PdfReader(sys.argv[1]).pages:
    print(page.extract_text())
`;

/** Saves the file in the test's output directory, where it stays for inspection, and returns its path. */
async function saveDownload(page: Page, startDownload: () => Promise<unknown>): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** Returns the content of the file that `startDownload` shares. */
export async function downloadFile(page: Page, startDownload: () => Promise<unknown>): Promise<Buffer> {
  return readFile(await saveDownload(page, startDownload));
}

/** Returns the text of the PDF that `startDownload` shares, with each run of whitespace as one space. */
export async function downloadPdfText(page: Page, startDownload: () => Promise<unknown>): Promise<string> {
  const filePath = await saveDownload(page, startDownload);
  const pdfReader = startServerCommand(['python', '-X', 'utf8', '-c', PRINT_PDF_TEXT_SCRIPT, filePath]);
  await waitForSuccess(pdfReader);
  return pdfReader.getOutput().replace(/\s+/g, ' ').trim();
}
