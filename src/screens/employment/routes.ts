export const employmentRoutes = {};
