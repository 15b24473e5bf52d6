export const pointRoutes = {};
