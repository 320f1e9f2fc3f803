export const application = { errors: {} };
