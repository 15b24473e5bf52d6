import { readData } from '../api';
import type { UnitCreate, UnitPatch, UnitSummary } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createDepartment: OutboxOperation<UnitCreate, UnitSummary> = {
  kind: 'createDepartment',
  collections: ['departments'],
  getOrderingKeys: (body) => [body.id],
  send: (body, { api }) => readData(api.POST('/departments', { body })),
};

export const updateDepartment: OutboxOperation<{ id: string; body: UnitPatch }, UnitSummary> = {
  kind: 'updateDepartment',
  collections: ['departments'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/departments/{id}', { params: { path: { id } }, body })),
};

export const deleteDepartment: OutboxOperation<{ id: string }> = {
  kind: 'deleteDepartment',
  collections: ['departments'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) =>
    readData(api.DELETE('/departments/{id}', { params: { path: { id } } })),
};

export const createTitle: OutboxOperation<UnitCreate, UnitSummary> = {
  kind: 'createTitle',
  collections: ['titles'],
  getOrderingKeys: (body) => [body.id],
  send: (body, { api }) => readData(api.POST('/titles', { body })),
};

export const updateTitle: OutboxOperation<{ id: string; body: UnitPatch }, UnitSummary> = {
  kind: 'updateTitle',
  collections: ['titles'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/titles/{id}', { params: { path: { id } }, body })),
};

export const deleteTitle: OutboxOperation<{ id: string }> = {
  kind: 'deleteTitle',
  collections: ['titles'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) => readData(api.DELETE('/titles/{id}', { params: { path: { id } } })),
};
