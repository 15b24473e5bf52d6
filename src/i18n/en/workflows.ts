export const workflows = {};

export const workflowErrors = {};
