export const workflowRoutes = {};
