export const tasks = {};

export const taskErrors = { item_has_task: 'This item already has a task.' };
