import type { benefits as de } from '../de/benefits';

export const benefits: typeof de = { errors: {} };
