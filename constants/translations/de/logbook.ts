export const logbook = { errors: {} };
