import type { logbook as de } from '../de/logbook';

export const logbook: typeof de = { errors: {} };
