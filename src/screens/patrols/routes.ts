export const patrolRoutes = {};
