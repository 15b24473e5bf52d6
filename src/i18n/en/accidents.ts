export const accidents = {};

export const accidentErrors = {};
