import { readData } from '../api';
import type { ReadReceipt } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const markNotificationRead: OutboxOperation<{ id: string; body: ReadReceipt }> = {
  kind: 'markNotificationRead',
  collections: ['notifications'],
  getOrderingKeys: () => [],
  send: ({ id, body }, { api }) =>
    readData(api.POST('/notifications/{id}/read', { params: { path: { id } }, body })),
};
