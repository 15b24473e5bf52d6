import { readData } from '../api';
import type { EmployeeCreate, EmployeeDetail, EmployeePatch } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createEmployee: OutboxOperation<EmployeeCreate, EmployeeDetail> = {
  kind: 'createEmployee',
  collections: ['employees'],
  getOrderingKeys: (body) => [body.id, body.departmentId, body.titleId],
  send: (body, { api }) => readData(api.POST('/employees', { body })),
};

export const updateEmployee: OutboxOperation<{ id: string; body: EmployeePatch }, EmployeeDetail> =
  {
    kind: 'updateEmployee',
    collections: ['employees'],
    getOrderingKeys: ({ id, body }) => [id, body.departmentId, body.titleId],
    send: ({ id, body }, { api }) =>
      readData(api.PATCH('/employees/{id}', { params: { path: { id } }, body })),
  };
