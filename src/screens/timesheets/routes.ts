export const timesheetRoutes = {};
