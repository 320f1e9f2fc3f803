import type { Page } from '@playwright/test';

/** Changes how the open screen is shown and returns the function that undoes the change. */
type ApplyVariant = (page: Page) => Promise<() => Promise<unknown>>;

const NARROW_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_SCALE = 2;

export async function resizeViewport(page: Page, size: { width?: number; height: number }) {
  const originalSize = page.viewportSize()!;
  await page.setViewportSize({ ...originalSize, ...size });
  return () => page.setViewportSize(originalSize);
}

async function applyDarkScheme(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  return () => page.emulateMedia({ colorScheme: 'light' });
}

async function applyEnglish(page: Page) {
  const setLanguage = (language: 'de' | 'en') =>
    page.evaluate(async (code) => void (await window.nahbeiPreview.setLanguage(code)), language);
  await setLanguage('en');
  return () => setLanguage('de');
}

async function applyLargeText(page: Page) {
  const setFontScale = (scale: number) =>
    page.evaluate((value) => {
      // A page that the server renders has no preview and follows the browser's font size.
      if (window.nahbeiPreview) window.nahbeiPreview.setFontScale(value);
      else document.documentElement.style.fontSize = `${value * 100}%`;
    }, scale);
  await setFontScale(LARGE_TEXT_SCALE);
  return () => setFontScale(1);
}

const VARIANTS: Record<string, ApplyVariant> = {
  default: async () => async () => {},
  narrow: (page) => resizeViewport(page, NARROW_VIEWPORT),
  dark: applyDarkScheme,
  'large-text': applyLargeText,
  english: applyEnglish,
};

/** Returns the variants that SCREENSHOT_VARIANTS names: a comma-separated list, or "all". */
export function getSelectedVariants(): { name: string; apply: ApplyVariant }[] {
  const selection = process.env.SCREENSHOT_VARIANTS ?? 'default';
  const names = selection === 'all' ? Object.keys(VARIANTS) : selection.split(',');
  return names.map((name) => {
    const apply = VARIANTS[name];
    if (!apply) {
      throw new Error(`SCREENSHOT_VARIANTS accepts all, ${Object.keys(VARIANTS).join(', ')}; got "${name}".`);
    }
    return { name, apply };
  });
}
