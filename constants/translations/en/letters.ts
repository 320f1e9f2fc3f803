import type { letters as de } from '../de/letters';

export const letters: typeof de = { errors: {} };
