import type { guidance as de } from '../de/guidance';

export const guidance: typeof de = { errors: {} };
