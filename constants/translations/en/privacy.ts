import type { privacy as de } from '../de/privacy';

export const privacy: typeof de = { errors: {} };
