export const privacy = { errors: {} };
