import { readData } from '../api';
import type { EmploymentEntrySummary, ExitCreate, PlacementCreate } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createTransfer: OutboxOperation<PlacementCreate, EmploymentEntrySummary> = {
  kind: 'createTransfer',
  collections: ['employees'],
  getOrderingKeys: (body) => [body.employeeId, body.departmentId, body.titleId],
  send: (body, { api }) => readData(api.POST('/transfers', { body })),
};

export const createRehire: OutboxOperation<PlacementCreate, EmploymentEntrySummary> = {
  kind: 'createRehire',
  collections: ['employees'],
  getOrderingKeys: (body) => [body.employeeId, body.departmentId, body.titleId],
  send: (body, { api }) => readData(api.POST('/rehires', { body })),
};

export const createExit: OutboxOperation<ExitCreate, EmploymentEntrySummary> = {
  kind: 'createExit',
  collections: ['employees', 'shifts', 'requests'],
  getOrderingKeys: (body) => [body.employeeId],
  send: (body, { api }) => readData(api.POST('/exits', { body })),
};

export const cancelEmploymentEntry: OutboxOperation<{ id: string; employeeId: string }> = {
  kind: 'cancelEmploymentEntry',
  collections: ['employees', 'shifts', 'requests'],
  getOrderingKeys: ({ employeeId }) => [employeeId],
  send: ({ id }, { api }) =>
    readData(api.POST('/employment-entries/{id}/cancel', { params: { path: { id } } })),
};
