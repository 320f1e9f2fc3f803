import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside its own body. */
function collectClippedText(): string[] {
  const findings = new Set<string>();
  const range = document.createRange();

  const scrollsHorizontally = (element: Element | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsHorizontally(element.parentElement));

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    if (!element.checkVisibility({ opacityProperty: true }) || element.closest('textarea')) continue;

    for (const match of node.textContent!.matchAll(/[\p{L}\d]{2,}/gu)) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const boxes = [...range.getClientRects()].filter((box) => box.width > 0);
      // The hyphen of a preceding soft hyphen counts as a box of this word.
      if (node.textContent![match.index - 1] === '\u00AD' && boxes.length > 1) boxes.shift();

      if (boxes.some((box) => box.top >= boxes[0]!.bottom - box.height / 2)) {
        findings.add(`broken without a hyphen: ${match[0]}`);
      }
      const isOutside = boxes.some((box) => box.left < -1 || box.right > window.innerWidth + 1);
      if (isOutside && !scrollsHorizontally(element)) {
        findings.add(`outside the screen: ${match[0]}`);
      }
    }
    if (getComputedStyle(element).textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth) {
      findings.add(`cut off: ${node.textContent}`);
    }
  }
  return [...findings];
}

/** Returns one line per word that is broken across lines, leaves the screen, or ends in an ellipsis. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(collectClippedText);
}
