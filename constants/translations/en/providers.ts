import type { providers as de } from '../de/providers';

export const providers: typeof de = { errors: {} };
