export const benefits = { errors: {} };
