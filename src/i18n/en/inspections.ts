export const inspections = {};

export const inspectionErrors = {};
