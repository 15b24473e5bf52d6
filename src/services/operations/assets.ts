import { readData } from '../api';
import type { AssetCreate, AssetPatch, AssetSummary } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createAsset: OutboxOperation<AssetCreate, AssetSummary> = {
  kind: 'createAsset',
  collections: ['assets'],
  getOrderingKeys: (body) => [body.id, body.employeeId],
  send: (body, { api }) => readData(api.POST('/assets', { body })),
};

export const updateAsset: OutboxOperation<{ id: string; body: AssetPatch }, AssetSummary> = {
  kind: 'updateAsset',
  collections: ['assets'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id, body }, { api }) =>
    readData(api.PATCH('/assets/{id}', { params: { path: { id } }, body })),
};

export const deleteAsset: OutboxOperation<{ id: string }> = {
  kind: 'deleteAsset',
  collections: ['assets'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ id }, { api }) => readData(api.DELETE('/assets/{id}', { params: { path: { id } } })),
};
