interface VerticalRange {
  top: number;
  height: number;
}

/**
 * Returns the scroll offset nearest to `viewport.top` that shows all of `target`. Of a target that is
 * taller than the viewport it shows the end, where a field has its input and its error.
 */
export function getRevealingOffset(target: VerticalRange, viewport: VerticalRange): number {
  const minimumOffset = target.top + target.height - viewport.height;
  return Math.max(0, minimumOffset, Math.min(viewport.top, target.top));
}
