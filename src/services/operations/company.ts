import { readData } from '../api';
import type { CompanyDetail, CompanyPatch } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const updateCompany: OutboxOperation<{ id: string; body: CompanyPatch }, CompanyDetail> = {
  kind: 'updateCompany',
  collections: ['account', 'company', 'holidays', 'shifts'],
  getOrderingKeys: ({ id }) => [id],
  send: ({ body }, { api }) => readData(api.PATCH('/company', { body })),
};
