export const assessment = { errors: {} };
