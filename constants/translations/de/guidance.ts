export const guidance = { errors: {} };
