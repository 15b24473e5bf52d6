export const announcements = {};

export const announcementErrors = {};
