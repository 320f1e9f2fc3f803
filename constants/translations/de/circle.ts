export const circle = { errors: {} };
