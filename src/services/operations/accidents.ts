import { readData } from '../api';
import type { AccidentCreate, AccidentDetail, AccidentUpdateCreate } from '../generated/api';
import type { OutboxOperation } from '../outbox/types';

export const createAccident: OutboxOperation<AccidentCreate, AccidentDetail> = {
  kind: 'createAccident',
  collections: ['accidents'],
  getOrderingKeys: (body) => [body.id, body.employeeId],
  send: (body, { api }) => readData(api.POST('/accidents', { body })),
};

export const createAccidentUpdate: OutboxOperation<
  { accidentId: string; body: AccidentUpdateCreate },
  AccidentDetail
> = {
  kind: 'createAccidentUpdate',
  collections: ['accidents'],
  getOrderingKeys: ({ accidentId }) => [accidentId],
  send: ({ accidentId, body }, { api }) =>
    readData(api.POST('/accidents/{id}/updates', { params: { path: { id: accidentId } }, body })),
};
