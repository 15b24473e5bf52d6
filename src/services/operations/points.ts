import { readData } from '../api';
import type { PointCreate, PointDetail, PointPatch } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createPoint: OutboxOperation<PointCreate, PointDetail> = {
  kind: 'createPoint',
  collections: ['points'],
  getOrderingKeys: (body) => [body.id],
  send: (body, { api }) => readData(api.POST('/points', { body })),
};

export const updatePoint: OutboxOperation<{ id: string; body: PointPatch }, PointDetail> = {
  kind: 'updatePoint',
  collections: ['points'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/points/{id}', { params: { path: { id } }, body })),
};

export const deletePoint: OutboxOperation<{ id: string }> = {
  kind: 'deletePoint',
  collections: ['points'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) => readData(api.DELETE('/points/{id}', { params: { path: { id } } })),
};
