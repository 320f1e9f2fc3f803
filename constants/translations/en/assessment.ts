import type { assessment as de } from '../de/assessment';

export const assessment: typeof de = { errors: {} };
