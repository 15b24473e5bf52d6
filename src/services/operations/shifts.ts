import { readData } from '../api';
import type { ShiftCreate, ShiftDetail, ShiftPatch } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createShift: OutboxOperation<ShiftCreate, ShiftDetail> = {
  kind: 'createShift',
  collections: ['shifts'],
  getOrderingKeys: (body) => [body.id, body.employeeId, body.pointId],
  send: (body, { api }) => readData(api.POST('/shifts', { body })),
};

export const updateShift: OutboxOperation<{ id: string; body: ShiftPatch }, ShiftDetail> = {
  kind: 'updateShift',
  collections: ['shifts'],
  getOrderingKeys: ({ id, body }) => [id, body.employeeId, body.pointId],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/shifts/{id}', { params: { path: { id } }, body })),
};

export const deleteShift: OutboxOperation<{ id: string }> = {
  kind: 'deleteShift',
  collections: ['shifts'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) => readData(api.DELETE('/shifts/{id}', { params: { path: { id } } })),
};

export const deleteSeriesRest: OutboxOperation<{ id: string }> = {
  kind: 'deleteSeriesRest',
  collections: ['shifts'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) =>
    readData(api.DELETE('/shifts/{id}/series', { params: { path: { id } } })),
};
