import { readData } from '../api';
import type { Home, TaskCreate, TaskDetail, TaskPatch } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';
import { HOME_KEY, getTaskKey } from '../queryKeys';

export interface TaskStatusChange {
  id: string;
  /** Null reopens the task. */
  completedAt: string | null;
}

export const createTask: OutboxOperation<TaskCreate, TaskDetail> = {
  kind: 'createTask',
  collections: ['tasks'],
  getOrderingKeys: (body) => [body.id, body.assigneeId],
  send: (body, { api }) => readData(api.POST('/tasks', { body })),
};

export const updateTask: OutboxOperation<{ id: string; body: TaskPatch }, TaskDetail> = {
  kind: 'updateTask',
  collections: ['tasks'],
  getOrderingKeys: ({ id, body }) => [id, body.assigneeId],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/tasks/{id}', { params: { path: { id } }, body })),
};

export const deleteTask: OutboxOperation<{ id: string }> = {
  kind: 'deleteTask',
  collections: ['tasks'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) => readData(api.DELETE('/tasks/{id}', { params: { path: { id } } })),
};

export const setTaskStatus: OutboxOperation<TaskStatusChange, TaskDetail> = {
  kind: 'setTaskStatus',
  collections: ['tasks'],
  getOrderingKeys: ({ id }) => [id],
  send({ id, completedAt }, { api }) {
    const params = { path: { id } };
    return readData(
      completedAt
        ? api.POST('/tasks/{id}/complete', { params, body: { completedAt } })
        : api.POST('/tasks/{id}/reopen', { params }),
    );
  },
  updateCache(task, queryClient) {
    queryClient.setQueryData<Home>(HOME_KEY, (home) => {
      if (!home) return home;
      const { openTasks } = home.tasks;
      const items = openTasks.items.map((cached) => (cached.id === task.id ? task : cached));
      return { ...home, tasks: { ...home.tasks, openTasks: { ...openTasks, items } } };
    });
    queryClient.setQueryData(getTaskKey(task.id), task);
  },
};
