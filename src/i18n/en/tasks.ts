export const tasks = {};

export const taskErrors = {};
