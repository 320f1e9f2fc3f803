import { chromium, type Page } from '@playwright/test';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '@/dev/launcher/files';

import { FULL_HEIGHT_SUFFIX, SCREENSHOT_DIRECTORY } from './paths';
import { getLaunchOptions } from '../../e2e/support/chromium';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'contact-sheets');
const SCREENSHOTS_PER_SHEET = 5;
const SHEET_HTML = `
  <style>
    body { display: inline-flex; gap: 12px; margin: 0; padding: 12px; background: #444; }
    figure { margin: 0; width: min-content; color: white; font: 15px/24px sans-serif; }
    img { display: block; }
  </style><body></body>`;

/** Groups the screenshots taken since `startedAt` by "<spec>.<variant>", in the order of capture. */
function groupNewScreenshots(startedAt: Date): Map<string, string[]> {
  const screenshots = listFiles(SCREENSHOT_DIRECTORY)
    .map((file) => ({ file, modifiedAt: statSync(file).mtimeMs }))
    .filter(({ modifiedAt }) => modifiedAt >= startedAt.getTime())
    .sort((first, second) => first.modifiedAt - second.modifiedAt);

  const groups = new Map<string, string[]>();
  for (const { file } of screenshots) {
    const [variantName, specName] = path.relative(SCREENSHOT_DIRECTORY, file).split(path.sep);
    const groupName = `${specName}.${variantName}${file.endsWith(FULL_HEIGHT_SUFFIX) ? '.full' : ''}`;
    groups.set(groupName, [...(groups.get(groupName) ?? []), file]);
  }
  return groups;
}

async function renderSheet(page: Page, files: string[], outputPath: string): Promise<void> {
  const figures = files.map((file) => ({
    caption: path.basename(file, '.png'),
    // "2x" is the deviceScaleFactor of the screenshots project.
    srcset: `data:image/png;base64,${readFileSync(file, 'base64')} 2x`,
  }));
  await page.setContent(SHEET_HTML);
  await page.evaluate(async (items) => {
    for (const { caption, srcset } of items) {
      const image = Object.assign(new Image(), { srcset });
      document.body.appendChild(document.createElement('figure')).append(caption, image);
      await image.decode();
    }
  }, figures);
  await page.locator('body').screenshot({ path: outputPath });
}

/** Joins the screenshots taken since `startedAt`, five to a picture, and prints the pictures' paths. */
export async function createContactSheets(startedAt: Date): Promise<void> {
  const groups = groupNewScreenshots(startedAt);
  if (groups.size === 0) {
    return;
  }
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });
  console.log('\nContact sheets:');
  for (const [groupName, files] of groups) {
    const pathPrefix = path.join(SHEET_DIRECTORY, `${groupName}-`);
    listFiles(SHEET_DIRECTORY)
      .filter((sheetPath) => sheetPath.startsWith(pathPrefix))
      .forEach((sheetPath) => rmSync(sheetPath));
    for (let index = 0; index < files.length; index += SCREENSHOTS_PER_SHEET) {
      const outputPath = `${pathPrefix}${index / SCREENSHOTS_PER_SHEET + 1}.png`;
      await renderSheet(page, files.slice(index, index + SCREENSHOTS_PER_SHEET), outputPath);
      console.log(`  ${outputPath}`);
    }
  }
  await browser.close();
}
