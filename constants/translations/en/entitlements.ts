import type { entitlements as de } from '../de/entitlements';

export const entitlements: typeof de = {
  segments: { benefits: 'Benefits', careLevel: 'Care level', letters: 'Letters' },
  glossary: 'Terms explained',
};
