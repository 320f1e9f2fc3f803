import { getRevealingOffset } from './scrollOffset';

const VIEWPORT = { top: 200, height: 300 };

test.each([
  ['keeps the offset for a visible target', { top: 250, height: 100 }, 200],
  ['aligns the end of a target under the viewport', { top: 480, height: 100 }, 280],
  ['aligns the start of a target above the viewport', { top: 50, height: 100 }, 50],
  ['aligns the end of a target taller than the viewport', { top: 50, height: 400 }, 150],
  ['never returns a negative offset', { top: -4, height: 100 }, 0],
])('getRevealingOffset %s', (_title, target, expectedOffset) => {
  expect(getRevealingOffset(target, VIEWPORT)).toBe(expectedOffset);
});
