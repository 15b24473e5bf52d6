export const employment = {};

export const employmentErrors = {};
