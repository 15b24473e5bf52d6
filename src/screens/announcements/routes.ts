export const announcementRoutes = {};
