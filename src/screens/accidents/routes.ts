export const accidentRoutes = {};
