import type { circle as de } from '../de/circle';

export const circle: typeof de = { errors: {} };
