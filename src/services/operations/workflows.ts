import { readData } from '../api';
import type { RequestType, WorkflowUpdate } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const saveWorkflow: OutboxOperation<{ type: RequestType; body: WorkflowUpdate }> = {
  kind: 'saveWorkflow',
  collections: ['workflows'],
  getOrderingKeys: ({ type, body }) => [
    `workflow:${type}`,
    ...body.steps.flatMap((step) => [step.departmentId, step.titleId]),
  ],
  send: ({ type, body }, { api }) =>
    readData(api.PUT('/workflows/{type}', { params: { path: { type } }, body })),
};
