export const bookings = { errors: {} };
