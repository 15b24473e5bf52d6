export const patrols = {};

export const patrolErrors = {};
