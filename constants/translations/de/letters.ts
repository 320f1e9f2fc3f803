export const letters = { errors: {} };
