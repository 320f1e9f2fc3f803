import { expect, type Page, test } from '@playwright/test';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findAccessibilityViolations } from './accessibility';
import { findClippedText } from './clippedText';
import { FULL_HEIGHT_SUFFIX, SCREENSHOT_DIRECTORY } from './paths';
import { getSelectedVariants, resizeViewport } from './variants';

const MAX_ATTEMPT_COUNT = 6;
const ATTEMPT_INTERVAL_MS = 120;
const MAX_FULL_HEIGHT = 4000;
// axe checks roles, names and contrast, which change only with the theme.
const ACCESSIBILITY_VARIANTS = ['default', 'dark'];

/** Repeats the screenshot until two in a row are equal. A spinner never settles, hence the attempt limit. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot();
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** Returns how many pixels of content the scroll view in the middle of the screen hides. */
function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight * 0.6);
    for (; element; element = element.parentElement) {
      const overflow = element.scrollHeight - element.clientHeight;
      if (overflow > 1 && ['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
        return overflow;
      }
    }
    return document.documentElement.scrollHeight - window.innerHeight;
  });
}

async function saveScreenshots(page: Page, directory: string, name: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${name}.png`), await takeStableScreenshot(page));

  const fullHeightPath = path.join(directory, `${name}${FULL_HEIGHT_SUFFIX}`);
  await rm(fullHeightPath, { force: true });
  const overflow = await measureScrollOverflow(page);
  if (overflow > 0) {
    const height = Math.min(page.viewportSize()!.height + overflow, MAX_FULL_HEIGHT);
    const restoreViewport = await resizeViewport(page, { height });
    await writeFile(fullHeightPath, await takeStableScreenshot(page));
    await restoreViewport();
  }
}

/**
 * Saves the open screen as build/screenshots/<variant>/<spec>/<name>.png for each selected variant.
 * Clipped text or a serious accessibility finding fails the test, after its remaining screenshots are taken.
 * A page that the server renders, `isWebPage`, cannot switch its language and skips the English variant.
 */
export async function captureScreen(page: Page, name: string, { isWebPage = false } = {}): Promise<void> {
  const specName = path.basename(test.info().file, '.spec.ts');
  // A phone has no pointer, so no element may show its hover state.
  await page.mouse.move(0, 0);
  for (const variant of getSelectedVariants()) {
    if (isWebPage && variant.name === 'english') continue;
    const undoVariant = await variant.apply(page);
    await saveScreenshots(page, path.join(SCREENSHOT_DIRECTORY, variant.name, specName), name);
    const findings = await findClippedText(page);
    if (ACCESSIBILITY_VARIANTS.includes(variant.name)) {
      findings.push(...(await findAccessibilityViolations(page)));
    }
    expect.soft(findings, `findings on ${name} (${variant.name})`).toEqual([]);
    await undoVariant();
  }
}
