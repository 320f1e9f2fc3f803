import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// These rules concern a browser's keyboard focus order, which the phone app does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];
// Paper hides its icons from a phone's screen reader, and marks them as images only in a browser.
const PAPER_ICON_SELECTOR = 'div[dir][role="img"]';
const REPORTED_IMPACTS = ['serious', 'critical'];

/** Returns one line per element with a serious or critical axe finding. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(PAPER_ICON_SELECTOR)
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter((violation) => REPORTED_IMPACTS.includes(violation.impact ?? ''))
    .flatMap(({ id, help, nodes }) =>
      nodes.map((node) => {
        const markup = node.html.replace(/ (class|style)="[^"]*"/g, '');
        return `${id}: ${node.any[0]?.message ?? help} ${markup}`;
      }),
    );
}
