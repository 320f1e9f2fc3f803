import type { application as de } from '../de/application';

export const application: typeof de = { errors: {} };
