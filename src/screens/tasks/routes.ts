import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskFormScreen } from './TaskFormScreen';

export const taskRoutes = { TaskDetail: TaskDetailScreen, TaskForm: TaskFormScreen };
