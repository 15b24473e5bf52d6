export const requests = {};

export const requestErrors = {};
