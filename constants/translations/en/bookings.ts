import type { bookings as de } from '../de/bookings';

export const bookings: typeof de = { errors: {} };
