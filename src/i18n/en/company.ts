export const company = {};

export const companyErrors = {};
